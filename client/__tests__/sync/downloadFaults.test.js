import { MAX_CATALOG_BYTES } from '@kakou/core';
import { screen } from '@testing-library/react-native';
import { buildOffering } from '../../../test/builders';
import { CATALOG_DATABASE_FILE } from '../../src/storage/catalogRepository';
import { pressButton, renderApp, restartApp, runAndFlush } from '../support/launchApp';
import {
  buildResponse,
  buildStalledResponse,
  buildVersion,
  createSyncServices,
  expectDataIntact,
  launchOnVersion7,
  OFFLINE_BANNER,
  TIMEOUT_MS,
} from './contentServer';

const VERSION_8_JSON = JSON.stringify(buildVersion(8));
const PORTAL_RESPONSE = buildResponse('<!doctype html><title>Hotel Wi-Fi</title>');

function buildCatalogResponse(version, overrides) {
  return buildResponse(JSON.stringify(buildVersion(version, overrides)));
}

function advanceToTimeout() {
  return runAndFlush(() => jest.advanceTimersByTimeAsync(TIMEOUT_MS));
}

async function restartOffline(services) {
  await runAndFlush(() => services.connectivity.setConnected(false));
  await restartApp(services);
}

describe('with version 7 stored and version 8 announced', () => {
  test.each([
    ["a captive portal's HTML as the meta", '/catalog/meta', PORTAL_RESPONSE],
    ["a captive portal's HTML as the catalog", '/catalog', PORTAL_RESPONSE],
    ['status 503', '/catalog', buildResponse(VERSION_8_JSON, { status: 503 })],
    ['a body that stalls', '/catalog', buildStalledResponse()],
    [
      'a body cut off halfway',
      '/catalog',
      buildResponse(VERSION_8_JSON.slice(0, VERSION_8_JSON.length / 2)),
    ],
    ['a catalog that lags behind its meta', '/catalog', buildCatalogResponse(7)],
    ['an older catalog', '/catalog', buildCatalogResponse(6)],
    ['an empty catalog', '/catalog', buildCatalogResponse(8, { places: [], offerings: [] })],
    [
      'a catalog with a dangling reference',
      '/catalog',
      buildCatalogResponse(8, { offerings: [buildOffering({ placeId: 'missing' })] }),
    ],
    [
      'an oversized catalog',
      '/catalog',
      buildResponse(VERSION_8_JSON.padEnd(MAX_CATALOG_BYTES + 1)),
    ],
  ])('%s shows the offline banner and loses nothing', async (_fault, path, response) => {
    const { server, services } = await launchOnVersion7();
    server.publishCatalog(buildVersion(8));
    server.setResponse(path, response);

    await restartApp(services);
    await advanceToTimeout();

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    await restartOffline(services);
    await expectDataIntact({ version: 7 });
  });

  test('the next good download replaces the catalog and removes the banner', async () => {
    const { server, services } = await launchOnVersion7();
    server.publishCatalog(buildVersion(8));
    server.setResponse('/catalog', buildCatalogResponse(7));
    await restartApp(services);
    server.publishCatalog(buildVersion(8));

    await runAndFlush(services.appState.emitForeground);

    expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
    await expectDataIntact({ version: 8 });
  });

  test('a downloaded catalog is there after a restart offline', async () => {
    const { server, services } = await launchOnVersion7();
    server.publishCatalog(buildVersion(8));
    await restartApp(services);

    await restartOffline(services);

    await expectDataIntact({ version: 8 });
  });
});

test('a server that went back to an older version changes nothing', async () => {
  const { server, services } = await launchOnVersion7();
  server.publishCatalog(buildVersion(6));

  await restartApp(services);

  expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
  await expectDataIntact({ version: 7 });
});

describe('a first launch without a catalog', () => {
  let server;
  let services;

  async function startExploring() {
    await renderApp(services);
    await pressButton('Start exploring');
  }

  beforeEach(() => {
    ({ server, services } = createSyncServices());
  });

  test('shows the download until it times out, and then Retry', async () => {
    server.setResponse('/catalog', buildStalledResponse());
    await startExploring();
    expect(screen.getByText('Downloading the guide…')).toBeOnTheScreen();

    await advanceToTimeout();

    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  test('says that the phone is offline', async () => {
    services.connectivity.setConnected(false);

    await startExploring();

    expect(screen.getByText(/^Your phone is offline\./)).toBeOnTheScreen();
  });

  test('says that the server cannot be reached', async () => {
    server.setResponse('/catalog/meta', PORTAL_RESPONSE);

    await startExploring();

    expect(screen.getByText(/^We couldn’t reach our server\./)).toBeOnTheScreen();
  });

  test('says that the phone is full', async () => {
    services.database.setDiskFull(CATALOG_DATABASE_FILE);

    await startExploring();

    expect(screen.getByText(/^There isn’t enough space/)).toBeOnTheScreen();
  });

  test('Retry downloads the guide', async () => {
    server.setResponse('/catalog', buildResponse('', { status: 503 }));
    await startExploring();
    server.publishCatalog(buildVersion(7));

    await pressButton('Retry');

    expect(screen.getByText('Guide updated Jan 7, 2030')).toBeOnTheScreen();
  });

  test('downloads the guide by itself when the connection returns', async () => {
    services.connectivity.setConnected(false);
    await startExploring();

    await runAndFlush(() => services.connectivity.setConnected(true));

    expect(screen.getByText('Guide updated Jan 7, 2030')).toBeOnTheScreen();
  });
});
