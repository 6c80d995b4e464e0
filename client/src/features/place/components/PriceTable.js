import { isMeasurementNeeded, listFareBands } from '@kakou/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { RowGroup } from '../../../components/Card';
import { IconText } from '../../../components/IconText';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { useComparisons } from '../../../hooks/useComparisons';
import { useCatalogIndex } from '../../../hooks/useStores';
import { createStylesHook } from '../../../hooks/useTheme';
import { SPACING } from '../../../styles/tokens';
import { describeSchedule } from '../../../utils/describePlace';
import { formatFare } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/formatText';

function FitBadge({ isBest, failures }) {
  const hasExcludedMember = !failures.every(isMeasurementNeeded);
  if (!isBest && !hasExcludedMember) return null;
  return (
    <Row>
      {isBest ? (
        <Badge tone="success" icon="checkmark-circle" label="Best for your group" />
      ) : (
        <Badge tone="error" icon="close-circle" label="Not for everyone" />
      )}
    </Row>
  );
}

export function PriceTable({ place }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const catalogIndex = useCatalogIndex();
  const comparisons = useComparisons(place.id);
  if (comparisons.length === 0) return null;

  function openComparison() {
    navigation.navigate('PriceCompare', { placeId: place.id });
  }

  return (
    <Section
      title="Prices"
      actionLabel={comparisons.length > 1 ? `Compare all ${comparisons.length}` : 'See your total'}
      onAction={openComparison}
    >
      <RowGroup style={styles.table}>
        {comparisons.map(({ offering, failures, isBest }) => {
          const bandTexts = listFareBands(catalogIndex, offering).map(
            ({ maxAge, price }) => `Child to ${maxAge}: ${formatFare(price)}`,
          );
          return (
            <Touchable key={offering.id} onPress={openComparison} style={styles.row}>
              <Row isSpread>
                <ThemedText variant="rowTitle">{offering.providerName}</ThemedText>
                <ThemedText variant="secondary" color="secondary">
                  <ThemedText variant="rowTitle" weight="bold">
                    {formatFare(offering.adultPrice)}
                  </ThemedText>
                  {bandTexts.length > 0 ? ' adult' : ' each'}
                </ThemedText>
              </Row>
              <View style={styles.details}>
                {bandTexts.length > 0 && (
                  <IconText icon="happy-outline">{joinDetails(bandTexts.reverse())}</IconText>
                )}
                <IconText icon="time-outline">{describeSchedule(offering)}</IconText>
              </View>
              {comparisons.length > 1 && <FitBadge isBest={isBest} failures={failures} />}
            </Touchable>
          );
        })}
      </RowGroup>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  table: { backgroundColor: colors.tile },
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
  details: { gap: 2 },
}));
