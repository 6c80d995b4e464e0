import { Platform } from 'react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createBilling } from '../../src/services/billing';
import { installFakeExpoIap } from './installFakeExpoIap';
import {
  enterForeground,
  flushPromises,
  getTimeAfterDays,
  launchAccessStore,
  launchAfterTrial,
  NOW,
} from './launchStores';

// These tests run the access store, the billing adapter and expo-iap's JavaScript together.

let services;
let expoIap;
let store;

async function launchExpiredApp() {
  services = { ...createFakeServices({ now: NOW }), billing: createBilling() };
  expoIap = installFakeExpoIap(services);
  store = await launchAfterTrial(services);
}

async function restartApp() {
  expoIap.endAppProcess();
  services.billing = createBilling();
  store = await launchAccessStore(services);
}

async function buyWithOutcome(outcome) {
  expoIap.setBuyOutcome(outcome);
  return store.getState().buyPass();
}

afterEach(() => jest.restoreAllMocks());

describe("on the preset's platform", () => {
  beforeEach(launchExpiredApp);

  test.each([
    ['purchased', getTimeAfterDays(30), 'idle'],
    ['cancelled', null, 'idle'],
    ['pending', null, 'pending'],
    ['error', null, 'idle'],
  ])('the outcome %s gives the expiry %s', async (outcome, passExpiresAt, purchaseStatus) => {
    expect(await buyWithOutcome(outcome)).toBe(outcome);

    expect(store.getState()).toMatchObject({ passExpiresAt, purchaseStatus });
  });

  test('a purchase is finished without an error', async () => {
    await buyWithOutcome('purchased');

    expect(expoIap.listPurchases().map(expoIap.isFinished)).toEqual([true]);
    expect(services.errorReporter.reportError).not.toHaveBeenCalled();
  });

  test('a purchase that cannot be stored stays unfinished', async () => {
    services.database.setDiskFull('entitlement.db');

    await buyWithOutcome('purchased');

    expect(expoIap.listPurchases().map(expoIap.isFinished)).toEqual([false]);
  });

  test('a double tap sends one request', async () => {
    await Promise.all([store.getState().buyPass(), store.getState().buyPass()]);

    expect(expoIap.nativeModule.requestPurchase).toHaveBeenCalledTimes(1);
  });

  test('five purchases in a row give 150 days, also after a restart', async () => {
    for (let index = 0; index < 5; index += 1) await buyWithOutcome('purchased');

    await restartApp();

    expect(store.getState().passExpiresAt).toBe(getTimeAfterDays(150));
  });

  test('a payment made just before the app was killed counts on the next launch', async () => {
    const purchase = expoIap.addPurchase();

    await restartApp();

    expect(store.getState().passExpiresAt).toBe(getTimeAfterDays(30));
    expect(expoIap.isFinished(purchase)).toBe(true);
  });

  test('a transaction that is replayed after a restart adds no days', async () => {
    const purchase = expoIap.addPurchase();
    await restartApp();

    expoIap.emitPurchase(purchase);
    await flushPromises();

    expect(store.getState().passExpiresAt).toBe(getTimeAfterDays(30));
  });

  test('a pending purchase unlocks the app when its approval arrives', async () => {
    await buyWithOutcome('pending');

    expoIap.emitPurchase(expoIap.approvePendingPurchase());

    expect(store.getState()).toMatchObject({ access: { kind: 'pass' }, purchaseStatus: 'idle' });
  });

  test('a pending purchase that was approved while the app was closed unlocks it', async () => {
    await buyWithOutcome('pending');
    expoIap.approvePendingPurchase();

    await restartApp();

    expect(store.getState().access.kind).toBe('pass');
  });

  test('a pending purchase stays pending when the payment sheet closes', async () => {
    await buyWithOutcome('pending');

    await enterForeground(services);

    expect(store.getState().purchaseStatus).toBe('pending');
  });

  test('a reinstall restores two consecutive passes with their original expiry', async () => {
    await buyWithOutcome('purchased');
    await buyWithOutcome('purchased');
    await services.database.deleteDatabase('entitlement.db');
    services.clock.advanceHours(48);

    await restartApp();

    expect(store.getState().passExpiresAt).toBe(getTimeAfterDays(60));
  });
});

describe('on the App Store', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    return launchExpiredApp();
  });

  test('a refund ends the pass on foreground', async () => {
    await buyWithOutcome('purchased');
    expoIap.listPurchases()[0].revocationDateIOS = Date.parse(NOW);

    await enterForeground(services);

    expect(store.getState().access.kind).toBe('expired');
  });

  test('an unanswered approval request does not block another purchase', async () => {
    await buyWithOutcome('pending');

    expect(await buyWithOutcome('purchased')).toBe('purchased');
    expect(store.getState().purchaseStatus).toBe('idle');
  });
});

describe('on Google Play', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    return launchExpiredApp();
  });

  test('a pending purchase blocks a second charge, also after a restart', async () => {
    await buyWithOutcome('pending');
    await restartApp();

    expect(await buyWithOutcome('purchased')).toBe('pending');
    expect(expoIap.listPurchases()).toHaveLength(1);
  });

  test('a pending purchase is not acknowledged', async () => {
    await buyWithOutcome('pending');

    await enterForeground(services);

    expect(expoIap.listPurchases().map(expoIap.isFinished)).toEqual([false]);
  });

  test('an already-owned error restores the purchase that the first query missed', async () => {
    const { getAvailableItems } = expoIap.nativeModule;
    expoIap.addPurchase();
    getAvailableItems.mockResolvedValueOnce([]).mockResolvedValueOnce([]);

    expect(await buyWithOutcome('purchased')).toBe('purchased');
    expect(expoIap.listPurchases()).toHaveLength(1);
  });
});
