import { Platform } from 'react-native';

import { createBilling } from '../../src/services/billing';
import { installFakeExpoIap } from '../access/installFakeExpoIap';

let billing;
let expoIap;

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  expoIap = installFakeExpoIap({ clock: { getNow: () => new Date('2030-01-10T22:00:00Z') } });
  billing = createBilling();
});

test("requests the non-renewing subscription with the type 'in-app'", async () => {
  await billing.buy();

  expect(expoIap.nativeModule.requestPurchase).toHaveBeenCalledWith({
    type: 'in-app',
    request: { apple: { sku: 'pass_30_days' } },
  });
});

test('restores each purchase of the history once, by transaction id', async () => {
  const expectedIds = [expoIap.addPurchase(), expoIap.addPurchase()].map(
    ({ transactionId }) => transactionId,
  );

  const purchases = await billing.restore();

  expect(purchases.map(({ transactionId }) => transactionId).sort()).toEqual(expectedIds.sort());
});

test('reports a purchase with a revocation date as revoked', async () => {
  expoIap.addPurchase({ revocationDateIOS: Date.parse('2030-01-11T00:00:00Z') });

  expect(await billing.restore()).toMatchObject([{ status: 'revoked' }]);
});

test('restores the current entitlement when the history cannot be verified', async () => {
  const purchase = expoIap.addPurchase();
  expoIap.nativeModule.getAvailableItems.mockImplementation(async (_, isActiveOnly) => {
    if (isActiveOnly) return [purchase];
    throw new Error('Transaction validation failed');
  });

  expect(await billing.restore()).toMatchObject([{ transactionId: purchase.transactionId }]);
});

test('returns an error when buy receives a revoked transaction', async () => {
  expoIap.nativeModule.requestPurchase.mockResolvedValue(
    expoIap.addPurchase({ revocationDateIOS: Date.parse('2030-01-09T00:00:00Z') }),
  );

  expect(await billing.buy()).toMatchObject({ status: 'error' });
});
