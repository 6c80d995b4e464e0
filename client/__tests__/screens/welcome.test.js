import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { advanceMinutes } from '../support/guideSteps';
import { launchApp, pressButton, renderApp, restartApp, runAndFlush } from '../support/launchApp';

const BUY_BUTTON = /^Buy 30-day pass/;
const TRIAL_ENDED = 'Your free trial has ended';

async function launchAfterTrial() {
  const services = createFakeServices();
  await renderApp(services);
  services.clock.advanceHours(25);
  await restartApp(services);
  return services;
}

function expectHome() {
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
}

describe('the first launch', () => {
  test("states the trial's length, the price and that the pass does not renew", async () => {
    await renderApp(createFakeServices());

    expect(screen.getByText('24 h left')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy 30-day pass · $4.99' })).toBeEnabled();
    expect(screen.getByText(/does not renew/)).toBeOnTheScreen();
  });

  test('opens Home after a purchase', async () => {
    await renderApp(createFakeServices());

    await pressButton(BUY_BUTTON);

    expectHome();
  });

  test('is not repeated after "Start exploring"', async () => {
    await restartApp(await launchApp());

    expectHome();
  });
});

describe('Welcome, opened from Home', () => {
  test('counts the trial down', async () => {
    const services = await launchApp();
    await pressButton('Your pass and data');

    await advanceMinutes(services, 15);

    expect(screen.getByText('23 h 45 min left')).toBeOnTheScreen();
  });

  test('leads back to the guide', async () => {
    await launchApp();
    await pressButton('Your pass and data');

    await pressButton('Back to the guide');

    expectHome();
  });

  test('shows 30 days a few minutes after a purchase', async () => {
    const services = await launchAfterTrial();
    await pressButton(BUY_BUTTON);
    await advanceMinutes(services, 2);

    await pressButton('Your pass and data');

    expect(screen.getByText('30 days left')).toBeOnTheScreen();
  });

  test('adds a second pass to the running one', async () => {
    await launchAfterTrial();
    await pressButton(BUY_BUTTON);
    await pressButton('Your pass and data');

    await pressButton(BUY_BUTTON);
    await pressButton('Your pass and data');

    expect(screen.getByText('60 days left')).toBeOnTheScreen();
  });
});

describe('the price', () => {
  async function launchWithProductStatus(status) {
    const services = createFakeServices();
    services.billing.setProductStatus(status);
    await renderApp(services);
    return services;
  }

  test('keeps Buy busy while it loads', async () => {
    await launchWithProductStatus('unresponsive');

    expect(screen.getByRole('button', { name: 'Buy 30-day pass' })).toBeBusy();
  });

  test('disables Buy, and says why, when it is unavailable', async () => {
    await launchWithProductStatus('unavailable');

    expect(screen.getByText('We couldn’t get the price from the store.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy 30-day pass' })).toBeDisabled();
  });

  test('loads on Retry', async () => {
    const { billing } = await launchWithProductStatus('unavailable');
    billing.setProductStatus('available');

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Buy 30-day pass · $4.99' })).toBeEnabled();
  });
});

describe('a purchase after the trial', () => {
  async function buyWithOutcome(outcome) {
    const services = await launchAfterTrial();
    services.billing.setBuyOutcome(outcome);
    await pressButton(BUY_BUTTON);
    return services;
  }

  test('opens Home with a confirmation', async () => {
    await buyWithOutcome('purchased');

    expectHome();
    expect(screen.getByText(/Your 30-day pass is active/)).toBeOnTheScreen();
  });

  test('changes nothing when it is cancelled', async () => {
    await buyWithOutcome('cancelled');

    expect(screen.getByText(TRIAL_ENDED)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: BUY_BUTTON })).toBeEnabled();
    expect(screen.queryByText(/couldn’t|Awaiting/)).not.toBeOnTheScreen();
  });

  test('shows a toast for a store error', async () => {
    await buyWithOutcome('error');

    expect(screen.getByText(/The store couldn’t complete the purchase/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: BUY_BUTTON })).toBeEnabled();
  });

  test('shows "Awaiting store approval" while it is pending', async () => {
    await buyWithOutcome('pending');

    expect(screen.getByText('Awaiting store approval')).toBeOnTheScreen();
    expect(screen.getByText(TRIAL_ENDED)).toBeOnTheScreen();
  });

  test('opens Home when the approval arrives', async () => {
    const { billing } = await buyWithOutcome('pending');

    await runAndFlush(billing.approvePendingPurchase);

    expectHome();
  });

  test('opens Home on launch when it was approved while the app was closed', async () => {
    const services = await buyWithOutcome('pending');
    await services.billing.approvePendingPurchase({ emitsEvent: false });

    await restartApp(services);

    expectHome();
  });

  test('disables Buy and Restore while the payment sheet is open', async () => {
    await buyWithOutcome('unanswered');

    expect(screen.getByRole('button', { name: BUY_BUTTON, busy: true })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
  });

  test('returns to Welcome when it is refunded', async () => {
    const { billing } = await buyWithOutcome('purchased');

    await runAndFlush(billing.revokePurchase);

    expect(screen.getByText(TRIAL_ENDED)).toBeOnTheScreen();
  });
});

describe('"Restore purchase"', () => {
  test('opens Home with a pass that was bought on another phone', async () => {
    const { billing } = await launchAfterTrial();
    billing.addPurchase();

    await pressButton('Restore purchase');

    expectHome();
    expect(screen.getByText('Your pass is restored.')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await launchAfterTrial();

    await pressButton('Restore purchase');

    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
  });

  test('says when the pass that it found has ended', async () => {
    const { billing } = await launchAfterTrial();
    billing.addPurchase({ purchasedAt: '2029-06-01T00:00:00Z' });

    await pressButton('Restore purchase');

    expect(screen.getByText('We found your earlier pass, but it has ended.')).toBeOnTheScreen();
  });

  test('says when the store cannot be reached', async () => {
    const { billing } = await launchAfterTrial();
    billing.setStoreStatus('failing');

    await pressButton('Restore purchase');

    expect(screen.getByText(/^Couldn’t reach the store/)).toBeOnTheScreen();
  });
});

test('offers the privacy statement after expiry', async () => {
  await launchAfterTrial();

  await pressButton('Privacy');

  expect(screen.getByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
});
