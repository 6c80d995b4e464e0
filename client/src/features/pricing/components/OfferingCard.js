import { isMeasurementNeeded } from '@kakou/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { FailureList, MeasurementLinks } from '../../../components/FailureList';
import { IconText } from '../../../components/IconText';
import { Row } from '../../../components/Row';
import { TextButton } from '../../../components/TextButton';
import { ThemedText } from '../../../components/ThemedText';
import { useLinks } from '../../../hooks/useLinks';
import { createStylesHook } from '../../../hooks/useTheme';
import { SPACING } from '../../../styles/tokens';
import { GroupTotal } from './GroupTotal';
import { OfferingFacts } from './OfferingFacts';

/** `comparison` is one result of compareOfferings. */
export function OfferingCard({ comparison }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { openWebPage } = useLinks();
  const { option, offering, quote, failures, runsDuringTrip, isMatch, isBest } = comparison;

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
        <View style={styles.obstacles}>
          <FailureList failures={failures} />
          {!runsDuringTrip && (
            <IconText icon="close-circle" color="error" weight="semibold">
              Doesn’t run on your dates.
            </IconText>
          )}
          <MeasurementLinks failures={failures} />
        </View>
      )}
      <GroupTotal offering={offering} quote={failures.every(isMeasurementNeeded) ? quote : null} />
      <Row isSpread>
        <TextButton
          label="Add to trip"
          icon="calendar-outline"
          aria-label={`Add to trip: ${offering.providerName}`}
          onPress={() =>
            navigation.navigate('StopForm', { placeId: offering.placeId, offeringId: offering.id })
          }
        />
        <Button
          label="Book"
          aria-label={`Book with ${offering.providerName}`}
          variant={isBest ? 'accent' : 'subtle'}
          onPress={() => openWebPage(offering.bookingUrl)}
          style={styles.book}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderWidth: 2, borderColor: colors.card },
  bestCard: { borderColor: colors.success },
  obstacles: { gap: SPACING.xs },
  book: { minWidth: 96 },
}));
