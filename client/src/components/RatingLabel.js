import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens';
import { groupThousands } from '../utils/formatNumbers';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

export function RatingLabel({ rating, reviewCount, site }) {
  const ratingText = rating.toFixed(1);
  const countText = groupThousands(reviewCount);
  const siteText = site ? ` ${site}` : '';
  return (
    <View style={styles.label}>
      <Icon name="star" size={14} color="star" />
      <ThemedText
        variant="secondary"
        color="secondary"
        accessibilityLabel={`Rated ${ratingText} of 5 in ${countText}${siteText} reviews`}
        style={styles.text}
      >
        <ThemedText variant="secondary" weight="bold">
          {ratingText}
        </ThemedText>
        {` (${countText})${siteText}`}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
