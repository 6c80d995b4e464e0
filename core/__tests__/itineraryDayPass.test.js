import { buildMember, buildOffering } from '../../test/builders/index.js';
import { buildStop, listPlanStops } from './support/itinerary.js';

const parkEntry = { adultPrice: '5', bookingFee: '10', departureTimes: [], dayPassId: 'park' };
const catalog = {
  offerings: [buildOffering(parkEntry), buildOffering({ ...parkEntry, id: 'trail' })],
};
const members = [buildMember(), buildMember({ id: 'member-2' })];

function listCosts(secondStop) {
  const stops = [
    buildStop(),
    buildStop({ id: 'second', offeringId: 'trail', time: '14:00', ...secondStop }),
  ];
  return listPlanStops({ catalog, members, stops }).map(({ cost }) => cost);
}

test('a day pass is charged once for the stops of one day', () => {
  expect(listCosts()).toEqual(['15.00', '0.00']);
});

test('a stop that an earlier day pass now covers does not count as changed', () => {
  const plannedTotal = '15.00';
  const stops = [
    buildStop({ plannedTotal }),
    buildStop({ id: 'earlier', time: '07:00', plannedTotal }),
  ];

  expect(listPlanStops({ catalog, members, stops }).flatMap(({ changes }) => changes)).toEqual([]);
});

test('a day pass is charged again on another day', () => {
  expect(listCosts({ date: '2030-06-03' })).toEqual(['15.00', '15.00']);
});

test('a member who joins at a later stop pays for the day pass there', () => {
  expect(listCosts({ memberIds: ['member-1', 'member-2'] })).toEqual(['15.00', '15.00']);
});
