import { isCouponUsable, isWheelchairAccessible, listHazardsInSeason } from '@kakou/core';
import { useCatalogIndex, useToday, useTrip } from '../hooks/useStores';
import { describeSaving } from '../utils/describeCoupon';
import { Badge } from './Badge';
import { OpeningStatus } from './OpeningStatus';

export function ClosedBadge({ place }) {
  if (place.status !== 'temporarilyClosed') return null;
  return <Badge tone="error" icon="close-circle" label="Temporarily closed" />;
}

/** The badges that must show wherever a place appears: its closure, and hazards on `days`. */
export function SafetyBadges({ place, days }) {
  const hazards = listHazardsInSeason(useCatalogIndex(), { placeId: place.id, days });
  return (
    <>
      <ClosedBadge place={place} />
      {hazards.map((hazard, hazardIndex) => (
        <Badge key={hazardIndex} tone="error" icon="warning" label={hazard.title} />
      ))}
    </>
  );
}

export function PlaceBadges({ place, options, days }) {
  const catalogIndex = useCatalogIndex();
  const today = useToday();
  const trip = useTrip();
  const coupon = catalogIndex
    .getCoupons(place.id)
    .find(
      (row) =>
        isCouponUsable(row, { today, trip }) &&
        (!row.offeringId || options.some(({ offering }) => offering.id === row.offeringId)),
    );
  return (
    <>
      <SafetyBadges place={place} days={days} />
      {place.kind === 'food' && <OpeningStatus place={place} />}
      {coupon && <Badge tone="warning" icon="pricetag" label={describeSaving(coupon)} />}
      {!coupon && isWheelchairAccessible(options) && (
        <Badge icon="accessibility" label="Wheelchair OK" />
      )}
    </>
  );
}
