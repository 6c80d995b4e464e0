import './phoneControls.css';
import { App } from '@kakou/client/src/App';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import { storeVisitorData } from '../../test/fakes/storeVisitorData.js';
import { createDevControls } from '../createDevControls.js';
import { getServerUrl } from '../getServerUrl.js';
import { createBrowserServices } from './createBrowserServices.js';
import { PhoneFrame } from './PhoneFrame.js';

const MIN_FRAMED_WIDTH = 720;
const MIN_NOTCHED_HEIGHT = 700;
const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const CLASSIC_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

const serverUrl =
  new URLSearchParams(location.search).get('server') ?? getServerUrl(location.hostname);
const services = createBrowserServices({ serverUrl });
const controls = createDevControls({ services, serverUrl, reloadApp: () => location.reload() });
const isFramed = window.innerWidth >= MIN_FRAMED_WIDTH;

// For the frame's buttons, the browser console and the browser tests.
window.kakouDev = {
  controls,
  services,
  storeVisitorData: (data) => storeVisitorData(services, data),
};

export function Root() {
  const insets =
    useWindowDimensions().height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : CLASSIC_INSETS;
  if (isFramed) return <PhoneFrame controlTitles={Object.keys(controls)} />;
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={insets}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
