import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

function getMapAppUrl(destination) {
  return Platform.OS === 'android'
    ? `google.navigation:q=${destination}&mode=d`
    : `https://maps.apple.com/?daddr=${destination}&dirflg=d`;
}

function getMapWebsiteUrl(destination) {
  return `https://www.google.com/maps/dir/?api=1&destination=${destination}&dir_action=navigate`;
}

/** Each method rejects if no app handles the request, except callPhone on iOS. */
export const links = {
  /** On iOS the promise stays pending until the visitor closes the browser. */
  async openWebPage(url) {
    await openBrowserAsync(url);
  },

  async startNavigation({ lat, lng }) {
    const destination = `${lat},${lng}`;
    // canOpenURL is not used: on Android 11 and later it returns false for undeclared schemes.
    try {
      await Linking.openURL(getMapAppUrl(destination));
    } catch {
      await Linking.openURL(getMapWebsiteUrl(destination));
    }
  },

  async callPhone(phone) {
    try {
      await Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`);
    } catch (error) {
      // iOS also rejects when the visitor cancels its call prompt.
      if (Platform.OS !== 'ios') throw error;
    }
  },

  async openSettings() {
    await Linking.openSettings();
  },
};
