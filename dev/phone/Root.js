import { App } from '@kakou/client/src/App';
import { clock } from '@kakou/client/src/services/clock';
import { createDeviceServices } from '@kakou/client/src/services/createDeviceServices';
import Constants from 'expo-constants';
import { DevSettings } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createFakeBilling } from '../../test/fakes/createFakeBilling.js';
import { createDevControls } from '../createDevControls.js';
import { getServerUrl } from '../getServerUrl.js';

const [expoHostname] = Constants.expoConfig.hostUri.split(':');
const serverUrl = getServerUrl(expoHostname);
const services = createDeviceServices({ serverUrl, billing: createFakeBilling({ clock }) });

const controls = createDevControls({ services, serverUrl, reloadApp: () => DevSettings.reload() });
for (const [title, runControl] of Object.entries(controls))
  DevSettings.addMenuItem(title, runControl);

export function Root() {
  return (
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>
  );
}
