const MIN_ABBREVIATION_LENGTH = 3;

/** The index of the name that `text` spells out or abbreviates (`Sept`, `thurs`), or -1. */
export function findNameIndex(names, text) {
  if (text.length < MIN_ABBREVIATION_LENGTH) return -1;
  return names.findIndex((name) => name.toLowerCase().startsWith(text.toLowerCase()));
}
