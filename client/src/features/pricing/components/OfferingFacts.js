import { listFareBands, listOfferingCoupons } from '@kakou/core';
import { StyleSheet, View } from 'react-native';
import { IconText } from '../../../components/IconText';
import { Row } from '../../../components/Row';
import { ThemedText } from '../../../components/ThemedText';
import { useCatalogIndex, useToday, useTrip, useUnitSystem } from '../../../hooks/useStores';
import { SPACING } from '../../../styles/tokens';
import { describeSaving, describeTripExpiry } from '../../../utils/describeCoupon';
import { describeLimits } from '../../../utils/describeFailure';
import { describeSchedule } from '../../../utils/describePlace';
import { formatDuration } from '../../../utils/formatDates';
import { formatFare } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/formatText';

export function OfferingFacts({ option }) {
  const catalogIndex = useCatalogIndex();
  const today = useToday();
  const trip = useTrip();
  const { offering } = option;
  const limits = describeLimits(option, useUnitSystem());
  const bands = listFareBands(catalogIndex, offering).reverse();
  const figures = [
    { label: bands.length > 0 ? 'Adult' : 'Per person', value: formatFare(offering.adultPrice) },
    ...bands.map(({ maxAge, price }) => ({
      label: `Child to ${maxAge}`,
      value: formatFare(price),
    })),
    offering.durationMin > 0 && { label: 'Duration', value: formatDuration(offering.durationMin) },
  ].filter(Boolean);

  return (
    <>
      <Row>
        {figures.map(({ label, value }, figureIndex) => (
          <View key={figureIndex} accessible style={styles.figure}>
            <ThemedText variant="rowTitle" weight="bold">
              {value}
            </ThemedText>
            <ThemedText variant="secondary" color="secondary">
              {label}
            </ThemedText>
          </View>
        ))}
      </Row>
      <View style={styles.lines}>
        <IconText icon="time-outline">{describeSchedule(offering)}</IconText>
        {limits.length > 0 && <IconText icon="people-outline">{joinDetails(limits)}</IconText>}
        {listOfferingCoupons(catalogIndex, { offering, today, trip }).map((coupon) => (
          <IconText key={coupon.id} icon="pricetag" color="warning" weight="semibold">
            {joinDetails([
              describeSaving(coupon),
              coupon.code && `Code ${coupon.code}`,
              coupon.source === 'print' && 'Print coupon',
              describeTripExpiry(coupon, trip),
            ])}
          </IconText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: '30%', paddingRight: SPACING.sm },
  lines: { gap: SPACING.xs },
});
