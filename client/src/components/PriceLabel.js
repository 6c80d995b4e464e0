import { getLowestPrice, isFreeActivity } from '@kakou/core';
import { formatPriceLevel } from '../utils/describePlace';
import { formatPrice } from '../utils/formatNumbers';
import { ThemedText } from './ThemedText';

/** The price of a row or a card. An unknown price never reads as free. */
export function PriceLabel({ place, options }) {
  if (place.kind === 'food') {
    return place.priceLevel ? (
      <ThemedText
        variant="rowTitle"
        weight="bold"
        accessibilityLabel={`Price level ${place.priceLevel} of 4`}
      >
        {formatPriceLevel(place.priceLevel)}
      </ThemedText>
    ) : null;
  }
  if (isFreeActivity(place, options)) {
    return (
      <ThemedText variant="rowTitle" weight="bold" color="success">
        Free
      </ThemedText>
    );
  }

  const lowestPrice = getLowestPrice(options);
  if (lowestPrice === null) {
    return (
      <ThemedText variant="secondary" weight="semibold" color="secondary">
        {place.hasEntryFee ? 'Entry fee' : 'Price not listed'}
      </ThemedText>
    );
  }
  return (
    <ThemedText variant="secondary" color="secondary">
      {'from '}
      <ThemedText variant="rowTitle" weight="bold">
        {formatPrice(lowestPrice)}
      </ThemedText>
    </ThemedText>
  );
}
