const MOBILITY_LEVELS = { wheelchair: 0, any: 0, limited: 1, full: 2 };

function checkWeight(member, isWithinLimit, rule) {
  if (member.weightKg == null) return 'weightNeeded';
  return isWithinLimit ? null : rule;
}

/**
 * One check per Restriction field. Each takes a member and the field's value, and returns the
 * name of the rule that the member fails, or null.
 */
const CHECKS_BY_FIELD = {
  minAge: (member, limit) => (member.ageYears < limit ? 'minAge' : null),
  maxAge: (member, limit) => (member.ageYears > limit ? 'maxAge' : null),
  minHeightCm: (member, limit) => {
    if (member.heightCm == null) return 'heightNeeded';
    return member.heightCm < limit ? 'minHeight' : null;
  },
  minWeightKg: (member, limit) => checkWeight(member, member.weightKg >= limit, 'minWeight'),
  maxWeightKg: (member, limit) => checkWeight(member, member.weightKg <= limit, 'maxWeight'),
  noPregnancy: (member) => (member.pregnant ? 'pregnancy' : null),
  mobilityRequired: (member, limit) =>
    MOBILITY_LEVELS[member.mobility] < MOBILITY_LEVELS[limit] ? 'mobility' : null,
};

const LIMIT_FIELDS = Object.keys(CHECKS_BY_FIELD);

function isStricter(field, value, otherValue) {
  if (field === 'mobilityRequired') return MOBILITY_LEVELS[value] > MOBILITY_LEVELS[otherValue];
  return field.startsWith('max') ? value < otherValue : value > otherValue;
}

/** Reduces Restriction rows to the strictest value of each field that sets a limit. */
export function mergeRestrictions(restrictions) {
  const limits = {};
  for (const restriction of restrictions) {
    for (const field of LIMIT_FIELDS) {
      const value = restriction[field];
      if (value == null || value === false || value === 'any') continue;
      if (!(field in limits) || isStricter(field, value, limits[field])) limits[field] = value;
    }
  }
  return limits;
}

/** Returns one `{ member, rule, limit }` for each limit that a member fails. */
export function findFailures(limits, members) {
  const failures = [];
  for (const field in limits) {
    const checkMember = CHECKS_BY_FIELD[field];
    const limit = limits[field];
    // An indexed loop: this is the hottest one, and iterators are slow without a JIT.
    for (let index = 0; index < members.length; index += 1) {
      const member = members[index];
      const rule = checkMember(member, limit);
      if (rule === null) continue;
      // A missing weight fails the minimum and the maximum, and is reported once.
      if (rule === 'weightNeeded' && field === 'maxWeightKg' && 'minWeightKg' in limits) continue;
      failures.push({ member, rule, limit });
    }
  }
  return failures;
}

export function isMeasurementNeeded(failure) {
  return failure.rule === 'heightNeeded' || failure.rule === 'weightNeeded';
}
