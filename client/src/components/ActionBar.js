import { View } from 'react-native';
import { useBottomInsets } from '../hooks/useBottomInsets';
import { createStylesHook } from '../hooks/useTheme';
import { SPACING } from '../styles/tokens';

/** The fixed bar at the bottom of a screen. Its children wrap when the text grows. */
export function ActionBar({ children }) {
  const styles = useStyles();
  const { aboveHomeBar } = useBottomInsets();
  return <View style={[styles.bar, { paddingBottom: aboveHomeBar }]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
