import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { createStylesHook, useTheme } from '../hooks/useTheme';
import { FONTS, RADII, SPACING } from '../styles/tokens';
import { ThemedText } from './ThemedText';

/** `label` is the accessible name. `leading`, `unit` and `trailing` sit inside the border. */
export function TextField({
  label,
  unit,
  leading,
  trailing,
  hasError,
  onFocus,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {unit ? <ThemedText color="secondary">{unit}</ThemedText> : null}
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg - 2,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    fontFamily: FONTS.regular,
    fontSize: 17,
    color: colors.text,
  },
  multiline: { minHeight: 160, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
