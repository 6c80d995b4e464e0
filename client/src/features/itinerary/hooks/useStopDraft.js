import {
  convertMinutesToTime,
  evaluateItinerary,
  findFailures,
  isPastTrip,
  listStopSlots,
} from '@kakou/core';
import { useState } from 'react';
import { useComparisons } from '../../../hooks/useComparisons';
import { useServices } from '../../../hooks/useServices';
import {
  useCatalogIndex,
  useGroupStore,
  useItineraryStore,
  useToday,
  useTrip,
} from '../../../hooks/useStores';
import { compareByExcludedCount } from '../../../utils/selectMainFailures';

// Offered where neither departures nor opening hours limit the time: 6 am to 8 pm.
const DAYTIME_HOURS = Array.from({ length: 15 }, (_, index) =>
  convertMinutesToTime((index + 6) * 60),
);

function chooseOffering(comparisons, offeringId) {
  const comparison =
    comparisons.find(({ offering }) => offering.id === offeringId) ??
    comparisons.find(({ isBest }) => isBest) ??
    comparisons.filter(({ runsDuringTrip }) => runsDuringTrip).sort(compareByExcludedCount)[0] ??
    comparisons[0];
  return comparison?.offering ?? null;
}

/** A null time means "any time", which a tour with departures does not offer. */
function listTimeChoices(slot, offering) {
  if (!slot) return [];
  return offering?.departureTimes.length > 0
    ? slot.times
    : [null, ...(slot.times ?? DAYTIME_HOURS)];
}

function getStopChoices(savedStop, members) {
  const excludedIds = members.map(({ id }) => id).filter((id) => !savedStop.memberIds.includes(id));
  return {
    offeringId: savedStop.offeringId,
    date: savedStop.date,
    time: savedStop.time,
    excludedIds,
  };
}

/**
 * The state of the form that adds or moves a stop. Only the visitor's explicit choices are kept;
 * one that is missing or no longer available falls back to a default.
 */
export function useStopDraft({ place, offeringId, stopId }) {
  const { ids } = useServices();
  const catalogIndex = useCatalogIndex();
  const group = useGroupStore();
  const { stops, planningDate } = useItineraryStore();
  const trip = useTrip();
  const today = useToday();
  const comparisons = useComparisons(place.id);
  const { members } = group;

  const [savedStop] = useState(() => stops.find((stop) => stop.id === stopId));
  const [id] = useState(() => stopId ?? ids.createUuid());
  const [initialChoices] = useState(() =>
    savedStop ? getStopChoices(savedStop, members) : { offeringId, date: planningDate },
  );

  const [choices, setChoices] = useState(initialChoices);

  const offering = chooseOffering(comparisons, choices.offeringId);
  const stopKey = { placeId: place.id, offeringId: offering?.id ?? null };
  const { limits } = catalogIndex.getOption(place.id, stopKey.offeringId);
  const groupFailures = findFailures(limits, members);
  const excludedIds = choices.excludedIds ?? [
    ...group.excludedIds,
    ...groupFailures.map(({ member }) => member.id),
  ];

  // Days that have passed are offered only for a trip that is over, or a stop that is on one.
  const slots = listStopSlots(catalogIndex, { ...stopKey, trip }).filter(
    ({ date }) => date >= today || date === savedStop?.date || isPastTrip(trip, today),
  );
  const slot = slots.find(({ date }) => date === choices.date) ?? slots[0];
  const times = listTimeChoices(slot, offering);
  const time = times.includes(choices.time) ? choices.time : times[0];

  function evaluateDraft() {
    const stop = {
      id,
      ...stopKey,
      placeName: place.name,
      providerName: offering?.providerName ?? null,
      date: slot.date,
      time,
      memberIds: members
        .map((member) => member.id)
        .filter((memberId) => !excludedIds.includes(memberId)),
      plannedTotal: null,
    };
    const otherStops = stops.filter((otherStop) => otherStop.id !== id);
    return evaluateItinerary(catalogIndex, { stops: [...otherStops, stop], members, trip, today })
      .days.flatMap((day) => day.stops)
      .find((evaluation) => evaluation.stop === stop);
  }

  return {
    savedStop,
    hasChanges: choices !== initialChoices,
    comparisons,
    offering,
    groupFailures,
    excludedIds,
    slots,
    date: slot?.date,
    times,
    time,
    evaluation: slot ? evaluateDraft() : null,
    updateChoices: (changes) => setChoices({ ...choices, ...changes }),
  };
}
