// Android can destroy the activity of a background app and keep its process. The React tree then unmounts, while
// the stores and the pending promises remain.
import { cleanupAsync, screen } from '@testing-library/react-native';

import type { FakeServices } from '../fakes/services';
import { fillField, flushUpdates, launchApp, mountApp } from '../support/app';
import { attachReceipt } from '../support/expenses';
import {
  advanceSeconds,
  createLockedBooks,
  emitLifecycleStates,
  enterPasscode,
  isLockScreenShown,
  PASSCODE,
} from '../support/lock';

const PICKER_DELAY_SECONDS = 60;

let services: FakeServices;

beforeEach(async () => {
  ({ services } = await createLockedBooks());
  await launchApp(services, '/expense/form');
  await enterPasscode(PASSCODE);
  await fillField('Amount', '350');
});

async function destroyActivity() {
  await emitLifecycleStates(services, 'background');
  await cleanupAsync();
}

async function createActivity() {
  services.lifecycle.emitState('active');
  await mountApp(services);
  // The reopened form loads in steps of its own.
  await flushUpdates();
}

async function attachDelayedReceipt() {
  services.photoPicker.whileOpen = () => new Promise((resolve) => setTimeout(resolve, PICKER_DELAY_SECONDS * 1000));
  await attachReceipt();
}

test('the new activity starts locked, although the camera had exempted the departure', async () => {
  await attachDelayedReceipt();
  await destroyActivity();
  await createActivity();
  expect(isLockScreenShown()).toBe(true);
});

test('a camera call that never settles exempts no later departure from the lock', async () => {
  services.photoPicker.whileOpen = () => new Promise(() => {});
  await attachReceipt();
  await destroyActivity();
  await createActivity();
  await enterPasscode(PASSCODE);
  await emitLifecycleStates(services, 'background', 'active');
  expect(isLockScreenShown()).toBe(true);
});

test('a photo that arrives between the two activities does not clear the draft', async () => {
  await attachDelayedReceipt();
  await destroyActivity();
  await advanceSeconds(services, PICKER_DELAY_SECONDS);
  await createActivity();
  await enterPasscode(PASSCODE);
  expect(screen.getByLabelText('Amount', { includeHiddenElements: true })).toHaveDisplayValue('350');
});

test('a photo that arrives after the recovery does not delete the files of the recovered form', async () => {
  await attachReceipt();
  const [recoveredPath] = await services.files.photos.listFileNames();
  await attachDelayedReceipt();
  await destroyActivity();
  await createActivity();
  await advanceSeconds(services, PICKER_DELAY_SECONDS);
  expect(await services.files.photos.listFileNames()).toContain(recoveredPath);
});
