import { formatCount, formatTotal } from './formatNumbers';

/** Takes a day or a whole itinerary. A sum of only unknown prices never reads as $0. */
export function describeCost({ total, unknownCostCount }) {
  if (unknownCostCount === 0) return formatTotal(total);
  const unknownText = formatCount(unknownCostCount, 'unknown price');
  return Number(total) === 0 ? unknownText : `${formatTotal(total)} + ${unknownText}`;
}

export function describeChangedStopCount(count) {
  return formatCount(count, 'stop needs a look', 'stops need a look');
}
