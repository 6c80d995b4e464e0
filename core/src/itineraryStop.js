import { convertMinutesToTime, convertTimeToMinutes } from './dates.js';
import { findFailures } from './eligibility.js';
import { findSlotChange } from './itinerarySlots.js';
import { isAdult } from './members.js';
import { isFreeActivity, listAdvisoriesInSeason } from './placeSummary.js';
import { calculateQuote } from './pricing.js';

const UNKNOWN_COST = { total: null, coupon: null };
const NO_COST = { total: '0.00', coupon: null };
const WARNING_KINDS = ['hazard', 'reservation'];

function findListingChange(catalogIndex, { stop, place, offering }) {
  if (!place) return { type: 'placeRemoved' };
  if (offering) return null;
  if (stop.offeringId) return { type: 'offeringRemoved' };
  return catalogIndex.getOfferings(place.id).length > 0 ? { type: 'operatorNeeded' } : null;
}

function listGroupChanges({ stop, option, participants }) {
  const changes = [];
  const removedCount = stop.memberIds.length - participants.length;
  if (removedCount > 0) changes.push({ type: 'memberRemoved', count: removedCount });
  if (participants.length === 0) changes.push({ type: 'noParticipants' });

  const failures = option ? findFailures(option.limits, participants) : [];
  if (failures.length > 0) changes.push({ type: 'ineligible', failures });
  return changes;
}

/** Returns the participants who have not paid for the offering's day pass at an earlier stop. */
function listPayingMembers({ offering, participants, earlierStops }) {
  if (!offering?.dayPassId) return participants;
  const passStops = earlierStops.filter(
    (other) => other.offering?.dayPassId === offering.dayPassId,
  );
  return participants.filter(
    (member) => !passStops.some((other) => other.participants.includes(member)),
  );
}

function calculateCost(catalogIndex, { stop, place, option, members, today }) {
  const { offering } = option;
  if (!offering) return isFreeActivity(place, [option]) ? NO_COST : UNKNOWN_COST;
  if (members.length === 0) return NO_COST;
  return calculateQuote(catalogIndex, { offering, members, today, visitDate: stop.date });
}

/** Returns what the stop costs its participants by itself, without a day pass from another stop. */
function calculateOwnCost(catalogIndex, visit) {
  const { stop, option, members, today } = visit;
  // What a past stop cost does not follow today's prices and coupons.
  if (stop.date < today && stop.plannedTotal != null)
    return { total: stop.plannedTotal, coupon: null };
  return option.offering && members.length === 0
    ? UNKNOWN_COST
    : calculateCost(catalogIndex, visit);
}

function calculateEndTime(stop, offering) {
  if (!stop.time || !offering?.durationMin) return null;
  return convertMinutesToTime(convertTimeToMinutes(stop.time) + offering.durationMin);
}

function listAdvisoryWarnings(catalogIndex, { placeId, day }) {
  return listAdvisoriesInSeason(catalogIndex, { placeId, days: [day] })
    .filter((advisory) => WARNING_KINDS.includes(advisory.kind))
    .map((advisory) => ({ type: advisory.kind, advisory }));
}

/**
 * Evaluates one stored stop against the current catalog and group, as
 * `{ stop, place, offering, participants, endTime, cost, coupon, isPrepaid, changes, warnings }`.
 * `day` is the day record (see createDay) of `stop.date`, and `earlierStops` are that day's
 * evaluations so far. `isPrepaid` means that their day pass covers every participant.
 * `ownCost`, the cost without that day pass, is what `stop.plannedTotal` is compared with.
 */
export function evaluateStop(
  catalogIndex,
  { stop, day, members, isOutsideTrip, today, earlierStops },
) {
  const place = catalogIndex.getPlace(stop.placeId);
  const option = place && catalogIndex.getOption(place.id, stop.offeringId);
  const offering = option?.offering ?? null;
  const participants = members.filter((member) => stop.memberIds.includes(member.id));
  const payingMembers = listPayingMembers({ offering, participants, earlierStops });
  const isPrepaid = participants.length > 0 && payingMembers.length === 0;
  const listingChange = findListingChange(catalogIndex, { stop, place, offering });
  const visit = { stop, place, option, members: participants, today };
  const ownQuote = listingChange ? UNKNOWN_COST : calculateOwnCost(catalogIndex, visit);
  const ownCost = ownQuote.total;
  const { total: cost, coupon } =
    payingMembers.length < participants.length
      ? calculateCost(catalogIndex, { ...visit, members: payingMembers })
      : ownQuote;

  // Without a listing or a participant there is no price to compare, and another change says why.
  const isPriceComparable = !listingChange && participants.length > 0 && stop.date >= today;
  const hasNewPrice = isPriceComparable && ownCost !== stop.plannedTotal;
  const changes = [
    listingChange,
    isOutsideTrip && { type: 'outsideTrip' },
    option && findSlotChange(catalogIndex, { stop, option, day }),
    ...listGroupChanges({ stop, option, participants }),
    hasNewPrice && { type: 'priceChanged', previousTotal: stop.plannedTotal },
  ].filter(Boolean);

  const endTime = calculateEndTime(stop, offering);
  const warnings = place ? listAdvisoryWarnings(catalogIndex, { placeId: place.id, day }) : [];
  if (participants.length > 0 && !participants.some(isAdult)) warnings.push({ type: 'noAdult' });
  return {
    stop,
    place,
    offering,
    participants,
    endTime,
    cost,
    ownCost,
    coupon,
    isPrepaid,
    changes,
    warnings,
  };
}
