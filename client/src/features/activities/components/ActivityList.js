import { REGION_NAMES } from '@kakou/core';
import { CategoryChips } from '../../../components/CategoryChips';
import { Chip } from '../../../components/Chip';
import { FailureCounts } from '../../../components/FailureCounts';
import { LeftOutNotice } from '../../../components/LeftOutNotice';
import { MessageView } from '../../../components/MessageView';
import { NearMeNotice } from '../../../components/NearMe';
import { PlaceList } from '../../../components/PlaceList';
import { ResultCount } from '../../../components/ResultCount';
import { Row } from '../../../components/Row';
import { useActivityList } from '../../../hooks/useActivityList';
import { useMatches } from '../../../hooks/useMatches';
import { useCatalogIndex, useFilterStore } from '../../../hooks/useStores';
import { NO_ACTIVITY_FILTERS } from '../../../stores/filterStore';
import { formatActivityCount, groupThousands } from '../../../utils/formatNumbers';

export function ActivityList({ groupFilter }) {
  const catalogIndex = useCatalogIndex();
  const filters = useFilterStore((state) => state.activityFilters);
  const updateFilters = useFilterStore((state) => state.updateActivityFilters);
  const matches = useMatches();

  const optionsByPlaceId = groupFilter.isOn ? matches.optionsByPlaceId : undefined;
  const places = useActivityList({ matches: groupFilter.isOn ? matches : null, ...filters });

  const totalCount = catalogIndex.activities.length;
  const countPrefix = places.length < totalCount ? `${groupThousands(places.length)} of ` : '';

  const header = (
    <>
      <CategoryChips
        category={filters.category}
        onChange={(category) => updateFilters({ category })}
      />
      <NearMeNotice />
      {groupFilter.isOn && <LeftOutNotice />}
      <Row isSpread>
        <ResultCount text={countPrefix + formatActivityCount(totalCount)} />
        {filters.region && (
          <Chip
            icon="close"
            label={REGION_NAMES[filters.region]}
            aria-label={`${REGION_NAMES[filters.region]}: show all regions`}
            onPress={() => updateFilters({ region: null })}
          />
        )}
      </Row>
    </>
  );

  const emptyView =
    groupFilter.isOn && matches.places.length === 0 ? (
      <>
        <MessageView
          scene="tide-pools"
          isPictureOptional
          title="Nothing fits everyone"
          text="The rules below leave every activity out."
          actionLabel="Show all activities"
          onAction={() => groupFilter.setIsOn(false)}
        />
        <FailureCounts failureCounts={matches.failureCounts} />
      </>
    ) : (
      <MessageView
        scene="tide-pools"
        isPictureOptional
        title="No activities here"
        text="Nothing matches these filters."
        actionLabel="Clear filters"
        onAction={() => updateFilters(NO_ACTIVITY_FILTERS)}
      />
    );

  return (
    <PlaceList
      isInTab
      places={places}
      optionsByPlaceId={optionsByPlaceId}
      scrollResetKey={[filters.category, filters.region, groupFilter.isOn].join()}
      header={header}
      emptyView={emptyView}
    />
  );
}
