import { compareStrings } from './text.js';

const LAST_DATE = '9999-12-31';

function isValidOn(coupon, date) {
  return !coupon.expiresOn || coupon.expiresOn >= date;
}

export function expiresBeforeTrip(coupon, trip) {
  return Boolean(trip) && !isValidOn(coupon, trip.startDate);
}

/** An online coupon can be redeemed by booking ahead; a print coupon must last until the trip. */
export function isCouponUsable(coupon, { today, trip }) {
  if (!isValidOn(coupon, today)) return false;
  return coupon.source === 'online' || !expiresBeforeTrip(coupon, trip);
}

function sortByExpiry(coupons) {
  return coupons.sort((first, second) =>
    compareStrings(first.expiresOn ?? LAST_DATE, second.expiresOn ?? LAST_DATE),
  );
}

/** Returns the unexpired coupons of one place, the earliest expiry first. */
export function listPlaceCoupons(catalogIndex, { placeId, today }) {
  return sortByExpiry(catalogIndex.getCoupons(placeId).filter((row) => isValidOn(row, today)));
}

/** Returns the unexpired coupons of every listed place, the earliest expiry first. */
export function listActiveCoupons(catalogIndex, today) {
  return sortByExpiry(
    catalogIndex.catalog.coupons.filter(
      (coupon) => isValidOn(coupon, today) && catalogIndex.getPlace(coupon.placeId),
    ),
  );
}
