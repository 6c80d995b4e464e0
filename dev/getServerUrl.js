import { getServerUrl as getConfiguredUrl } from '@kakou/client/src/services/config';

/** Returns KAKOU_SERVER_URL if it is set; otherwise the fake server, which runs on `hostname`. */
export function getServerUrl(hostname) {
  return getConfiguredUrl() ?? `http://${hostname}:${process.env.EXPO_PUBLIC_FAKE_SERVER_PORT}`;
}
