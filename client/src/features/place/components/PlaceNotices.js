import { findClosure, listAdvisoriesInSeason } from '@kakou/core';
import { LeftOutNotice } from '../../../components/LeftOutNotice';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { useCatalogIndex, useToday } from '../../../hooks/useStores';
import { useVisitDays } from '../../../hooks/useVisitDays';
import { formatDate, formatSeason } from '../../../utils/formatDates';
import { joinDetails } from '../../../utils/formatText';
import { RestrictionBanner } from './RestrictionBanner';

const ADVISORY_STYLES = {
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

/** Lists closures and advisories. One `isUrgent` if it affects today or the visit. */
function useNotices(place) {
  const catalogIndex = useCatalogIndex();
  const today = useToday();
  const days = useVisitDays();
  const dates = [today, ...days.map(({ date }) => date)];
  const advisoriesInSeason = listAdvisoriesInSeason(catalogIndex, { placeId: place.id, days });

  const closureNotices = catalogIndex
    .getClosures(place.id)
    .filter(({ to }) => !to || to >= today)
    .map((closure) => ({
      kind: 'closure',
      isUrgent: dates.some((date) => findClosure([closure], date)),
      tone: 'warning',
      icon: 'lock-closed',
      title: describeClosureDates(closure),
      lines: [
        joinDetails([catalogIndex.getOffering(closure.offeringId)?.providerName, closure.reason]),
      ],
    }));
  const advisoryNotices = catalogIndex.getAdvisories(place.id).map((advisory) => ({
    kind: advisory.kind,
    isUrgent: advisory.kind !== 'access' && advisoriesInSeason.includes(advisory),
    ...ADVISORY_STYLES[advisory.kind],
    title: joinDetails([advisory.title, formatSeason(advisory)]),
    lines: [advisory.text],
  }));
  return [...closureNotices, ...advisoryNotices];
}

function NoticeList({ notices, ...overrides }) {
  return notices.map((notice, noticeIndex) => (
    <Notice key={noticeIndex} {...notice} {...overrides} />
  ));
}

/** What to read first: closures, hazards, who can go, and reservations. */
export function UrgentNotices({ place }) {
  const notices = useNotices(place).filter(({ isUrgent }) => isUrgent);
  const hazards = notices.filter(({ kind }) => kind === 'hazard');
  return (
    <>
      <NoticeList notices={notices.filter(({ kind }) => kind === 'closure')} />
      <NoticeList notices={hazards} />
      <LeftOutNotice />
      {place.kind === 'activity' && (
        <RestrictionBanner place={place} hasHazard={hazards.length > 0} />
      )}
      <NoticeList notices={notices.filter(({ kind }) => kind === 'reservation')} />
    </>
  );
}

/** Access notes, and closures and advisories at other times of the year. */
export function OtherNotices({ place }) {
  const notices = useNotices(place).filter(({ isUrgent }) => !isUrgent);
  if (notices.length === 0) return null;
  return (
    <Section title="Good to know">
      <NoticeList notices={notices} tone="neutral" />
    </Section>
  );
}
