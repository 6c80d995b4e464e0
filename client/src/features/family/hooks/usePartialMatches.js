import { findPartialMatches } from '@kakou/core';
import { useMemo } from 'react';
import { useParticipants } from '../../../hooks/useParticipants';
import { useCatalogIndex, useTrip } from '../../../hooks/useStores';

export function usePartialMatches() {
  const catalogIndex = useCatalogIndex();
  const members = useParticipants();
  const trip = useTrip();
  return useMemo(
    () => findPartialMatches(catalogIndex, { members, trip }),
    [catalogIndex, members, trip],
  );
}
