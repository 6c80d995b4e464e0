import { removeTemporaryDirectories } from '../../../test/support/temporaryDirectory.js';
import { collectIssues, readCell } from '../support/csvSheets.js';

afterAll(removeTemporaryDirectories);

test.each([
  ['offerings.adultPrice', '$1,250.00', '1250.00'],
  ['offerings.adultPrice', '1,250', '1250.00'],
  ['offerings.adultPrice', '129,50', '129.50'],
  ['offerings.adultPrice', '1.250,50', '1250.50'],
  ['offerings.adultPrice', '1\u00a0250,50 $', '1250.50'],
  ['offerings.adultPrice', 'Free', '0.00'],
  ['offerings.taxPercent', '4.712%', '4.712'],
  ['offerings.taxPercent', '4,712', '4.712'],
  ['coupons.percentOff', '10', '10'],
  ['coupons.percentOff', '0.5 %', '0.5'],
  ['rankings.reviewCount', '12,000', 12000],
  ['rankings.rating', '4,5', 4.5],
  ['places.lat', '22,201', 22.201],
  ['places.lng', '−159.47', -159.47],
  ['places.lng', '159.47° W', -159.47],
  ['places.lng', '(159.47)', -159.47],
  ['places.priceLevel', '$$$', 3],
  ['restrictions.maxWeightKg', '275 lb', 124.74],
  ['restrictions.maxWeightKg', '113,4', 113.4],
  ['restrictions.maxWeightKg', '227 kg', 227],
  ['restrictions.minHeightCm', '43 in', 109.22],
  ['restrictions.minHeightCm', `3'7"`, 109.22],
  ['restrictions.minHeightCm', '4 ft', 121.92],
  ['restrictions.minHeightCm', '1.1 m', 110],
  ['restrictions.minAge', '7 years', 7],
  ['restrictions.minAge', '0', 0],
  ['restrictions.minAge', '', null],
  ['offerings.durationMin', '1.5 hours', 90],
  ['offerings.durationMin', '2h 30m', 150],
  ['restrictions.noPregnancy', 'Yes', true],
  ['restrictions.noPregnancy', 'FALSE', false],
  ['restrictions.noPregnancy', '', false],
  ['places.status', 'Temporarily closed', 'temporarilyClosed'],
  ['places.roadType', 'four-wheel drive', 'fourWheelDrive'],
  ['places.category', 'Hikes', 'hikes'],
  ['offerings.daysOfWeek', 'Mon-Fri', [1, 2, 3, 4, 5]],
  ['offerings.daysOfWeek', 'Fri – Mon', [0, 1, 5, 6]],
  ['offerings.daysOfWeek', 'Tues, Thurs and Sundays', [0, 2, 4]],
  ['offerings.daysOfWeek', 'Weekends', [0, 6]],
  ['offerings.daysOfWeek', '0,3', [0, 3]],
  ['offerings.departureTimes', '7:30 AM, 12:15 pm; 2 p.m.', ['07:30', '12:15', '14:00']],
  ['offerings.departureTimes', '7:30:00', ['07:30']],
  ['offerings.departureTimes', '', []],
  ['openingHours.closesAt', '12:00 AM', '00:00'],
  ['openingHours.closesAt', '24:00', '00:00'],
  ['openingHours.closesAt', '01:00', '01:00'],
  ['closures.to', 'Jun 1, 2027', '2027-06-01'],
  ['closures.to', 'Tuesday, June 1st, 2027', '2027-06-01'],
  ['closures.to', '1-Jun-27', '2027-06-01'],
  ['closures.to', '2027/6/1', '2027-06-01'],
  ['closures.to', '2027-06-01 00:00:00', '2027-06-01'],
  ['closures.to', '6/15/2027', '2027-06-15'],
  ['closures.to', '15.06.2027', '2027-06-15'],
  ['offerings.seasonStart', '12-01', '12-01'],
  ['offerings.seasonStart', 'Dec 1st', '12-01'],
  ['offerings.seasonEnd', '29 February', '02-29'],
  ['coupons.code', '="007"', '007'],
  ['places.tips', '=" Bring cash "', 'Bring cash'],
  ['places.name', "'Ōpaekaʻa Falls", "'Ōpaekaʻa Falls"],
  ['places.name', 'Ko\u0304keʻe', 'Kōkeʻe'],
  ['places.tips', 'Hungry? See example.com?menu', 'Hungry? See example.com?menu'],
  ['places.bookingUrl', 'https://example.com/book?tour=1', 'https://example.com/book?tour=1'],
  ['places.tips', 'One.\r\nTwo.', 'One.\nTwo.'],
])('reads %s %j as %j', async (columnPath, text, expectedValue) => {
  expect(await readCell(columnPath, text)).toEqual(expectedValue);
});

test.each([
  ['offerings.adultPrice', '1.250', 'thousands or decimals'],
  ['offerings.adultPrice', '€100', 'US dollars'],
  ['offerings.adultPrice', '10%', 'US dollars'],
  ['offerings.adultPrice', '100-120', 'plain number'],
  ['offerings.adultPrice', '9.9999', 'two decimals'],
  ['offerings.adultPrice', '-5', 'from 0 to'],
  ['offerings.adultPrice', '=B2*2', 'US dollars'],
  ['offerings.adultPrice', '', 'must not be blank'],
  ['coupons.percentOff', '0.1', 'Write 10% or 0.1%'],
  ['rankings.reviewCount', '1.000', 'thousands or decimals'],
  ['places.lng', '159.47', 'minus sign'],
  ['places.lat', '22.1 S', 'plain number'],
  ['restrictions.maxWeightKg', '275', 'looks like pounds'],
  ['restrictions.maxWeightKg', '20 st', 'kg or lb'],
  ['restrictions.minHeightCm', '43', 'Add the unit'],
  ['restrictions.minHeightCm', '4.6 ft', 'inches or a fraction'],
  ['restrictions.minAge', '6 months', 'whole years'],
  ['restrictions.minAge', 'N/A', 'whole years'],
  ['restrictions.noPregnancy', 'maybe', 'yes or no'],
  ['restrictions.mobilityRequired', '', 'must not be blank'],
  ['restrictions.mobilityRequired', 'wheelchair', '"full"|"limited"|"any"'],
  ['offerings.durationMin', '2:30', 'hours or minutes'],
  ['offerings.daysOfWeek', '1-7', '0 (Sunday) to 6'],
  ['offerings.daysOfWeek', 'T, S', 'Expected days'],
  ['offerings.daysOfWeek', 'Mon-Wed-Fri', 'hyphen means a range'],
  ['offerings.daysOfWeek', 'Daily except Sun', 'Expected days'],
  ['offerings.daysOfWeek', ',', 'Expected days'],
  ['offerings.departureTimes', '2:00', 'Add AM or PM'],
  ['offerings.departureTimes', '6:00, 8:00 PM', 'Add AM or PM'],
  ['offerings.departureTimes', '13:00 AM', 'Expected a time'],
  ['openingHours.closesAt', '9:00', 'Add AM or PM'],
  ['openingHours.closesAt', '10:00', '10:00 AM the next day'],
  ['closures.to', '6/1/2027', '--date-order'],
  ['closures.to', '27-06-01', '--date-order'],
  ['closures.to', '2027-02-30', 'no day 30'],
  ['closures.to', '46539', 'day number'],
  ['closures.to', '2019-12-31', 'not less than from'],
  ['offerings.seasonStart', '1-Dec', 'turned this season into a date'],
  ['offerings.seasonStart', '12/1/2027', 'turned this season into a date'],
  ['offerings.seasonStart', '12/1', 'MM-DD'],
  ['coupons.code', '1.23457E+11', 'lost digits'],
  ['places.description', '#REF!', 'spreadsheet error'],
  ['places.name', 'Reef\u0000', 'control character'],
  ['places.name', 'Reef\uFFFF', 'damaged character'],
  ['places.name', 'Po?ipu Beach', 'lost ʻokina'],
  ['places.name', '?Anini Beach', 'lost ʻokina'],
  ['places.name', 'PoÊ»ipÅ« Beach', 'wrong encoding'],
  ['places.bookingUrl', 'http://example.com', 'https:'],
])('rejects %s %j and says %j', async (columnPath, text, expectedCause) => {
  const [sheetName, column] = columnPath.split('.');

  expect(await collectIssues(readCell(columnPath, text))).toEqual([
    {
      sheet: `${sheetName}.csv`,
      row: 2,
      column,
      value: text,
      message: expect.stringContaining(expectedCause),
    },
  ]);
});

test.each([
  ['mdy', '2027-06-01'],
  ['dmy', '2027-01-06'],
])('reads 6/1/2027 with dateOrder %s as %s', async (dateOrder, expectedDate) => {
  expect(await readCell('closures.to', '6/1/2027', { dateOrder })).toBe(expectedDate);
});

test('rejects a date that contradicts dateOrder', async () => {
  const reading = readCell('closures.to', '15/6/2027', { dateOrder: 'mdy' });

  await expect(reading).rejects.toThrow('no day 6 in month 15');
});
