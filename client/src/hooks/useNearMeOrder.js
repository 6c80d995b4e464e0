import { sortByDistance } from '@kakou/core';
import { useMemo } from 'react';
import { useLocationStore } from './useStores';

/** Returns `places` nearest first while "Near me" has a position; otherwise unchanged. */
export function useNearMeOrder(places) {
  const position = useLocationStore((state) => state.position);
  return useMemo(() => (position ? sortByDistance(places, position) : places), [places, position]);
}
