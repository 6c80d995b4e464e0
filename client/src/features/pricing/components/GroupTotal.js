import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/ThemedText';
import { useParticipants } from '../../../hooks/useParticipants';
import { useTrip } from '../../../hooks/useStores';
import { describeTripExpiry } from '../../../utils/describeCoupon';
import { formatFare, formatPrice, formatTotal } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/formatText';

function describeDiscount({ coupon, fares, saving }, trip) {
  const code = coupon.code ?? `${coupon.source === 'print' ? 'a print' : 'an online'} coupon`;
  return joinDetails([
    `${formatTotal(fares)} less ${formatTotal(saving)} with ${code}`,
    describeTripExpiry(coupon, trip),
  ]);
}

function describeCharges({ bookingFee, taxPercent }, hasTotal) {
  const charges = [
    Number(bookingFee) > 0 && `${formatPrice(bookingFee)} booking fee`,
    Number(taxPercent) > 0 && `${Number(taxPercent)}% tax`,
  ].filter(Boolean);
  return charges.length > 0 && `${hasTotal ? 'Includes' : 'Plus'} ${charges.join(' and ')}`;
}

/** The total for the participants, and each step that leads to it. */
export function GroupTotal({ offering, quote }) {
  const participantCount = useParticipants().length;
  const trip = useTrip();
  const lines = [
    quote?.fareLines.map(({ count, price }) => `${count} × ${formatFare(price)}`).join(' + '),
    quote?.coupon && describeDiscount(quote, trip),
    describeCharges(offering, Boolean(quote)),
  ].filter(Boolean);

  if (lines.length === 0) return null;
  return (
    <View style={styles.total}>
      {quote && (
        <ThemedText variant="secondary" color="secondary">
          <ThemedText variant="section">{formatTotal(quote.total)}</ThemedText>
          {` for ${participantCount}`}
        </ThemedText>
      )}
      {lines.map((line) => (
        <ThemedText key={line} variant="secondary" color="secondary">
          {line}
        </ThemedText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  total: { flexShrink: 1 },
});
