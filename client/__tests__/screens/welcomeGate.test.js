import { fireEvent, screen } from '@testing-library/react-native';
import { buildFavorite, buildMember, buildTrip } from '../../../test/builders';
import { advanceMinutes, openPlace, setConnected } from '../support/guideSteps';
import { launchApp, openTab, pressButton, restartApp, runAndFlush } from '../support/launchApp';

const BUY_BUTTON = /^Buy 30-day pass/;

async function launchInLastTrialMinute(visitorData) {
  const services = await launchApp(visitorData);
  services.clock.setNow('2030-01-11T21:59:00Z');
  await restartApp(services);
  return services;
}

function returnAfterHours(services, hourCount) {
  services.clock.advanceHours(hourCount);
  return runAndFlush(services.appState.emitForeground);
}

function expectOnlyWelcome() {
  expect(screen.getByText(/^Your (free trial|pass) has ended$/)).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab', { includeHiddenElements: true })).toHaveLength(0);
  expect(screen.queryByText(/Start exploring|Back to the guide/)).not.toBeOnTheScreen();
}

describe('the gate', () => {
  test('is open in the last minute of the trial', async () => {
    await launchInLastTrialMinute();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('closes over an open place when the trial ends', async () => {
    const services = await launchInLastTrialMinute();
    await openPlace('Activities', 'Reef Cruise');

    await advanceMinutes(services, 1);

    expectOnlyWelcome();
  });

  test('closes over a form with unsaved changes', async () => {
    const services = await launchInLastTrialMinute({ favorites: [buildFavorite()] });
    services.dialogs.confirm.mockResolvedValue(false);
    await openTab('Saved');
    await pressButton('Add a note');
    await runAndFlush(() => fireEvent.changeText(screen.getByLabelText('Note'), 'bring cash'));

    await advanceMinutes(services, 1);

    expectOnlyWelcome();
  });

  test('closes on foreground when the trial ended in the background', async () => {
    const services = await launchApp();

    await returnAfterHours(services, 25);

    expectOnlyWelcome();
  });

  test('closes on foreground when the pass ended in the background', async () => {
    const services = await launchApp();
    await pressButton('Your pass and data');
    await pressButton(BUY_BUTTON);

    await returnAfterHours(services, 30 * 24);

    expectOnlyWelcome();
  });

  test('leaves My Data reachable, with a way back', async () => {
    await returnAfterHours(await launchApp(), 25);

    await pressButton('My Data');
    expect(screen.getByRole('button', { name: 'Delete all my data' })).toBeOnTheScreen();
    await pressButton('Back');

    expectOnlyWelcome();
  });

  test('opens Home after a purchase, when it closed in the same launch', async () => {
    await returnAfterHours(await launchApp(), 25);

    await pressButton(BUY_BUTTON);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('keeps the group, the trip and the notes for after a purchase', async () => {
    const services = await launchApp({
      members: [buildMember()],
      trip: buildTrip(),
      favorites: [buildFavorite({ note: 'bring cash' })],
    });
    services.clock.advanceHours(25);
    await restartApp(services);

    await pressButton(BUY_BUTTON);

    expect(screen.getByText(/Jun 1 – 3/)).toBeOnTheScreen();
    await openTab('Saved');
    expect(screen.getByText('bring cash')).toBeOnTheScreen();
    await openTab('Home');
    await pressButton('Family Search');
    expect(screen.getByText('Noa')).toBeOnTheScreen();
  });

  test('withdraws a toast whose action leads into the guide', async () => {
    const services = await launchApp();
    await openPlace('Activities', 'Reef Cruise');
    await pressButton('Save');

    await returnAfterHours(services, 25);

    expect(screen.queryByRole('button', { name: 'Add a note' })).not.toBeOnTheScreen();
  });

  test('stays open on an offline launch with ten pass days left and a failing store', async () => {
    const services = await launchApp();
    await pressButton('Your pass and data');
    await pressButton(BUY_BUTTON);
    await setConnected(services, false);
    services.clock.advanceHours(20 * 24);
    services.billing.setStoreStatus('failing');

    await restartApp(services);
    await pressButton('Your pass and data');

    expect(screen.getByText('10 days left')).toBeOnTheScreen();
  });
});

describe("Home's warning", () => {
  const TRIAL_WARNING = 'Your free trial ends before your trip does';

  // The trial ends at noon on January 11 in Hawaii, and a pass at noon on February 9.
  function launchWithTripUntil(endDate) {
    return launchApp({ trip: buildTrip({ startDate: '2030-01-09', endDate }) });
  }

  async function buyPassFromWarning() {
    await pressButton('See the 30-day pass');
    await pressButton(BUY_BUTTON);
  }

  test('shows when the trial ends during the last day of the trip', async () => {
    await launchWithTripUntil('2030-01-11');

    expect(screen.getByText(TRIAL_WARNING)).toBeOnTheScreen();
  });

  test('is absent when the trial outlasts the trip', async () => {
    await launchWithTripUntil('2030-01-10');

    expect(screen.queryByText(TRIAL_WARNING)).not.toBeOnTheScreen();
  });

  test('is absent without a trip', async () => {
    await launchApp();

    expect(screen.queryByText(TRIAL_WARNING)).not.toBeOnTheScreen();
  });

  test('disappears once a pass covers the trip', async () => {
    await launchWithTripUntil('2030-02-08');

    await buyPassFromWarning();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    expect(screen.queryByText(/ends before your trip does/)).not.toBeOnTheScreen();
  });

  test('advises waiting when a pass bought now would end before the trip', async () => {
    await launchApp({ trip: buildTrip({ startDate: '2030-06-01', endDate: '2030-06-07' }) });

    expect(screen.getByText(/get one shortly before you fly/)).toBeOnTheScreen();
  });

  test('names the pass when that is too short as well', async () => {
    await launchWithTripUntil('2030-02-10');

    await buyPassFromWarning();

    expect(screen.getByText('Your pass ends before your trip does')).toBeOnTheScreen();
  });
});
