import { appState } from '@kakou/client/src/services/appState';
import { createCatalogApi } from '@kakou/client/src/services/catalogApi';
import { clock } from '@kakou/client/src/services/clock';
import { errorReporter } from '@kakou/client/src/services/errorReporter';
import { ids } from '@kakou/client/src/services/ids';
import { splashScreen } from '@kakou/client/src/services/splashScreen';
import { createMapUrl } from '@kakou/client/src/utils/describePlace';
import { createFakeBilling } from '../../test/fakes/createFakeBilling.js';
import { createBrowserDatabase } from './createBrowserDatabase.js';
import { DatePicker, MapView, VideoPlayer } from './standInViews.js';

const LIHUE_AIRPORT = { lat: 21.9789, lng: -159.3497 };

const connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), controller);
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

function openTab(url) {
  window.open(url, '_blank', 'noopener');
}

/** The real adapters that run in a browser, and stand-ins for the others. */
export function createBrowserServices({ serverUrl }) {
  return {
    appState,
    clock,
    connectivity,
    database: createBrowserDatabase(),
    errorReporter,
    ids,
    splashScreen,
    billing: createFakeBilling({ clock }),
    catalogApi: createCatalogApi({ serverUrl }),
    dialogs: { confirm: async ({ title, message }) => window.confirm(`${title}\n\n${message}`) },
    haptics: { notifySuccess: () => undefined },
    links: {
      openWebPage: openTab,
      startNavigation: (destination) => openTab(createMapUrl(destination)),
      callPhone: (phone) => window.alert(`A phone would call ${phone}.`),
      openSettings: () => window.alert('A phone would open its settings.'),
    },
    location: { getPosition: async () => ({ status: 'found', position: LIHUE_AIRPORT }) },
    screenReader: { subscribe: () => () => undefined },
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    sharing: { shareText: (text) => window.alert(text) },
    DatePicker,
    MapView,
    VideoPlayer,
  };
}
