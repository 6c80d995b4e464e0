import { isFreeActivity, listHazardsInSeason } from '@kakou/core';
import { useMemo } from 'react';
import { useCatalogIndex } from '../../../hooks/useStores';
import { useVisitDays } from '../../../hooks/useVisitDays';
import { getPlaceArtwork } from '../../../utils/artwork';

const CAROUSEL_LENGTH = 8;

/** Takes the first places that pass `isCandidate`, skipping any that would repeat a picture. */
function pickHighlights(catalogIndex, days, isCandidate) {
  const placesByPicture = new Map();
  for (const place of catalogIndex.places) {
    if (placesByPicture.size === CAROUSEL_LENGTH) break;
    if (place.status !== 'open' || !isCandidate(place)) continue;
    if (listHazardsInSeason(catalogIndex, { placeId: place.id, days }).length > 0) continue;
    const picture = catalogIndex.getPhotos(place.id)[0]?.url ?? getPlaceArtwork(place);
    if (!placesByPicture.has(picture)) placesByPicture.set(picture, place);
  }
  return [...placesByPicture.values()];
}

/** Returns the places of Home's carousels, in the curator's order, without hazards in season. */
export function useHighlights({ optionsByPlaceId }) {
  const catalogIndex = useCatalogIndex();
  const days = useVisitDays();

  return useMemo(() => {
    function isFreeMatch(place) {
      return (
        optionsByPlaceId.has(place.id) && isFreeActivity(place, optionsByPlaceId.get(place.id))
      );
    }
    return {
      freePlaces: pickHighlights(catalogIndex, days, isFreeMatch),
      comparablePlaces: pickHighlights(
        catalogIndex,
        days,
        (place) => optionsByPlaceId.get(place.id)?.length > 1,
      ),
      foodPlaces: pickHighlights(catalogIndex, days, (place) => place.kind === 'food'),
    };
  }, [catalogIndex, days, optionsByPlaceId]);
}
