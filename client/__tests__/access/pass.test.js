import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { TIMEOUT_MS } from '../../src/utils/applyTimeout';
import {
  advanceTime,
  closeApp,
  DAY_MS,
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

describe('a paid pass', () => {
  beforeEach(() => store.getState().buyPass());

  test.each(['failing', 'unresponsive'])(
    'with ten days left is unchanged by an offline cold start with a %s store',
    async (storeStatus) => {
      services.clock.setNow(getTimeAfterDays(20));
      services.connectivity.setConnected(false);
      billing.setStoreStatus(storeStatus);

      const nextStore = await launchAccessStore(services);

      expect(nextStore.getState().access).toEqual({ kind: 'pass', endsAt: getTimeAfterDays(30) });
    },
  );

  test('has one unchanged expiry after three restores', async () => {
    for (const dayCount of [1, 2, 3]) {
      services.clock.setNow(getTimeAfterDays(dayCount));
      expect(await store.getState().restorePurchases()).toBe('restored');
    }

    expect(store.getState().passExpiresAt).toBe(getTimeAfterDays(30));
  });

  test('gains no days from a replayed transaction', async () => {
    await billing.replayPurchase();

    expect(store.getState().passExpiresAt).toBe(getTimeAfterDays(30));
    expect((await launchAccessStore(services)).getState().passExpiresAt).toBe(getTimeAfterDays(30));
  });

  test('is kept when a store query omits it', async () => {
    billing.clearPurchases();

    expect((await launchAccessStore(services)).getState().access.kind).toBe('pass');
  });

  test('returns on the first launch after a reinstall', async () => {
    await services.database.deleteDatabase('entitlement.db');
    services.clock.setNow(getTimeAfterDays(5));

    expect((await launchAccessStore(services)).getState().passExpiresAt).toBe(getTimeAfterDays(30));
  });

  test("sets its expiry timer within setTimeout's 24.8-day limit", () => {
    const startMs = jest.now();

    jest.advanceTimersToNextTimer();

    expect(jest.now() - startMs).toBe(2 ** 31 - 1);
  });

  test('expires at exactly 30 days while the app is open', async () => {
    await advanceTime(services, 30 * DAY_MS - 1);
    expect(store.getState().access.kind).toBe('pass');

    await advanceTime(services, 1);

    expect(store.getState().access).toEqual({ kind: 'expired', endsAt: getTimeAfterDays(30) });
  });

  test('ends when it is revoked', async () => {
    await billing.revokePurchase();

    expect(store.getState()).toMatchObject({ passExpiresAt: null, access: { kind: 'expired' } });
  });

  test('stays revoked after an offline restart', async () => {
    await billing.revokePurchase({ emitsEvent: false });
    await enterForeground(services);
    billing.setStoreStatus('failing');

    expect((await launchAccessStore(services)).getState().passExpiresAt).toBeNull();
  });

  test('keeps its own days when a later purchase is revoked', async () => {
    await store.getState().buyPass();

    await billing.revokePurchase();

    expect(store.getState().passExpiresAt).toBe(getTimeAfterDays(30));
  });

  test('leaves no timer or subscription after stopping', async () => {
    closeApp();
    await billing.revokePurchase();
    await enterForeground(services);

    expect(store.getState().access.kind).toBe('pass');
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('restorePurchases', () => {
  test("returns 'restored' for a pass that was bought on another phone", async () => {
    billing.addPurchase({ purchasedAt: getTimeAfterDays(-20) });

    expect(await store.getState().restorePurchases()).toBe('restored');
    expect(store.getState().passExpiresAt).toBe(getTimeAfterDays(10));
  });

  test("returns 'expired' when every pass is over", async () => {
    billing.addPurchase({ purchasedAt: getTimeAfterDays(-31) });

    expect(await store.getState().restorePurchases()).toBe('expired');
  });

  test("returns 'nothing' without a purchase", async () => {
    expect(await store.getState().restorePurchases()).toBe('nothing');
  });

  test("returns 'error' when the store throws", async () => {
    billing.setStoreStatus('failing');

    expect(await store.getState().restorePurchases()).toBe('error');
  });

  test("has the status 'restoring' until the timeout when the store does not respond", async () => {
    billing.setStoreStatus('unresponsive');

    const outcome = store.getState().restorePurchases();
    expect(store.getState().purchaseStatus).toBe('restoring');
    await advanceTime(services, TIMEOUT_MS);

    expect(await outcome).toBe('error');
    expect(store.getState().purchaseStatus).toBe('idle');
  });

  test('counts a response that arrives after the timeout', async () => {
    const purchases = [billing.addPurchase()];
    const delayMs = 2 * TIMEOUT_MS;
    billing.restore = () => new Promise((resolve) => setTimeout(resolve, delayMs, purchases));

    store.getState().restorePurchases();
    await advanceTime(services, delayMs);

    expect(store.getState().access.kind).toBe('pass');
  });
});

describe('the automatic store query', () => {
  test('runs when the connection returns', async () => {
    services.connectivity.setConnected(false);
    billing.addPurchase();

    services.connectivity.setConnected(true);
    await flushPromises();

    expect(store.getState().access.kind).toBe('pass');
  });

  test('reports its failure', async () => {
    billing.setStoreStatus('failing');

    await enterForeground(services);

    expect(services.errorReporter.reportError).toHaveBeenCalledWith(
      new Error('The fake app store is failing'),
    );
  });
});

describe('loadProduct', () => {
  test("shows the store's price", async () => {
    await store.getState().loadProduct();

    expect(store.getState().product).toEqual({ status: 'ready', displayPrice: '$4.99' });
  });

  test('marks a product that the store does not offer as unavailable', async () => {
    billing.setProductStatus('unavailable');

    await store.getState().loadProduct();

    expect(store.getState().product).toEqual({ status: 'unavailable', displayPrice: null });
  });

  test('marks the product as unavailable when the store throws', async () => {
    billing.setStoreStatus('failing');

    await store.getState().loadProduct();

    expect(store.getState().product.status).toBe('unavailable');
  });

  test('stays loading until the timeout when the store does not respond', async () => {
    billing.setProductStatus('unresponsive');

    store.getState().loadProduct();
    await advanceTime(services, TIMEOUT_MS - 1);
    expect(store.getState().product.status).toBe('loading');
    await advanceTime(services, 1);

    expect(store.getState().product.status).toBe('unavailable');
  });

  test('is retried on foreground after a failure', async () => {
    billing.setProductStatus('unavailable');
    await store.getState().loadProduct();
    billing.setProductStatus('available');

    await enterForeground(services);

    expect(store.getState().product.status).toBe('ready');
  });
});
