import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useVisitDays } from '../hooks/useVisitDays';
import { CardList } from './CardList';
import { PlaceRow } from './PlaceRow';

/** The list returns to its top whenever `scrollResetKey` changes. */
export function PlaceList({ places, optionsByPlaceId, scrollResetKey, ...listProps }) {
  const days = useVisitDays();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <CardList
      ref={listRef}
      data={places}
      keyExtractor={(place) => place.id}
      renderItem={({ item: place }) => (
        <PlaceRow place={place} options={optionsByPlaceId?.get(place.id)} days={days} />
      )}
      {...listProps}
    />
  );
}
