import { getHawaiiDate, PASS_DURATION_MS } from '@kakou/core';
import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../components/Notice';
import { useAccessStore, useToday, useTrip } from '../../../hooks/useStores';

export function AccessWarning() {
  const navigation = useNavigation();
  const { kind, endsAt } = useAccessStore((state) => state.access);
  const trip = useTrip();
  const today = useToday();
  if (!trip || getHawaiiDate(new Date(endsAt)) > trip.endDate) return null;

  const newPassEndDate = getHawaiiDate(new Date(Date.parse(endsAt) + PASS_DURATION_MS));
  const isTooEarlyToBuy = trip.startDate > today && newPassEndDate <= trip.endDate;
  const advice = isTooEarlyToBuy
    ? 'A pass starts when you buy it, so get one shortly before you fly.'
    : 'Buying a pass needs a connection, and parts of Kauaʻi have no signal.';

  return (
    <Notice
      icon="hourglass-outline"
      title={`Your ${kind === 'trial' ? 'free trial' : 'pass'} ends before your trip does`}
      lines={[advice]}
      actionLabel="See the 30-day pass"
      onAction={() => navigation.navigate('Welcome')}
    />
  );
}
