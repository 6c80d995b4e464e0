import { REGION_NAMES } from '@kakou/core';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Notice } from '../../../components/Notice';
import { SafetyBadges } from '../../../components/PlaceBadges';
import { Row } from '../../../components/Row';
import { ThemedText } from '../../../components/ThemedText';
import { NEEDS_CONNECTION } from '../../../hooks/useLinks';
import { useVisitDays } from '../../../hooks/useVisitDays';

const ROAD_BADGES = {
  paved: { label: 'Paved road', tone: 'neutral' },
  dirt: { label: 'Dirt road', tone: 'warning' },
  fourWheelDrive: { label: 'Four-wheel drive only', tone: 'error' },
};

export function DrivingNotes({ place, isConnected }) {
  const days = useVisitDays();
  return (
    <>
      <View>
        <ThemedText variant="section" role="heading">
          {place.name}
        </ThemedText>
        <ThemedText selectable variant="secondary" color="secondary">
          {`${REGION_NAMES[place.region]} · ${place.lat.toFixed(5)}, ${place.lng.toFixed(5)}`}
        </ThemedText>
      </View>
      <Row gap="xs">
        {place.roadType && <Badge icon="car" {...ROAD_BADGES[place.roadType]} />}
        <SafetyBadges place={place} days={days} />
      </Row>
      {!isConnected && (
        <Notice
          icon="cloud-offline-outline"
          title={NEEDS_CONNECTION}
          lines={['If you downloaded Kauaʻi in your maps app, it can still guide you.']}
        />
      )}
      {place.phoneLess && (
        <Notice
          icon="cellular-outline"
          title="No cell signal there"
          lines={['Start navigation before you set out, and tell someone your plans.']}
        />
      )}
      {place.directions ? (
        <View>
          <ThemedText weight="bold">Getting there</ThemedText>
          <ThemedText>{place.directions}</ThemedText>
        </View>
      ) : null}
    </>
  );
}
