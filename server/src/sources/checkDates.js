import { compareStrings, createCatalogIndex, listActiveCoupons, shiftDate } from '@kakou/core';

/** Lists the coupons that expire from `today` to `dayCount` days later, the earliest first. */
export function findExpiringCoupons(catalog, { today, dayCount }) {
  const catalogIndex = createCatalogIndex(catalog);
  const lastDate = shiftDate(today, dayCount);
  return listActiveCoupons(catalogIndex, today)
    .filter((coupon) => coupon.expiresOn && coupon.expiresOn <= lastDate)
    .map(({ id, placeId, description, expiresOn }) => ({
      id,
      placeName: catalogIndex.getPlace(placeId).name,
      description,
      expiresOn,
    }));
}

/** Lists the places not verified in the last `dayCount` days, never-verified ones first. */
export function findOverduePlaces(catalog, { today, dayCount }) {
  const firstDate = shiftDate(today, -dayCount);
  return catalog.places
    .filter((place) => place.status !== 'permanentlyClosed')
    .filter((place) => !place.verifiedOn || place.verifiedOn < firstDate)
    .sort((first, second) => compareStrings(first.verifiedOn ?? '', second.verifiedOn ?? ''))
    .map(({ id, name, verifiedOn }) => ({ id, name, verifiedOn }));
}
