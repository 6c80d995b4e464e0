import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { buildCatalog } from '../../../test/builders';

import { flushUpdates, openTab, pressButton, runAndFlush } from './launchApp';

/** Advances the app's clock and Jest's timers together, as when the app stays open. */
export async function advanceMinutes(services, minuteCount) {
  services.clock.advanceHours(minuteCount / 60);
  await act(() => jest.advanceTimersByTimeAsync(minuteCount * 60_000));
  await flushUpdates();
}

export function setConnected(services, isConnected) {
  return runAndFlush(() => services.connectivity.setConnected(isConnected));
}

/** Publishes catalog version 2, built from `overrides`. The app finds it on its next check. */
export function publishUpdate(services, overrides) {
  const meta = { version: 2, publishedAt: '2030-01-10T20:00:00.000Z' };
  services.catalogApi.publishCatalog(buildCatalog({ ...overrides, meta }));
}

export async function openPlace(tabName, placeName) {
  await openTab(tabName);
  await pressButton(new RegExp(placeName));
}

function getCellOffset(element) {
  const style = StyleSheet.flatten(element.props.style);
  return style?.position === 'absolute' ? style.top : getCellOffset(element.parent);
}

/**
 * Returns the names of those `places` that the visible list shows, from top to bottom. FlashList
 * recycles its cells, so their order in the tree is not their order on the screen.
 */
export function listShownNames(places) {
  return places
    .flatMap(({ name }) =>
      screen.queryAllByText(name).map((element) => ({ name, offset: getCellOffset(element) })),
    )
    .sort((first, second) => first.offset - second.offset)
    .map(({ name }) => name);
}
