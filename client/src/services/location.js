import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { applyTimeout } from '../utils/applyTimeout';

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

export const location = {
  /**
   * Requests the permission if `mayPrompt`. Resolves to `{ status: 'found', position: { lat, lng } }`
   * or to `{ status }` with 'disabled', 'denied' or 'timeout'.
   */
  async getPosition({ mayPrompt = true } = {}) {
    // iOS reports the permission as denied while Location Services are off, so check them first.
    if (!(await Location.hasServicesEnabledAsync())) return { status: 'disabled' };
    const { granted } = await (mayPrompt
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted) return { status: 'denied' };
    // The system also rejects, when it stops searching before the timeout.
    return applyTimeout(readPosition(), 'readPosition').catch(() => ({ status: 'timeout' }));
  },
};
