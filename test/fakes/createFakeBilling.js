const DISPLAY_PRICE = '$4.99';

/**
 * An app store account in memory, with the interface of `createBilling` plus script controls. The
 * account outlives the app: pass the same instance to a second launch.
 */
export function createFakeBilling({ clock }) {
  const purchasesById = new Map();
  const finishedIds = new Set();
  const listeners = new Set();
  let buyOutcome = 'purchased';
  let productStatus = 'available';
  let storeStatus = 'available';
  let buyCount = 0;
  let purchaseCount = 0;
  let resolveUnansweredBuy = null;

  function savePurchase(fields) {
    const purchase = { ...purchasesById.get(fields.transactionId), ...fields };
    purchasesById.set(purchase.transactionId, purchase);
    return purchase;
  }

  /** Adds a purchase without an event, as one made on another phone or before a crash. */
  function addPurchase({ purchasedAt = clock.getNow(), status = 'purchased' } = {}) {
    const purchaseTime = new Date(purchasedAt);
    purchaseCount += 1;
    // The time keeps ids distinct from those that an earlier instance left in a database.
    const transactionId = `transaction-${purchaseTime.getTime()}-${purchaseCount}`;
    return savePurchase({
      transactionId,
      purchasedAt: purchaseTime.toISOString(),
      status,
      receipt: `receipt-${transactionId}`,
    });
  }

  function getLatestPurchase(status) {
    const purchase = [...purchasesById.values()].filter((item) => item.status === status).pop();
    if (!purchase) throw new Error(`The fake account has no purchase with status "${status}"`);
    return purchase;
  }

  async function emitPurchase(purchase) {
    await Promise.all([...listeners].map((listener) => listener(purchase)));
  }

  async function reachStore() {
    if (storeStatus === 'failing') throw new Error('The fake app store is failing');
    if (storeStatus === 'unresponsive') await new Promise(() => {});
  }

  function createBuyResult(outcome) {
    switch (outcome) {
      case 'purchased': {
        const purchase = addPurchase();
        // Like the real stores, a purchase arrives both as an event and as the result.
        emitPurchase(purchase);
        return { status: 'purchased', purchase };
      }
      case 'pending':
        return { status: 'pending', purchase: addPurchase({ status: 'pending' }) };
      case 'cancelled':
        return { status: 'cancelled' };
      case 'error':
        return { status: 'error', error: new Error('The fake app store declined the payment') };
      default:
        throw new Error(`Unknown buy outcome "${outcome}"`);
    }
  }

  return {
    async getProduct() {
      await reachStore();
      if (productStatus === 'unresponsive') await new Promise(() => {});
      return productStatus === 'available' ? { displayPrice: DISPLAY_PRICE } : null;
    },

    async buy() {
      buyCount += 1;
      await reachStore();
      if (buyOutcome !== 'unanswered') return createBuyResult(buyOutcome);
      return new Promise((resolve) => {
        resolveUnansweredBuy = resolve;
      });
    },

    async restore() {
      await reachStore();
      return [...purchasesById.values()];
    },

    async finishPurchase({ transactionId }) {
      await reachStore();
      finishedIds.add(transactionId);
    },

    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** `outcome`: 'purchased' (default), 'cancelled', 'pending', 'error' or 'unanswered'. */
    setBuyOutcome(outcome) {
      buyOutcome = outcome;
    },

    /** Settles the `buy` call that the outcome 'unanswered' left open. */
    answerBuy(outcome) {
      if (!resolveUnansweredBuy) throw new Error('No buy call is waiting for an answer');
      resolveUnansweredBuy(createBuyResult(outcome));
      resolveUnansweredBuy = null;
    },

    /** `status`: 'available' (default), 'unavailable' or 'unresponsive'. */
    setProductStatus(status) {
      productStatus = status;
    },

    /** Applies to every call. `status`: 'available' (default), 'failing' or 'unresponsive'. */
    setStoreStatus(status) {
      storeStatus = status;
    },

    /** With `emitsEvent: false`, only a query finds the approval, as when the app was closed. */
    async approvePendingPurchase({ emitsEvent = true } = {}) {
      const purchase = savePurchase({
        ...getLatestPurchase('pending'),
        status: 'purchased',
        purchasedAt: clock.getNow().toISOString(),
      });
      if (emitsEvent) await emitPurchase(purchase);
    },

    declinePendingPurchase() {
      purchasesById.delete(getLatestPurchase('pending').transactionId);
    },

    /** Refunds the latest paid purchase. */
    async revokePurchase({ emitsEvent = true } = {}) {
      const purchase = savePurchase({ ...getLatestPurchase('purchased'), status: 'revoked' });
      if (emitsEvent) await emitPurchase(purchase);
    },

    /** Emits the latest paid purchase again. */
    replayPurchase: () => emitPurchase(getLatestPurchase('purchased')),

    /** Empties the account, as after signing in to the app store as someone else. */
    clearPurchases: () => purchasesById.clear(),

    addPurchase,
    getBuyCount: () => buyCount,
    getFinishedTransactionIds: () => [...finishedIds],
  };
}
