import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { SourceSans3_700Bold } from '@expo-google-fonts/source-sans-3/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { ServicesContext } from './hooks/useServices';
import { StoresContext } from './hooks/useStores';
import { RootNavigator } from './navigation/RootNavigator';
import { createStores } from './stores/createStores';
import { startStores } from './stores/startStores';

const FONT_FILES = {
  SourceSans3_400Regular,
  SourceSans3_600SemiBold,
  SourceSans3_700Bold,
  ...Ionicons.font,
};

/** `services` holds everything that touches the device or the network. */
export function App({ services }) {
  function handleError(error) {
    services.errorReporter.reportError(error);
    services.splashScreen.hide();
  }

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <ErrorBoundary onError={handleError}>
          <AppContent services={services} />
        </ErrorBoundary>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

function AppContent({ services }) {
  const [{ stores, error }, setStartup] = useState({});

  useEffect(() => {
    const fontsLoaded = loadAsync(FONT_FILES).catch(services.errorReporter.reportError);
    Promise.all([createStores(services), fontsLoaded])
      .then(([createdStores]) => setStartup({ stores: createdStores }))
      .catch((startupError) => setStartup({ error: startupError }));
  }, [services]);

  useEffect(() => stores && startStores(stores, services), [stores, services]);

  useEffect(() => {
    if (stores) services.splashScreen.hide();
  }, [stores, services]);

  if (error) throw error;
  if (!stores) return null;
  return (
    <StoresContext value={stores}>
      <RootNavigator />
      <ToastHost />
    </StoresContext>
  );
}
