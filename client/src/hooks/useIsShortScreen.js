import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 700;

/** On a short screen, decoration is reduced so that the main action stays in view. */
export function useIsShortScreen() {
  return useWindowDimensions().height < MIN_TALL_HEIGHT;
}
