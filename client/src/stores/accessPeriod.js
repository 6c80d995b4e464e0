import { TRIAL_DURATION_MS } from '@kakou/core';

// setTimeout fires at once when its delay exceeds a signed 32-bit integer (24.8 days).
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Returns `{ kind, endsAt }`, where `endsAt` is the later of the trial's and the pass's end. */
export function calculateAccess({ trialStartedAt, passExpiresAt }, now) {
  const trialEndMs = Date.parse(trialStartedAt) + TRIAL_DURATION_MS;
  const passEndMs = passExpiresAt === null ? -Infinity : Date.parse(passExpiresAt);
  const endsAt = new Date(Math.max(trialEndMs, passEndMs)).toISOString();
  if (now.getTime() < passEndMs) return { kind: 'pass', endsAt };
  if (now.getTime() < trialEndMs) return { kind: 'trial', endsAt };
  return { kind: 'expired', endsAt };
}

/** Returns the timer delay in milliseconds after which `access` must be calculated again. */
export function getExpiryTimerDelay(access, now) {
  return Math.min(Date.parse(access.endsAt) - now.getTime(), MAX_TIMER_DELAY_MS);
}
