import * as Location from 'expo-location';
import { Platform } from 'react-native';

const TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 2 * 60 * 1000;

// Android's Balanced accuracy relies on Wi-Fi and cell towers, which parts of the island lack.
const ACCURACY = Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced;

async function readPosition() {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: ACCURACY,
      mayShowUserSettingsDialog: false,
    }));
  return { status: 'found', position: { lat: coords.latitude, lng: coords.longitude } };
}

async function readPositionWithTimeout() {
  let timerId;
  const timeout = new Promise((resolve) => {
    timerId = setTimeout(() => resolve({ status: 'timeout' }), TIMEOUT_MS);
  });
  try {
    return await Promise.race([readPosition(), timeout]);
  } catch {
    // The system rejects when it stops searching for a position before TIMEOUT_MS.
    return { status: 'timeout' };
  } finally {
    clearTimeout(timerId);
  }
}

export const location = {
  /**
   * Requests the permission if needed. Resolves to `{ status: 'found', position: { lat, lng } }`
   * or to `{ status }` with 'disabled', 'denied' or 'timeout'.
   */
  async getPosition() {
    // iOS reports the permission as denied while Location Services are off, so check them first.
    if (!(await Location.hasServicesEnabledAsync())) return { status: 'disabled' };
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };
    return readPositionWithTimeout();
  },
};
