import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from '../styles/tokens';

const LIGHT_THEME = { colors: LIGHT_COLORS, isDark: false };
const DARK_THEME = { colors: DARK_COLORS, isDark: true };

export function useTheme() {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Returns a hook that gives the style sheet `defineStyles(colors)` for the current theme. */
export function createStylesHook(defineStyles) {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
