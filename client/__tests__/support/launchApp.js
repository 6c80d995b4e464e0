import { act, render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { buildCatalog } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { storeVisitorData } from '../../../test/fakes/storeVisitorData';
import { App } from '../../src/App';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

beforeEach(() => jest.useFakeTimers());

/** Lets promises, database calls and zero-delay timers finish. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(50));
}

/** Runs `action`, such as a scripted service event, and applies the updates that follow. */
export async function runAndFlush(action) {
  await act(async () => action());
  await flushUpdates();
}

/** Mounts the whole app on `services`. A second call with the same services is a restart. */
export async function renderApp(services) {
  await services.database.waitUntilLoaded();
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await flushUpdates();
  await flushUpdates();
}

export async function restartApp(services) {
  screen.unmount();
  await renderApp(services);
}

export async function pressControl(role, name) {
  await userEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

/**
 * Starts a first launch and leaves Welcome. `catalog` holds overrides for buildCatalog;
 * `visitorData` is `{ members, trip, favorites, stops }`. Returns the fake services.
 */
export async function launchApp({ catalog, now, ...visitorData } = {}) {
  const services = createFakeServices({ catalog: buildCatalog(catalog), now });
  await storeVisitorData(services, visitorData);
  await renderApp(services);
  await pressButton('Start exploring');
  return services;
}
