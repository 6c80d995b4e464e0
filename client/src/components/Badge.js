import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { RADII, SPACING, TONES } from '../styles/tokens';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

export function Badge({ label, icon, tone = 'neutral' }) {
  const { colors } = useTheme();
  const { color, fill } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <ThemedText variant="badge" color={color} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm + 1,
    paddingVertical: 3,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
