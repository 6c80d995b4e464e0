/** Reduces `Price Bands`, `price_bands` and `priceBands` to the same key. */
export function normalizeName(name) {
  return name.toLowerCase().replace(/[\s_\-()]/g, '');
}
