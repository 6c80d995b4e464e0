import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens';
import { TextButton } from './TextButton';
import { ThemedText } from './ThemedText';

export function Section({ title, actionLabel, onAction, children, ...viewProps }) {
  return (
    <View style={styles.section} {...viewProps}>
      <View style={styles.header}>
        <ThemedText variant="section" role="heading" style={styles.title}>
          {title}
        </ThemedText>
        {actionLabel ? (
          <TextButton label={actionLabel} onPress={onAction} style={styles.action} />
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.sm, gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  action: { marginVertical: -SPACING.sm },
});
