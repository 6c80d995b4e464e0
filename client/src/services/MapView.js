import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useTheme } from '../hooks/useTheme';
import { hasMapKey } from './config';

const LOAD_TIMEOUT_MS = 10_000;
const REGION_SPAN_DEGREES = 0.04;

/** Fills its parent with a map and a pin. `bottomInset` is the height that other views cover. */
export function MapView({ lat, lng, title, bottomInset = 0, onLoad, onError }) {
  const { isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const [isLoaded, setIsLoaded] = useState(false);
  const isAvailable = hasMapKey();
  const reportError = useEffectEvent((message) => onError(new Error(message)));

  useEffect(() => {
    if (!isAvailable) reportError('This build has no Google Maps API key');
  }, [isAvailable]);

  // react-native-maps has no error event, so a timeout detects a map that cannot load.
  useEffect(() => {
    if (!isAvailable || isLoaded) return undefined;
    const timerId = setTimeout(() => {
      reportError(`The map did not load within ${LOAD_TIMEOUT_MS} ms`);
    }, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, [isAvailable, isLoaded]);

  // On iOS onMapLoaded fires again after each pan and zoom.
  function handleMapLoaded() {
    if (isLoaded) return;
    setIsLoaded(true);
    onLoad?.();
  }

  // The native view crashes without a key.
  if (!isAvailable) return null;

  const coordinate = { latitude: lat, longitude: lng };
  return (
    <NativeMapView
      provider={PROVIDER_GOOGLE}
      initialRegion={{
        ...coordinate,
        latitudeDelta: REGION_SPAN_DEGREES,
        longitudeDelta: REGION_SPAN_DEGREES,
      }}
      // On Android, a padding change between layout and onMapReady dereferences a null map.
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={handleMapLoaded}
      style={styles.map}
    >
      <Marker coordinate={coordinate} title={title} />
    </NativeMapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
