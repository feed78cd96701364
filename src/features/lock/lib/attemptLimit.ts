export const MAX_ATTEMPT_COUNT = 5;
const LOCKOUT_DURATION_MS = 30_000;

export interface Attempts {
  /** Since the last correct passcode, or the start of the last lockout. */
  failedCount: number;
  /** The end of the lockout, in epoch milliseconds. */
  lockUntil: number | null;
}

export const NO_ATTEMPTS: Attempts = { failedCount: 0, lockUntil: null };

export function addFailedAttempt(attempts: Attempts, now: number): Attempts {
  const failedCount = attempts.failedCount + 1;
  return failedCount < MAX_ATTEMPT_COUNT
    ? { failedCount, lockUntil: null }
    : { failedCount: 0, lockUntil: now + LOCKOUT_DURATION_MS };
}

/** Removes a lockout that has ended, and shortens one that a clock set back has made longer than its duration. */
export function updateLockout({ failedCount, lockUntil }: Attempts, now: number): Attempts {
  if (lockUntil === null || lockUntil <= now) return { failedCount, lockUntil: null };
  return { failedCount, lockUntil: Math.min(lockUntil, now + LOCKOUT_DURATION_MS) };
}
