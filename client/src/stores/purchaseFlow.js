/**
 * Runs one purchase and returns 'purchased', 'cancelled' or 'pending'. Rejects when it fails.
 *
 * The app store is queried first: an earlier payment that was never recorded, or that still awaits
 * approval, must not be charged a second time.
 */
export async function runPurchaseFlow({ billing, clock }, ledger) {
  const getExpiryMs = () => Date.parse(ledger.getPassExpiry()) || 0;
  const initialEndMs = Math.max(getExpiryMs(), clock.getNow().getTime());

  await ledger.syncPurchases();
  if (getExpiryMs() > initialEndMs) return 'purchased';
  if (ledger.hasListedPendingPurchase()) return 'pending';

  const previousExpiryMs = getExpiryMs();
  const isPassExtended = () => getExpiryMs() > previousExpiryMs;
  const result = await billing.buy();
  if (result.status === 'cancelled') return 'cancelled';
  if (result.status === 'purchased') await ledger.recordPurchases([result.purchase]);
  if (isPassExtended()) return 'purchased';
  if (result.status === 'pending') {
    ledger.markPurchasePending({ isListed: Boolean(result.purchase) });
    return 'pending';
  }

  // The payment may have succeeded although its confirmation was lost.
  await ledger.syncPurchases();
  if (isPassExtended()) return 'purchased';
  if (ledger.hasListedPendingPurchase()) return 'pending';
  throw result.error ?? new Error('billing.buy returned a transaction that was already counted');
}
