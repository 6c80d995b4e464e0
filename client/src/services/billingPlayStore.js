import { finishTransaction, getAvailablePurchases } from 'expo-iap';

// Google Play cannot restore a consumed purchase, nor sell an owned product again. Three identical
// one-time products keep the latest three passes restorable.
const PRODUCT_IDS = ['pass_30_days_1', 'pass_30_days_2', 'pass_30_days_3'];

/** Consumes the oldest acknowledged purchase and returns its product id, which is for sale again. */
async function consumeOldestPurchase(ownedPurchases) {
  const [oldestPurchase] = ownedPurchases
    .filter(({ isAcknowledgedAndroid }) => isAcknowledgedAndroid)
    .sort((first, second) => first.transactionDate - second.transactionDate);
  if (!oldestPurchase) {
    throw new Error(`Products ${PRODUCT_IDS.join(', ')} are all owned and none is acknowledged`);
  }
  await finishTransaction({ purchase: oldestPurchase, isConsumable: true });
  return oldestPurchase.productId;
}

/** The parts of billing that are specific to Google Play. */
export const playStore = {
  productIds: PRODUCT_IDS,
  productQueryType: 'in-app',

  // `transactionId` is the order id, which a pending purchase lacks.
  getTransactionId: (nativePurchase) => nativePurchase.purchaseToken,

  listPurchases: () => getAvailablePurchases(),

  async prepareRequest(ownedPurchases) {
    const ownedIds = ownedPurchases.map(({ productId }) => productId);
    const productId =
      PRODUCT_IDS.find((id) => !ownedIds.includes(id)) ??
      (await consumeOldestPurchase(ownedPurchases));
    return { google: { skus: [productId] } };
  },
};
