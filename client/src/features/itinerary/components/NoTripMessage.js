import { useNavigation } from '@react-navigation/native';
import { MessageView } from '../../../components/MessageView';

export function NoTripMessage() {
  const navigation = useNavigation();
  return (
    <MessageView
      scene="valley-lookout"
      title="When are you here?"
      text="With your dates, you can plan each day and see what it costs."
      actionLabel="Add trip dates"
      actionIcon="calendar-outline"
      onAction={() => navigation.navigate('TripDates')}
    />
  );
}
