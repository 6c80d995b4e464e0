import { isAdult } from '@kakou/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { MessageView } from '../../../components/MessageView';
import { Notice } from '../../../components/Notice';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { ParticipantPicker } from '../../../components/ParticipantPicker';
import { SafetyBadges } from '../../../components/PlaceBadges';
import { PlaceGate } from '../../../components/PlaceGate';
import { Row } from '../../../components/Row';
import { ScrollBody } from '../../../components/ScrollBody';
import { StackScreen } from '../../../components/StackScreen';
import { ThemedText } from '../../../components/ThemedText';
import { useComparisons } from '../../../hooks/useComparisons';
import { useParticipants } from '../../../hooks/useParticipants';
import { useVisitDays } from '../../../hooks/useVisitDays';
import { formatCount, formatTotal } from '../../../utils/formatNumbers';
import { OfferingCard } from '../components/OfferingCard';

function describeAges(members) {
  const adultCount = members.filter(isAdult).length;
  const childCount = members.length - adultCount;
  return [
    adultCount > 0 && formatCount(adultCount, 'adult'),
    childCount > 0 && formatCount(childCount, 'child', 'children'),
  ]
    .filter(Boolean)
    .join(', ');
}

export function PriceCompareScreen({ route }) {
  return (
    <PlaceGate placeId={route.params.placeId}>
      {(place) => (
        <StackScreen title="Compare prices" subtitle={place.name}>
          <OfflineBanner />
          <ScrollBody>
            <Comparison place={place} />
          </ScrollBody>
        </StackScreen>
      )}
    </PlaceGate>
  );
}

function Comparison({ place }) {
  const navigation = useNavigation();
  const comparisons = useComparisons(place.id);
  const participants = useParticipants();
  const days = useVisitDays();
  const best = comparisons.find(({ isBest }) => isBest);

  if (comparisons.length === 0) {
    return (
      <MessageView
        scene="pier"
        title="No prices listed"
        text="No operator offers this at the moment."
        actionLabel="Go back"
        onAction={() => navigation.goBack()}
      />
    );
  }
  return (
    <>
      {participants.length === 0 && (
        <Notice
          tone="neutral"
          icon="people"
          title="See what your whole group would pay"
          actionLabel="Add a person"
          onAction={() => navigation.navigate('MemberForm')}
        />
      )}
      <ParticipantPicker />
      {best && best !== comparisons[0] && (
        <Notice
          tone="success"
          icon="checkmark-circle"
          title={`${best.offering.providerName} · ${formatTotal(best.quote.total)}`}
          lines={['The lowest total that takes everyone']}
        />
      )}
      <Row isSpread>
        {participants.length > 0 && (
          <ThemedText variant="secondary" weight="semibold">
            {describeAges(participants)}
          </ThemedText>
        )}
        <SafetyBadges place={place} days={days} />
        <ThemedText variant="secondary" color="secondary">
          By adult price
        </ThemedText>
      </Row>
      {comparisons.map((comparison) => (
        <OfferingCard key={comparison.offering.id} comparison={comparison} />
      ))}
      <ThemedText variant="secondary" color="secondary" style={styles.footnote}>
        You book with the operator. We take no commission.
      </ThemedText>
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { textAlign: 'center' },
});
