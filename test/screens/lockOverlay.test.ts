import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, BackHandler, DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import { confirmDeletion } from '@/src/shared/feedback/confirmation';
import { showToast } from '@/src/shared/feedback/toast';
import { trackSystemUi } from '@/src/stores/systemUi';

import { fillField, flushUpdates, launchApp, pressControl } from '../support/app';
import { createLockedBooks, emitLifecycleStates, enterPasscode, isLockScreenShown, PASSCODE } from '../support/lock';

const HIDDEN = { includeHiddenElements: true };
const LOCK_SCREEN_TEXT = ['Enter your passcode', ...'1234567890', 'Forgot your passcode?'];

/** Returns an unlocked app that shows the form of an existing entry. */
async function openEntryForm() {
  const books = await createLockedBooks();
  const accountId = await books.addAccount();
  const entryId = await books.addEntry(accountId, 500_00);
  const app = await launchApp(books.services, `/entry/form?accountId=${accountId}&entryId=${entryId}`);
  await enterPasscode(PASSCODE);
  const leaveAndReturn = () => emitLifecycleStates(books.services, 'background', 'active');
  return { ...books, accountId, app, leaveAndReturn };
}

/** Returns every text that a screen reader can reach. */
function getAccessibleText() {
  return screen.queryAllByText(/./).map((element) => element.props.children);
}

async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

test('hides the content as the app leaves, before it returns', async () => {
  const { services } = await openEntryForm();
  await emitLifecycleStates(services, 'background');
  expect(screen.getByLabelText('Amount', HIDDEN)).not.toBeVisible();
});

test('covers the content while the app is inactive, without locking', async () => {
  const { services } = await openEntryForm();
  await emitLifecycleStates(services, 'inactive');
  expect(getAccessibleText()).toEqual([]);
  await emitLifecycleStates(services, 'active');
  expect(screen.getByLabelText('Amount')).toBeVisible();
});

test('does not lock for a system dialog that appears after its call has resolved', async () => {
  const { leaveAndReturn } = await openEntryForm();
  await act(() => trackSystemUi(async () => {}));
  await leaveAndReturn();
  expect(screen.getByLabelText('Amount')).toBeVisible();
});

test('opens a share sheet that became ready under the lock only after unlocking', async () => {
  const { leaveAndReturn } = await openEntryForm();
  const openShareSheet = jest.fn(async () => {});
  await leaveAndReturn();
  void trackSystemUi(openShareSheet);
  await flushUpdates();
  expect(openShareSheet).not.toHaveBeenCalled();
  await enterPasscode(PASSCODE);
  expect(openShareSheet).toHaveBeenCalledTimes(1);
});

test('keeps the input of a form until after unlocking', async () => {
  const { leaveAndReturn } = await openEntryForm();
  await fillField('Note', 'Flour, 3 sacks');
  await leaveAndReturn();
  await enterPasscode(PASSCODE);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Flour, 3 sacks');
});

test('leaves only the lock operable over a delete confirmation, also after Back', async () => {
  const { accountId, getBalance, leaveAndReturn } = await openEntryForm();
  await pressControl('Delete entry');
  const confirmButton = screen.getByRole('button', { name: 'Delete entry' });
  await leaveAndReturn();
  await pressHardwareBack();
  fireEvent.press(confirmButton);
  await flushUpdates();
  expect(getAccessibleText()).toEqual(LOCK_SCREEN_TEXT);
  expect(await getBalance(accountId)).toBe(500_00);
});

describe('a deep link', () => {
  test('that starts the app opens only after unlocking', async () => {
    const { services } = await createLockedBooks();
    await launchApp(services, '/settings');
    expect(getAccessibleText()).toEqual(LOCK_SCREEN_TEXT);
    await enterPasscode(PASSCODE);
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test.each(['/accounts', '/lock/passcode', '/unknown'] as const)('to %s stays under the lock', async (path) => {
    const { services } = await createLockedBooks();
    const app = await launchApp(services);
    act(() => router.navigate(`.${path}`));
    await flushUpdates();
    expect(app.getPathname()).toBe(path);
    expect(getAccessibleText()).toEqual(LOCK_SCREEN_TEXT);
  });
});

describe('a screen reader', () => {
  test('reaches neither the screen nor a toast under the lock', async () => {
    const { leaveAndReturn } = await openEntryForm();
    act(() => showToast('error', 'Could not save'));
    await leaveAndReturn();
    expect(screen.getByText('Could not save', HIDDEN)).toBeOnTheScreen();
    expect(getAccessibleText()).toEqual(LOCK_SCREEN_TEXT);
  });

  test('hears a toast only after unlocking', async () => {
    const { leaveAndReturn } = await openEntryForm();
    await leaveAndReturn();
    act(() => showToast('success', 'Backup saved'));
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Backup saved');
    await enterPasscode(PASSCODE);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Backup saved');
  });
});

describe('the keyboard', () => {
  test('closes when the app locks', async () => {
    const { leaveAndReturn } = await openEntryForm();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await leaveAndReturn();
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('is not raised by an input that takes the focus under the lock', async () => {
    const { services } = await createLockedBooks();
    await launchApp(services, '/settings/report-name');
    const input = { blur: jest.fn() };
    // fireEvent stops at the first handler, so the event starts beside the input, which has its own.
    fireEvent(screen.getByText('Name on reports', HIDDEN), 'focus', { target: input });
    expect(input.blur).toHaveBeenCalledTimes(1);
  });
});

if (Platform.OS === 'android') {
  describe('Back while locked', () => {
    test('leaves the app and keeps the screen under the lock', async () => {
      const { app, leaveAndReturn } = await openEntryForm();
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockClear();
      await leaveAndReturn();
      await pressHardwareBack();
      expect(exitApp).toHaveBeenCalledTimes(1);
      expect(app.getPathname()).toBe('/entry/form');
    });

    test('keeps the screen that a deep link opened at start', async () => {
      const { services } = await createLockedBooks();
      const app = await launchApp(services, '/settings');
      await pressHardwareBack();
      expect(app.getPathname()).toBe('/settings');
    });

    test('keeps a sheet that opened after the app locked', async () => {
      const { leaveAndReturn } = await openEntryForm();
      await leaveAndReturn();
      act(() => void confirmDeletion({ title: 'Replace your books?', message: '', confirmLabel: 'Replace' }));
      await flushUpdates();
      await pressHardwareBack();
      await enterPasscode(PASSCODE);
      expect(screen.getByText('Replace your books?')).toBeOnTheScreen();
    });

    test('returns from the help to the keypad', async () => {
      const { services } = await createLockedBooks();
      await launchApp(services);
      await pressControl('Forgot your passcode?');
      await pressHardwareBack();
      expect(isLockScreenShown()).toBe(true);
    });
  });
}
