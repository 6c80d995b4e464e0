import { findFailures, isFreeActivity, isRunningOn, listDays } from '@kakou/core';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ThemedText } from '../../../components/ThemedText';
import { useParticipants } from '../../../hooks/useParticipants';
import { useCatalogIndex, useTrip } from '../../../hooks/useStores';
import { createStylesHook } from '../../../hooks/useTheme';
import { RADII, SPACING } from '../../../styles/tokens';
import { formatPriceLevel, ROAD_TYPE_NAMES } from '../../../utils/describePlace';
import { formatDuration } from '../../../utils/formatDates';

function describeDurations(offerings) {
  const durations = offerings
    .map(({ durationMin }) => durationMin)
    .filter((minutes) => minutes > 0);
  if (durations.length === 0) return null;
  const shortest = formatDuration(Math.min(...durations));
  const longest = formatDuration(Math.max(...durations));
  if (shortest === longest) return shortest;
  const [shortestValue, ...shortestUnit] = shortest.split(' ');
  const hasSameUnit =
    shortestUnit.length === 1 && longest.split(' ').slice(1).join() === shortestUnit[0];
  return `${hasSameUnit ? shortestValue : shortest}–${longest}`;
}

function describeEntry(place, options) {
  if (place.kind === 'food') return place.priceLevel && formatPriceLevel(place.priceLevel);
  if (options[0].offering) return null;
  if (isFreeActivity(place, options)) return 'Free';
  return place.hasEntryFee ? 'Entry fee' : 'Not listed';
}

/** Counts the days of the options that fit `members`, or of all options if none does. */
function describeTripDays(allOptions, { members, trip }) {
  const fittingOptions = allOptions.filter(
    ({ limits }) => findFailures(limits, members).length === 0,
  );
  const options = fittingOptions.length > 0 ? fittingOptions : allOptions;
  const days = listDays(trip);
  const runningDays = days.filter((day) => options.some((option) => isRunningOn(option, day)));
  return `${runningDays.length} of ${days.length}`;
}

export function PlaceFacts({ place }) {
  const styles = useStyles();
  const catalogIndex = useCatalogIndex();
  const members = useParticipants();
  const trip = useTrip();
  const options = catalogIndex.getOptions(place.id);
  const hasSchedule = Boolean(options[0].offering) || options[0].closures.length > 0;

  const facts = [
    { icon: 'wallet-outline', label: 'Price', value: describeEntry(place, options) },
    {
      icon: 'time-outline',
      label: 'Duration',
      value: describeDurations(catalogIndex.getOfferings(place.id)),
    },
    {
      icon: 'calendar-outline',
      label: 'Trip days',
      value:
        trip &&
        place.kind === 'activity' &&
        hasSchedule &&
        describeTripDays(options, { members, trip }),
    },
    { icon: 'cellular-outline', label: 'Cell signal', value: place.phoneLess ? 'None' : 'Likely' },
    { icon: 'car-outline', label: 'Road', value: ROAD_TYPE_NAMES[place.roadType] },
  ].filter(({ value }) => value);

  // A paved road is the least useful fact, so it is omitted rather than start a second row.
  const shownFacts = place.roadType === 'paved' ? facts.slice(0, 3) : facts;

  return (
    <View style={styles.facts}>
      {shownFacts.map(({ icon, label, value }) => (
        <View
          key={label}
          accessible
          style={[styles.fact, shownFacts.length > 3 && styles.halfWidthFact]}
        >
          <Icon name={icon} size={18} color="primary" />
          <ThemedText variant="rowTitle">{value}</ThemedText>
          <ThemedText variant="secondary" color="secondary">
            {label}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  fact: {
    flexGrow: 1,
    minWidth: '30%',
    gap: 2,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.tile,
  },
  halfWidthFact: { minWidth: '45%' },
}));
