import fc from 'fast-check';
import {
  buildClosure,
  buildMember,
  buildOffering,
  buildRestriction,
} from '../../../test/builders/index.js';

export const PROPERTY_OPTIONS = { seed: 20300602, numRuns: 400 };

export const createInteger = (min, max) => fc.integer({ min, max });
export const makeNullable = (arbitrary) => fc.option(arbitrary, { freq: 2 });

/** Day 0 is 2027-12-01, so 120 days cover a new year and a leap day. */
export function getDateOfDay(dayIndex) {
  return new Date(Date.UTC(2027, 11, 1 + dayIndex)).toISOString().slice(0, 10);
}

const date = createInteger(0, 120).map(getDateOfDay);
const monthDay = date.map((value) => value.slice(5));
const scope = fc.constantFrom(null, 'offering-0', 'offering-1');

export const tripArbitrary = fc
  .tuple(createInteger(0, 110), createInteger(0, 9))
  .map(([start, length]) => ({
    startDate: getDateOfDay(start),
    endDate: getDateOfDay(start + length),
  }));

// The ranges are narrow, so that members often sit exactly on a limit.
export const membersArbitrary = fc
  .array(
    fc.record({
      ageYears: createInteger(16, 20),
      heightCm: fc.option(createInteger(119, 122)),
      weightKg: fc.option(createInteger(59, 63)),
      pregnant: fc.boolean(),
      mobility: fc.constantFrom('full', 'limited', 'wheelchair'),
    }),
    { maxLength: 3 },
  )
  .map((rows) => rows.map((row, index) => buildMember({ ...row, id: `member-${index}` })));

const offering = fc.record({
  daysOfWeek: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
  seasonStart: makeNullable(monthDay),
  seasonEnd: makeNullable(monthDay),
  departureTimes: fc.subarray(['07:00', '09:30', '23:00']),
  durationMin: fc.constantFrom(0, 150, 600),
});

const restriction = fc.record(
  {
    offeringId: scope,
    minAge: createInteger(16, 18),
    maxAge: createInteger(18, 20),
    minHeightCm: createInteger(119, 121),
    minWeightKg: createInteger(59, 61),
    maxWeightKg: createInteger(61, 63),
    noPregnancy: fc.boolean(),
    mobilityRequired: fc.constantFrom('full', 'limited', 'any'),
  },
  { requiredKeys: ['offeringId'] },
);

const closure = fc.tuple(scope, date, fc.option(date)).map(([offeringId, first, second]) => {
  const [from, to] = second ? [first, second].sort() : [first, null];
  return buildClosure({ offeringId, from, to });
});

/** The collections of one place with the offerings `offering-0` and `offering-1`. */
export const collectionsArbitrary = fc.record({
  offerings: fc
    .tuple(offering, offering)
    .map((rows) => rows.map((row, index) => buildOffering({ ...row, id: `offering-${index}` }))),
  restrictions: fc.array(restriction.map(buildRestriction), { maxLength: 3 }),
  closures: fc.array(closure, { maxLength: 2 }),
});
