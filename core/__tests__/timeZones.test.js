import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const SCRIPT_PATH = fileURLToPath(new URL('./support/printDateResults.js', import.meta.url));

// Havana's daylight saving time starts at midnight, so one day of its year has no 00:00.
describe.each([
  ['America/New_York', -300],
  ['America/Havana', -300],
  ['Pacific/Honolulu', -600],
  ['Pacific/Auckland', 780],
])('on a phone in %s', (timeZone, utcOffsetMinutes) => {
  let results;

  beforeAll(() => {
    const env = { ...process.env, TZ: timeZone };
    results = JSON.parse(execFileSync(process.execPath, [SCRIPT_PATH], { env, encoding: 'utf8' }));
    if (results.utcOffsetMinutes !== utcOffsetMinutes)
      throw new Error(`TZ=${timeZone} was ignored`);
  });

  test('a picked date is stored as picked, early or late in the day', () => {
    expect(results.pickedDates).toEqual(['2027-12-27', '2027-12-27']);
  });

  test('the stored date 2027-12-27 reopens as Monday the 27th', () => {
    expect(results).toMatchObject({ reopenedWeekday: 1, reopenedDayOfMonth: 27 });
  });

  test('a leap year lists each of its 366 dates once', () => {
    const expectedDates = Array.from({ length: 366 }, (_, index) =>
      new Date(Date.UTC(2028, 0, 1 + index)).toISOString().slice(0, 10),
    );

    expect(results.yearDates).toEqual(expectedDates);
  });

  test('a 60-day trip across a clock change has 60 days', () => {
    expect(results.tripDayCounts).toEqual([60, 60]);
  });

  test('today is the date in Hawaii', () => {
    expect(results.hawaiiDate).toBe('2027-12-31');
  });

  test('a place open from 10:00 to 16:00 is closed at 11:00 New York time', () => {
    expect(results.isOpen).toBe(false);
  });
});
