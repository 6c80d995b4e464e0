import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { MapView } from '../../src/services/MapView';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const PIN = { lat: 22.0795, lng: -159.7648, title: 'Polihale' };

function renderMap({ hasKey = true, ...props } = {}) {
  Constants.expoConfig.extra.hasMapKey = { ios: true, android: true, [Platform.OS]: hasKey };
  const handlers = { onLoad: jest.fn(), onError: jest.fn() };
  render(<MapView {...PIN} {...handlers} {...props} />);
  return handlers;
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('centers a Google map on the coordinates', () => {
  renderMap();

  expect(screen.root.props).toMatchObject({
    provider: 'google',
    initialRegion: { latitude: PIN.lat, longitude: PIN.lng },
  });
});

test('shows a titled pin at the coordinates', () => {
  renderMap();

  expect(screen.root.findByType('Marker').props).toEqual({
    coordinate: { latitude: PIN.lat, longitude: PIN.lng },
    title: 'Polihale',
  });
});

test('applies bottomInset only once the map is ready', () => {
  renderMap({ bottomInset: 240 });
  expect(screen.root.props.mapPadding).toBeUndefined();

  fireEvent(screen.root, 'mapReady');

  expect(screen.root.props.mapPadding.bottom).toBe(240);
});

test('calls onLoad once although onMapLoaded repeats', () => {
  const { onLoad } = renderMap();

  fireEvent(screen.root, 'mapLoaded');
  fireEvent(screen.root, 'mapLoaded');

  expect(onLoad).toHaveBeenCalledTimes(1);
});

test("calls onError and mounts no native map without this platform's key", () => {
  const { onError } = renderMap({ hasKey: false });

  expect(onError).toHaveBeenCalledTimes(1);
  expect(screen.toJSON()).toBeNull();
});

test('calls onError after 10 s without loading', () => {
  const { onError } = renderMap();
  advanceTime(9_999);
  expect(onError).not.toHaveBeenCalled();

  advanceTime(1);

  expect(onError).toHaveBeenCalledTimes(1);
});

test('does not restart the timeout when onError changes', () => {
  renderMap();
  const onError = jest.fn();
  advanceTime(6_000);

  screen.rerender(<MapView {...PIN} onError={onError} />);
  advanceTime(4_000);

  expect(onError).toHaveBeenCalledTimes(1);
});

test('cancels the timeout when the map loads', () => {
  const { onError } = renderMap();

  fireEvent(screen.root, 'mapLoaded');
  advanceTime(10_000);

  expect(onError).not.toHaveBeenCalled();
});

test('cancels the timeout on unmount', () => {
  const { onError } = renderMap();

  screen.unmount();
  advanceTime(10_000);

  expect(onError).not.toHaveBeenCalled();
});
