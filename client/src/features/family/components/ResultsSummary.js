import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FailureCounts } from '../../../components/FailureCounts';
import { ParticipantPicker } from '../../../components/ParticipantPicker';
import { Row } from '../../../components/Row';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { TextButton } from '../../../components/TextButton';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useParticipants } from '../../../hooks/useParticipants';
import { useTrip } from '../../../hooks/useStores';
import { SPACING } from '../../../styles/tokens';
import { describeGroupAndTrip, describeMatchCount } from '../../../utils/describeGroup';
import { groupThousands } from '../../../utils/formatNumbers';
import { usePartialMatches } from '../hooks/usePartialMatches';

export function ResultsSummary({ matchCount, failureCounts }) {
  const navigation = useNavigation();
  const participants = useParticipants();
  const trip = useTrip();
  const partialMatchCount = usePartialMatches().length;
  const [isExpanded, setIsExpanded] = useState(false);

  const hasMatches = matchCount > 0;
  const hasFailures = Object.keys(failureCounts).length > 0;
  const title = hasMatches ? describeMatchCount(matchCount, participants) : 'Nothing fits everyone';
  useAnnouncement(title);

  return (
    <>
      <ScreenIntro title={title} text={describeGroupAndTrip(participants, trip)} />
      <ParticipantPicker />
      {hasFailures && (
        <Row gap="lg" style={styles.links}>
          {partialMatchCount > 0 && (
            <TextButton
              icon="people-outline"
              label={`Almost fits (${groupThousands(partialMatchCount)})`}
              onPress={() => navigation.navigate('AlmostFits')}
            />
          )}
          {hasMatches && (
            <TextButton
              icon={isExpanded ? 'chevron-up' : 'funnel-outline'}
              label="What’s ruled out"
              aria-expanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </Row>
      )}
      {hasFailures && (isExpanded || !hasMatches) && (
        <FailureCounts failureCounts={failureCounts} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: { rowGap: 0, marginVertical: -SPACING.sm },
});
