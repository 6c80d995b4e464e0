import { expiresBeforeTrip } from '@kakou/core';
import { formatShortDate } from './formatDates';
import { formatPrice } from './formatNumbers';

/** Returns '10% off', '$25 off' or, for a coupon that is not a discount, 'Special offer'. */
export function describeSaving(coupon) {
  if (Number(coupon.percentOff) > 0) return `${Number(coupon.percentOff)}% off`;
  return Number(coupon.amountOff) > 0 ? `${formatPrice(coupon.amountOff)} off` : 'Special offer';
}

/** Returns the coupon's description, naming the operator if only one accepts it. */
export function describeCoupon(catalogIndex, coupon) {
  const providerName = catalogIndex.getOffering(coupon.offeringId)?.providerName;
  const needsProvider = providerName && !coupon.description.includes(providerName);
  return needsProvider ? `${providerName}: ${coupon.description}` : coupon.description;
}

/** Returns what an expiry before the trip means for `coupon`; null if it lasts until then. */
export function describeTripExpiry(coupon, trip) {
  if (!expiresBeforeTrip(coupon, trip)) return null;
  return coupon.source === 'online'
    ? `Book by ${formatShortDate(coupon.expiresOn)}`
    : 'Expires before your trip';
}
