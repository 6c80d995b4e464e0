import { formatSeasonBound, parseDate, parseSeasonBound } from './cells/dates.js';
import { parseAgeYears, parseDurationMin, parseHeightCm, parseWeightKg } from './cells/measures.js';
import {
  parseCount,
  parseLatitude,
  parseLongitude,
  parseMoney,
  parseNumber,
  parsePercent,
  parsePriceLevel,
} from './cells/numbers.js';
import { parseBoolean, parseText, parseUrl } from './cells/text.js';
import { formatTime, parseClosingTime, parseStartTime, parseTimeList } from './cells/times.js';
import { formatWeekdays, parseWeekdays } from './cells/weekdays.js';

// A column type says how a value is spelled in a cell; the schema in core says which are valid.
// `parse(cell, options)` reads a cell, `format(value)` writes one, and `blankValue` stands for an
// empty cell. `numberFormat` marks the columns that a workbook stores as numbers.
const text = { parse: parseText };
const longText = { parse: parseText, blankValue: '' };
const url = { parse: parseUrl };
const money = { parse: parseMoney, numberFormat: '0.00' };
const percent = { parse: parsePercent, format: (value) => `${value}%` };
const age = createNumberType(parseAgeYears);
const weight = { parse: parseWeightKg, format: (value) => `${value} kg` };
const date = { parse: parseDate };
const season = { parse: parseSeasonBound, format: formatSeasonBound };
const optionalBoolean = { parse: parseBoolean, format: (value) => (value ? 'yes' : 'no') };
const boolean = { ...optionalBoolean, blankValue: false };

function createNumberType(parse) {
  return { parse, numberFormat: 'General' };
}

const TYPES_BY_COLUMN_NAME = {
  adultPrice: money,
  amountOff: money,
  bookingFee: money,
  bookingUrl: url,
  childMaxAge: age,
  childPrice: money,
  closesAt: { parse: parseClosingTime, format: formatTime },
  daysOfWeek: { parse: parseWeekdays, format: formatWeekdays },
  departureTimes: {
    parse: parseTimeList,
    format: (times) => times.map(formatTime).join(', '),
    blankValue: [],
  },
  description: longText,
  durationMin: createNumberType(parseDurationMin),
  expiresOn: date,
  from: date,
  hasEntryFee: optionalBoolean,
  lat: createNumberType(parseLatitude),
  lng: createNumberType(parseLongitude),
  maxAge: age,
  maxWeightKg: weight,
  minAge: age,
  minHeightCm: { parse: parseHeightCm, format: (value) => `${value} cm` },
  minWeightKg: weight,
  noPregnancy: boolean,
  opensAt: { parse: parseStartTime, format: formatTime },
  percentOff: percent,
  phoneLess: boolean,
  price: money,
  priceLevel: createNumberType(parsePriceLevel),
  rating: createNumberType(parseNumber),
  reason: longText,
  reviewCount: createNumberType(parseCount),
  seasonEnd: season,
  seasonStart: season,
  sourceUrl: url,
  taxPercent: percent,
  tips: longText,
  to: date,
  url,
  verifiedOn: date,
};

export function getColumnType(columnName) {
  return { format: String, ...(TYPES_BY_COLUMN_NAME[columnName] ?? text) };
}
