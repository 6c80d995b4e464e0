import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens';

/** Lays children out in a line that wraps when the text grows. `isSpread` pushes them apart. */
export function Row({ gap = 'sm', isSpread = false, style, ...viewProps }) {
  const layout = {
    columnGap: SPACING[gap],
    justifyContent: isSpread ? 'space-between' : 'flex-start',
  };
  return <View style={[styles.row, layout, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: SPACING.sm },
});
