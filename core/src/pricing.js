import { selectApplicableRows } from './catalogIndex.js';
import { getEarliestVisitDate, isCouponRedeemable } from './coupons.js';
import { evaluateOptions } from './filterActivities.js';
import {
  calculatePercentage,
  parseCatalogAmount,
  roundToCents,
  sumDecimals,
  ZERO,
} from './money.js';

/** Returns the `{ maxAge, price }` bands of `offering`, `childPrice` included, youngest first. */
export function listFareBands(catalogIndex, offering) {
  const bands = [...catalogIndex.getPriceBands(offering.id)];
  if (offering.childPrice != null && offering.childMaxAge != null) {
    bands.push({ maxAge: offering.childMaxAge, price: offering.childPrice });
  }
  return bands.sort((first, second) => first.maxAge - second.maxAge);
}

function listFareLines(catalogIndex, offering, members) {
  const bands = listFareBands(catalogIndex, offering);
  const countsByPrice = new Map();
  for (const member of members) {
    const price =
      bands.find((band) => member.ageYears <= band.maxAge)?.price ?? offering.adultPrice;
    countsByPrice.set(price, (countsByPrice.get(price) ?? 0) + 1);
  }
  return [...countsByPrice]
    .map(([price, count]) => ({ price, count }))
    .sort((first, second) => second.price - first.price);
}

function calculateSaving(coupon, fares) {
  const percentSaving = coupon.percentOff ? calculatePercentage(fares, coupon.percentOff) : ZERO;
  const amountSaving = coupon.amountOff
    ? parseCatalogAmount(coupon.amountOff).clamp(ZERO, fares)
    : ZERO;
  return percentSaving.gt(amountSaving) ? percentSaving : amountSaving;
}

function findBestCoupon(coupons, fares) {
  let best = { coupon: null, saving: ZERO };
  for (const coupon of coupons) {
    const saving = calculateSaving(coupon, fares);
    if (saving.gt(best.saving)) best = { coupon, saving };
  }
  return best;
}

function listRedeemableCoupons(catalogIndex, { offering, today, visitDate }) {
  return selectApplicableRows(catalogIndex.getCoupons(offering.placeId), offering).filter(
    (coupon) => isCouponRedeemable(coupon, { today, visitDate }),
  );
}

/** Returns the coupons that a booking of `offering` made `today` can use. */
export function listOfferingCoupons(catalogIndex, { offering, today, trip }) {
  const visitDate = getEarliestVisitDate({ today, trip });
  return listRedeemableCoupons(catalogIndex, { offering, today, visitDate });
}

function calculateLineAmount({ price, count }) {
  return count === 1 ? parseCatalogAmount(price) : parseCatalogAmount(price).times(count);
}

/**
 * Returns `{ total, coupon, saving, fares, fareLines }` for one booking made `today` for `visitDate`, where
 * total = (fares − best saving + bookingFee) × (1 + taxPercent / 100), rounded half up once.
 * `saving` and `fares` are Decimals.
 */
export function calculateQuote(catalogIndex, { offering, members, today, visitDate }) {
  const fareLines = listFareLines(catalogIndex, offering, members);
  const fares = sumDecimals(fareLines.map(calculateLineAmount));
  const coupons = listRedeemableCoupons(catalogIndex, { offering, today, visitDate });
  const { coupon, saving } = findBestCoupon(coupons, fares);

  let total = coupon ? fares.minus(saving) : fares;
  if (offering.bookingFee) total = total.plus(parseCatalogAmount(offering.bookingFee));
  if (offering.taxPercent) total = total.plus(calculatePercentage(total, offering.taxPercent));
  return { total: roundToCents(total), coupon, saving, fares, fareLines };
}

/**
 * Returns the quote (see calculateQuote) for the earliest visit during the optional `trip`, with
 * `saving` and `fares` as decimal strings.
 */
export function calculateGroupTotal(catalogIndex, { offeringId, members, today, trip }) {
  const offering = catalogIndex.getOffering(offeringId);
  if (!offering) throw new Error(`No offering has offeringId "${offeringId}"`);
  const visitDate = getEarliestVisitDate({ today, trip });
  const quote = calculateQuote(catalogIndex, { offering, members, today, visitDate });
  return { ...quote, saving: roundToCents(quote.saving), fares: roundToCents(quote.fares) };
}

/**
 * Returns the offerings of a place by adult price: each is an evaluation (see evaluateOptions)
 * with `offering`, `quote` (see calculateGroupTotal; null without members) and `isBest`.
 */
export function compareOfferings(catalogIndex, { placeId, members, today, trip }) {
  const comparisons = evaluateOptions(catalogIndex, { placeId, members, trip })
    .filter(({ option }) => option.offering)
    .map((evaluation) => {
      const { offering } = evaluation.option;
      const booking = { offeringId: offering.id, members, today, trip };
      const quote = members.length > 0 ? calculateGroupTotal(catalogIndex, booking) : null;
      return { ...evaluation, offering, quote };
    })
    .sort((first, second) => first.offering.adultPrice - second.offering.adultPrice);

  const [best] = comparisons
    .filter(({ isMatch, quote }) => isMatch && quote)
    .sort((first, second) => first.quote.total - second.quote.total);
  return comparisons.map((comparison) => ({ ...comparison, isBest: comparison === best }));
}
