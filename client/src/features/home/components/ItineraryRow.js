import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { useItinerary } from '../../../hooks/useItinerary';
import { SPACING } from '../../../styles/tokens';
import { describeChangedStopCount, describeCost } from '../../../utils/describeCost';
import { formatCount } from '../../../utils/formatNumbers';

export function ItineraryRow() {
  const navigation = useNavigation();
  const itinerary = useItinerary();
  const { stopCount, changedStopCount } = itinerary;
  const summary =
    stopCount > 0
      ? `${formatCount(stopCount, 'stop')} · ${describeCost(itinerary)}`
      : 'Plan your days, with a real budget';

  return (
    <View style={styles.container}>
      <ListRow
        icon="map-outline"
        title="Itinerary"
        subtitle={summary}
        onPress={() => navigation.navigate('Itinerary')}
      >
        {changedStopCount > 0 && (
          <Row>
            <Badge
              tone="error"
              icon="alert-circle"
              label={describeChangedStopCount(changedStopCount)}
            />
          </Row>
        )}
      </ListRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg - 2 },
});
