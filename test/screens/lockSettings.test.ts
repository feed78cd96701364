import { screen } from '@testing-library/react-native';

import { getSettings } from '@/src/data/repositories/settings';
import { checkPasscode, savePasscode } from '@/src/features/lock/lib/passcode';

import { createFakeServices } from '../fakes/services';
import { launchApp, pressControl, pressDigits } from '../support/app';
import { createTestBooks, failStatements } from '../support/books';
import {
  advanceSeconds,
  createLockedBooks,
  emitLifecycleStates,
  enterPasscode,
  enterWrongPasscodes,
  isLockScreenShown,
  PASSCODE,
} from '../support/lock';

async function startLockSetup() {
  const books = await createTestBooks();
  const app = await launchApp(books.services, '/settings');
  await pressControl('App lock', 'switch');
  return { ...books, app };
}

async function completeLockSetup(repeatedPasscode = PASSCODE) {
  await pressControl('Set a passcode');
  await enterPasscode(PASSCODE);
  await enterPasscode(repeatedPasscode);
}

async function openWithLockOn(url = '/settings') {
  const books = await createLockedBooks();
  books.services.biometrics.enrolledKind = 'fingerprint';
  await launchApp(books.services, url);
  await enterPasscode(PASSCODE);
  return books;
}

test('acceptance: the lock appears on return, and 5 wrong passcodes start a 30-second wait', async () => {
  const { services } = await startLockSetup();
  await completeLockSetup();
  await emitLifecycleStates(services, 'background', 'active');
  expect(isLockScreenShown()).toBe(true);

  await enterWrongPasscodes(5);
  expect(screen.getByText(/Try again in 30 seconds/)).toBeOnTheScreen();
  await advanceSeconds(services, 29);
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();

  await advanceSeconds(services, 1);
  await pressDigits(PASSCODE);
  expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
});

describe('turning the lock on', () => {
  test('warns that a forgotten passcode erases the books', async () => {
    await startLockSetup();
    expect(screen.getByText(/reinstall Sarjam, and that erases your books/)).toBeOnTheScreen();
  });

  test('offers a backup first', async () => {
    const { app } = await startLockSetup();
    await pressControl('Make a backup first');
    expect(app.getPathname()).toBe('/backup');
  });

  test('starts again if the two passcodes differ', async () => {
    const { database } = await startLockSetup();
    await completeLockSetup('1243');
    expect(screen.getByText(/two passcodes were different/)).toBeOnTheScreen();
    expect(await getSettings(database)).toMatchObject({ lockEnabled: false });
  });

  test.each(['silent', 'rejection'] as const)('fails if the hash is not stored (%s)', async (writeFailure) => {
    const { services, database } = await startLockSetup();
    services.secureStore.writeFailure = writeFailure;
    await completeLockSetup();
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(await getSettings(database)).toMatchObject({ lockEnabled: false });
  });

  test('protects the app switcher', async () => {
    const { services } = await startLockSetup();
    expect(services.screenPrivacy.isProtected).toBe(false);
    await completeLockSetup();
    expect(services.screenPrivacy.isProtected).toBe(true);
  });

  test.each([
    ['Use Face ID', true],
    ['Passcode only', false],
  ])('offers enrolled biometrics, and obeys "%s"', async (choice, biometricEnabled) => {
    const { services, database } = await startLockSetup();
    services.biometrics.enrolledKind = 'face';
    services.biometrics.answerPrompt = async () => true;
    await completeLockSetup();
    await pressControl(choice);
    expect(await getSettings(database)).toMatchObject({ lockEnabled: true, biometricEnabled });
  });
});

describe('turning the lock off', () => {
  test('deletes the hash', async () => {
    const { services } = await openWithLockOn();
    await pressControl('App lock', 'switch');
    await enterPasscode(PASSCODE);
    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
    expect(services.secureStore.items.size).toBe(0);
  });

  test('ends the app switcher protection', async () => {
    const { services } = await openWithLockOn();
    await pressControl('App lock', 'switch');
    await enterPasscode(PASSCODE);
    expect(services.screenPrivacy.isProtected).toBe(false);
  });

  test('needs the current passcode', async () => {
    const { database } = await openWithLockOn('/lock/disable');
    await enterWrongPasscodes(1);
    expect(await getSettings(database)).toMatchObject({ lockEnabled: true });
  });

  test('keeps the hash if the setting cannot be saved', async () => {
    const { services } = await openWithLockOn('/lock/disable');
    failStatements(services, /^commit/);
    await enterPasscode(PASSCODE);
    expect(await checkPasscode(services, PASSCODE)).toEqual({ kind: 'correct' });
  });

  test('shows Settings if the lock is already off', async () => {
    const { services } = await createTestBooks();
    const app = await launchApp(services, '/lock/disable');
    expect(app.getPathname()).toBe('/settings');
  });
});

describe('changing the passcode', () => {
  test('replaces the current one', async () => {
    const { services } = await openWithLockOn();
    await pressControl('Change passcode');
    for (const passcode of [PASSCODE, '5678', '5678']) await enterPasscode(passcode);
    expect(screen.getByText('Passcode changed')).toBeOnTheScreen();
    expect(await checkPasscode(services, '5678')).toEqual({ kind: 'correct' });
  });

  test('shares the attempt limit with the Lock screen', async () => {
    const { services } = await openWithLockOn('/lock/passcode');
    await enterWrongPasscodes(4);
    await emitLifecycleStates(services, 'background', 'active');
    await enterWrongPasscodes(1);
    expect(screen.getByText(/Try again in 30 seconds/)).toBeOnTheScreen();
  });
});

describe('the biometrics switch', () => {
  test('disappears when the enrolment is removed', async () => {
    const { services } = await openWithLockOn();
    services.biometrics.enrolledKind = null;
    await emitLifecycleStates(services, 'background', 'active');
    await enterPasscode(PASSCODE);
    expect(screen.getAllByRole('switch')).toHaveLength(1);
  });

  test('stays off if the prompt is cancelled', async () => {
    await openWithLockOn();
    await pressControl('Fingerprint', 'switch');
    await pressControl('Use fingerprint');
    expect(screen.getByRole('switch', { name: 'Fingerprint' })).not.toBeChecked();
  });

  test('turns biometrics off', async () => {
    const { services, database } = await createLockedBooks({ biometricEnabled: true });
    services.biometrics.enrolledKind = 'fingerprint';
    await launchApp(services, '/settings');
    await enterPasscode(PASSCODE);
    await pressControl('Fingerprint', 'switch');
    expect(await getSettings(database)).toMatchObject({ lockEnabled: true, biometricEnabled: false });
  });
});

test('First run deletes the keychain items of an earlier install', async () => {
  const services = await createFakeServices();
  await savePasscode(services, '5678');
  await launchApp(services);
  await pressControl('English');
  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
  expect(services.secureStore.items.size).toBe(0);
});
