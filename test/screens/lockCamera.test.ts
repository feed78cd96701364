import { screen } from '@testing-library/react-native';

import { launchApp, pressControl, pressDigits } from '../support/app';
import {
  advanceSeconds,
  createLockedBooks,
  emitLifecycleStates,
  enterPasscode,
  isLockScreenShown,
  PASSCODE,
} from '../support/lock';

/** Types 350 in a new expense, and returns with a photo after `secondCount` seconds in the camera. */
async function takeReceiptPhoto(secondCount: number) {
  const { services } = await createLockedBooks();
  services.photoPicker.whileOpen = () => new Promise((resolve) => setTimeout(resolve, secondCount * 1000));
  await launchApp(services, '/expense/form');
  await enterPasscode(PASSCODE);
  await pressDigits('350');
  await pressControl('Add receipt photo');
  await pressControl('Take photo');
  await emitLifecycleStates(services, 'background');
  await advanceSeconds(services, secondCount);
  await emitLifecycleStates(services, 'active');
}

function expectAmountAndPhoto() {
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('350');
  expect(screen.getByRole('button', { name: 'Receipt photo 1' })).toBeOnTheScreen();
}

test('20 seconds in the camera do not lock the app', async () => {
  await takeReceiptPhoto(20);
  expect(isLockScreenShown()).toBe(false);
  expectAmountAndPhoto();
});

test('10 minutes in the camera lock the app, and keep the amount and the photo', async () => {
  await takeReceiptPhoto(600);
  expect(isLockScreenShown()).toBe(true);
  await enterPasscode(PASSCODE);
  expectAmountAndPhoto();
});
