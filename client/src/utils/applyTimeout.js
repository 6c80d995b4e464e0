export const TIMEOUT_MS = 10_000;

/** Rejects when `promise` has not settled within TIMEOUT_MS. The operation itself keeps running. */
export function applyTimeout(promise, operationName) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`${operationName} timed out after ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
