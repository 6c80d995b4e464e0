import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from '../../../components/ActionBar';
import { BackButton } from '../../../components/BackButton';
import { Button } from '../../../components/Button';
import { FocusedStatusBar } from '../../../components/FocusedStatusBar';
import { PlaceGate } from '../../../components/PlaceGate';
import { useLinks } from '../../../hooks/useLinks';
import { useDeviceStore } from '../../../hooks/useStores';
import { createStylesHook } from '../../../hooks/useTheme';
import { RADII, SPACING } from '../../../styles/tokens';
import { DestinationMap } from '../components/DestinationMap';
import { DrivingNotes } from '../components/DrivingNotes';

export function DirectionsScreen({ route }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { startNavigation } = useLinks();
  const isConnected = useDeviceStore((state) => state.isConnected);

  return (
    <PlaceGate placeId={route.params.placeId}>
      {(place) => (
        <View style={styles.screen}>
          <FocusedStatusBar />
          <BackButton style={[styles.back, { top: top + SPACING.sm }]} />
          <DestinationMap place={place} isConnected={isConnected} />
          <ScrollView tabIndex={0} style={styles.panel} contentContainerStyle={styles.panelContent}>
            <DrivingNotes place={place} isConnected={isConnected} />
          </ScrollView>
          <ActionBar>
            <Button
              label={isConnected ? 'Start voice navigation' : 'Open maps anyway'}
              icon="navigate"
              onPress={() => startNavigation(place)}
              style={styles.start}
            />
          </ActionBar>
        </View>
      )}
    </PlaceGate>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  back: {
    position: 'absolute',
    left: SPACING.lg,
    zIndex: 1,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  panel: {
    flexGrow: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  panelContent: { gap: SPACING.md, padding: SPACING.xl },
  start: { flex: 1 },
}));
