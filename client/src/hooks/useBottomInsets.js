import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TAB_BAR_HEIGHT } from '../styles/tokens';

/** Returns the distances from the screen's bottom edge that clear the home bar and the tab bar. */
export function useBottomInsets() {
  const { bottom } = useSafeAreaInsets();
  const tabBarOffset = Math.max(bottom - SPACING.sm, SPACING.md);
  return {
    tabBarOffset,
    aboveTabBar: tabBarOffset + TAB_BAR_HEIGHT + SPACING.lg,
    aboveHomeBar: Math.max(bottom, SPACING.md),
  };
}
