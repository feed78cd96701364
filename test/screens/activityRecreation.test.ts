// Android can destroy the activity of a background app and keep its process. The React tree then unmounts, while
// the stores and the pending promises remain.
import { cleanupAsync, screen } from '@testing-library/react-native';

import type { FakeServices } from '../fakes/services';
import { fillField, flushUpdates, launchApp, mountApp, pressControl } from '../support/app';
import { attachReceipt } from '../support/expenses';
import { createLockedBooks, emitLifecycleStates, enterPasscode, isLockScreenShown, PASSCODE } from '../support/lock';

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

/** Opens the camera, and returns the function that delivers its photo. */
async function openCamera() {
  let closePicker = () => {};
  services.photoPicker.whileOpen = () => new Promise((resolve) => (closePicker = resolve));
  await attachReceipt();
  return async () => {
    closePicker();
    await flushUpdates();
  };
}

test('the new activity starts locked, although the camera had exempted the departure', async () => {
  await openCamera();
  await destroyActivity();
  await createActivity();
  expect(isLockScreenShown()).toBe(true);
});

test('a camera call that never settles exempts no later departure from the lock', async () => {
  await openCamera();
  await destroyActivity();
  await createActivity();
  await enterPasscode(PASSCODE);
  await emitLifecycleStates(services, 'background', 'active');
  expect(isLockScreenShown()).toBe(true);
});

test('a photo that arrives between the two activities does not clear the draft', async () => {
  const deliverPhoto = await openCamera();
  await destroyActivity();
  await deliverPhoto();
  await createActivity();
  await enterPasscode(PASSCODE);
  expect(screen.getByLabelText('Amount', { includeHiddenElements: true })).toHaveDisplayValue('350');
});

test('a photo that arrives after the recovery does not delete the files of the recovered form', async () => {
  await attachReceipt();
  const [recoveredPath] = await services.files.photos.listFileNames();
  const deliverPhoto = await openCamera();
  await destroyActivity();
  await createActivity();
  await deliverPhoto();
  expect(await services.files.photos.listFileNames()).toContain(recoveredPath);
});

test('an open confirmation does not reappear in the new activity', async () => {
  await pressControl('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await destroyActivity();
  await createActivity();
  await enterPasscode(PASSCODE);
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
