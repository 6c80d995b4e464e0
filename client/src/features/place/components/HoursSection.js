import { compareStrings, createDay, WEEKDAY_NAMES } from '@kakou/core';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { ThemedText } from '../../../components/ThemedText';
import { useCatalogIndex, useToday } from '../../../hooks/useStores';
import { SPACING } from '../../../styles/tokens';
import { formatShortTime, WEEKDAYS_FROM_MONDAY } from '../../../utils/formatDates';

function describePeriods(periods, weekday) {
  const texts = periods
    .filter(({ daysOfWeek }) => daysOfWeek.includes(weekday))
    .sort((first, second) => compareStrings(first.opensAt, second.opensAt))
    .map(({ opensAt, closesAt }) =>
      opensAt === closesAt
        ? 'Open 24 hours'
        : `${formatShortTime(opensAt)} – ${formatShortTime(closesAt)}`,
    );
  return texts.join(', ') || 'Closed';
}

export function HoursSection({ place }) {
  const periods = useCatalogIndex().getOpeningHours(place.id);
  const currentWeekday = createDay(useToday()).weekday;
  if (periods.length === 0) return null;

  return (
    <Section title="Hours">
      <View style={styles.days}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => {
          const isToday = weekday === currentWeekday;
          const textProps = isToday ? { weight: 'bold' } : { color: 'secondary' };
          return (
            <Row key={weekday} isSpread accessible>
              <ThemedText {...textProps}>
                {WEEKDAY_NAMES[weekday] + (isToday ? ' (today)' : '')}
              </ThemedText>
              <ThemedText {...textProps}>{describePeriods(periods, weekday)}</ThemedText>
            </Row>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  days: { gap: SPACING.xs + 2 },
});
