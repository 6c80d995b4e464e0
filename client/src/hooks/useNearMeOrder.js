import { sortByDistance, sortByName } from '@kakou/core';
import { useMemo } from 'react';
import { hasLocationFailed } from '../stores/locationStore';
import { useLocationStore } from './useStores';

/** With "Near me", sorts `places` by distance, or by name if there is no position. */
export function useNearMeOrder(places) {
  const position = useLocationStore((state) => state.position);
  const isSortedByName = useLocationStore(hasLocationFailed);
  return useMemo(() => {
    if (position) return sortByDistance(places, position);
    return isSortedByName ? sortByName(places) : places;
  }, [places, position, isSortedByName]);
}
