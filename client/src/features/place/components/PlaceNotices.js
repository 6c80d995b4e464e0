import { listAdvisoriesInSeason } from '@kakou/core';
import { LeftOutNotice } from '../../../components/LeftOutNotice';
import { Notice } from '../../../components/Notice';
import { useCatalogIndex, useToday } from '../../../hooks/useStores';
import { useVisitDays } from '../../../hooks/useVisitDays';
import { formatDate, formatSeason } from '../../../utils/formatDates';
import { joinDetails } from '../../../utils/formatText';
import { RestrictionBanner } from './RestrictionBanner';

const ADVISORY_LOOKS = {
  hazard: { tone: 'error', icon: 'warning' },
  reservation: { tone: 'warning', icon: 'ticket' },
  access: { tone: 'neutral', icon: 'information-circle' },
};

function describeClosureDates({ from, to }) {
  if (!to) return `Closed from ${formatDate(from)} until further notice`;
  return from === to
    ? `Closed on ${formatDate(from)}`
    : `Closed ${formatDate(from)} – ${formatDate(to)}`;
}

/** What to read before going: who can go, the advisories, and current or coming closures. */
export function PlaceNotices({ place }) {
  const catalogIndex = useCatalogIndex();
  const today = useToday();
  const inSeason = listAdvisoriesInSeason(catalogIndex, {
    placeId: place.id,
    days: useVisitDays(),
  });
  const hazards = inSeason.filter(({ kind }) => kind === 'hazard');
  const reservations = inSeason.filter(({ kind }) => kind === 'reservation');
  // A set keeps the first position of each, so the most urgent come first.
  const advisories = new Set([
    ...hazards,
    ...reservations,
    ...inSeason,
    ...catalogIndex.getAdvisories(place.id),
  ]);
  const closures = catalogIndex.getClosures(place.id).filter(({ to }) => !to || to >= today);

  return (
    <>
      <LeftOutNotice />
      {place.kind === 'activity' && (
        <RestrictionBanner place={place} hasHazard={hazards.length > 0} />
      )}
      {[...advisories].map((advisory, advisoryIndex) => (
        <Notice
          key={advisoryIndex}
          icon={ADVISORY_LOOKS[advisory.kind].icon}
          tone={inSeason.includes(advisory) ? ADVISORY_LOOKS[advisory.kind].tone : 'neutral'}
          title={joinDetails([advisory.title, formatSeason(advisory)])}
          lines={[advisory.text]}
        />
      ))}
      {closures.map((closure, closureIndex) => (
        <Notice
          key={closureIndex}
          icon="lock-closed"
          title={describeClosureDates(closure)}
          lines={[
            joinDetails([
              catalogIndex.getOffering(closure.offeringId)?.providerName,
              closure.reason,
            ]),
          ]}
        />
      ))}
    </>
  );
}
