import { listVisitDays } from '@kakou/core';
import { useMemo } from 'react';
import { useToday, useTrip } from './useStores';

export function useVisitDays() {
  const trip = useTrip();
  const today = useToday();
  return useMemo(() => listVisitDays({ trip, today }), [trip, today]);
}
