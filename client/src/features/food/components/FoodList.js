import { selectFoodPlaces } from '@kakou/core';
import { useMemo } from 'react';
import { MessageView } from '../../../components/MessageView';
import { NearMeNotice } from '../../../components/NearMe';
import { PlaceList } from '../../../components/PlaceList';
import { ResultCount } from '../../../components/ResultCount';
import { useCatalogRefresh } from '../../../hooks/useCatalogRefresh';
import { useNearMeOrder } from '../../../hooks/useNearMeOrder';
import { useCatalogIndex, useDeviceStore } from '../../../hooks/useStores';
import { NO_FOOD_FILTERS } from '../../../stores/filterStore';
import { formatCount } from '../../../utils/formatNumbers';
import { FoodFilterChips } from './FoodFilterChips';

export function FoodList({ filters, onChangeFilters }) {
  const catalogIndex = useCatalogIndex();
  const { refreshing, onRefresh } = useCatalogRefresh();
  const openAt = useDeviceStore((state) => (filters.isOpenNow ? state.now : null));

  const places = useNearMeOrder(
    useMemo(
      () => selectFoodPlaces(catalogIndex, { ...filters, openAt }),
      [catalogIndex, filters, openAt],
    ),
  );

  if (catalogIndex.foodPlaces.length === 0) {
    const message = (
      <MessageView
        scene="plate-lunch"
        title="No places to eat yet"
        text="They arrive with an update of the guide."
        actionLabel="Check for an update"
        isBusy={refreshing}
        onAction={onRefresh}
      />
    );
    return <PlaceList isInTab places={places} emptyView={message} />;
  }

  return (
    <PlaceList
      isInTab
      places={places}
      scrollResetKey={filters.isOpenNow}
      header={
        <>
          <FoodFilterChips filters={filters} onChange={onChangeFilters} />
          <NearMeNotice />
          <ResultCount text={formatCount(places.length, 'place to eat', 'places to eat')} />
        </>
      }
      emptyView={
        <MessageView
          scene="shave-ice"
          isPictureOptional
          title="Nothing on the menu"
          text="No place matches all of these filters."
          actionLabel="Clear filters"
          onAction={() => onChangeFilters(NO_FOOD_FILTERS)}
        />
      }
    />
  );
}
