import { WEEKDAY_NAMES } from '@kakou/core';
import { describeFailure } from '../../utils/describeFailure';
import { createMapUrl } from '../../utils/describePlace';
import { formatLongDate, formatShortDate, formatTime } from '../../utils/formatDates';
import { formatPeopleCount, formatTotal } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';

// The functions here take an evaluated stop: see evaluateStop in core.

export function getStopName({ stop, place }) {
  return place?.name ?? stop.placeName;
}

export function describeStopTime({ stop, endTime }) {
  if (!stop.time) return 'Any time';
  return endTime ? `${formatTime(stop.time)} – ${formatTime(endTime)}` : formatTime(stop.time);
}

export function describeStopCost({ cost, isPrepaid }) {
  if (isPrepaid) return 'Included';
  if (cost === null) return 'Price unknown';
  return Number(cost) === 0 ? 'Free' : formatTotal(cost);
}

function describePriceChange(previousCost, cost) {
  const [before, after] = [previousCost, cost].map((amount) =>
    amount === null ? 'unknown' : describeStopCost({ cost: amount }).toLowerCase(),
  );
  return `Was ${before}, now ${after}`;
}

function describeChange(change, { stop, offering, ownCost }, unitSystem) {
  const date = formatShortDate(stop.date);
  switch (change.type) {
    case 'placeRemoved':
      return 'No longer listed';
    case 'offeringRemoved':
      return `${stop.providerName} no longer offers this`;
    case 'operatorNeeded':
      return 'Now needs an operator. Choose one.';
    case 'outsideTrip':
      return 'Outside your dates';
    case 'closure':
      return `Closed on ${date}`;
    case 'weekday':
      return `No longer ${offering ? 'runs' : 'open'} on ${WEEKDAY_NAMES[change.weekday]}s`;
    case 'season':
      return `Out of season on ${date}`;
    case 'timeRemoved':
      return `No longer available at ${formatTime(stop.time)}`;
    case 'memberRemoved':
      return `${formatPeopleCount(change.count)} on this stop left your group`;
    case 'noParticipants':
      return 'No one is going';
    case 'ineligible':
      return change.failures.map((failure) => describeFailure(failure, unitSystem));
    case 'priceChanged':
      return describePriceChange(change.previousTotal, ownCost);
    default:
      throw new Error(`Unknown change type "${change.type}"`);
  }
}

export function describeChanges(evaluation, unitSystem) {
  return evaluation.changes.flatMap((change) => describeChange(change, evaluation, unitSystem));
}

/** Returns a day as plain text, without anything about the people who go. */
export function createDayShareText(day) {
  const stopTexts = day.stops.map((evaluation) =>
    [
      joinDetails([
        describeStopTime(evaluation),
        getStopName(evaluation),
        evaluation.stop.providerName,
      ]),
      evaluation.changes.length > 0 && 'This stop has changed. Check it before you go.',
      evaluation.place && createMapUrl(evaluation.place),
    ]
      .filter(Boolean)
      .join('\n'),
  );
  return [`Kauaʻi · ${formatLongDate(day.date)}`, ...stopTexts].join('\n\n');
}
