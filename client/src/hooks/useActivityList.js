import { selectActivities } from '@kakou/core';
import { useMemo } from 'react';
import { useNearMeOrder } from './useNearMeOrder';
import { useCatalogIndex } from './useStores';

/** Returns the activities that pass the chips, among `matches` (see useMatches) if given. */
export function useActivityList({ matches, category, region }) {
  const catalogIndex = useCatalogIndex();
  const activities = useMemo(
    () =>
      selectActivities(catalogIndex, {
        places: catalogIndex.activities,
        ...matches,
        category,
        region,
      }),
    [catalogIndex, matches, category, region],
  );
  return useNearMeOrder(activities);
}
