import { parseCatalog } from '@kakou/core';
import { buildCatalog } from '../builders/index.js';
import { createFakeBilling } from './createFakeBilling.js';
import { createFakeDatabaseService } from './createFakeDatabaseService.js';
import { FakeDatePicker, FakeMapView, FakeVideoPlayer } from './fakeViews.js';

function createEmitter() {
  const listeners = new Set();
  return {
    emitEvent: (value) => listeners.forEach((listener) => listener(value)),
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createFakeClock(initialNow) {
  let now = new Date(initialNow);
  return {
    getNow: () => now,
    setNow(dateTime) {
      now = new Date(dateTime);
    },
    advanceHours(hourCount) {
      now = new Date(now.getTime() + hourCount * 60 * 60 * 1000);
    },
  };
}

function createFakeConnectivity() {
  const emitter = createEmitter();
  let isConnected = true;
  return {
    isConnected: () => isConnected,
    subscribe(listener) {
      listener(isConnected);
      return emitter.addListener(listener);
    },
    setConnected(value) {
      isConnected = value;
      emitter.emitEvent(value);
    },
  };
}

function createFakeCatalogApi(initialCatalog, connectivity) {
  let catalog = initialCatalog;
  let isServerDown = false;

  function createEndpoint(getResponse) {
    return jest.fn(async () => {
      if (isServerDown || !connectivity.isConnected()) throw new Error('Network request failed');
      return getResponse();
    });
  }

  return {
    fetchMeta: createEndpoint(() => catalog.meta),
    fetchCatalog: createEndpoint(() => parseCatalog(catalog)),
    requestDeletion: createEndpoint(() => 'DEL-7K2M-9QXA'),
    resolveUrl: (relativeUrl) => `https://content.example.com${relativeUrl}`,
    publishCatalog(value) {
      catalog = value;
    },
    setServerDown(value) {
      isServerDown = value;
    },
  };
}

function createFakeSecureStorage() {
  const values = new Map();
  return {
    getItem: jest.fn(async (key) => values.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void values.set(key, value)),
  };
}

/** Returns the app's services for Jest, with extra methods that script them. */
export function createFakeServices({
  catalog = buildCatalog(),
  now = '2030-01-10T22:00:00Z',
} = {}) {
  const clock = createFakeClock(now);
  const connectivity = createFakeConnectivity();
  const foreground = createEmitter();
  const screenReader = createEmitter();
  let uuidCount = 0;

  return {
    clock,
    connectivity,
    appState: {
      subscribeToForeground: foreground.addListener,
      emitForeground: foreground.emitEvent,
    },
    billing: createFakeBilling({ clock }),
    catalogApi: createFakeCatalogApi(catalog, connectivity),
    database: createFakeDatabaseService(),
    secureStorage: createFakeSecureStorage(),
    ids: { createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}` },
    dialogs: { confirm: jest.fn(async () => true) },
    errorReporter: { reportError: jest.fn() },
    haptics: { notifySuccess: jest.fn() },
    links: {
      openWebPage: jest.fn(),
      startNavigation: jest.fn(),
      callPhone: jest.fn(),
      openSettings: jest.fn(),
    },
    location: { getPosition: jest.fn(async () => ({ status: 'denied' })) },
    screenReader: { subscribe: screenReader.addListener, setIsOn: screenReader.emitEvent },
    sharing: { shareText: jest.fn() },
    splashScreen: { hide: jest.fn() },
    DatePicker: FakeDatePicker,
    MapView: FakeMapView,
    VideoPlayer: FakeVideoPlayer,
  };
}
