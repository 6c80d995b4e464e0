import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { MessageView } from '../../../components/MessageView';
import { ThemedText } from '../../../components/ThemedText';
import { useItineraryStore } from '../../../hooks/useStores';
import { describeCost } from '../../../utils/describeCost';
import { formatLongDate } from '../../../utils/formatDates';
import { formatCount } from '../../../utils/formatNumbers';
import { StopCard } from './StopCard';

export function DayPlan({ day }) {
  const navigation = useNavigation();

  const setPlanningDate = useItineraryStore((state) => state.setPlanningDate);

  function openActivities() {
    setPlanningDate(day.date);
    navigation.popTo('Tabs', { screen: 'Activities' });
  }

  if (day.stops.length === 0) {
    return (
      <MessageView
        scene="beach"
        title="A free day, so far"
        text="Open any place and tap “Add to trip”."
        actionLabel="Find something to do"
        onAction={openActivities}
      />
    );
  }
  return (
    <>
      <View>
        <ThemedText variant="section" role="heading">
          {formatLongDate(day.date)}
        </ThemedText>
        <ThemedText variant="secondary" color="secondary">
          {`${formatCount(day.stops.length, 'stop')} · Day total ${describeCost(day)}`}
        </ThemedText>
      </View>
      {day.stops.map((evaluation) => (
        <StopCard key={evaluation.stop.id} evaluation={evaluation} />
      ))}
      <Button label="Add another stop" variant="subtle" icon="add" onPress={openActivities} />
    </>
  );
}
