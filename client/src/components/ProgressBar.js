import { View } from 'react-native';
import { createStylesHook } from '../hooks/useTheme';
import { RADII } from '../styles/tokens';

/** Decorative: text nearby states the same value. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction, style }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  fill: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
