import Constants from 'expo-constants';
import { Platform } from 'react-native';

// createAppConfig.js writes the values that these functions read.

export function getServerUrl() {
  return Constants.expoConfig.extra.serverUrl;
}

export function getApplicationId() {
  return Constants.expoConfig.extra.applicationId;
}

export function hasMapKey() {
  return Constants.expoConfig.extra.hasMapKey[Platform.OS];
}
