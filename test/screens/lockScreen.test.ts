import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { checkPasscode } from '@/src/features/lock/lib/passcode';

import { launchApp, pressControl, pressDigits } from '../support/app';
import { createTestBooks } from '../support/books';
import {
  advanceSeconds,
  createLockedBooks,
  emitLifecycleStates,
  enterPasscode,
  enterWrongPasscodes,
  isLockScreenShown,
  PASSCODE,
} from '../support/lock';

async function launchLockedApp() {
  const { services } = await createLockedBooks();
  await launchApp(services);
  return services;
}

async function createServicesWithFaceId() {
  const { services } = await createLockedBooks({ biometricEnabled: true });
  services.biometrics.enrolledKind = 'face';
  return services;
}

describe('the passcode', () => {
  test('unlocks the app at start', async () => {
    await launchLockedApp();
    expect(isLockScreenShown()).toBe(true);
    await pressDigits(PASSCODE);
    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
  });

  test('is accepted on the Dari keypad', async () => {
    const { services } = await createLockedBooks({ language: 'fa' });
    await launchApp(services, '/settings');
    await pressDigits('۱۲۳۴');
    expect(screen.getByRole('heading', { name: 'تنظیمات' })).toBeOnTheScreen();
  });

  test('can be corrected before its last digit', async () => {
    await launchLockedApp();
    await pressDigits('129');
    await pressControl('Delete last digit');
    await pressDigits('34');
    expect(isLockScreenShown()).toBe(false);
  });

  test('is refused with a message and a haptic when wrong', async () => {
    const services = await launchLockedApp();
    await enterWrongPasscodes(1);
    expect(screen.getByText('Wrong passcode. 4 more tries before a short wait.')).toBeOnTheScreen();
    expect(services.haptics.playedFeedback).toEqual(['error']);
  });

  test('has its refusal announced to a screen reader', async () => {
    await launchLockedApp();
    await enterWrongPasscodes(2);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringMatching(/3 more tries/));
  });

  test('is neither asked for nor read while the lock is off', async () => {
    const { services } = await createTestBooks();
    await launchApp(services);
    await emitLifecycleStates(services, 'background', 'active');
    expect(isLockScreenShown()).toBe(false);
    expect(services.secureStore.readCount).toBe(0);
  });
});

describe('the lockout', () => {
  test('counts down each second', async () => {
    const services = await launchLockedApp();
    await enterWrongPasscodes(5);
    await advanceSeconds(services, 1);
    expect(screen.getByText(/Try again in 29 seconds/)).toBeOnTheScreen();
  });

  test('continues after a restart', async () => {
    const services = await launchLockedApp();
    await enterWrongPasscodes(5);
    await advanceSeconds(services, 10);
    await launchApp(services);
    await enterPasscode(PASSCODE);
    expect(screen.getByText(/Try again in 20 seconds/)).toBeOnTheScreen();
  });

  test('ends within 30 seconds after the clock is set back', async () => {
    const services = await launchLockedApp();
    await enterWrongPasscodes(5);
    services.clock.setTime('2020-01-01T00:00:00Z');
    await advanceSeconds(services, 1);
    expect(screen.getByText(/Try again in 30 seconds/)).toBeOnTheScreen();
    await advanceSeconds(services, 30);
    await enterPasscode(PASSCODE);
    expect(isLockScreenShown()).toBe(false);
  });
});

describe('biometrics', () => {
  test('are tried first', async () => {
    const services = await createServicesWithFaceId();
    services.biometrics.answerPrompt = async () => true;
    await launchApp(services);
    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
  });

  test('are not offered when none are enrolled', async () => {
    const { services } = await createLockedBooks({ biometricEnabled: true });
    await launchApp(services);
    expect(screen.queryByRole('button', { name: /^Use / })).toBeNull();
    await enterPasscode(PASSCODE);
    expect(isLockScreenShown()).toBe(false);
  });

  test('are not tried while their setting is off', async () => {
    const { services } = await createLockedBooks();
    services.biometrics.enrolledKind = 'face';
    await launchApp(services);
    expect(services.biometrics.shownPrompts).toEqual([]);
  });

  test('fall back to the passcode when cancelled', async () => {
    await launchApp(await createServicesWithFaceId());
    expect(isLockScreenShown()).toBe(true);
    await enterPasscode(PASSCODE);
    expect(isLockScreenShown()).toBe(false);
  });

  test('can be tried again from the keypad', async () => {
    const services = await createServicesWithFaceId();
    await launchApp(services);
    services.biometrics.answerPrompt = async () => true;
    await pressControl('Use Face ID');
    expect(isLockScreenShown()).toBe(false);
  });

  test('prompt once per lock', async () => {
    const services = await createServicesWithFaceId();
    await launchApp(services);
    await emitLifecycleStates(services, 'inactive', 'active', 'background', 'active');
    expect(services.biometrics.shownPrompts).toEqual([{ title: 'Unlock Sarjam', cancelLabel: 'Use passcode' }]);
  });

  test('prompt on return, not in the background', async () => {
    const services = await createServicesWithFaceId();
    services.biometrics.answerPrompt = async () => true;
    await launchApp(services);
    await emitLifecycleStates(services, 'background');
    expect(services.biometrics.shownPrompts).toHaveLength(1);
    await emitLifecycleStates(services, 'active');
    expect(services.biometrics.shownPrompts).toHaveLength(2);
  });

  test('do not lock the app again when Face ID makes it inactive', async () => {
    const services = await createServicesWithFaceId();
    services.biometrics.answerPrompt = () => new Promise((resolve) => setTimeout(resolve, 1000, true));
    await launchApp(services);
    await emitLifecycleStates(services, 'inactive');
    await advanceSeconds(services, 1);
    await emitLifecycleStates(services, 'active');
    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
    expect(services.biometrics.shownPrompts).toHaveLength(1);
  });
});

describe('an unreadable secure store', () => {
  test('keeps the app locked, with the passcode only', async () => {
    const services = await createServicesWithFaceId();
    services.secureStore.isReadable = false;
    await launchApp(services);
    await enterPasscode(PASSCODE);
    expect(screen.getByText(/secure storage did not answer/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use Face ID' })).toBeNull();
    expect(services.biometrics.shownPrompts).toEqual([]);
  });

  test('is read again on the next attempt', async () => {
    const { services } = await createLockedBooks();
    services.secureStore.isReadable = false;
    await launchApp(services);
    services.secureStore.isReadable = true;
    await enterPasscode(PASSCODE);
    expect(isLockScreenShown()).toBe(false);
  });
});

describe('a missing hash', () => {
  async function launchWithoutHash() {
    const { services } = await createLockedBooks();
    services.secureStore.items.clear();
    await launchApp(services);
    return services;
  }

  test('is replaced after the authentication of the phone', async () => {
    const services = await launchWithoutHash();
    services.biometrics.answerPrompt = async () => true;
    await pressControl('Continue');
    await enterPasscode('5678');
    await enterPasscode('5678');
    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
    expect(await checkPasscode(services, '5678')).toEqual({ kind: 'correct' });
  });

  test('is not replaced if that authentication fails', async () => {
    await launchWithoutHash();
    await pressControl('Continue');
    expect(screen.getByText('This phone lost your passcode')).toBeOnTheScreen();
  });

  test('is replaced directly on a phone without a screen lock', async () => {
    const services = await launchWithoutHash();
    services.biometrics.hasScreenLock = false;
    await pressControl('Continue');
    expect(screen.getByText('Choose a new passcode')).toBeOnTheScreen();
  });

  test('needs that authentication again after the user leaves', async () => {
    const services = await launchWithoutHash();
    services.biometrics.answerPrompt = async () => true;
    await pressControl('Continue');
    await emitLifecycleStates(services, 'background', 'active');
    expect(screen.getByText('This phone lost your passcode')).toBeOnTheScreen();
  });
});

test('explains that a forgotten passcode means reinstalling', async () => {
  await launchLockedApp();
  await pressControl('Forgot your passcode?');
  expect(screen.getByText(/uninstall Sarjam and install it again. That erases the books/)).toBeOnTheScreen();
});
