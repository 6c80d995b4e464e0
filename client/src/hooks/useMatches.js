import { filterActivities } from '@kakou/core';
import memoizeOne from 'memoize-one';
import { useMemo } from 'react';
import { useParticipants } from './useParticipants';
import { useCatalogIndex, useTrip } from './useStores';

// Several mounted screens need the same result, so it is computed once for all of them.
const findMatches = memoizeOne((catalogIndex, members, trip) =>
  filterActivities(catalogIndex, { members, trip }),
);

/** Returns the result of filterActivities for the participants and `trip`. */
export function useMatchesDuring(trip) {
  const catalogIndex = useCatalogIndex();
  const members = useParticipants();
  return useMemo(() => findMatches(catalogIndex, members, trip), [catalogIndex, members, trip]);
}

export function useMatches() {
  return useMatchesDuring(useTrip());
}
