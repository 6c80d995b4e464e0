import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TAB_BAR_HEIGHT } from '../styles/tokens';

/** Returns the distances from the screen's bottom edge that clear the home bar and the tab bar. */
export function useBottomInsets() {
  const { bottom } = useSafeAreaInsets();
  // iOS's inset includes a margin above the home bar; Android's ends at the system's buttons.
  const tabBarMargin = Platform.OS === 'android' ? SPACING.xs : -SPACING.sm;
  const tabBarOffset = Math.max(bottom + tabBarMargin, SPACING.md);
  return {
    tabBarOffset,
    aboveTabBar: tabBarOffset + TAB_BAR_HEIGHT + SPACING.lg,
    aboveHomeBar: Math.max(bottom, SPACING.md),
  };
}
