import { createBilling } from '../../src/services/billing';
import { installFakeExpoIap } from '../access/installFakeExpoIap';

const NOW = '2030-01-10T22:00:00.000Z';

let billing;
let expoIap;

beforeEach(() => {
  expoIap = installFakeExpoIap({ clock: { getNow: () => new Date(NOW) } });
  billing = createBilling();
});

describe('connection', () => {
  test('registers both listeners once, before initConnection', async () => {
    const { addListener, initConnection } = expoIap.nativeModule;

    await billing.getProduct();
    await billing.restore();

    expect(addListener.mock.calls.map(([name]) => name)).toEqual([
      'purchase-updated',
      'purchase-error',
    ]);
    expect(addListener.mock.invocationCallOrder[1]).toBeLessThan(
      initConnection.mock.invocationCallOrder[0],
    );
  });

  test('is retried after a failure', async () => {
    expoIap.nativeModule.initConnection.mockResolvedValueOnce(false);

    await expect(billing.restore()).rejects.toThrow('initConnection returned false');

    await expect(billing.restore()).resolves.toEqual([]);
  });

  test('is replaced after it was lost', async () => {
    await billing.restore();
    expoIap.loseConnection();

    await expect(billing.restore()).resolves.toEqual([]);
  });
});

describe('getProduct', () => {
  test("returns the store's price", async () => {
    expect(await billing.getProduct()).toEqual({ displayPrice: '$4.99' });
  });

  test('returns null when the store does not offer the pass', async () => {
    expoIap.nativeModule.fetchProducts.mockResolvedValue([]);

    expect(await billing.getProduct()).toBeNull();
  });
});

describe('buy', () => {
  test.each(['purchased', 'cancelled', 'pending', 'error'])(
    'returns the status %s',
    async (status) => {
      expoIap.setBuyOutcome(status);

      expect(await billing.buy()).toMatchObject({ status });
    },
  );

  test("returns the store's purchase time in ISO format", async () => {
    const { purchase } = await billing.buy();

    expect(purchase.purchasedAt).toBe(NOW);
  });

  test('leaves the purchase unfinished', async () => {
    await billing.buy();

    expect(expoIap.isFinished(expoIap.listPurchases()[0])).toBe(false);
  });

  test('settles from the event when the call returns no purchase', async () => {
    expoIap.nativeModule.requestPurchase.mockImplementation(async () => {
      setTimeout(() => expoIap.emitPurchase(expoIap.addPurchase()));
      return null;
    });

    expect(await billing.buy()).toMatchObject({ status: 'purchased' });
  });

  test("settles from the call's result when no event arrives", async () => {
    expoIap.nativeModule.requestPurchase.mockImplementation(async () => [expoIap.addPurchase()]);

    expect(await billing.buy()).toMatchObject({ status: 'purchased' });
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'error'],
  ])('maps the thrown code %s to %s', async (code, status) => {
    expoIap.nativeModule.requestPurchase.mockRejectedValue({ code, message: code });

    expect(await billing.buy()).toMatchObject({ status });
  });

  test('does not take the replay of an earlier transaction as its outcome', async () => {
    const earlierPurchase = expoIap.addPurchase();
    expoIap.nativeModule.requestPurchase.mockImplementation(async () => {
      expoIap.emitPurchase(earlierPurchase);
      expoIap.emitEvent('purchase-error', { code: 'user-cancelled' });
      return null;
    });

    expect(await billing.buy()).toEqual({ status: 'cancelled' });
  });

  test('returns an error instead of rejecting when the store is unreachable', async () => {
    const error = new Error('Billing is unavailable');
    expoIap.nativeModule.initConnection.mockRejectedValue(error);

    expect(await billing.buy()).toEqual({ status: 'error', error });
  });
});

describe('restore', () => {
  test('returns a purchase with the transaction id that buy gave it', async () => {
    const { purchase } = await billing.buy();

    expect(await billing.restore()).toMatchObject([
      { transactionId: purchase.transactionId, status: 'purchased' },
    ]);
  });

  test('omits other products', async () => {
    expoIap.addPurchase({ productId: 'another_product' });

    expect(await billing.restore()).toEqual([]);
  });

  test('rejects when the query fails', async () => {
    expoIap.nativeModule.getAvailableItems.mockRejectedValue(new Error('Query failed'));

    await expect(billing.restore()).rejects.toThrow('Query failed');
  });
});

test('finishPurchase finishes the purchase and keeps it restorable', async () => {
  const { purchase } = await billing.buy();

  await billing.finishPurchase(purchase);

  expect(expoIap.listPurchases().map(expoIap.isFinished)).toEqual([true]);
});

describe('subscribeToPurchases', () => {
  test('delivers a purchase that arrives outside a request', async () => {
    const listener = jest.fn();
    billing.subscribeToPurchases(listener);
    await billing.restore();

    expoIap.emitPurchase(expoIap.addPurchase());

    expect(listener.mock.calls).toMatchObject([[{ status: 'purchased', purchasedAt: NOW }]]);
  });

  test('ignores other products', async () => {
    const listener = jest.fn();
    billing.subscribeToPurchases(listener);
    await billing.restore();

    expoIap.emitPurchase(expoIap.addPurchase({ productId: 'another_product' }));

    expect(listener).not.toHaveBeenCalled();
  });

  test('delivers nothing after unsubscribing', async () => {
    const listener = jest.fn();
    const unsubscribe = billing.subscribeToPurchases(listener);
    await billing.restore();

    unsubscribe();
    expoIap.emitPurchase(expoIap.addPurchase());

    expect(listener).not.toHaveBeenCalled();
  });
});
