import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { createBilling } from './src/services/billing';
import { getServerUrl } from './src/services/config';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices({ serverUrl: getServerUrl(), billing: createBilling() });

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
