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
