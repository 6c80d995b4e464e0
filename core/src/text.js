const DIACRITICS_AND_APOSTROPHES = /[\u0300-\u036fʻʼ'‘’`´]/g;

/** Lower-cases `text` and removes kahakō, ʻokina and apostrophes, for sorting and searching. */
export function normalizeText(text) {
  return text.normalize('NFD').replace(DIACRITICS_AND_APOSTROPHES, '').toLowerCase();
}

/** Orders strings by code unit; `localeCompare` is very slow on Android's Hermes. */
export function compareStrings(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function sortByName(places) {
  return places
    .map((place) => ({ place, sortKey: normalizeText(place.name) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ place }) => place);
}
