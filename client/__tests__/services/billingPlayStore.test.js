import { Platform } from 'react-native';

import { createBilling } from '../../src/services/billing';
import { installFakeExpoIap } from '../access/installFakeExpoIap';

let billing;
let expoIap;

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expoIap = installFakeExpoIap({ clock: { getNow: () => new Date('2030-01-10T22:00:00Z') } });
  billing = createBilling();
});

/** Owns all three products. The second is the oldest. */
function addAllProducts({ isFinished }) {
  return ['2029-06-01', '2029-01-01', '2029-09-01'].map((date, index) =>
    expoIap.addPurchase({
      productId: `pass_30_days_${index + 1}`,
      transactionDate: Date.parse(date),
      isFinished,
    }),
  );
}

test('identifies a purchase by its token, which approval does not change', async () => {
  const { purchaseToken } = expoIap.addPurchase({ purchaseState: 'pending' });
  const [pendingPurchase] = await billing.restore();

  expoIap.approvePendingPurchase();
  const [approvedPurchase] = await billing.restore();

  expect(pendingPurchase).toMatchObject({ transactionId: purchaseToken, status: 'pending' });
  expect(approvedPurchase).toMatchObject({ transactionId: purchaseToken, status: 'purchased' });
});

test('buys the first product that is not owned and consumes nothing', async () => {
  expoIap.addPurchase({ productId: 'pass_30_days_1', isFinished: true });

  await billing.buy();

  expect(expoIap.listPurchases().map(({ productId }) => productId)).toEqual([
    'pass_30_days_1',
    'pass_30_days_2',
  ]);
});

test('consumes the oldest purchase and buys its product when all three are owned', async () => {
  const [, oldestPurchase] = addAllProducts({ isFinished: true });

  const { purchase } = await billing.buy();

  expect(expoIap.nativeModule.consumePurchaseAndroid.mock.calls).toEqual([
    [oldestPurchase.purchaseToken],
  ]);
  expect(purchase.nativePurchase.productId).toBe(oldestPurchase.productId);
});

test('never consumes a purchase that was not acknowledged', async () => {
  addAllProducts({ isFinished: false });

  expect(await billing.buy()).toMatchObject({ status: 'error' });
  expect(expoIap.listPurchases()).toHaveLength(3);
});

test('does not acknowledge a purchase twice', async () => {
  expoIap.addPurchase({ isFinished: true });
  const [purchase] = await billing.restore();

  await billing.finishPurchase(purchase);

  expect(expoIap.nativeModule.acknowledgePurchaseAndroid).not.toHaveBeenCalled();
});
