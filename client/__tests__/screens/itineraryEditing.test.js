import { screen } from '@testing-library/react-native';
import { buildOffering, buildStop, buildTrip } from '../../../test/builders';
import { VISITOR_DATABASE_FILE } from '../../src/storage/visitorDatabase';
import { launchApp, pressButton, pressControl, restartApp } from '../support/launchApp';
import { LANI, NOA, openItinerary, toggleMember } from '../support/itinerarySteps';

async function openPlan() {
  const services = await launchApp({
    catalog: { offerings: [buildOffering({ departureTimes: ['09:00', '14:00'] })] },
    members: [NOA, LANI],
    trip: buildTrip(),
    stops: [buildStop({ date: '2030-06-02', time: '14:00' })],
  });
  await openItinerary();
  return services;
}

function getDayTab(name) {
  return screen.getByRole('tab', { name });
}

describe('moving a stop', () => {
  async function moveStopToJune3() {
    await pressButton('Move Reef Cruise');
    await pressControl('radio', 'Mon, Jun 3');
    await pressButton('Save stop');
  }

  test('starts from its day, time and people', async () => {
    await openPlan();

    await pressButton('Move Reef Cruise');

    expect(screen.getByRole('radio', { name: 'Sun, Jun 2' })).toBeChecked();
    expect(screen.getByRole('radio', { name: '2:00 pm' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Lani is going' })).not.toBeChecked();
  });

  test('takes it from one day to the other', async () => {
    await openPlan();

    await moveStopToJune3();

    expect(getDayTab('Sunday, June 2, 0 stops')).toBeOnTheScreen();
    expect(getDayTab('Monday, June 3, 1 stop')).toBeOnTheScreen();
  });

  test('Undo returns it to its day', async () => {
    await openPlan();
    await moveStopToJune3();

    await pressButton('Undo');

    expect(getDayTab('Sunday, June 2, 1 stop')).toBeOnTheScreen();
    expect(getDayTab('Monday, June 3, 0 stops')).toBeOnTheScreen();
  });

  test('adding a person changes the total without flagging the stop', async () => {
    await openPlan();
    await pressButton('Move Reef Cruise');

    await toggleMember(LANI);
    await pressButton('Save stop');

    expect(screen.getByText('1 stop · Day total $200.00')).toBeOnTheScreen();
    expect(getDayTab('Sunday, June 2, 1 stop')).toBeOnTheScreen();
  });
});

describe('removing a stop', () => {
  test('lasts across a restart', async () => {
    const services = await openPlan();

    await pressButton('Remove Reef Cruise');
    await restartApp(services);

    expect(screen.getByText('Plan your days, with a real budget')).toBeOnTheScreen();
  });

  test('Undo restores it with its time and people', async () => {
    await openPlan();
    await pressButton('Remove Reef Cruise');
    expect(screen.getByText('A free day, so far')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(screen.getByText('2:00 pm – 4:00 pm')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Going: Noa' })).toBeOnTheScreen();
  });

  test('keeps it, and says so, when the write fails', async () => {
    const services = await openPlan();
    services.database.setDiskFull(VISITOR_DATABASE_FILE);

    await pressButton('Remove Reef Cruise');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(getDayTab('Sunday, June 2, 1 stop')).toBeOnTheScreen();
  });
});

test('"Delete all my data" clears the itinerary', async () => {
  const services = await openPlan();
  await pressButton('Back');
  await pressButton(/My Data/);

  await pressButton('Delete all my data');
  await restartApp(services);

  expect(screen.getByText('Plan your days, with a real budget')).toBeOnTheScreen();
});
