import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { location } from '../../src/services/location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const HANALEI = { lat: 22.2, lng: -159.5 };
const LIHUE = { lat: 21.98, lng: -159.37 };
const SEATTLE = { lat: 47.45, lng: -122.31 };

function buildLocation({ lat, lng }) {
  return { coords: { latitude: lat, longitude: lng } };
}

function setLastKnownPosition(position, ageMs) {
  Location.getLastKnownPositionAsync.mockImplementation(async ({ maxAge = Infinity } = {}) =>
    ageMs <= maxAge ? buildLocation(position) : null,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(buildLocation(HANALEI));
});
afterEach(() => jest.useRealTimers());

test('reports a lapsed permission as denied when it may not prompt', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(location.getPosition({ mayPrompt: false })).resolves.toEqual({ status: 'denied' });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('uses a last known position from 30 seconds ago', async () => {
  setLastKnownPosition(LIHUE, 30_000);

  await expect(location.getPosition()).resolves.toEqual({ status: 'found', position: LIHUE });
});

test('ignores a last known position from six hours ago', async () => {
  setLastKnownPosition(SEATTLE, 6 * 60 * 60 * 1000);

  await expect(location.getPosition()).resolves.toEqual({ status: 'found', position: HANALEI });
});

test('requests an accuracy that works without a cell signal', async () => {
  const accuracy = { ios: Location.Accuracy.Balanced, android: Location.Accuracy.High };

  await location.getPosition();

  expect(Location.getCurrentPositionAsync.mock.calls[0][0].accuracy).toBe(accuracy[Platform.OS]);
});

test('reports denied when the permission is refused', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(location.getPosition()).resolves.toEqual({ status: 'denied' });
});

test('reports disabled, without a permission request, when location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  await expect(location.getPosition()).resolves.toEqual({ status: 'disabled' });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('reports timeout after 10 s without a position', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(jest.fn()));
  const result = location.getPosition();

  await jest.advanceTimersByTimeAsync(10_000);

  await expect(result).resolves.toEqual({ status: 'timeout' });
});

test('reports timeout when the system cannot determine a position', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

  await expect(location.getPosition()).resolves.toEqual({ status: 'timeout' });
});

test('does not count the permission dialog toward the timeout', async () => {
  Location.requestForegroundPermissionsAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(() => resolve({ granted: true }), 30_000)),
  );
  const result = location.getPosition();

  await jest.advanceTimersByTimeAsync(30_000);

  await expect(result).resolves.toMatchObject({ status: 'found' });
});
