import {
  convertCmToFeetAndInches,
  convertKgToPounds,
  roundToDecimals,
  sumAmounts,
} from '@kakou/core';

/** '1234.56' → '1,234.56' */
export function groupThousands(number) {
  return String(number).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** '1234.5' → '$1,234.50' */
export function formatTotal(amount) {
  return `$${groupThousands(sumAmounts([amount]))}`;
}

/** '179' → '$179'; '129.5' → '$129.50' */
export function formatPrice(amount) {
  return formatTotal(amount).replace(/\.00$/, '');
}

export function formatFare(amount) {
  return Number(amount) === 0 ? 'Free' : formatPrice(amount);
}

/** Returns '1 person' or '4 people'. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${groupThousands(count)} ${count === 1 ? singular : plural}`;
}

export function formatPeopleCount(count) {
  return formatCount(count, 'person', 'people');
}

export function formatActivityCount(count) {
  return formatCount(count, 'activity', 'activities');
}

export function formatMiles(miles) {
  return `${miles < 10 ? miles.toFixed(1) : groupThousands(Math.round(miles))} mi`;
}

export function formatHeight(heightCm, unitSystem) {
  if (unitSystem === 'metric') return `${roundToDecimals(heightCm, 1)} cm`;
  const { feet, inches } = convertCmToFeetAndInches(heightCm);
  return inches === 0 ? `${feet} ft` : `${feet} ft ${inches} in`;
}

export function formatWeight(weightKg, unitSystem) {
  if (unitSystem === 'metric') return `${roundToDecimals(weightKg, 1)} kg`;
  return `${convertKgToPounds(weightKg)} lb`;
}
