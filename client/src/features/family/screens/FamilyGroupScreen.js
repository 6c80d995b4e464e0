import { countMissingMeasurements } from '@kakou/core';
import { useMemo } from 'react';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { FooterFigure } from '../../../components/FooterFigure';
import { LeftOutNotice } from '../../../components/LeftOutNotice';
import { NoGroupMessage } from '../../../components/NoGroupMessage';
import { Notice } from '../../../components/Notice';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { ScrollBody } from '../../../components/ScrollBody';
import { useMatches } from '../../../hooks/useMatches';
import { useParticipants } from '../../../hooks/useParticipants';
import { useCatalogIndex, useMembers, useTrip } from '../../../hooks/useStores';
import { getMeasurementName } from '../../../utils/describeFailure';
import { formatCount, groupThousands } from '../../../utils/formatNumbers';
import { MemberRow } from '../components/MemberRow';
import { StepScreen } from '../components/StepScreen';

function describeMissingMeasurement({ member, rule, activityCount }) {
  const activities = formatCount(activityCount, 'more activity', 'more activities');
  return `Add ${member.nickname}’s ${getMeasurementName(rule)} to check ${activities}.`;
}

export function FamilyGroupScreen({ navigation }) {
  const catalogIndex = useCatalogIndex();
  const members = useMembers();
  const participants = useParticipants();
  const trip = useTrip();
  const { places } = useMatches();
  const missingMeasurements = useMemo(
    () => countMissingMeasurements(catalogIndex, { members: participants, trip }),
    [catalogIndex, participants, trip],
  );

  const footer = members.length > 0 && (
    <>
      <FooterFigure figure={groupThousands(places.length)} caption="fit everyone so far" />
      <Button
        label="Next: dates"
        variant="primary"
        trailingIcon="arrow-forward"
        onPress={() => navigation.navigate('FamilyDates')}
      />
    </>
  );

  return (
    <StepScreen step={1} footer={footer}>
      <ScrollBody>
        <ScreenIntro
          title="Who’s coming?"
          text="We check everyone against each activity’s limits. These details stay on your phone."
        />
        {members.length === 0 ? (
          <NoGroupMessage />
        ) : (
          <>
            <RowGroup>
              {members.map((member) => (
                <MemberRow
                  key={member.id}
                  member={member}
                  neededRules={missingMeasurements
                    .filter((entry) => entry.member === member)
                    .map(({ rule }) => rule)}
                  onPress={() => navigation.navigate('MemberForm', { memberId: member.id })}
                />
              ))}
            </RowGroup>
            <Button
              label="Add a person"
              variant="subtle"
              icon="add"
              onPress={() => navigation.navigate('MemberForm')}
            />
          </>
        )}
        {missingMeasurements.length > 0 && (
          <Notice
            icon="bulb-outline"
            lines={[describeMissingMeasurement(missingMeasurements[0])]}
          />
        )}
        <LeftOutNotice />
      </ScrollBody>
    </StepScreen>
  );
}
