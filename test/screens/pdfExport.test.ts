import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTimers, flushUpdates, launchApp, pressControl } from '../support/app';
import { createTestBooks } from '../support/books';
import {
  advanceSeconds,
  createLockedBooks,
  emitLifecycleStates,
  enterPasscode,
  isLockScreenShown,
  PASSCODE,
} from '../support/lock';

const FILE_NAME = 'Report-AFN-2027-01-01-2027-01-31.pdf';

const waitTenSeconds = () => new Promise<void>((resolve) => setTimeout(resolve, 10_000));

async function openReports() {
  const { services } = await createTestBooks();
  await launchApp(services, '/reports');
  return services;
}

async function openReportsBehindLock() {
  const { services } = await createLockedBooks();
  await launchApp(services, '/reports');
  await enterPasscode(PASSCODE);
  return services;
}

test('shares the PDF under its file name', async () => {
  const { sharing } = await openReports();
  await pressControl('Share PDF');
  expect(sharing.sharedFiles).toMatchObject([{ fileName: FILE_NAME, mimeType: 'application/pdf' }]);
});

test('prints the PDF', async () => {
  const { printer } = await openReports();
  await pressControl('Print');
  expect(printer.printedFileNames).toEqual([FILE_NAME]);
});

test('shows progress until the PDF is ready', async () => {
  const services = await openReports();
  services.printer.beforeCreate = waitTenSeconds;
  await pressControl('Share PDF');
  expect(screen.getByRole('progressbar', { name: 'Preparing the PDF…' })).toBeOnTheScreen();
  await advanceSeconds(services, 10);
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('ignores a second export while the share sheet is open', async () => {
  const { printer, sharing } = await openReports();
  sharing.shareFile = waitTenSeconds;
  await pressControl('Share PDF');
  await pressControl('Print');
  expect(printer.createdPdfs).toHaveLength(1);
});

test('offers no second export after the screen is reopened during a render', async () => {
  const { printer } = await openReports();
  printer.beforeCreate = waitTenSeconds;
  await pressControl('Share PDF');
  await pressControl('Back');
  act(() => router.navigate('/reports'));
  await flushUpdates();
  expect(screen.getByRole('progressbar', { name: 'Preparing the PDF…' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
});

test('opens no share sheet after the user has left the screen', async () => {
  const services = await openReports();
  services.printer.beforeCreate = waitTenSeconds;
  await pressControl('Share PDF');
  await pressControl('Back');
  await advanceSeconds(services, 10);
  expect(services.sharing.sharedFiles).toEqual([]);
});

test('explains a failed render', async () => {
  const { printer } = await openReports();
  printer.beforeCreate = () => Promise.reject(new Error('injected failure'));
  await pressControl('Share PDF');
  expect(screen.getByText(/^Could not export the PDF/)).toBeOnTheScreen();
});

test('explains a render that never finishes', async () => {
  const services = await openReports();
  services.printer.beforeCreate = () => new Promise(() => {});
  await pressControl('Share PDF');
  await advanceSeconds(services, 90);
  expect(screen.getByText(/^The PDF took too long/)).toBeOnTheScreen();
});

test('exports again after a timeout', async () => {
  const { printer, sharing } = await openReports();
  printer.beforeCreate = () => new Promise(() => {});
  await pressControl('Share PDF');
  await advanceTimers(90_000);
  printer.beforeCreate = undefined;
  await pressControl('Share PDF');
  expect(sharing.sharedFiles).toHaveLength(1);
});

test.each([
  { hourCount: 23, expectedCount: 1 },
  { hourCount: 24, expectedCount: 0 },
])('a launch after $hourCount hours leaves $expectedCount shared file', async ({ hourCount, expectedCount }) => {
  const services = await openReports();
  await pressControl('Share PDF');
  services.clock.advanceTime(hourCount * 3_600_000);
  await launchApp(services);
  expect(services.sharing.sharedFiles).toHaveLength(expectedCount);
});

test('does not lock the app for its own share sheet', async () => {
  const services = await openReportsBehindLock();
  services.sharing.shareFile = waitTenSeconds;
  await pressControl('Share PDF');
  await emitLifecycleStates(services, 'background', 'active');
  expect(isLockScreenShown()).toBe(false);
});

test('holds the share sheet back until the app is unlocked', async () => {
  const services = await openReportsBehindLock();
  services.printer.beforeCreate = waitTenSeconds;
  await pressControl('Share PDF');
  await emitLifecycleStates(services, 'background', 'active');
  await advanceSeconds(services, 10);
  expect(services.sharing.sharedFiles).toEqual([]);
  await enterPasscode(PASSCODE);
  expect(services.sharing.sharedFiles).toHaveLength(1);
});
