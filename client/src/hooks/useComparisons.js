import { compareOfferings } from '@kakou/core';
import { useMemo } from 'react';
import { useParticipants } from './useParticipants';
import { useCatalogIndex, useToday, useTrip } from './useStores';

/** Returns the result of compareOfferings for the participants and the trip. */
export function useComparisons(placeId) {
  const catalogIndex = useCatalogIndex();
  const members = useParticipants();
  const today = useToday();
  const trip = useTrip();
  return useMemo(
    () => compareOfferings(catalogIndex, { placeId, members, today, trip }),
    [catalogIndex, placeId, members, today, trip],
  );
}
