const CM_PER_INCH = 2.54;
const KG_PER_POUND = 0.45359237;

export function roundToDecimals(value, decimalCount) {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

// Limits and measurements both keep two metric decimals, so equal imperial values stay equal.
export function convertInchesToCm(inches) {
  return roundToDecimals(inches * CM_PER_INCH, 2);
}

export function convertPoundsToKg(pounds) {
  return roundToDecimals(pounds * KG_PER_POUND, 2);
}

export function convertKgToPounds(weightKg) {
  return roundToDecimals(weightKg / KG_PER_POUND, 1);
}

export function convertCmToFeetAndInches(heightCm) {
  const totalInches = roundToDecimals(heightCm / CM_PER_INCH, 1);
  return { feet: Math.floor(totalInches / 12), inches: roundToDecimals(totalInches % 12, 1) };
}
