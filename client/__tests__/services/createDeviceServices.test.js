import { notificationAsync } from 'expo-haptics';
import { Share } from 'react-native';
import { getServerUrl } from '../../src/services/config';
import { createDeviceServices } from '../../src/services/createDeviceServices';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { serverUrl: 'https://content.example.com' } },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid-1' }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({}));

const billing = {};
const services = createDeviceServices({ serverUrl: getServerUrl(), billing });

afterEach(() => jest.useRealTimers());

test('points the catalog API at the configured server', () => {
  expect(services.catalogApi.resolveUrl('catalog')).toBe('https://content.example.com/catalog');
});

test('uses the billing service that it is given', () => {
  expect(services.billing).toBe(billing);
});

test('clock returns the system time', () => {
  jest.useFakeTimers({ now: new Date('2030-06-01T20:00:00Z') });

  expect(services.clock.getNow()).toEqual(new Date('2030-06-01T20:00:00Z'));
});

test('ids returns a UUID from expo-crypto', () => {
  expect(services.ids.createUuid()).toBe('uuid-1');
});

test('haptics plays the success feedback', async () => {
  await services.haptics.notifySuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('sharing passes the text to the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  await services.sharing.shareText('Day 1: Hanalei');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Day 1: Hanalei' });
});
