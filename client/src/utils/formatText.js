/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns 'Mom', 'Mom and Dad' or 'Mom, Dad and Kai'. */
export function joinWithAnd(names) {
  if (names.length < 2) return names.join('');
  return `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

export function joinNicknames(members) {
  return joinWithAnd(members.map((member) => member.nickname));
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
