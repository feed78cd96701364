import { act, screen } from '@testing-library/react-native';

import { updateSettings } from '@/src/data/repositories/settings';
import { savePasscode } from '@/src/features/lock/lib/passcode';
import type { LifecycleState } from '@/src/services/appLifecycle';
import type { Language } from '@/src/shared/lib/language';

import type { FakeServices } from '../fakes/services';
import { advanceTimers, fillField, flushUpdates } from './app';
import { createTestBooks } from './books';

export const PASSCODE = '1234';
const WRONG_PASSCODE = '9999';

/** Returns books whose lock is on, with `PASSCODE`. */
export async function createLockedBooks(options: { language?: Language; biometricEnabled?: boolean } = {}) {
  const books = await createTestBooks({ language: options.language });
  await savePasscode(books.services, PASSCODE);
  await updateSettings(books.database, { lockEnabled: true, biometricEnabled: options.biometricEnabled ?? false });
  return books;
}

export function isLockScreenShown() {
  return screen.queryByText('Enter your passcode') !== null;
}

export function enterPasscode(passcode: string) {
  return fillField('Passcode', passcode);
}

export async function enterWrongPasscodes(attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt++) await enterPasscode(WRONG_PASSCODE);
}

export async function emitLifecycleStates({ lifecycle }: FakeServices, ...states: LifecycleState[]) {
  for (const state of states) {
    await act(async () => lifecycle.emitState(state));
    await flushUpdates();
  }
}

/** Advances the clock and the timers together. */
export async function advanceSeconds({ clock }: FakeServices, secondCount: number) {
  clock.advanceTime(secondCount * 1000);
  await advanceTimers(secondCount * 1000);
  await flushUpdates();
}
