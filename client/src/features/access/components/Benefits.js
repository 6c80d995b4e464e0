import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/ListRow';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../styles/tokens';

const BENEFITS = [
  { icon: 'people-outline', text: 'See what your whole group can do' },
  { icon: 'git-compare-outline', text: 'Compare every operator’s price' },
  { icon: 'shield-checkmark-outline', text: 'Works offline. No ads, no commissions' },
];

export function Benefits() {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, text }) => (
        <View key={icon} style={styles.benefit}>
          <IconTile icon={icon} />
          <ThemedText style={styles.text}>{text}</ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm + 2, marginVertical: SPACING.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
