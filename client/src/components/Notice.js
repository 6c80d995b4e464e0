import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { RADII, SPACING, TONES } from '../styles/tokens';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { ThemedText } from './ThemedText';

/** A tinted banner. `lines` are sentences under the title; `actionLabel` adds a button. */
export function Notice({
  tone = 'warning',
  icon,
  title,
  lines = [],
  actionLabel,
  onAction,
  children,
  style,
}) {
  const { colors } = useTheme();
  const { color, fill } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon} color={color} style={styles.icon} />
      <View style={styles.body}>
        {title ? <ThemedText weight="bold">{title}</ThemedText> : null}
        {lines.map((line, lineIndex) => (
          <ThemedText key={lineIndex} variant="secondary" style={!title && styles.untitledLine}>
            {line}
          </ThemedText>
        ))}
        {actionLabel ? (
          <TextButton label={actionLabel} onPress={onAction} style={styles.action} />
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
  },
  icon: { marginTop: 2 },
  body: { flex: 1, gap: 2 },
  untitledLine: { marginTop: 2 },
  action: { alignSelf: 'flex-start', marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
