import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, restartApp, runAndFlush } from '../support/launchApp';

async function launchAfterTrial() {
  const services = await launchApp();
  services.clock.advanceHours(25);
  await restartApp(services);
  return services;
}

function getHomeHeading() {
  return screen.queryByRole('heading', { name: 'Aloha, Kauaʻi' });
}

test('check 1: Home is reachable on a fresh install', async () => {
  await launchApp();

  expect(getHomeHeading()).toBeOnTheScreen();
});

test('check 1: Welcome shows 24 hours left on a fresh install', async () => {
  await launchApp();

  await pressButton('Your pass and data');

  expect(screen.getByText('24 h left')).toBeOnTheScreen();
  expect(screen.getByText('Free trial')).toBeOnTheScreen();
});

test('check 2: 25 hours after the trial started, Welcome has no control that opens the guide', async () => {
  await launchAfterTrial();

  expect(screen.getByText('Your free trial has ended')).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab', { includeHiddenElements: true })).toEqual([]);
  expect(screen.getAllByRole('button')).toEqual(
    [/^Buy 30-day pass/, 'Restore purchase', 'My Data', 'Privacy'].map((name) =>
      screen.getByRole('button', { name }),
    ),
  );
});

test('check 2: My Data is reachable after the trial', async () => {
  await launchAfterTrial();

  await pressButton('My Data');

  expect(screen.getByRole('button', { name: 'Delete all my data' })).toBeOnTheScreen();
});

test('check 3: buying a pass after the trial opens Home', async () => {
  await launchAfterTrial();

  await pressButton(/^Buy 30-day pass/);

  expect(getHomeHeading()).toBeOnTheScreen();
});

test('check 3: the pass ends 30 days after the purchase', async () => {
  const services = await launchAfterTrial();
  await pressButton(/^Buy 30-day pass/);

  services.clock.advanceHours(30 * 24 - 1);
  await restartApp(services);
  await pressButton('Your pass and data');
  expect(screen.getByText('1 h left')).toBeOnTheScreen();

  services.clock.advanceHours(1);
  await runAndFlush(services.appState.emitForeground);
  expect(screen.getByText('Your pass has ended')).toBeOnTheScreen();
});
