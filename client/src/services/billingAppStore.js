import { getAvailablePurchases } from 'expo-iap';

// A non-renewing subscription, which can be bought repeatedly and stays in the account's history.
const PRODUCT_ID = 'pass_30_days';

/** The parts of billing that are specific to Apple's App Store. */
export const appStore = {
  productIds: [PRODUCT_ID],
  // The type 'in-app' omits non-renewing subscriptions.
  productQueryType: 'all',

  getTransactionId: (nativePurchase) => nativePurchase.transactionId,

  /**
   * Merges the current entitlements with the full history, the only list that reports refunds. One
   * unverifiable transaction fails a whole list, so this rejects only when both lists fail.
   */
  async listPurchases() {
    const results = await Promise.allSettled([
      getAvailablePurchases({ onlyIncludeActiveItemsIOS: true }),
      getAvailablePurchases({ onlyIncludeActiveItemsIOS: false }),
    ]);
    if (results.every(({ status }) => status === 'rejected')) throw results[0].reason;
    const nativePurchases = results.flatMap(({ value }) => value ?? []);
    return [...new Map(nativePurchases.map((item) => [item.transactionId, item])).values()];
  },

  prepareRequest: async () => ({ apple: { sku: PRODUCT_ID } }),
};
