import { getHawaiiDate } from '@kakou/core';
import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../components/Notice';
import { useAccessStore, useTrip } from '../../../hooks/useStores';

export function AccessWarning() {
  const navigation = useNavigation();
  const { kind, endsAt } = useAccessStore((state) => state.access);
  const trip = useTrip();
  if (!trip || getHawaiiDate(new Date(endsAt)) > trip.endDate) return null;

  return (
    <Notice
      icon="hourglass-outline"
      title={`Your ${kind === 'trial' ? 'free trial' : 'pass'} ends before your trip does`}
      lines={['Buying a pass needs a connection, and parts of Kauaʻi have no signal.']}
      actionLabel="See the 30-day pass"
      onAction={() => navigation.navigate('Welcome')}
    />
  );
}
