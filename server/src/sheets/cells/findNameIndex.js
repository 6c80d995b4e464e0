/** The index of the only name that starts with `text` (`Sept`, `thurs`, `F`), or -1. */
export function findNameIndex(names, text) {
  const matches = names.filter((name) => name.toLowerCase().startsWith(text.toLowerCase()));
  return matches.length === 1 ? names.indexOf(matches[0]) : -1;
}
