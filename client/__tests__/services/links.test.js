import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { links } from '../../src/services/links';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const POLIHALE = { lat: 22.0795, lng: -159.7648 };

beforeEach(() => jest.resetAllMocks());

test('opens a web page in the in-app browser', async () => {
  await links.openWebPage('https://example.com/book');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/book');
});

test('rejects when no browser is installed', async () => {
  openBrowserAsync.mockRejectedValue(new Error('No matching browser activity found'));

  await expect(links.openWebPage('https://example.com')).rejects.toThrow('No matching browser');
});

test("starts a driving route in the platform's map app", async () => {
  const expectedUrls = {
    ios: 'https://maps.apple.com/?daddr=22.0795,-159.7648&dirflg=d',
    android: 'google.navigation:q=22.0795,-159.7648&mode=d',
  };

  await links.startNavigation(POLIHALE);

  expect(Linking.openURL.mock.calls).toEqual([[expectedUrls[Platform.OS]]]);
});

test('falls back to the Google Maps website when the map app is missing', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await links.startNavigation(POLIHALE);

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'https://www.google.com/maps/dir/?api=1&destination=22.0795,-159.7648&dir_action=navigate',
  );
});

test('rejects when nothing can open the route', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));

  await expect(links.startNavigation(POLIHALE)).rejects.toThrow('No Activity found');
});

test('dials a phone number without its punctuation', async () => {
  await links.callPhone('+1 (808) 555-0142');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+18085550142');
});

test("opens the app's system settings", async () => {
  await links.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
