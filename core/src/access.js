const DAY_MS = 24 * 60 * 60 * 1000;
export const TRIAL_DURATION_MS = DAY_MS;
export const PASS_DURATION_MS = 30 * DAY_MS;

/**
 * Returns the ISO expiry that `purchases` (`{ transactionId, purchasedAt }`) give, or null without
 * any. Each transaction counts once: expiry = max(purchasedAt, expiry) + 30 days.
 */
export function calculatePassExpiry(purchases) {
  const countedIds = new Set();
  let expiryMs = null;
  const orderedPurchases = [...purchases].sort(
    (first, second) => Date.parse(first.purchasedAt) - Date.parse(second.purchasedAt),
  );
  for (const { transactionId, purchasedAt } of orderedPurchases) {
    if (countedIds.has(transactionId)) continue;
    countedIds.add(transactionId);
    expiryMs = Math.max(Date.parse(purchasedAt), expiryMs ?? 0) + PASS_DURATION_MS;
  }
  return expiryMs === null ? null : new Date(expiryMs).toISOString();
}
