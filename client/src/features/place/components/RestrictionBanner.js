import { evaluateOptions } from '@kakou/core';
import { useNavigation } from '@react-navigation/native';
import { MeasurementLinks } from '../../../components/FailureList';
import { Notice } from '../../../components/Notice';
import { useParticipants } from '../../../hooks/useParticipants';
import { useCatalogIndex, useTrip, useUnitSystem } from '../../../hooks/useStores';
import { describeFailure } from '../../../utils/describeFailure';
import { formatTripDates } from '../../../utils/formatDates';
import { joinWithAnd } from '../../../utils/formatText';
import { compareByExcludedCount, selectMainFailures } from '../../../utils/selectMainFailures';

const MAX_LINE_COUNT = 6;

/** Returns each failure once, naming the operators unless it applies to all of them. */
function listFailureLines(evaluations, unitSystem) {
  const providersBySentence = new Map();
  for (const { option, failures } of evaluations) {
    for (const sentence of new Set(
      failures.map((failure) => describeFailure(failure, unitSystem)),
    )) {
      providersBySentence.set(sentence, [
        ...(providersBySentence.get(sentence) ?? []),
        option.offering?.providerName,
      ]);
    }
  }
  return [...providersBySentence].map(([sentence, providerNames]) =>
    providerNames.length === evaluations.length
      ? sentence
      : `${joinWithAnd([...new Set(providerNames)])}: ${sentence}`,
  );
}

/** Past MAX_LINE_COUNT, operators' lines repeat each other, so only the closest one's are listed. */
function summarizeFailures(evaluations, closest, unitSystem) {
  const lines = listFailureLines(evaluations, unitSystem);
  if (lines.length <= MAX_LINE_COUNT || evaluations.length === 1) return lines;
  const compareLine = 'Compare prices to see who can go with each operator.';
  if (closest.failures.length === 0) return [compareLine];
  return [
    `${closest.option.offering.providerName} comes closest.`,
    ...selectMainFailures(closest.failures).map((failure) => describeFailure(failure, unitSystem)),
    compareLine,
  ];
}

function describePartialFit(evaluations, fittingCount) {
  const providerCount = new Set(evaluations.map(({ option }) => option.offering.providerName)).size;
  const noun = providerCount === evaluations.length ? 'operators' : 'tours';
  return `${fittingCount} of ${evaluations.length} ${noun} ${fittingCount === 1 ? 'takes' : 'take'} everyone`;
}

function GroupNotice({ evaluations, hasHazard, isOpen }) {
  const unitSystem = useUnitSystem();
  const fittingCount = evaluations.filter(({ failures }) => failures.length === 0).length;

  if (fittingCount < evaluations.length) {
    const [closest] = [...evaluations].sort(compareByExcludedCount);
    return (
      <Notice
        tone={fittingCount > 0 ? 'warning' : 'error'}
        icon="people"
        title={
          fittingCount > 0 ? describePartialFit(evaluations, fittingCount) : 'Not everyone can go'
        }
        lines={summarizeFailures(evaluations, closest, unitSystem)}
      >
        <MeasurementLinks failures={closest.failures} />
      </Notice>
    );
  }
  if (evaluations.some(({ option }) => !option.hasRestrictionRow)) {
    return (
      <Notice
        tone="neutral"
        icon="people"
        title="No limits listed"
        lines={['Ask about age and access before you go.']}
      />
    );
  }
  if (hasHazard) {
    const lines = ['That doesn’t make it safe. Read the warning above.'];
    return <Notice tone="neutral" icon="people" title="Everyone meets the limits" lines={lines} />;
  }
  return (
    <Notice tone={isOpen ? 'success' : 'neutral'} icon="people" title="Everyone meets the limits" />
  );
}

function TripNotice({ evaluations, trip }) {
  const dates = formatTripDates(trip);
  if (!evaluations.some(({ runsDuringTrip }) => runsDuringTrip)) {
    return (
      <Notice
        tone="error"
        icon="calendar"
        title="Not on your dates"
        lines={[`This is closed or doesn’t run ${dates}.`]}
      />
    );
  }
  const fitsGroup = evaluations.some(({ failures }) => failures.length === 0);
  if (!fitsGroup || evaluations.some(({ isMatch }) => isMatch)) return null;
  return (
    <Notice
      tone="error"
      icon="calendar"
      title="Not on your dates"
      lines={[`No operator that takes everyone runs ${dates}.`]}
    />
  );
}

export function RestrictionBanner({ place, hasHazard }) {
  const navigation = useNavigation();
  const members = useParticipants();
  const trip = useTrip();
  const evaluations = evaluateOptions(useCatalogIndex(), { placeId: place.id, members, trip });

  return (
    <>
      {members.length > 0 ? (
        <GroupNotice
          evaluations={evaluations}
          hasHazard={hasHazard}
          isOpen={place.status === 'open'}
        />
      ) : (
        <Notice
          tone="neutral"
          icon="people"
          title="Can all of you go?"
          actionLabel="Tell us who’s coming"
          onAction={() => navigation.navigate('FamilyGroup')}
        />
      )}
      {trip && <TripNotice evaluations={evaluations} trip={trip} />}
    </>
  );
}
