import { CardList } from '../../../components/CardList';
import { LeftOutNotice } from '../../../components/LeftOutNotice';
import { MessageView } from '../../../components/MessageView';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { StackScreen } from '../../../components/StackScreen';
import { useParticipants } from '../../../hooks/useParticipants';
import { useVisitDays } from '../../../hooks/useVisitDays';
import { formatActivityCount } from '../../../utils/formatNumbers';
import { PartialMatchRow } from '../components/PartialMatchRow';
import { usePartialMatches } from '../hooks/usePartialMatches';

export function AlmostFitsScreen({ navigation }) {
  const partialMatches = usePartialMatches();
  const participantCount = useParticipants().length;
  const days = useVisitDays();

  return (
    <StackScreen title="Almost fits" subtitle={formatActivityCount(partialMatches.length)}>
      <CardList
        data={partialMatches}
        keyExtractor={({ place }) => place.id}
        renderItem={({ item }) => (
          <PartialMatchRow match={item} participantCount={participantCount} days={days} />
        )}
        header={
          <>
            <ScreenIntro
              title="Worth splitting up for"
              text="Part of your group can do these, always with an adult. The ones that take the most people come first."
            />
            <LeftOutNotice />
          </>
        }
        emptyView={
          <MessageView
            scene="beach-cove"
            title="No need to split up"
            text="Nothing fits only part of your group."
            actionLabel="Back to results"
            onAction={() => navigation.goBack()}
          />
        }
      />
    </StackScreen>
  );
}
