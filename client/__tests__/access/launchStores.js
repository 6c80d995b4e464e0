import { openEntitlementDatabase } from '../../src/storage/entitlementDatabase';
import { createAccessStore } from '../../src/stores/accessStore';
import { createDeletionStore } from '../../src/stores/deletionStore';

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;
export const NOW = '2030-01-10T22:00:00.000Z';
export const INSTALL_ID = '11111111-1111-4111-8111-111111111111';

let stopFunctions = [];

/** Stops every launched store, as when the app's process ends. */
export function closeApp() {
  stopFunctions.forEach((stopFunction) => stopFunction());
  stopFunctions = [];
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  closeApp();
  jest.useRealTimers();
});

/** Returns the ISO datetime `dayCount` days after NOW. */
export function getTimeAfterDays(dayCount) {
  return new Date(Date.parse(NOW) + dayCount * DAY_MS).toISOString();
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Advances the clock and the timers together, as while the app is open. */
export async function advanceTime({ clock }, durationMs) {
  const offsetMs = clock.getNow().getTime() - jest.now();
  const getTimerTime = () => new Date(jest.now() + offsetMs);
  const clockSpy = jest.spyOn(clock, 'getNow').mockImplementation(getTimerTime);
  await jest.advanceTimersByTimeAsync(durationMs);
  clockSpy.mockRestore();
  clock.setNow(getTimerTime());
}

export async function enterForeground(services) {
  services.appState.emitForeground();
  await flushPromises();
}

async function launchStore(createStore, services, options) {
  closeApp();
  const entitlementDatabase = await openEntitlementDatabase(services.database);
  const store = await createStore({ services, entitlementDatabase, ...options });
  stopFunctions.push(store.getState().startMonitoring());
  await flushPromises();
  return store;
}

/** Launches the access store. A second call with the same `services` is a restart. */
export function launchAccessStore(services) {
  return launchStore(createAccessStore, services);
}

/** Launches the access store at NOW, 25 hours after the trial started. */
export async function launchAfterTrial(services) {
  services.clock.setNow(Date.parse(NOW) - 25 * HOUR_MS);
  await launchAccessStore(services);
  services.clock.setNow(NOW);
  return launchAccessStore(services);
}

export function launchDeletionStore(services) {
  return launchStore(createDeletionStore, services, { installId: INSTALL_ID });
}
