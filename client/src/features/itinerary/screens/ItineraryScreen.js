import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { ScrollBody } from '../../../components/ScrollBody';
import { StackScreen } from '../../../components/StackScreen';
import { ThemedText } from '../../../components/ThemedText';
import { useItinerary } from '../../../hooks/useItinerary';
import { useLinks } from '../../../hooks/useLinks';
import { useToday, useTrip } from '../../../hooks/useStores';
import { describeChangedStopCount, describeCost } from '../../../utils/describeCost';
import { formatShortDate, formatTripDates } from '../../../utils/formatDates';
import { formatCount } from '../../../utils/formatNumbers';
import { DayPlan } from '../components/DayPlan';
import { DayTabs } from '../components/DayTabs';
import { NoTripMessage } from '../components/NoTripMessage';
import { createDayShareText } from '../describeStop';

function hasChangedStop(day) {
  return day.changedStopCount > 0;
}

function findOpeningDay(days, today) {
  return (
    days.find(({ date }) => date === today) ??
    days.find(hasChangedStop) ??
    days.find(({ stops }) => stops.length > 0)
  );
}

export function ItineraryScreen({ navigation, route }) {
  const itinerary = useItinerary();
  const { days, stopCount, changedStopCount } = itinerary;
  const trip = useTrip();
  const today = useToday();
  const { shareText } = useLinks();
  const [openingDate] = useState(() => findOpeningDay(days, today)?.date);
  const selectedDate = route.params?.date ?? openingDate;

  function setSelectedDate(date) {
    navigation.setParams({ date });
  }

  const day = days.find(({ date }) => date === selectedDate) ?? days[0];
  const otherChangedDay = days.find((otherDay) => otherDay !== day && hasChangedStop(otherDay));

  const shareButton = day?.stops.length > 0 && (
    <IconButton
      icon="share-outline"
      label="Share this day"
      onPress={() => shareText(createDayShareText(day))}
    />
  );
  const footer = stopCount > 0 && (
    <>
      <ThemedText color="secondary">{`Trip total · ${formatCount(stopCount, 'stop')}`}</ThemedText>
      <ThemedText variant={itinerary.unknownCostCount > 0 ? 'rowTitle' : 'section'} weight="bold">
        {describeCost(itinerary)}
      </ThemedText>
    </>
  );

  return (
    <StackScreen
      title="Itinerary"
      subtitle={trip && formatTripDates(trip)}
      action={shareButton}
      footer={footer}
    >
      {day && <DayTabs days={days} selectedDay={day} onSelect={setSelectedDate} />}
      <ScrollBody key={day?.date}>
        {otherChangedDay && (
          <Notice
            icon="alert-circle"
            title={describeChangedStopCount(changedStopCount)}
            actionLabel={`Show ${formatShortDate(otherChangedDay.date)}`}
            onAction={() => setSelectedDate(otherChangedDay.date)}
          />
        )}
        {day ? <DayPlan day={day} /> : <NoTripMessage />}
      </ScrollBody>
    </StackScreen>
  );
}
