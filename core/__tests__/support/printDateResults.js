// Prints results that must not depend on the process's time zone, as JSON.
import {
  countTripDays,
  createDay,
  getHawaiiDate,
  getOpeningStatus,
  listDays,
  toDateString,
  toLocalDate,
} from '@kakou/core';
import { buildCatalogIndex, buildOpeningHours } from '../../../test/builders/index.js';

const year = { startDate: '2028-01-01', endDate: '2028-12-31' };
const newYorkMorning = new Date('2027-12-27T11:00:00-05:00');
const catalogIndex = buildCatalogIndex({
  openingHours: [buildOpeningHours({ opensAt: '10:00', closesAt: '16:00' })],
});

console.log(
  JSON.stringify({
    utcOffsetMinutes: -newYorkMorning.getTimezoneOffset(),
    pickedDates: [0, 23].map((hour) => toDateString(new Date(2027, 11, 27, hour, 30))),
    reopenedDayOfMonth: toLocalDate('2027-12-27').getDate(),
    reopenedWeekday: createDay('2027-12-27').weekday,
    yearDates: listDays(year).map((day) => day.date),
    tripDayCounts: [
      countTripDays({ startDate: '2028-03-01', endDate: '2028-04-29' }),
      countTripDays({ startDate: '2028-09-10', endDate: '2028-11-08' }),
    ],
    hawaiiDate: getHawaiiDate(new Date('2028-01-01T05:00:00Z')),
    isOpen: getOpeningStatus(catalogIndex, { placeId: 'place-1', now: newYorkMorning }).isOpen,
  }),
);
