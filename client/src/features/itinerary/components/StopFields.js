import { createDay } from '@kakou/core';
import { Badge } from '../../../components/Badge';
import { RowGroup } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { FailureList, MeasurementLinks } from '../../../components/FailureList';
import { MemberToggles } from '../../../components/MemberToggles';
import { Notice } from '../../../components/Notice';
import { RadioRow } from '../../../components/RadioRow';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useMembers } from '../../../hooks/useStores';
import { describeSchedule } from '../../../utils/describePlace';
import { formatShortDate, formatShortWeekday, formatTime } from '../../../utils/formatDates';
import { formatFare, formatPeopleCount } from '../../../utils/formatNumbers';
import { selectMainFailures } from '../../../utils/selectMainFailures';

/** `draft` is the result of useStopDraft. */
export function StopFields({ draft }) {
  const members = useMembers();
  const { comparisons, slots, groupFailures, updateChoices } = draft;

  return (
    <>
      {comparisons.length > 0 && (
        <Section title="Operator">
          <RowGroup>
            {comparisons.map(({ offering, failures }) => (
              <RadioRow
                key={offering.id}
                title={offering.providerName}
                subtitle={`${formatFare(offering.adultPrice)} · ${describeSchedule(offering)}`}
                isSelected={offering === draft.offering}
                onPress={() => updateChoices({ offeringId: offering.id })}
              >
                {failures.length > 0 && (
                  <Row>
                    <Badge
                      tone="warning"
                      icon="people"
                      label={`Leaves out ${formatPeopleCount(selectMainFailures(failures).length)}`}
                    />
                  </Row>
                )}
              </RadioRow>
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title="Who’s going?">
        <MemberToggles
          members={members}
          excludedIds={draft.excludedIds}
          onChange={(excludedIds) => updateChoices({ excludedIds })}
        />
        <FailureList failures={groupFailures} />
        <MeasurementLinks failures={groupFailures} />
      </Section>
      <Section title="Day">
        {slots.length === 0 && (
          <Notice
            tone="error"
            icon="calendar"
            title="Not on your dates"
            lines={['This is closed or doesn’t run on any day of your trip.']}
          />
        )}
        <Row>
          {slots.map(({ date }) => (
            <Chip
              key={date}
              isInGrid
              role="radio"
              label={`${formatShortWeekday(createDay(date).weekday)}, ${formatShortDate(date)}`}
              isSelected={date === draft.date}
              onPress={() => updateChoices({ date })}
            />
          ))}
        </Row>
      </Section>
      {draft.evaluation && (
        <Section title="Time">
          <Row>
            {draft.times.map((time) => (
              <Chip
                key={String(time)}
                isInGrid
                role="radio"
                label={time ? formatTime(time) : 'Any time'}
                isSelected={time === draft.time}
                onPress={() => updateChoices({ time })}
              />
            ))}
          </Row>
        </Section>
      )}
    </>
  );
}
