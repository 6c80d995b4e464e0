import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { TIMEOUT_MS } from '../../src/utils/applyTimeout';
import {
  advanceTime,
  closeApp,
  enterForeground,
  flushPromises,
  getTimeAfterDays,
  launchAccessStore,
  launchAfterTrial,
  NOW,
} from './launchStores';

let services;
let billing;
let store;

beforeEach(async () => {
  services = createFakeServices({ now: NOW });
  billing = services.billing;
  store = await launchAfterTrial(services);
});

function buyWithOutcome(outcome) {
  billing.setBuyOutcome(outcome);
  return store.getState().buyPass();
}

describe('a successful purchase', () => {
  test('gives 30 days from now after the trial expired', async () => {
    expect(await buyWithOutcome('purchased')).toBe('purchased');

    expect(store.getState()).toMatchObject({
      passExpiresAt: getTimeAfterDays(30),
      access: { kind: 'pass', endsAt: getTimeAfterDays(30) },
      purchaseStatus: 'idle',
    });
  });

  test('gives 30 days from now during the trial', async () => {
    const trialStore = await launchAccessStore(createFakeServices({ now: NOW }));

    await trialStore.getState().buyPass();

    expect(trialStore.getState().access).toEqual({ kind: 'pass', endsAt: getTimeAfterDays(30) });
  });

  test('extends a running pass by 30 days', async () => {
    await buyWithOutcome('purchased');
    services.clock.setNow(getTimeAfterDays(20));

    await buyWithOutcome('purchased');

    expect(store.getState().passExpiresAt).toBe(getTimeAfterDays(60));
  });

  test('gives 30 days from now after a pass expired', async () => {
    await buyWithOutcome('purchased');
    services.clock.setNow(getTimeAfterDays(100));

    await buyWithOutcome('purchased');

    expect(store.getState().passExpiresAt).toBe(getTimeAfterDays(130));
  });

  test('is stored before it is finished', async () => {
    const database = await services.database.openDatabase('entitlement.db');
    let rowsAtFirstFinish;
    jest.spyOn(billing, 'finishPurchase').mockImplementationOnce(async () => {
      rowsAtFirstFinish = await database.getAllAsync('SELECT * FROM purchases');
    });

    await buyWithOutcome('purchased');

    expect(rowsAtFirstFinish).toHaveLength(1);
  });

  test('counts when finishing fails, and is finished on foreground', async () => {
    const finishSpy = jest.spyOn(billing, 'finishPurchase');
    finishSpy.mockRejectedValue(new Error('Service disconnected'));
    expect(await buyWithOutcome('purchased')).toBe('purchased');
    finishSpy.mockRestore();

    await enterForeground(services);

    expect(billing.getFinishedTransactionIds()).toHaveLength(1);
  });

  test('unlocks the app but stays unfinished while the disk is full', async () => {
    services.database.setDiskFull('entitlement.db');

    expect(await buyWithOutcome('purchased')).toBe('purchased');

    expect(store.getState().access.kind).toBe('pass');
    expect(billing.getFinishedTransactionIds()).toEqual([]);
  });

  test('is stored on foreground once the disk has space', async () => {
    services.database.setDiskFull('entitlement.db');
    await buyWithOutcome('purchased');
    services.database.setDiskFull('entitlement.db', false);

    await enterForeground(services);

    billing.setStoreStatus('failing');
    expect((await launchAccessStore(services)).getState().access.kind).toBe('pass');
  });
});

describe('a failed purchase', () => {
  test.each(['cancelled', 'error'])('with the outcome %s changes nothing', async (outcome) => {
    const previousState = store.getState();

    expect(await buyWithOutcome(outcome)).toBe(outcome);

    expect(store.getState()).toEqual(previousState);
  });

  test("reports the store's error", async () => {
    await buyWithOutcome('error');

    expect(services.errorReporter.reportError).toHaveBeenCalledWith(
      new Error('The fake app store declined the payment'),
    );
  });

  test('ends with an error when the store does not respond', async () => {
    billing.setStoreStatus('unresponsive');

    const outcome = store.getState().buyPass();
    await advanceTime(services, TIMEOUT_MS);

    expect(await outcome).toBe('error');
  });

  test('is an error when the store returns a transaction that was already counted', async () => {
    const purchase = billing.addPurchase({ purchasedAt: getTimeAfterDays(-100) });
    jest.spyOn(billing, 'buy').mockResolvedValue({ status: 'purchased', purchase });

    expect(await store.getState().buyPass()).toBe('error');
  });
});

describe('double charges', () => {
  test('a second tap is ignored while the payment sheet is open', async () => {
    const firstOutcome = buyWithOutcome('unanswered');

    expect(await store.getState().buyPass()).toBe('ignored');
    await flushPromises();
    billing.answerBuy('purchased');

    expect(await firstOutcome).toBe('purchased');
    expect(billing.getBuyCount()).toBe(1);
  });

  test('the payment sheet has no timeout', async () => {
    buyWithOutcome('unanswered');

    await advanceTime(services, 100 * TIMEOUT_MS);

    expect(store.getState().purchaseStatus).toBe('buying');
  });

  test('a tap is ignored while a restore runs', async () => {
    store.getState().restorePurchases();

    expect(await store.getState().buyPass()).toBe('ignored');
  });

  test('an unrecorded payment is delivered instead of charged again', async () => {
    billing.addPurchase();

    expect(await buyWithOutcome('purchased')).toBe('purchased');

    expect(billing.getBuyCount()).toBe(0);
    expect(store.getState().passExpiresAt).toBe(getTimeAfterDays(30));
  });

  test('an unrecorded pass that has expired does not replace the purchase', async () => {
    billing.addPurchase({ purchasedAt: getTimeAfterDays(-100) });

    await buyWithOutcome('purchased');

    expect(store.getState().passExpiresAt).toBe(getTimeAfterDays(30));
  });

  test('nothing is charged when earlier payments cannot be queried', async () => {
    billing.setStoreStatus('failing');

    expect(await buyWithOutcome('purchased')).toBe('error');
    expect(billing.getBuyCount()).toBe(0);
  });

  test('a payment whose confirmation was lost is a purchase, not an error', async () => {
    const outcome = buyWithOutcome('unanswered');
    await flushPromises();

    billing.addPurchase();
    billing.answerBuy('error');

    expect(await outcome).toBe('purchased');
  });

  test('a payment counts on the next launch when the app was killed before storing it', async () => {
    buyWithOutcome('unanswered');
    await flushPromises();
    closeApp();
    const { transactionId } = billing.addPurchase();

    const nextStore = await launchAccessStore(services);

    expect(nextStore.getState().passExpiresAt).toBe(getTimeAfterDays(30));
    expect(billing.getFinishedTransactionIds()).toEqual([transactionId]);
  });
});

describe('a pending purchase', () => {
  beforeEach(() => buyWithOutcome('pending'));

  test('gives no access', () => {
    expect(store.getState()).toMatchObject({
      access: { kind: 'expired' },
      purchaseStatus: 'pending',
    });
  });

  test('is still pending after a restart', async () => {
    expect((await launchAccessStore(services)).getState().purchaseStatus).toBe('pending');
  });

  test('is not bought a second time', async () => {
    expect(await buyWithOutcome('purchased')).toBe('pending');
    expect(billing.getBuyCount()).toBe(1);
  });

  test('unlocks the app when it is approved', async () => {
    await billing.approvePendingPurchase();

    expect(store.getState()).toMatchObject({ access: { kind: 'pass' }, purchaseStatus: 'idle' });
  });

  test('unlocks the app on foreground when it was approved in the background', async () => {
    await billing.approvePendingPurchase({ emitsEvent: false });

    await enterForeground(services);

    expect(store.getState()).toMatchObject({ access: { kind: 'pass' }, purchaseStatus: 'idle' });
  });

  test('unlocks the app on launch when it was approved while the app was closed', async () => {
    closeApp();
    await billing.approvePendingPurchase();

    expect((await launchAccessStore(services)).getState().access.kind).toBe('pass');
  });

  test('is no longer pending after it was declined', async () => {
    billing.declinePendingPurchase();

    await enterForeground(services);

    expect(store.getState().purchaseStatus).toBe('idle');
  });
});
