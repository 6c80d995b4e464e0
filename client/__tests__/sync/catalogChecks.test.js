import { createStores } from '../../src/stores/createStores';
import { startStores } from '../../src/stores/startStores';
import {
  buildResponse,
  buildStalledResponse,
  buildVersion,
  createSyncServices,
  TIMEOUT_MS,
} from './contentServer';

const MINUTE_MS = 60_000;

let server;
let services;
let stores;
let stopStores;

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function launchStores() {
  stores = await createStores(services);
  stopStores = startStores(stores, services);
  await flushPromises();
}

async function restartStores() {
  stopStores();
  await launchStores();
}

async function enterForeground() {
  services.appState.emitForeground();
  await flushPromises();
}

async function cycleConnection() {
  services.connectivity.setConnected(false);
  services.connectivity.setConnected(true);
  await flushPromises();
}

/** Moves the clock while the app is open, up to its next timer tick. */
async function advanceHours(hourCount) {
  services.clock.advanceHours(hourCount);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
}

function getVersion() {
  return stores.catalog.getState().catalogIndex.catalog.meta.version;
}

beforeEach(async () => {
  ({ server, services } = createSyncServices());
  await launchStores();
});

afterEach(() => stopStores());

describe('on launch', () => {
  test('downloads a newer catalog', async () => {
    server.publishCatalog(buildVersion(8));

    await restartStores();

    expect(getVersion()).toBe(8);
  });

  test('requests only the meta when the version is unchanged', async () => {
    await restartStores();

    expect(server.countRequests('/catalog/meta')).toBe(2);
    expect(server.countRequests('/catalog')).toBe(1);
  });

  test('has the stored catalog while the server has not answered', async () => {
    server.setResponse('/catalog/meta', buildStalledResponse());

    await restartStores();

    expect(stores.catalog.getState().isRefreshing).toBe(true);
    expect(getVersion()).toBe(7);
  });
});

describe('while the app is open', () => {
  beforeEach(() => server.publishCatalog(buildVersion(8)));

  test('does not check before 24 hours have passed', async () => {
    await advanceHours(23.9);

    expect(server.countRequests('/catalog/meta')).toBe(1);
  });

  test('checks after 24 hours', async () => {
    await advanceHours(24);

    expect(getVersion()).toBe(8);
  });

  test('checks once every 24 hours', async () => {
    for (let index = 0; index < 6; index += 1) await advanceHours(12);

    expect(server.countRequests('/catalog/meta')).toBe(4);
  });

  test('does not check once the stores are stopped', async () => {
    stopStores();

    await advanceHours(24);
    await enterForeground();
    await cycleConnection();

    expect(server.countRequests('/catalog/meta')).toBe(1);
  });
});

describe('on return to the foreground', () => {
  test('checks when 24 hours have passed', async () => {
    server.publishCatalog(buildVersion(8));
    services.clock.advanceHours(24);

    await enterForeground();

    expect(getVersion()).toBe(8);
  });

  test('does not check earlier', async () => {
    services.clock.advanceHours(23);

    await enterForeground();

    expect(server.countRequests('/catalog/meta')).toBe(1);
  });

  test('repeats a check that failed', async () => {
    server.setResponse('/catalog/meta', buildResponse('', { status: 503 }));
    await restartStores();
    server.publishCatalog(buildVersion(8));

    await enterForeground();

    expect(getVersion()).toBe(8);
  });
});

describe('when the connection returns', () => {
  test('checks at once', async () => {
    server.publishCatalog(buildVersion(8));

    await cycleConnection();

    expect(getVersion()).toBe(8);
  });

  test('checks again after the request of the lost connection times out', async () => {
    server.setResponse('/catalog/meta', buildStalledResponse());
    await restartStores();
    server.publishCatalog(buildVersion(8));

    await cycleConnection();
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

    expect(getVersion()).toBe(8);
  });
});

test('two refreshes at once share one download', async () => {
  server.publishCatalog(buildVersion(8));
  const previousCount = server.countRequests('/catalog');
  const { refreshCatalog } = stores.catalog.getState();

  await Promise.all([refreshCatalog(), refreshCatalog()]);

  expect(server.countRequests('/catalog') - previousCount).toBe(1);
  expect(getVersion()).toBe(8);
});
