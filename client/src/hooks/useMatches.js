import { filterActivities } from '@kakou/core';
import { useMemo } from 'react';
import { useParticipants } from './useParticipants';
import { useCatalogIndex, useTrip } from './useStores';

/** Returns the result of filterActivities for the participants and `trip`. */
export function useMatchesDuring(trip) {
  const catalogIndex = useCatalogIndex();
  const members = useParticipants();
  return useMemo(
    () => filterActivities(catalogIndex, { members, trip }),
    [catalogIndex, members, trip],
  );
}

export function useMatches() {
  return useMatchesDuring(useTrip());
}
