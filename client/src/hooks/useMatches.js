import { filterActivities } from '@kakou/core';
import { useMemo } from 'react';
import { useParticipants } from './useParticipants';
import { useCatalogIndex, useTrip } from './useStores';

/** Returns the result of filterActivities for the participants and the trip. */
export function useMatches() {
  const catalogIndex = useCatalogIndex();
  const members = useParticipants();
  const trip = useTrip();
  return useMemo(
    () => filterActivities(catalogIndex, { members, trip }),
    [catalogIndex, members, trip],
  );
}
