import { calculatePassExpiry } from '@kakou/core';

import { applyTimeout } from '../utils/applyTimeout';

/**
 * Keeps the purchases that count toward the pass, once per transaction id. `onChange` is called
 * whenever the expiry or the pending state may have changed.
 */
export async function createPurchaseLedger({ services, repository, onChange }) {
  const { billing, errorReporter } = services;
  const storedPurchases = await repository.listPurchases();
  const purchasesById = new Map(
    storedPurchases.map((purchase) => [purchase.transactionId, purchase]),
  );
  // Google Play lists a pending purchase in queries. The App Store reports it only to `buy`.
  let hasListedPendingPurchase = false;
  let hasUnlistedPendingPurchase = false;

  function countPurchase(purchase) {
    if (purchase.status === 'revoked') {
      purchasesById.delete(purchase.transactionId);
    } else if (!purchasesById.has(purchase.transactionId)) {
      purchasesById.set(purchase.transactionId, purchase);
      hasListedPendingPurchase = false;
      hasUnlistedPendingPurchase = false;
    }
  }

  /** After a failed write the purchase stays unfinished, and the next query delivers it again. */
  async function storeAndFinishPurchase(purchase) {
    try {
      if (purchase.status === 'revoked') await repository.removePurchase(purchase.transactionId);
      else await repository.addPurchase(purchase);
      await applyTimeout(billing.finishPurchase(purchase), 'billing.finishPurchase');
    } catch (error) {
      errorReporter.reportError(error);
    }
  }

  /** Counts `purchases` before writing them, so that a full disk cannot lock a buyer out. */
  async function recordPurchases(purchases) {
    const settledPurchases = purchases.filter(({ status }) => status !== 'pending');
    settledPurchases.forEach(countPurchase);
    onChange();
    await Promise.all(settledPurchases.map(storeAndFinishPurchase));
  }

  async function queryPurchases() {
    const purchases = await billing.restore();
    await recordPurchases(purchases);
    hasListedPendingPurchase = purchases.some(
      ({ status, transactionId }) => status === 'pending' && !purchasesById.has(transactionId),
    );
    onChange();
  }

  return {
    recordPurchases,
    /** Records what the app store lists. A response that arrives after the timeout still counts. */
    syncPurchases: () => applyTimeout(queryPurchases(), 'billing.restore'),
    getPassExpiry: () => calculatePassExpiry([...purchasesById.values()]),
    hasListedPendingPurchase: () => hasListedPendingPurchase,
    hasPendingPurchase: () => hasListedPendingPurchase || hasUnlistedPendingPurchase,
    markPurchasePending({ isListed }) {
      hasListedPendingPurchase = isListed;
      hasUnlistedPendingPurchase = !isListed;
    },
  };
}
