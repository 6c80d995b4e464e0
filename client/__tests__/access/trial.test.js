import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { INSTALL_ID_KEY, TRIAL_STARTED_AT_KEY } from '../../src/stores/loadEntitlement';
import {
  advanceTime,
  DAY_MS,
  enterForeground,
  getTimeAfterDays,
  launchAccessStore,
  launchAfterTrial,
  NOW,
} from './launchStores';

let services;

beforeEach(() => {
  services = createFakeServices({ now: NOW });
});

async function reinstallAfterTrial() {
  const store = await launchAccessStore(services);
  await services.database.deleteDatabase('entitlement.db');
  services.clock.advanceHours(25);
  return store.getState();
}

describe('first launch', () => {
  test('starts a 24-hour trial', async () => {
    const store = await launchAccessStore(services);

    expect(store.getState()).toMatchObject({
      trialStartedAt: NOW,
      passExpiresAt: null,
      access: { kind: 'trial', endsAt: getTimeAfterDays(1) },
      needsWelcome: true,
    });
  });

  test('copies the trial start and the install id to secure storage', async () => {
    const { installId } = (await launchAccessStore(services)).getState();

    expect(await services.secureStorage.getItem(TRIAL_STARTED_AT_KEY)).toBe(NOW);
    expect(await services.secureStorage.getItem(INSTALL_ID_KEY)).toBe(installId);
  });

  test('is repeated when the visitor never left Welcome', async () => {
    await launchAccessStore(services);

    const store = await launchAccessStore(services);

    expect(store.getState().needsWelcome).toBe(true);
  });

  test('ends with completeWelcome, also after a restart', async () => {
    const store = await launchAccessStore(services);

    await store.getState().completeWelcome();

    expect(store.getState().needsWelcome).toBe(false);
    expect((await launchAccessStore(services)).getState().needsWelcome).toBe(false);
  });

  test('does not wait for an app store that never responds', async () => {
    services.billing.setStoreStatus('unresponsive');

    const store = await launchAccessStore(services);

    expect(store.getState().access.kind).toBe('trial');
  });
});

describe('expiry', () => {
  test('has happened when the trial started 25 hours ago', async () => {
    const store = await launchAfterTrial(services);

    expect(store.getState().access.kind).toBe('expired');
  });

  test('happens at exactly 24 hours while the app is open', async () => {
    const store = await launchAccessStore(services);

    await advanceTime(services, DAY_MS - 1);
    expect(store.getState().access.kind).toBe('trial');
    await advanceTime(services, 1);

    expect(store.getState().access.kind).toBe('expired');
  });

  test('is detected on foreground when timers were paused', async () => {
    const store = await launchAccessStore(services);
    services.clock.advanceHours(25);

    await enterForeground(services);

    expect(store.getState().access.kind).toBe('expired');
  });

  test('keeps the access object when nothing changed', async () => {
    const store = await launchAccessStore(services);
    const { access } = store.getState();

    await enterForeground(services);

    expect(store.getState().access).toBe(access);
  });
});

describe('reinstall', () => {
  test('keeps the trial start and the install id when secure storage survived', async () => {
    const { installId } = await reinstallAfterTrial();

    const store = await launchAccessStore(services);

    expect(store.getState()).toMatchObject({
      installId,
      trialStartedAt: NOW,
      access: { kind: 'expired' },
      needsWelcome: false,
    });
  });

  test('refills secure storage when only the database was restored from a backup', async () => {
    const { installId } = (await launchAccessStore(services)).getState();
    services.secureStorage = createFakeServices().secureStorage;
    services.clock.advanceHours(25);

    const store = await launchAccessStore(services);

    expect(store.getState()).toMatchObject({ installId, access: { kind: 'expired' } });
    expect(await services.secureStorage.getItem(TRIAL_STARTED_AT_KEY)).toBe(NOW);
  });

  test.each([
    ['earlier', getTimeAfterDays(-2), getTimeAfterDays(-2)],
    ['later', getTimeAfterDays(2), NOW],
    ['malformed', 'not a date', NOW],
  ])('uses the earliest valid start when the secure copy is %s', async (_, value, expected) => {
    await launchAccessStore(services);
    await services.secureStorage.setItem(TRIAL_STARTED_AT_KEY, value);

    const store = await launchAccessStore(services);

    expect(store.getState().trialStartedAt).toBe(expected);
  });
});

describe('a secure storage read error', () => {
  const readError = new Error('The keychain is locked');

  test('falls back to the database and is reported', async () => {
    await launchAfterTrial(services);
    services.secureStorage.getItem.mockRejectedValueOnce(readError);

    const store = await launchAccessStore(services);

    expect(store.getState().access.kind).toBe('expired');
    expect(services.errorReporter.reportError).toHaveBeenCalledWith(readError);
  });

  test('is not a first launch', async () => {
    await reinstallAfterTrial();
    services.secureStorage.getItem.mockRejectedValueOnce(readError);

    const store = await launchAccessStore(services);

    expect(store.getState().needsWelcome).toBe(false);
  });

  test('leaves the secure copy intact, so that it wins on the next launch', async () => {
    const { installId } = await reinstallAfterTrial();
    services.secureStorage.getItem.mockRejectedValueOnce(readError);
    await launchAccessStore(services);

    const store = await launchAccessStore(services);

    expect(store.getState()).toMatchObject({ installId, trialStartedAt: NOW });
  });

  test('on every launch grants one trial only', async () => {
    services.secureStorage.getItem.mockRejectedValue(readError);
    expect((await launchAccessStore(services)).getState().access.kind).toBe('trial');
    services.clock.advanceHours(25);

    const store = await launchAccessStore(services);

    expect(store.getState().access.kind).toBe('expired');
  });
});

test('a secure storage write error is reported and repaired on the next launch', async () => {
  const writeError = new Error('The keystore is unavailable');
  services.secureStorage.setItem.mockRejectedValueOnce(writeError);
  await launchAccessStore(services);
  services.clock.advanceHours(1);

  await launchAccessStore(services);

  expect(services.errorReporter.reportError).toHaveBeenCalledWith(writeError);
  expect(await services.secureStorage.getItem(TRIAL_STARTED_AT_KEY)).toBe(NOW);
});
