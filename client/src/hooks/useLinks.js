import { useRunAction } from './useRunAction';
import { useServices } from './useServices';
import { useDeviceStore, useShowToast } from './useStores';

export const NEEDS_CONNECTION = 'Needs connection';

/** Returns the actions that leave the app. Each tells the visitor when it cannot run. */
export function useLinks() {
  const { links, sharing } = useServices();
  const isConnected = useDeviceStore((state) => state.isConnected);
  const showToast = useShowToast();
  const runAction = useRunAction();

  return {
    openWebPage(url) {
      if (!isConnected) return showToast({ message: NEEDS_CONNECTION, isError: true });
      return runAction(() => links.openWebPage(url), 'Couldn’t open that page.');
    },
    callPhone: (phone) => runAction(() => links.callPhone(phone), `Couldn’t call ${phone}.`),
    startNavigation: ({ lat, lng }) =>
      runAction(() => links.startNavigation({ lat, lng }), 'Couldn’t open a maps app.'),
    openSettings: () => runAction(() => links.openSettings(), 'Couldn’t open Settings.'),
    shareText: (text) => runAction(() => sharing.shareText(text), 'Couldn’t share that.'),
  };
}
