import { appState } from './appState';
import { createCatalogApi } from './catalogApi';
import { clock } from './clock';
import { connectivity } from './connectivity';
import { database } from './database';
import { DatePicker } from './DatePicker';
import { dialogs } from './dialogs';
import { errorReporter } from './errorReporter';
import { haptics } from './haptics';
import { ids } from './ids';
import { links } from './links';
import { location } from './location';
import { MapView } from './MapView';
import { screenReader } from './screenReader';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { splashScreen } from './splashScreen';
import { VideoPlayer } from './VideoPlayer';

/** Returns the `services` prop of App on a phone. */
export function createDeviceServices({ serverUrl, billing }) {
  return {
    appState,
    billing,
    catalogApi: createCatalogApi({ serverUrl }),
    clock,
    connectivity,
    database,
    dialogs,
    errorReporter,
    haptics,
    ids,
    links,
    location,
    screenReader,
    secureStorage,
    sharing,
    splashScreen,
    DatePicker,
    MapView,
    VideoPlayer,
  };
}
