import { compareStrings } from './text.js';

const LAST_DATE = '9999-12-31';

function isValidOn(coupon, date) {
  return !coupon.expiresOn || coupon.expiresOn >= date;
}

export function expiresBeforeTrip(coupon, trip) {
  return Boolean(trip) && !isValidOn(coupon, trip.startDate);
}

/** An online coupon is redeemed by booking `today`; a print coupon is shown on `visitDate`. */
export function isCouponRedeemable(coupon, { today, visitDate }) {
  return isValidOn(coupon, coupon.source === 'online' ? today : visitDate);
}

/** Returns the earliest date for a visit: the start of a future `trip`, otherwise `today`. */
export function getEarliestVisitDate({ today, trip }) {
  return trip && trip.startDate > today ? trip.startDate : today;
}

/** Tells whether `coupon` can be redeemed for a visit on some day of `trip`, which may be null. */
export function isCouponUsable(coupon, { today, trip }) {
  return isCouponRedeemable(coupon, { today, visitDate: getEarliestVisitDate({ today, trip }) });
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
