import DefaultDecimal from 'decimal.js';

// The default precision of 20 digits would round the largest products that the schema allows.
const Decimal = DefaultDecimal.clone({ precision: 40 });
const ONE_PERCENT = new Decimal('0.01');
export const ZERO = new Decimal(0);

const decimalsByText = new Map();

/** Converts a catalog's decimal string to a Decimal. Prices repeat, so each is parsed once. */
export function parseCatalogAmount(text) {
  if (!decimalsByText.has(text)) decimalsByText.set(text, new Decimal(text));
  return decimalsByText.get(text);
}

export function calculatePercentage(amount, percentText) {
  return amount.times(parseCatalogAmount(percentText)).times(ONE_PERCENT);
}

export function roundToCents(amount) {
  return amount.toFixed(2, Decimal.ROUND_HALF_UP);
}

export function sumDecimals(amounts) {
  return amounts.length > 0 ? Decimal.sum(...amounts) : ZERO;
}

/** Adds decimal strings exactly, and returns the sum with two decimals. */
export function sumAmounts(amounts) {
  return roundToCents(sumDecimals(amounts));
}
