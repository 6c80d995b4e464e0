import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { RADII, SPACING } from '../styles/tokens';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const VARIANTS = {
  accent: { fill: 'accent', color: 'onAccent' },
  primary: { fill: 'primary', color: 'onPrimary' },
  subtle: { fill: 'subtle', color: 'primary' },
  plain: { fill: 'transparent', color: 'primary' },
  danger: { fill: 'errorFill', color: 'error' },
};

const DISABLED_VARIANT = { fill: 'subtle', color: 'secondary' };

/** `accent` is for the one main action of a screen. */
export function Button({
  label,
  variant = 'accent',
  icon,
  trailingIcon,
  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { fill, color } = disabled && !isBusy ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <ThemedText variant="rowTitle" color={color} style={styles.label}>
        {label}
      </ThemedText>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
