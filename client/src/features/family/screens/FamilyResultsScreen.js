import { useState } from 'react';
import { CategoryChips } from '../../../components/CategoryChips';
import { IconButton } from '../../../components/IconButton';
import { MessageView } from '../../../components/MessageView';
import { NoGroupMessage } from '../../../components/NoGroupMessage';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { PlaceList } from '../../../components/PlaceList';
import { ScrollBody } from '../../../components/ScrollBody';
import { useActivityList } from '../../../hooks/useActivityList';
import { useMatches } from '../../../hooks/useMatches';
import { useMembers } from '../../../hooks/useStores';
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
  const matches = useMatches();
  const [category, setCategory] = useState(null);
  const places = useActivityList({ matches, category });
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
    <MessageView
      scene="tide-pools"
      isPictureOptional
      title="Try it another way"
      text="Leave someone out above, or check your group and dates."
      actionLabel="Change group or dates"
      onAction={onChangeGroup}
    />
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
