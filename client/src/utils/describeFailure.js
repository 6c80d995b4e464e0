import { formatHeight, formatWeight } from './formatNumbers';

function formatAge(ageYears) {
  return ageYears === 0 ? 'under 1' : ageYears;
}

/** Returns the sentences that tell which member fails which rule; see findFailures in core. */
export function describeFailure({ member, rule, limit }, unitSystem) {
  const name = member.nickname;
  switch (rule) {
    case 'minAge':
      return `${name} is ${formatAge(member.ageYears)}. The minimum age is ${limit}.`;
    case 'maxAge':
      return `${name} is ${member.ageYears}. The maximum age is ${limit}.`;
    case 'minHeight':
      return `${name} is under the minimum height of ${formatHeight(limit, unitSystem)}.`;
    case 'heightNeeded':
      return `${name}: height needed. The minimum is ${formatHeight(limit, unitSystem)}.`;
    case 'minWeight':
      return `${name} is under the minimum weight of ${formatWeight(limit, unitSystem)}.`;
    case 'maxWeight':
      return `${name} is over the weight limit of ${formatWeight(limit, unitSystem)}.`;
    case 'weightNeeded':
      return `${name}: weight needed. There is a weight limit.`;
    case 'pregnancy':
      return `${name} is pregnant. This isn’t allowed during pregnancy.`;
    case 'mobility':
      return member.mobility === 'wheelchair'
        ? `${name} uses a wheelchair. This isn’t wheelchair accessible.`
        : `${name} has limited mobility. This needs full mobility.`;
    default:
      throw new Error(`Unknown eligibility rule "${rule}"`);
  }
}

/** Returns a short phrase for each limit of an option; see mergeRestrictions in core. */
export function describeLimits({ limits, hasRestrictionRow }, unitSystem) {
  const mobilityPhrases = { full: 'Needs full mobility', limited: 'Some walking, no wheelchairs' };
  return [
    limits.minAge > 0 && `Ages ${limits.minAge} and up`,
    'maxAge' in limits && `Up to age ${limits.maxAge}`,
    'minHeightCm' in limits && `At least ${formatHeight(limits.minHeightCm, unitSystem)}`,
    'minWeightKg' in limits && `At least ${formatWeight(limits.minWeightKg, unitSystem)}`,
    'maxWeightKg' in limits && `Up to ${formatWeight(limits.maxWeightKg, unitSystem)}`,
    limits.noPregnancy && 'Not during pregnancy',
    hasRestrictionRow && (mobilityPhrases[limits.mobilityRequired] ?? 'Wheelchair OK'),
  ].filter(Boolean);
}

export function getMeasurementName(rule) {
  return rule === 'heightNeeded' ? 'height' : 'weight';
}
