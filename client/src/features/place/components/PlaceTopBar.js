import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../../../components/BackButton';
import { FocusedStatusBar } from '../../../components/FocusedStatusBar';
import { IconButton } from '../../../components/IconButton';
import { ThemedText } from '../../../components/ThemedText';
import { useLinks } from '../../../hooks/useLinks';
import { createStylesHook } from '../../../hooks/useTheme';
import { BAR_FONT_SCALE, SPACING } from '../../../styles/tokens';
import { createMapUrl, describeCategoryAndRegion } from '../../../utils/describePlace';

function createShareText(place) {
  return [
    place.name,
    `${describeCategoryAndRegion(place)}, Kauaʻi`,
    place.description,
    createMapUrl(place),
  ].join('\n');
}

/** Floats over the photo; `isSolid` once the photo has scrolled away. */
export function PlaceTopBar({ place, isSolid }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { shareText } = useLinks();
  return (
    <View style={[styles.bar, isSolid && styles.solid, { paddingTop: top + SPACING.xs }]}>
      <FocusedStatusBar barStyle={isSolid ? 'auto' : 'light'} />
      <BackButton />
      {isSolid && (
        <ThemedText
          variant="rowTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_FONT_SCALE}
          style={styles.title}
        >
          {place.name}
        </ThemedText>
      )}
      <IconButton
        icon="share-outline"
        label="Share"
        onPress={() => shareText(createShareText(place))}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
    pointerEvents: 'box-none',
  },
  solid: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
    pointerEvents: 'auto',
  },
  title: { flex: 1, textAlign: 'center' },
}));
