import { useLocationStore } from '../hooks/useStores';
import { useVisitDays } from '../hooks/useVisitDays';
import { CardList } from './CardList';
import { PlaceRow } from './PlaceRow';

export function PlaceList({ places, optionsByPlaceId, scrollResetKey, ...listProps }) {
  const days = useVisitDays();
  const isNearMeOn = useLocationStore((state) => state.position !== null);

  return (
    <CardList
      scrollResetKey={`${scrollResetKey} ${isNearMeOn}`}
      data={places}
      keyExtractor={(place) => place.id}
      renderItem={({ item: place }) => (
        <PlaceRow place={place} options={optionsByPlaceId?.get(place.id)} days={days} />
      )}
      {...listProps}
    />
  );
}
