import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { SPACING } from '../styles/tokens';
import { IconText } from './IconText';
import { ThemedText } from './ThemedText';

/** Puts `label` above a control, and `error` (or else `hint`) below it. */
export function FormField({ label, hint, error, onLayout, children }) {
  useAnnouncement(error);
  return (
    <View style={styles.field} onLayout={onLayout}>
      <ThemedText weight="semibold">{label}</ThemedText>
      {children}
      {error ? (
        <IconText icon="alert-circle" color="error" weight="semibold" role="alert">
          {error}
        </IconText>
      ) : null}
      {hint && !error ? (
        <ThemedText variant="secondary" color="secondary">
          {hint}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs + 2 },
});
