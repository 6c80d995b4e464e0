import { ScrollView, StyleSheet } from 'react-native';
import { useBottomInsets } from '../hooks/useBottomInsets';
import { SPACING } from '../styles/tokens';

/** The scrolling body of a screen, with the standard gutter and gaps. */
export function ScrollBody({ bottomInset, ...scrollViewProps }) {
  const { aboveHomeBar } = useBottomInsets();
  const paddingBottom = bottomInset ?? aboveHomeBar + SPACING.md;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
});
