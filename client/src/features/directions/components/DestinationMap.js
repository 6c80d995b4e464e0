import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../components/Icon';
import { ISLAND_ASPECT_RATIO, IslandMap, MapMarker } from '../../../components/IslandMap';
import { useServices } from '../../../hooks/useServices';
import { createStylesHook } from '../../../hooks/useTheme';
import { RADII, SPACING } from '../../../styles/tokens';

const PIN_SIZE = 40;

/** The provider's map. Our own drawing covers it until it loads, and replaces it if it cannot. */
export function DestinationMap({ place, isConnected }) {
  const styles = useStyles();
  const { MapView } = useServices();
  const { top } = useSafeAreaInsets();
  const maxIslandHeight = (useWindowDimensions().width - 2 * SPACING.sm) / ISLAND_ASPECT_RATIO;
  const [status, setStatus] = useState('loading');
  const hasMap = isConnected && status !== 'failed';

  return (
    <View style={styles.container}>
      {hasMap && (
        <MapView
          lat={place.lat}
          lng={place.lng}
          title={place.name}
          bottomInset={RADII.sheet}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
        />
      )}
      {(!hasMap || status === 'loading') && (
        <View
          accessible
          role="img"
          aria-label={`${place.name} on a drawing of Kauaʻi`}
          style={[styles.drawing, { paddingTop: top }]}
        >
          <IslandMap style={[styles.island, { maxHeight: maxIslandHeight }]}>
            <MapMarker lat={place.lat} lng={place.lng}>
              <Icon name="location" size={PIN_SIZE} color="error" style={styles.pin} />
            </MapMarker>
          </IslandMap>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flexGrow: 1, minHeight: 290, marginBottom: -RADII.sheet },
  drawing: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: RADII.sheet,
    backgroundColor: colors.sea,
  },
  island: { height: '100%' },
  pin: { marginBottom: PIN_SIZE },
}));
