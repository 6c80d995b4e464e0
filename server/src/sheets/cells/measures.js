import { convertInchesToCm, convertPoundsToKg } from '@kakou/core';
import { CellError } from '../errors.js';
import { parseGroupedDecimal } from './numbers.js';

const FEET_AND_INCHES = /^(\d+)\s*(?:ft\.?|feet|foot|['’′])\s*(\d+(?:\.\d+)?)\s*(.*)$/i;
const INCH_UNIT = /^(in\.?|inch|inches|["”″]|'')$/i;
const HOURS_AND_MINUTES = /^(\d+)\s*(?:h|hrs?|hours?)\s*(\d+)\s*(?:m|mins?|minutes?)?$/i;

// Operators publish inches and pounds. Beyond these bounds a bare number is more likely one of those.
const MIN_BARE_HEIGHT_CM = 70;
const MAX_BARE_WEIGHT_KG = 200;

/** Splits `275 lb` into a Decimal and its unit, which is '' for a bare number. */
function splitQuantity({ text, type }, expectation) {
  const match = /^(-?[\d.,]+)\s*(\D*)$/.exec(text);
  if (!match) throw new CellError(expectation);
  return { amount: parseGroupedDecimal(match[1], type), unit: match[2] };
}

export function parseWeightKg(cell) {
  const expectation = 'Expected a weight in kg or lb, such as 275 lb';
  const { amount, unit } = splitQuantity(cell, expectation);
  if (unit === '' && amount.gt(MAX_BARE_WEIGHT_KG)) {
    throw new CellError(`This looks like pounds. Write ${amount} lb or ${amount} kg`);
  }
  if (/^(kgs?|kilos?|kilograms?)?$/i.test(unit)) return amount.toDecimalPlaces(2).toNumber();
  if (/^(lbs?\.?|pounds?)$/i.test(unit)) return convertPoundsToKg(amount.toNumber());
  throw new CellError(expectation);
}

export function parseHeightCm(cell) {
  const [, feet, inches, inchUnit] = FEET_AND_INCHES.exec(cell.text) ?? [];
  if (feet && (inchUnit === '' || INCH_UNIT.test(inchUnit))) {
    return convertInchesToCm(Number(feet) * 12 + Number(inches));
  }

  const expectation = 'Expected a height in cm, m, in or ft, such as 43 in';
  const { amount, unit } = splitQuantity(cell, expectation);
  if (unit === '' && amount.gt(0) && amount.lt(MIN_BARE_HEIGHT_CM)) {
    throw new CellError(`This is too small for cm. Add the unit, such as ${amount} in`);
  }
  if (/^(cm)?$/i.test(unit)) return amount.toDecimalPlaces(2).toNumber();
  if (/^m$/i.test(unit)) return amount.times(100).toDecimalPlaces(2).toNumber();
  if (INCH_UNIT.test(unit)) return convertInchesToCm(amount.toNumber());
  if (!/^(ft\.?|feet|foot|['’′])$/i.test(unit)) throw new CellError(expectation);
  if (!amount.isInteger()) {
    throw new CellError('The decimals may mean inches or a fraction of a foot. Write 3 ft 7 in');
  }
  return convertInchesToCm(amount.times(12).toNumber());
}

export function parseAgeYears(cell) {
  const expectation = 'Expected an age in whole years, such as 7';
  const { amount, unit } = splitQuantity(cell, expectation);
  if (!amount.isInteger() || !/^(y|yrs?|years?)?$/i.test(unit)) throw new CellError(expectation);
  return amount.toNumber();
}

export function parseDurationMin(cell) {
  if (cell.text.includes(':')) {
    throw new CellError('This may be hours or minutes. Write 2 h 30 min or 150');
  }
  const [, hours, minutes] = HOURS_AND_MINUTES.exec(cell.text) ?? [];
  if (hours) return Number(hours) * 60 + Number(minutes);

  const expectation = 'Expected whole minutes, or hours with their unit, such as 90 or 1.5 h';
  const { amount, unit } = splitQuantity(cell, expectation);
  const isHours = /^(h|hrs?|hours?)$/i.test(unit);
  if (!isHours && !/^(m|mins?|minutes?)?$/i.test(unit)) throw new CellError(expectation);
  const duration = isHours ? amount.times(60) : amount;
  if (!duration.isInteger()) throw new CellError(expectation);
  return duration.toNumber();
}
