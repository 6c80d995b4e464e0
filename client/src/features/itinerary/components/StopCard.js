import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AvatarStack } from '../../../components/Avatar';
import { Card, Divider } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { ClosedBadge } from '../../../components/PlaceBadges';
import { PlaceImage } from '../../../components/PlaceImage';
import { Row } from '../../../components/Row';
import { TextButton } from '../../../components/TextButton';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { useUnitSystem } from '../../../hooks/useStores';
import { RADII, SPACING } from '../../../styles/tokens';
import { joinDetails, joinNicknames } from '../../../utils/formatText';
import { describeChanges, describeStopCost, describeStopTime, getStopName } from '../describeStop';
import { useStopActions } from '../hooks/useStopActions';
import { StopWarnings } from './StopWarnings';

const ACCEPTABLE_CHANGE_TYPES = ['priceChanged', 'memberRemoved'];

function StopSummary({ evaluation }) {
  const navigation = useNavigation();
  const { stop, place, cost, coupon, isPrepaid } = evaluation;
  const Container = place ? Touchable : View;
  const details = joinDetails([
    stop.providerName,
    isPrepaid && 'Paid at an earlier stop',
    coupon && `With ${coupon.code ?? 'a coupon'}`,
  ]);
  return (
    <Container
      onPress={() => navigation.navigate('PlaceDetail', { placeId: stop.placeId })}
      style={styles.summary}
    >
      {place && <PlaceImage place={place} style={styles.image} />}
      <View style={styles.summaryBody}>
        <Row isSpread style={styles.timeRow}>
          <ThemedText variant="secondary" weight="bold" color="link">
            {describeStopTime(evaluation)}
          </ThemedText>
          <ThemedText
            variant={cost === null ? 'secondary' : 'rowTitle'}
            weight="bold"
            color={cost === '0.00' ? 'success' : 'text'}
          >
            {describeStopCost(evaluation)}
          </ThemedText>
        </Row>
        <ThemedText variant="rowTitle">{getStopName(evaluation)}</ThemedText>
        {details ? (
          <ThemedText variant="secondary" color="secondary">
            {details}
          </ThemedText>
        ) : null}
        <Row>{place && <ClosedBadge place={place} />}</Row>
      </View>
    </Container>
  );
}

export function StopCard({ evaluation }) {
  const navigation = useNavigation();
  const unitSystem = useUnitSystem();
  const { acceptChanges, removeStop } = useStopActions();
  const { stop, place, participants, changes } = evaluation;
  const name = getStopName(evaluation);
  const isAcceptable = changes.every(({ type }) => ACCEPTABLE_CHANGE_TYPES.includes(type));

  return (
    <Card style={styles.card}>
      <StopSummary evaluation={evaluation} />
      {changes.length > 0 && (
        <Notice
          tone={isAcceptable ? 'warning' : 'error'}
          icon="alert-circle"
          lines={describeChanges(evaluation, unitSystem)}
          actionLabel={isAcceptable && 'Got it'}
          onAction={() => acceptChanges(evaluation)}
        />
      )}
      <StopWarnings evaluation={evaluation} />
      <View>
        <Divider />
        <Row isSpread style={styles.footer}>
          <View
            accessible
            role="img"
            aria-label={`Going: ${joinNicknames(participants) || 'no one'}`}
          >
            <AvatarStack members={participants} size={28} />
          </View>
          <Row gap="lg">
            {place && (
              <TextButton
                label="Move"
                icon="swap-horizontal"
                aria-label={`Move ${name}`}
                onPress={() =>
                  navigation.navigate('StopForm', { placeId: place.id, stopId: stop.id })
                }
              />
            )}
            <TextButton
              label="Remove"
              icon="trash-outline"
              color="secondary"
              aria-label={`Remove ${name}`}
              onPress={() => removeStop(evaluation)}
            />
          </Row>
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md, paddingBottom: 0 },
  summary: { flexDirection: 'row', gap: SPACING.md },
  image: { width: 72, height: 72, borderRadius: RADII.control },
  summaryBody: { flex: 1, gap: 2 },
  timeRow: { rowGap: 0 },
  footer: { paddingVertical: SPACING.xs, paddingRight: SPACING.xs },
});
