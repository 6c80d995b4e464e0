import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { Touchable } from '../components/Touchable';
import { useBottomInsets } from '../hooks/useBottomInsets';
import { createStylesHook } from '../hooks/useTheme';
import { RADII, SPACING, TAB_BAR_HEIGHT } from '../styles/tokens';
import { getTabPositionHint } from '../utils/getTabPositionHint';

const TAB_ICONS = {
  Home: 'home',
  Activities: 'compass',
  Food: 'restaurant',
  Deals: 'pricetag',
  Saved: 'bookmark',
};

export function FloatingTabBar({ state, navigation }) {
  const styles = useStyles();
  const { tabBarOffset } = useBottomInsets();

  function handlePress(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { bottom: tabBarOffset }]}>
      {state.routes.map((route, routeIndex) => {
        const isSelected = routeIndex === state.index;
        const color = isSelected ? 'primary' : 'secondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            accessibilityHint={getTabPositionHint(routeIndex, state.routes.length)}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={route.name}
            onPress={() => handlePress(route)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon
              name={TAB_ICONS[route.name] + (isSelected ? '' : '-outline')}
              size={22}
              color={color}
            />
            <ThemedText variant="badge" color={color} maxFontSizeMultiplier={1}>
              {route.name}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: SPACING.xs + 2,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.floatingSelected,
    backgroundColor: colors.floating,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADII.card + 2,
  },
  selectedTab: { backgroundColor: colors.floatingSelected },
}));
