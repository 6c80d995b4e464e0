import { Platform } from 'react-native';

/** iOS has no accessibility trait for the role `tab`, so a hint says what the control is. */
export function getTabPositionHint(tabIndex, tabCount) {
  return Platform.OS === 'ios' ? `Tab ${tabIndex + 1} of ${tabCount}` : undefined;
}
