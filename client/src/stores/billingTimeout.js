export const BILLING_TIMEOUT_MS = 10_000;

/** Rejects when `promise` has not settled in time. The operation itself keeps running. */
export function applyBillingTimeout(promise, operationName) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`billing.${operationName} timed out after ${BILLING_TIMEOUT_MS} ms`)),
      BILLING_TIMEOUT_MS,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
