import { screen } from '@testing-library/react-native';
import {
  buildCatalog,
  buildFavorite,
  buildMember,
  buildPlace,
  buildStop,
  buildOffering,
  buildTrip,
} from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { storeVisitorData } from '../../../test/fakes/storeVisitorData';
import { createCatalogApi } from '../../src/services/catalogApi';
import { openTab, pressButton, renderApp } from '../support/launchApp';

export const TIMEOUT_MS = 10_000;
export const OFFLINE_BANNER = 'Offline – data from Jan 7, 2030';

/** Version `n` is published on January `n`, 2030 and names its only place "Cruise n". */
export function buildVersion(version, overrides) {
  return buildCatalog({
    meta: { version, publishedAt: `2030-01-0${version}T20:00:00.000Z` },
    places: [buildPlace({ name: `Cruise ${version}` })],
    offerings: [buildOffering()],
    ...overrides,
  });
}

export function buildResponse(bodyText, { status = 200, headers } = {}) {
  return { status, ok: status < 300, headers: new Headers(headers), text: async () => bodyText };
}

export function buildStalledResponse() {
  return { ...buildResponse(''), text: () => new Promise(jest.fn()) };
}

/** A `fetch` for the two catalog routes. It opens no socket. */
function createContentServer(connectivity) {
  const responsesByPath = new Map();
  const requestedPaths = [];
  return {
    async fetch(url) {
      const { pathname } = new URL(url);
      requestedPaths.push(pathname);
      if (!connectivity.isConnected()) throw new TypeError('Network request failed');
      return responsesByPath.get(pathname);
    },
    publishCatalog(catalog) {
      responsesByPath.set('/catalog/meta', buildResponse(JSON.stringify(catalog.meta)));
      responsesByPath.set('/catalog', buildResponse(JSON.stringify(catalog)));
    },
    setResponse: (path, response) => responsesByPath.set(path, response),
    countRequests: (path) =>
      requestedPaths.filter((requestedPath) => requestedPath === path).length,
  };
}

/** Returns services with the real catalog API, and the `server` behind it, at version 7. */
export function createSyncServices() {
  const services = createFakeServices();
  const server = createContentServer(services.connectivity);
  server.publishCatalog(buildVersion(7));
  const catalogApi = createCatalogApi({
    serverUrl: 'https://content.example.com',
    fetch: server.fetch,
  });
  return { server, services: { ...services, catalogApi } };
}

/** Starts the app with a group, a trip, a note and a stop, and lets it store version 7. */
export async function launchOnVersion7() {
  const { server, services } = createSyncServices();
  await storeVisitorData(services, {
    members: [buildMember()],
    trip: buildTrip(),
    favorites: [buildFavorite({ note: 'bring cash' })],
    stops: [buildStop()],
  });
  await renderApp(services);
  await pressButton('Start exploring');
  return { server, services };
}

/** Asserts, from Home, that catalog `version` and the data of launchOnVersion7 are all there. */
export async function expectDataIntact({ version }) {
  expect(screen.getByText(`Guide updated Jan ${version}, 2030`)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit your group: 1 person' })).toBeOnTheScreen();
  expect(screen.getByText('Jun 1 – 3')).toBeOnTheScreen();
  expect(screen.getByText('1 stop · $100.00')).toBeOnTheScreen();
  await openTab('Saved');
  expect(screen.getByText(`Cruise ${version}`)).toBeOnTheScreen();
  expect(screen.getByText('bring cash')).toBeOnTheScreen();
}
