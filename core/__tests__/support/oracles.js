// Slow, literal restatements of the rules. They import nothing from core.
const DAY_MS = 86_400_000;
const ADMITTED_MOBILITY = {
  any: ['full', 'limited', 'wheelchair'],
  limited: ['full', 'limited'],
  full: ['full'],
};

function selectRows(rows, offering) {
  return rows.filter((row) => row.offeringId === null || row.offeringId === offering.id);
}

function passesRow(member, row) {
  const { ageYears, heightCm, weightKg } = member;
  return [
    row.minAge === undefined || ageYears >= row.minAge,
    row.maxAge === undefined || ageYears <= row.maxAge,
    row.minHeightCm === undefined || (heightCm !== null && heightCm >= row.minHeightCm),
    row.minWeightKg === undefined || (weightKg !== null && weightKg >= row.minWeightKg),
    row.maxWeightKg === undefined || (weightKg !== null && weightKg <= row.maxWeightKg),
    !(row.noPregnancy && member.pregnant),
    ADMITTED_MOBILITY[row.mobilityRequired].includes(member.mobility),
  ].every(Boolean);
}

export function fitsGroup({ restrictions }, offering, members) {
  return selectRows(restrictions, offering).every((row) =>
    members.every((member) => passesRow(member, row)),
  );
}

/** Walks a leap year from the season's first day to its last. */
function listSeasonDays({ seasonStart, seasonEnd }) {
  const monthDays = [];
  let dayIndex = (Date.parse(`2024-${seasonStart ?? '01-01'}`) - Date.UTC(2024, 0, 1)) / DAY_MS;
  while (monthDays.at(-1) !== (seasonEnd ?? '12-31')) {
    monthDays.push(new Date(Date.UTC(2024, 0, 1 + (dayIndex % 366))).toISOString().slice(5, 10));
    dayIndex += 1;
  }
  return monthDays;
}

export function listRunningDates({ closures }, offering, { startDate, endDate }) {
  const seasonDays = listSeasonDays(offering);
  const dates = [];
  for (let timeMs = Date.parse(startDate); timeMs <= Date.parse(endDate); timeMs += DAY_MS) {
    const date = new Date(timeMs).toISOString().slice(0, 10);
    const isClosed = selectRows(closures, offering).some(
      ({ from, to }) => timeMs >= Date.parse(from) && (to === null || timeMs <= Date.parse(to)),
    );
    const isScheduled = offering.daysOfWeek.includes(new Date(timeMs).getUTCDay());
    if (isScheduled && seasonDays.includes(date.slice(5)) && !isClosed) dates.push(date);
  }
  return dates;
}

/** Amounts are in cents and rates in hundredths of a percent. Uses exact integer arithmetic. */
export function calculateTotalCents({ ages, adultCents, bands, coupons, feeCents, taxRate }) {
  const scale = 10_000n;
  let fares = 0n;
  for (const age of ages) {
    const maxAge = Math.min(...bands.map((band) => band.maxAge).filter((limit) => limit >= age));
    fares += BigInt(bands.find((band) => band.maxAge === maxAge)?.cents ?? adultCents);
  }

  let scaledNet = fares * scale;
  for (const { rate, cents } of coupons) {
    const candidate = rate ? fares * (scale - BigInt(rate)) : (fares - BigInt(cents)) * scale;
    if (candidate < scaledNet) scaledNet = candidate < 0n ? 0n : candidate;
  }
  const scaledTotal = (scaledNet + BigInt(feeCents) * scale) * (scale + BigInt(taxRate));
  return Number((scaledTotal + (scale * scale) / 2n) / (scale * scale));
}
