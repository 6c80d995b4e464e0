import { isMeasurementNeeded } from '@kakou/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { FailureList, MeasurementLinks } from '../../../components/FailureList';
import { IconButton } from '../../../components/IconButton';
import { IconText } from '../../../components/IconText';
import { Row } from '../../../components/Row';
import { ThemedText } from '../../../components/ThemedText';
import { useLinks } from '../../../hooks/useLinks';
import { createStylesHook } from '../../../hooks/useTheme';
import { RADII, SPACING } from '../../../styles/tokens';
import { GroupTotal } from './GroupTotal';
import { OfferingFacts } from './OfferingFacts';

/** `comparison` is one result of compareOfferings. */
export function OfferingCard({ comparison }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { openWebPage } = useLinks();
  const { option, offering, quote, failures, runsDuringTrip, isMatch, isBest } = comparison;

  function handleAddToTrip() {
    navigation.navigate('StopForm', { placeId: offering.placeId, offeringId: offering.id });
  }

  return (
    <Card style={[styles.card, isBest && styles.bestCard]}>
      <Row isSpread>
        <ThemedText variant="rowTitle" role="heading">
          {offering.providerName}
        </ThemedText>
        {isBest && <Badge tone="success" icon="checkmark-circle" label="Best for your group" />}
      </Row>
      <OfferingFacts option={option} />
      <Divider />
      {!isMatch && (
        <View style={styles.failures}>
          <FailureList failures={failures} />
          {!runsDuringTrip && (
            <IconText icon="close-circle" iconColor="error" color="text">
              Doesn’t run on your dates.
            </IconText>
          )}
          <MeasurementLinks failures={failures} />
        </View>
      )}
      {failures.every(isMeasurementNeeded) && (
        <Row>
          <GroupTotal offering={offering} quote={quote} />
          <View style={styles.buttons}>
            <IconButton
              icon="calendar-outline"
              label={`Add to trip: ${offering.providerName}`}
              color="primary"
              fill="subtle"
              onPress={handleAddToTrip}
              style={styles.addButton}
            />
            <Button
              label="Book"
              aria-label={`Book with ${offering.providerName}`}
              variant={isBest ? 'accent' : 'subtle'}
              onPress={() => openWebPage(offering.bookingUrl)}
            />
          </View>
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingVertical: SPACING.lg - 2,
    paddingHorizontal: SPACING.lg - 2,
    borderWidth: 2,
    borderColor: colors.card,
  },
  bestCard: { borderColor: colors.success },
  failures: { gap: SPACING.xs },
  buttons: { flexDirection: 'row', gap: SPACING.sm, marginLeft: 'auto' },
  addButton: { width: 48, borderRadius: RADII.control },
}));
