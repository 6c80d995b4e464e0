import {
  calculateGroupTotal,
  evaluateItinerary,
  filterActivities,
  getOpeningStatus,
  listStopSlots,
  MEASUREMENT_FORMATS,
} from '@kakou/core';
import fc from 'fast-check';
import {
  buildCatalogIndex,
  buildCoupon,
  buildMember,
  buildOffering,
  buildOpeningHours,
  buildPriceBand,
} from '../../test/builders/index.js';
import {
  collectionsArbitrary,
  createInteger,
  getDateOfDay,
  membersArbitrary,
  PROPERTY_OPTIONS,
  tripArbitrary,
} from './support/arbitraries.js';
import { buildStop, listPlanStops } from './support/itinerary.js';
import { calculateTotalCents, fitsGroup, listRunningDates } from './support/oracles.js';

const today = '2027-11-01';

function assertProperty(arbitraries, predicate) {
  fc.assert(fc.property(fc.record(arbitraries), predicate), PROPERTY_OPTIONS);
}

const formatHundredths = (value) => (value / 100).toFixed(2);
const formatHour = (hour) => `${String(hour).padStart(2, '0')}:00`;

test('an activity is kept exactly when one offering fits everyone and runs on a trip day', () => {
  const arbitraries = {
    catalog: collectionsArbitrary,
    members: membersArbitrary,
    trip: fc.option(tripArbitrary),
  };

  assertProperty(arbitraries, ({ catalog, members, trip }) => {
    const expectedOfferings = catalog.offerings.filter(
      (offering) =>
        fitsGroup(catalog, offering, members) &&
        (!trip || listRunningDates(catalog, offering, trip).length > 0),
    );

    const { optionsByPlaceId } = filterActivities(buildCatalogIndex(catalog), { members, trip });

    const options = optionsByPlaceId.get('place-1') ?? [];
    expect(options.map(({ offering }) => offering.id)).toEqual(
      expectedOfferings.map(({ id }) => id),
    );
  });
});

test('the group total equals integer-cent arithmetic', () => {
  const cents = createInteger(0, 99_999);
  const age = createInteger(0, 20);
  const arbitraries = {
    ages: fc.array(age, { minLength: 1, maxLength: 8 }),
    adultCents: cents,
    bands: fc.uniqueArray(fc.record({ maxAge: age, cents }), {
      selector: (band) => band.maxAge,
      maxLength: 4,
    }),
    coupons: fc.array(
      fc.oneof(fc.record({ rate: createInteger(1, 10_000) }), fc.record({ cents })),
      { maxLength: 3 },
    ),
    feeCents: createInteger(0, 2000),
    taxRate: createInteger(0, 2000),
  };

  assertProperty(arbitraries, (input) => {
    const catalogIndex = buildCatalogIndex({
      offerings: [
        buildOffering({
          adultPrice: formatHundredths(input.adultCents),
          bookingFee: formatHundredths(input.feeCents),
          taxPercent: formatHundredths(input.taxRate),
        }),
      ],
      priceBands: input.bands.map((band) =>
        buildPriceBand({ maxAge: band.maxAge, price: formatHundredths(band.cents) }),
      ),
      coupons: input.coupons.map((coupon, index) =>
        buildCoupon({
          id: `coupon-${index}`,
          [coupon.rate ? 'percentOff' : 'amountOff']: formatHundredths(coupon.rate ?? coupon.cents),
        }),
      ),
    });
    const members = input.ages.map((ageYears) => buildMember({ ageYears }));

    const { total } = calculateGroupTotal(catalogIndex, {
      offeringId: 'offering-1',
      members,
      today,
    });

    expect(total).toBe(formatHundredths(calculateTotalCents(input)));
  });
});

test('a place is open exactly during the hours of the week that its periods cover', () => {
  const hour = createInteger(0, 23);
  const periods = fc.array(
    fc.record({ weekday: createInteger(0, 6), start: hour, length: createInteger(1, 24) }),
    { minLength: 1, maxLength: 8 },
  );

  assertProperty({ periods, weekHour: createInteger(0, 167) }, (input) => {
    const openHours = input.periods.flatMap(({ weekday, start, length }) =>
      Array.from({ length }, (_, offset) => (weekday * 24 + start + offset) % 168),
    );
    const openingHours = input.periods.map(({ weekday, start, length }) =>
      buildOpeningHours({
        daysOfWeek: [weekday],
        opensAt: formatHour(start),
        closesAt: formatHour((start + length) % 24),
      }),
    );
    const now = new Date(Date.parse('2030-06-02T00:00:00-10:00') + input.weekHour * 3_600_000);

    const { isOpen } = getOpeningStatus(buildCatalogIndex({ openingHours }), {
      placeId: 'place-1',
      now,
    });

    expect(isOpen).toBe(openHours.includes(input.weekHour));
  });
});

test('the slots of an offering are the trip days on which it runs', () => {
  assertProperty({ catalog: collectionsArbitrary, trip: tripArbitrary }, ({ catalog, trip }) => {
    const slots = listStopSlots(buildCatalogIndex(catalog), {
      placeId: 'place-1',
      offeringId: 'offering-0',
      trip,
    });

    expect(slots.map(({ date }) => date)).toEqual(
      listRunningDates(catalog, catalog.offerings[0], trip),
    );
  });
});

test('a stop planned in an offered slot needs no review', () => {
  assertProperty({ catalog: collectionsArbitrary, trip: tripArbitrary }, ({ catalog, trip }) => {
    const catalogIndex = buildCatalogIndex({ ...catalog, restrictions: [] });
    const stops = listStopSlots(catalogIndex, { ...buildStop(), trip }).flatMap(({ date, times }) =>
      (times ?? [null]).map((time) => buildStop({ date, time })),
    );

    const plan = evaluateItinerary(catalogIndex, { stops, members: [buildMember()], trip, today });

    expect(plan.changedStopCount).toBe(0);
  });
});

test('an itinerary keeps every stop, whatever the catalog, the group and the dates', () => {
  const stop = fc.record({
    placeId: fc.constantFrom('place-1', 'removed'),
    offeringId: fc.constantFrom(null, 'offering-0', 'removed'),
    date: createInteger(0, 120).map(getDateOfDay),
    time: fc.constantFrom(null, '07:00', '23:00'),
    memberIds: fc.subarray(['member-0', 'member-1', 'removed']),
  });
  const arbitraries = {
    rows: fc.array(stop),
    catalog: collectionsArbitrary,
    members: membersArbitrary,
    trip: fc.option(tripArbitrary),
  };

  assertProperty(arbitraries, ({ rows, ...plan }) => {
    const stops = rows.map((row, index) => buildStop({ ...row, id: `stop-${index}` }));

    const evaluatedIds = listPlanStops({ ...plan, stops }).map((evaluation) => evaluation.stop.id);

    expect(evaluatedIds.sort()).toEqual(stops.map(({ id }) => id).sort());
  });
});

test('every weight in tenths of a pound is shown as it was typed', () => {
  const { parseTexts, formatTexts } = MEASUREMENT_FORMATS.weightKg.imperial;

  assertProperty({ tenths: createInteger(50, 6610) }, ({ tenths }) => {
    const texts = [String(tenths / 10)];

    expect(formatTexts(parseTexts(texts))).toEqual(texts);
  });
});

test('every height in feet and tenths of an inch is shown as it was typed', () => {
  const { parseTexts, formatTexts } = MEASUREMENT_FORMATS.heightCm.imperial;

  assertProperty(
    { feet: createInteger(1, 7), tenths: createInteger(0, 119) },
    ({ feet, tenths }) => {
      const texts = [String(feet), String(tenths / 10)];

      expect(formatTexts(parseTexts(texts))).toEqual(texts);
    },
  );
});
