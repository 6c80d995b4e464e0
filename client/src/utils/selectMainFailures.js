import { isMeasurementNeeded } from '@kakou/core';

/** Keeps one failure per member: a definite one if there is any, else a missing measurement. */
export function selectMainFailures(failures) {
  const failuresByMember = new Map();
  for (const failure of failures) {
    const selected = failuresByMember.get(failure.member);
    if (!selected || (isMeasurementNeeded(selected) && !isMeasurementNeeded(failure))) {
      failuresByMember.set(failure.member, failure);
    }
  }
  return [...failuresByMember.values()];
}

/** Orders evaluations (see evaluateOptions in core) by how many members they exclude. */
export function compareByExcludedCount(first, second) {
  return selectMainFailures(first.failures).length - selectMainFailures(second.failures).length;
}
