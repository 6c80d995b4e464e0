import { View } from 'react-native';
import { createStylesHook } from '../hooks/useTheme';
import { RADII, SPACING } from '../styles/tokens';
import { ThemedText } from './ThemedText';

const ROW_COUNT = 5;
const LINE_WIDTHS = ['80%', '55%', '35%'];

export function ListSkeleton({ label }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.list}>
      <ThemedText variant="secondary" color="secondary">
        {label}
      </ThemedText>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <View style={styles.picture} />
          <View style={styles.lines}>
            {LINE_WIDTHS.map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { flex: 1, gap: SPACING.md, padding: SPACING.lg, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md - 2,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
  },
  picture: { width: 104, height: 104, borderRadius: RADII.control, backgroundColor: colors.subtle },
  lines: { flex: 1, gap: SPACING.md, paddingTop: SPACING.sm },
  line: { height: 14, borderRadius: RADII.pill, backgroundColor: colors.subtle },
}));
