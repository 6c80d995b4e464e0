import { screen } from '@testing-library/react-native';
import { buildTrip } from '../../../test/builders';
import { launchApp, pressButton, restartApp } from '../support/launchApp';
import {
  pickDate,
  pickTripDates,
  SAVE_FAILED_PATTERN,
  scopeToField,
  setVisitorDiskFull,
} from '../support/familySteps';

async function openEmptyTripDates(options) {
  const services = await launchApp(options);
  await pressButton('Add trip dates');
  return services;
}

async function openSavedTripDates() {
  const services = await launchApp({ trip: buildTrip() });
  await pressButton('Jun 1 – 3');
  return services;
}

function queryFieldText(label, text) {
  return scopeToField(new RegExp(`^${label}:`), label).queryByText(text);
}

test('saved dates are the same calendar days after a restart', async () => {
  const services = await openEmptyTripDates({ now: '2027-12-01T22:00:00Z' });
  await pickTripDates('2027-12-27', '2028-01-02');
  await pressButton('Save dates');

  await restartApp(services);
  await pressButton('Dec 27 – Jan 2');

  expect(screen.getByLabelText('Start date: Monday, December 27')).toBeOnTheScreen();
  expect(screen.getByLabelText('End date: Sunday, January 2')).toBeOnTheScreen();
});

test('the start picker opens on the date in Hawaii, and Done accepts it', async () => {
  await openEmptyTripDates({ now: '2030-01-11T05:00:00Z' });

  await pressButton(/^Start date:/);
  await pressButton('Done');

  expect(screen.getByLabelText('Start date: Thursday, January 10')).toBeOnTheScreen();
});

test('the end picker opens on the start date', async () => {
  await openEmptyTripDates();
  await pickDate('Start date', '2030-06-01');

  await pressButton(/^End date:/);

  expect(screen.getByLabelText('End date picker')).toHaveDisplayValue('2030-06-01');
});

test.each([
  ['1 day', '2030-06-01', 'Jun 1'],
  ['60 days', '2030-07-30', 'Jun 1 – Jul 30'],
])('a trip of %s is saved and shown on Home', async (_length, endDate, expectedLabel) => {
  await openEmptyTripDates();
  await pickTripDates('2030-06-01', endDate);

  await pressButton('Save dates');

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('a trip of 61 days is blocked, with the message beside the end date', async () => {
  await openEmptyTripDates();
  await pickTripDates('2030-06-01', '2030-07-31');

  await pressButton('Save dates');

  expect(queryFieldText('End date', /^A trip can be at most 60 days/)).toBeOnTheScreen();
  expect(queryFieldText('End date', 'Wednesday, July 31')).toBeOnTheScreen();
});

test.each([
  ['Start date', 'End date', 'Choose the day you leave.'],
  ['End date', 'Start date', 'Choose the day you arrive.'],
])('%s alone is blocked, with the message beside %s', async (label, missingLabel, message) => {
  await openEmptyTripDates();
  await pickDate(label, '2030-06-01');

  await pressButton('Save dates');

  expect(queryFieldText(missingLabel, message)).toBeOnTheScreen();
});

test('a past trip shows a warning and can be saved', async () => {
  await openEmptyTripDates();
  await pickTripDates('2030-01-05', '2030-01-09');
  expect(screen.getByText(/^These dates are in the past/)).toBeOnTheScreen();

  await pressButton('Save dates');

  expect(screen.getByRole('button', { name: 'Jan 5 – 9' })).toBeOnTheScreen();
});

test('a trip that ends today in Hawaii is not in the past', async () => {
  await openEmptyTripDates({ now: '2030-01-11T05:00:00Z' });

  await pickTripDates('2030-01-05', '2030-01-10');

  expect(screen.queryByText(/^These dates are in the past/)).not.toBeOnTheScreen();
});

test('cleared dates stay cleared after a restart', async () => {
  const services = await openSavedTripDates();

  await pressButton('Clear');
  await pressButton('Save dates');
  await restartApp(services);

  expect(screen.getByRole('button', { name: 'Add trip dates' })).toBeOnTheScreen();
});

test('a failed write is shown, and keeps the chosen dates', async () => {
  setVisitorDiskFull(await openEmptyTripDates());
  await pickTripDates('2030-06-01', '2030-06-03');

  await pressButton('Save dates');

  expect(screen.getByText(SAVE_FAILED_PATTERN)).toBeOnTheScreen();
  expect(screen.getByLabelText('End date: Monday, June 3')).toBeOnTheScreen();
});

test('Back keeps a changed date when the visitor chooses to keep editing', async () => {
  const services = await openSavedTripDates();
  services.dialogs.confirm.mockResolvedValue(false);
  await pickDate('End date', '2030-06-07');

  await pressButton('Back');

  expect(screen.getByLabelText('End date: Friday, June 7')).toBeOnTheScreen();
});

test('Back leaves the saved trip unchanged when the visitor chooses to discard', async () => {
  await openSavedTripDates();
  await pickDate('End date', '2030-06-07');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Jun 1 – 3' })).toBeOnTheScreen();
});

test('discarding the changes after Clear restores the saved trip', async () => {
  await openSavedTripDates();
  await pressButton('Clear');
  await pickDate('Start date', '2030-07-01');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Jun 1 – 3' })).toBeOnTheScreen();
});
