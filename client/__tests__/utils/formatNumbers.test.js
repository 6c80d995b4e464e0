import {
  formatActivityCount,
  formatFare,
  formatHeight,
  formatMiles,
  formatPeopleCount,
  formatTotal,
  formatWeight,
} from '../../src/utils/formatNumbers';

test.each([
  ['0', '$0.00'],
  ['999.99', '$999.99'],
  ['1234.56', '$1,234.56'],
  ['1234567.5', '$1,234,567.50'],
  ['1.005', '$1.01'],
])('formatTotal formats %s as %s', (amount, expected) => {
  expect(formatTotal(amount)).toBe(expected);
});

test.each([
  ['0.00', 'Free'],
  ['0.50', '$0.50'],
  ['100', '$100'],
  ['129.5', '$129.50'],
  ['1000.00', '$1,000'],
])('formatFare formats %s as %s', (amount, expected) => {
  expect(formatFare(amount)).toBe(expected);
});

test.each([
  [0, '0 people'],
  [1, '1 person'],
  [2, '2 people'],
])('formatPeopleCount formats %i as %s', (count, expected) => {
  expect(formatPeopleCount(count)).toBe(expected);
});

test('formatActivityCount groups thousands', () => {
  expect(formatActivityCount(6500)).toBe('6,500 activities');
});

test.each([
  [0.26, '0.3 mi'],
  [9.94, '9.9 mi'],
  [10, '10 mi'],
  [2563.5, '2,564 mi'],
])('formatMiles formats %d as %s', (miles, expected) => {
  expect(formatMiles(miles)).toBe(expected);
});

test.each([
  [120, 'metric', '120 cm'],
  [121.92, 'metric', '121.9 cm'],
  [121.92, 'imperial', '4 ft'],
  [177.8, 'imperial', '5 ft 10 in'],
  [182.8, 'imperial', '6 ft'],
])('formatHeight formats %d cm in %s units as %s', (heightCm, unitSystem, expected) => {
  expect(formatHeight(heightCm, unitSystem)).toBe(expected);
});

test.each([
  [70, 'metric', '70 kg'],
  [124.74, 'metric', '124.7 kg'],
  [124.74, 'imperial', '275 lb'],
  [125.19, 'imperial', '276 lb'],
])('formatWeight formats %d kg in %s units as %s', (weightKg, unitSystem, expected) => {
  expect(formatWeight(weightKg, unitSystem)).toBe(expected);
});
