import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../hooks/useTheme';
import { RADII, SPACING } from '../styles/tokens';

export function Card({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.card, styles.paddedCard, style]} {...viewProps} />;
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card of rows, with a divider between each two. */
export function RowGroup({ children, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingHorizontal: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.card },
  paddedCard: { paddingVertical: SPACING.lg, gap: SPACING.md },
  divider: { height: 1, backgroundColor: colors.divider },
}));
