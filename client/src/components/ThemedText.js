import { Text } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { FONTS, TYPOGRAPHY } from '../styles/tokens';

/** `variant`, `weight` and `color` are token names. */
export function ThemedText({ variant = 'body', weight, color = 'text', style, ...textProps }) {
  const { colors } = useTheme();
  const fontStyle = weight && { fontFamily: FONTS[weight] };
  return (
    <Text
      style={[TYPOGRAPHY[variant], fontStyle, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
