import { ActivityIndicator } from 'react-native';
import { createStylesHook, useTheme } from '../hooks/useTheme';
import { BAR_FONT_SCALE, RADII, SPACING } from '../styles/tokens';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** A button on the navy header. Without `label`, it needs an `aria-label`. */
export function HeaderButton({ icon, label, isActive = false, isBusy = false, ...touchableProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isActive ? 'header' : 'onHeader';
  return (
    <Touchable style={[styles.button, isActive && styles.active]} {...touchableProps}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={label ? 17 : 22} color={color} />
      )}
      {label ? (
        <ThemedText
          variant="secondary"
          weight="semibold"
          color={color}
          maxFontSizeMultiplier={BAR_FONT_SCALE}
        >
          {label}
        </ThemedText>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md - 1,
    borderRadius: RADII.control,
    backgroundColor: colors.headerControl,
  },
  active: { backgroundColor: colors.onHeader },
}));
