import { evaluateItinerary } from '@kakou/core';
import {
  buildCatalogIndex,
  buildMember,
  buildOffering,
  buildTrip,
} from '../../../test/builders/index.js';

/** Returns a stop on the default offering, on a Sunday of the default trip, at its price. */
export function buildStop(overrides) {
  return {
    id: 'stop-1',
    placeId: 'place-1',
    placeName: 'Reef Cruise',
    offeringId: 'offering-1',
    providerName: 'Leeward Sails',
    date: '2030-06-02',
    time: '09:00',
    memberIds: ['member-1'],
    plannedTotal: '100.00',
    ...overrides,
  };
}

export function buildPlaceStop(overrides) {
  return buildStop({ offeringId: null, providerName: null, plannedTotal: null, ...overrides });
}

/** Evaluates a plan. `catalog` overrides the collections of a catalog with one offering. */
export function evaluatePlan({ catalog, ...overrides } = {}) {
  return evaluateItinerary(buildCatalogIndex({ offerings: [buildOffering()], ...catalog }), {
    stops: [buildStop()],
    members: [buildMember()],
    trip: buildTrip(),
    today: '2030-05-01',
    ...overrides,
  });
}

export function listPlanStops(plan) {
  return evaluatePlan(plan).days.flatMap((day) => day.stops);
}

export function evaluateOneStop({ stop = buildStop(), ...plan } = {}) {
  return listPlanStops({ ...plan, stops: [stop] })[0];
}
