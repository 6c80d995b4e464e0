import { selectActivities } from '@kakou/core';
import { useMemo, useState } from 'react';
import { Button } from '../../../components/Button';
import { CategoryChips } from '../../../components/CategoryChips';
import { IconButton } from '../../../components/IconButton';
import { MessageView } from '../../../components/MessageView';
import { NoGroupMessage } from '../../../components/NoGroupMessage';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { PlaceList } from '../../../components/PlaceList';
import { ScrollBody } from '../../../components/StackScreen';
import { useMatches } from '../../../hooks/useMatches';
import { useNearMeOrder } from '../../../hooks/useNearMeOrder';
import { useCatalogIndex, useMembers } from '../../../hooks/useStores';
import { ResultsSummary } from '../components/ResultsSummary';
import { StepScreen } from '../components/StepScreen';

export function FamilyResultsScreen({ navigation }) {
  const hasMembers = useMembers().length > 0;
  return (
    <StepScreen
      step={3}
      action={<IconButton icon="close" label="Close" onPress={() => navigation.popTo('Tabs')} />}
    >
      <OfflineBanner />
      {hasMembers ? (
        <ResultsList onChangeGroup={() => navigation.popTo('FamilyGroup')} />
      ) : (
        <ScrollBody>
          <NoGroupMessage />
        </ScrollBody>
      )}
    </StepScreen>
  );
}

function ResultsList({ onChangeGroup }) {
  const catalogIndex = useCatalogIndex();
  const matches = useMatches();
  const [category, setCategory] = useState(null);
  const places = useNearMeOrder(
    useMemo(() => {
      // The curator's order puts the best-known places first.
      const { optionsByPlaceId } = matches;
      const orderedPlaces = catalogIndex.catalog.places.filter(({ id }) =>
        optionsByPlaceId.has(id),
      );
      return selectActivities(catalogIndex, { places: orderedPlaces, optionsByPlaceId, category });
    }, [catalogIndex, matches, category]),
  );
  const hasMatches = matches.places.length > 0;

  const emptyView = hasMatches ? (
    <MessageView
      scene="tide-pools"
      title="None of this kind"
      text="Nothing in this category fits everyone."
      actionLabel="Show all results"
      onAction={() => setCategory(null)}
    />
  ) : (
    <Button label="Change group or dates" variant="primary" onPress={onChangeGroup} />
  );

  return (
    <PlaceList
      places={places}
      optionsByPlaceId={matches.optionsByPlaceId}
      emptyView={emptyView}
      header={
        <>
          <ResultsSummary
            matchCount={matches.places.length}
            failureCounts={matches.failureCounts}
          />
          {hasMatches && <CategoryChips category={category} onChange={setCategory} />}
        </>
      }
    />
  );
}
