import { evaluateItinerary } from '@kakou/core';
import { useMemo } from 'react';
import { useCatalogIndex, useItineraryStore, useMembers, useToday, useTrip } from './useStores';

/** Returns the result of evaluateItinerary for the stored stops, with `stopCount`. */
export function useItinerary() {
  const catalogIndex = useCatalogIndex();
  const stops = useItineraryStore((state) => state.stops);
  const members = useMembers();
  const trip = useTrip();
  const today = useToday();
  return useMemo(
    () => ({
      ...evaluateItinerary(catalogIndex, { stops, members, trip, today }),
      stopCount: stops.length,
    }),
    [catalogIndex, stops, members, trip, today],
  );
}
