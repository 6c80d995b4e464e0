import { openEntitlementDatabase } from '@kakou/client/src/storage/entitlementDatabase';
import { clearDatabase } from '@kakou/client/src/storage/clearDatabase';
import { TRIAL_STARTED_AT_KEY } from '@kakou/client/src/stores/loadEntitlement';

const HOUR_MS = 60 * 60 * 1000;

/** Returns the developer's actions by title. They work from outside the app's screens. */
export function createDevControls({ services, serverUrl, reloadApp }) {
  const { billing, clock, database, secureStorage } = services;

  async function restartTrial(hoursAgo) {
    await clearDatabase(await openEntitlementDatabase(database));
    const startedAt = new Date(clock.getNow() - hoursAgo * HOUR_MS);
    await secureStorage.setItem(TRIAL_STARTED_AT_KEY, startedAt.toISOString());
    reloadApp();
  }

  function setSwitches(switches) {
    return fetch(`${serverUrl}/dev/switches`, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ delayMs: 0, failure: null, ...switches }),
    });
  }

  return {
    'Trial: expire': () => restartTrial(25),
    'Trial: start again': () => restartTrial(0),
    'Store: accept purchases': () => billing.setBuyOutcome('purchased'),
    'Store: cancel purchases': () => billing.setBuyOutcome('cancelled'),
    'Store: fail purchases': () => billing.setBuyOutcome('error'),
    'Store: leave purchases pending': () => billing.setBuyOutcome('pending'),
    'Store: approve the pending purchase': () => billing.approvePendingPurchase(),
    'Server: answer normally': () => setSwitches({}),
    'Server: delay by 5 s': () => setSwitches({ delayMs: 5000 }),
    'Server: refuse': () => setSwitches({ failure: 'refuse' }),
    'Server: cut off the catalog': () => setSwitches({ failure: 'truncate' }),
    'Server: bump the version': () => fetch(`${serverUrl}/dev/bump-version`, { method: 'POST' }),
  };
}
