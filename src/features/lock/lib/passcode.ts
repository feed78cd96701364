import type { Services } from '@/src/services/services';
import { convertToAsciiDigits } from '@/src/shared/lib/digits';

import { addFailedAttempt, type Attempts, MAX_ATTEMPT_COUNT, updateLockout } from './attemptLimit';
import { readAttempts, readCredential, resetAttempts, writeAttempts, writeCredential } from './passcodeStorage';

export const PASSCODE_LENGTH = 4;

type PasscodeServices = Pick<Services, 'clock' | 'cryptography' | 'secureStore'>;

type Lockout = { kind: 'lockedOut'; remainingMs: number };

export type PasscodeStatus =
  | { kind: 'ready' }
  | { kind: 'correct' }
  | { kind: 'incorrect'; remainingAttemptCount: number }
  | Lockout
  /** The store is readable but holds no hash, so no passcode can match. */
  | { kind: 'hashMissing' }
  | { kind: 'storeUnavailable' };

/** Returns the first `PASSCODE_LENGTH` digits of `text`, in ASCII. */
export function normalizePasscode(text: string): string {
  return convertToAsciiDigits(text).replace(/\D/g, '').slice(0, PASSCODE_LENGTH);
}

function hashPasscode({ cryptography }: PasscodeServices, salt: string, passcode: string): Promise<string> {
  return cryptography.computeSha256(`${salt}:${passcode}`);
}

function findLockout({ lockUntil }: Attempts, now: number): Lockout | null {
  return lockUntil === null ? null : { kind: 'lockedOut', remainingMs: lockUntil - now };
}

/** Saves a changed lockout, or a clock that was set back would restart it on each read. */
async function refreshAttempts({ secureStore }: PasscodeServices, now: number): Promise<Attempts> {
  const storedAttempts = await readAttempts(secureStore);
  const attempts = updateLockout(storedAttempts, now);
  if (attempts.lockUntil !== storedAttempts.lockUntil) await writeAttempts(secureStore, attempts);
  return attempts;
}

/** Tells whether a passcode can be checked now. It never rejects. */
export async function getPasscodeStatus(services: PasscodeServices): Promise<PasscodeStatus> {
  try {
    if (!(await readCredential(services.secureStore))) return { kind: 'hashMissing' };
    const now = services.clock.getCurrentTime().getTime();
    return findLockout(await refreshAttempts(services, now), now) ?? { kind: 'ready' };
  } catch {
    return { kind: 'storeUnavailable' };
  }
}

/** Checks a normalized `passcode` under the attempt limit. It never rejects. */
export async function checkPasscode(services: PasscodeServices, passcode: string): Promise<PasscodeStatus> {
  const { clock, secureStore } = services;
  try {
    const credential = await readCredential(secureStore);
    if (!credential) return { kind: 'hashMissing' };

    const now = clock.getCurrentTime().getTime();
    const previousAttempts = await refreshAttempts(services, now);
    const activeLockout = findLockout(previousAttempts, now);
    if (activeLockout) return activeLockout;

    // The attempt is counted first, so that killing the app after seeing the result cannot undo it.
    const attempts = addFailedAttempt(previousAttempts, now);
    await writeAttempts(secureStore, attempts);

    if ((await hashPasscode(services, credential.salt, passcode)) === credential.hash) {
      await resetAttempts(secureStore);
      return { kind: 'correct' };
    }
    const remainingAttemptCount = MAX_ATTEMPT_COUNT - attempts.failedCount;
    return findLockout(attempts, now) ?? { kind: 'incorrect', remainingAttemptCount };
  } catch {
    return { kind: 'storeUnavailable' };
  }
}

/** Stores a normalized `passcode`. Unless its hash can be read back, it rejects and keeps the previous passcode. */
export async function savePasscode(services: PasscodeServices, passcode: string): Promise<void> {
  const { cryptography, secureStore } = services;
  const salt = cryptography.createUuid();
  const hash = await hashPasscode(services, salt, passcode);
  const previousCredential = await readCredential(secureStore);

  await writeCredential(secureStore, { salt, hash });
  const storedCredential = await readCredential(secureStore).catch(() => null);
  if (storedCredential?.hash !== hash) {
    if (previousCredential) await writeCredential(secureStore, previousCredential);
    throw new Error('secureStore did not return the passcode hash that was written');
  }
  await resetAttempts(secureStore);
}
