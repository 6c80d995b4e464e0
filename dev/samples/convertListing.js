import { shiftDate } from '@kakou/core';
import { EVERY_DAY } from './presets.js';
import { createExampleUrl, createSlug } from './slugs.js';

function resolveDate(today, dayOffset) {
  return dayOffset === undefined ? null : shiftDate(today, dayOffset);
}

/** Converts the rows that a place and an offering can both own. */
function convertScopedRows({ restriction, closures = [], coupons = [] }, scope, today) {
  return {
    restrictions: restriction ? [{ ...scope, noPregnancy: false, ...restriction }] : [],
    closures: closures.map(({ fromDay, toDay, reason }) => ({
      ...scope,
      from: resolveDate(today, fromDay),
      to: resolveDate(today, toDay),
      reason,
    })),
    coupons: coupons.map(({ expiryDay, ...coupon }, index) => ({
      ...scope,
      ...coupon,
      id: `${scope.offeringId ?? scope.placeId}-coupon-${index + 1}`,
      expiresOn: resolveDate(today, expiryDay),
    })),
  };
}

function convertOffering(offering, placeId, today) {
  const offeringId = `${placeId}-${createSlug(offering.providerName)}`;
  const bookingUrl = createExampleUrl(offering.providerName, 'book');
  return {
    ...convertScopedRows(offering, { placeId, offeringId }, today),
    offerings: [{ id: offeringId, placeId, daysOfWeek: EVERY_DAY, bookingUrl, ...offering }],
    priceBands: offering.priceBands?.map((band) => ({ offeringId, ...band })),
  };
}

function convertPlace(listing, today) {
  const { id: placeId, verifiedDay = -12 } = listing;
  const verifiedOn = resolveDate(today, verifiedDay);
  const addPlaceId = (row) => ({ placeId, ...row });
  return {
    ...convertScopedRows(listing, { placeId }, today),
    places: [
      {
        status: 'open',
        phoneLess: false,
        roadType: 'paved',
        verifiedOn,
        updatedAt: `${verifiedOn}T20:00:00.000Z`,
        ...listing,
      },
    ],
    rankings: listing.rankings?.map((ranking) =>
      addPlaceId({ url: createExampleUrl(ranking.site, placeId), ...ranking }),
    ),
    photos: listing.photoScenes?.map((scene) => {
      const url = `/photos/${scene}.webp`;
      return { placeId, url, thumbnailUrl: url, credit: 'Kākou' };
    }),
    videos: listing.videos?.map(addPlaceId),
    openingHours: listing.openingHours?.map(addPlaceId),
    advisories: listing.advisories?.map(addPlaceId),
  };
}

/**
 * Converts a listing to partial catalogs. A listing is a place with its rows nested inside it.
 * Its dates are offsets in days from `today`: `fromDay`, `toDay`, `expiryDay` and `verifiedDay`.
 * The nested fields stay on the place and offering rows, and parseCatalog drops them.
 */
export function convertListing(listing, today) {
  const { id, offerings = [] } = listing;
  return [
    convertPlace(listing, today),
    ...offerings.map((offering) => convertOffering(offering, id, today)),
  ];
}
