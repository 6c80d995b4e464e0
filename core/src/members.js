import { ADULT_AGE } from './constants.js';
import {
  convertCmToFeetAndInches,
  convertInchesToCm,
  convertKgToPounds,
  convertPoundsToKg,
} from './units.js';

const MAX_NICKNAME_LENGTH = 30;
const MOBILITY_VALUES = ['full', 'limited', 'wheelchair'];

const RANGE_MESSAGES = {
  metric: {
    heightCm: 'Enter a height from 40 to 230 cm.',
    weightKg: 'Enter a weight from 2 to 300 kg.',
  },
  imperial: {
    heightCm: 'Enter whole feet and inches, from 1 ft 4 in to 7 ft 6 in.',
    weightKg: 'Enter a weight from 5 to 661 lb.',
  },
};

export function isAdult(member) {
  return member.ageYears >= ADULT_AGE;
}

function isInRange(value, min, max) {
  return value >= min && value <= max;
}

/**
 * Returns the visitor's error message for each invalid field; an empty object if `member` is
 * valid. `unitSystems` maps a measurement field to 'metric' or 'imperial', for its wording.
 */
export function validateMember(member, unitSystems = { heightCm: 'metric', weightKg: 'metric' }) {
  const errors = {};
  const nicknameLength = [...member.nickname.trim()].length;
  if (nicknameLength === 0) errors.nickname = 'Enter a name or nickname.';
  if (nicknameLength > MAX_NICKNAME_LENGTH) {
    errors.nickname = `Use ${MAX_NICKNAME_LENGTH} characters or fewer.`;
  }
  if (!Number.isInteger(member.ageYears) || !isInRange(member.ageYears, 0, 110)) {
    errors.ageYears = 'Enter whole years, from 0 to 110.';
  }
  if (member.heightCm != null && !isInRange(member.heightCm, 40, 230)) {
    errors.heightCm = RANGE_MESSAGES[unitSystems.heightCm].heightCm;
  }
  if (member.weightKg != null && !isInRange(member.weightKg, 2, 300)) {
    errors.weightKg = RANGE_MESSAGES[unitSystems.weightKg].weightKg;
  }
  if (!MOBILITY_VALUES.includes(member.mobility)) errors.mobility = 'Choose how they get around.';
  return errors;
}

/** Reads typed text with a decimal point or comma. Returns null if blank, NaN if not a number. */
export function parseTypedNumber(text) {
  const numberText = text.trim().replace(',', '.');
  if (numberText === '') return null;
  return /^(\d+\.?\d{0,2}|\.\d{1,2})$/.test(numberText) ? Number(numberText) : NaN;
}

function formatNumber(value) {
  return value == null ? '' : String(value);
}

/** Converts between a stored measurement and its text fields, for each unit system. */
export const MEASUREMENT_FORMATS = {
  heightCm: {
    metric: {
      formatTexts: (heightCm) => [formatNumber(heightCm)],
      parseTexts: ([centimeters]) => parseTypedNumber(centimeters),
    },
    imperial: {
      formatTexts(heightCm) {
        if (heightCm == null) return ['', ''];
        const { feet, inches } = convertCmToFeetAndInches(heightCm);
        return [String(feet), String(inches)];
      },
      parseTexts(texts) {
        const [feet, inches] = texts.map(parseTypedNumber);
        if (feet === null && inches === null) return null;
        // "5.6" ft is often typed for 5 ft 6 in, so fractional feet are rejected as ambiguous.
        if (feet !== null && !Number.isInteger(feet)) return NaN;
        return convertInchesToCm((feet ?? 0) * 12 + (inches ?? 0));
      },
    },
  },
  weightKg: {
    metric: {
      formatTexts: (weightKg) => [formatNumber(weightKg)],
      parseTexts: ([kilograms]) => parseTypedNumber(kilograms),
    },
    imperial: {
      formatTexts: (weightKg) => [weightKg == null ? '' : String(convertKgToPounds(weightKg))],
      parseTexts([text]) {
        const pounds = parseTypedNumber(text);
        return pounds === null ? null : convertPoundsToKg(pounds);
      },
    },
  },
};
