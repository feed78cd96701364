import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Platform } from 'react-native';

import { SEARCH_DEBOUNCE_MS } from '@/src/features/journals/hooks/useJournalFilter';
import { ANNOUNCEMENT_DEBOUNCE_MS } from '@/src/shared/hooks/useLiveAnnouncement';

import { advanceTimers, fillField, flushUpdates, launchApp, pressControl, pressDigits } from '../support/app';
import { createTestBooks } from '../support/books';
import { createLockedBooks, emitLifecycleStates, enterPasscode, PASSCODE } from '../support/lock';

const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => announceMessage.mockClear());

async function openWithdrawal() {
  const { services, addAccount } = await createLockedBooks();
  const accountId = await addAccount({ openingBalance: 1_000_00, openingDate: '2027-01-05' });
  await launchApp(services, `/entry/form?accountId=${accountId}&kind=withdrawal`);
  await enterPasscode(PASSCODE);
  return services;
}

/** Checks the announcements since the last call. Android expects none, because TalkBack reads the live regions. */
async function expectAnnouncements(...iosMessages: unknown[]) {
  await advanceTimers(ANNOUNCEMENT_DEBOUNCE_MS);
  const expectedMessages = Platform.OS === 'ios' ? iosMessages : [];
  expect(announceMessage.mock.calls).toEqual(expectedMessages.map((message) => [message, { queue: true }]));
  announceMessage.mockClear();
}

test('announces a field error once', async () => {
  await openWithdrawal();
  await pressControl('Save');
  await expectAnnouncements('Enter an amount.');
  await fillField('Note', 'Rent');
  await expectAnnouncements();
});

test('announces an error again when it returns', async () => {
  await openWithdrawal();
  await pressControl('Save');
  await expectAnnouncements('Enter an amount.');
  await fillField('Amount', '5');
  await fillField('Amount', '');
  await pressControl('Save');
  await expectAnnouncements('Enter an amount.');
});

test('announces a notice', async () => {
  await openWithdrawal();
  await fillField('Amount', '1250');
  await expectAnnouncements(expect.stringContaining('takes the balance below zero'));
});

test('announces only the last text of a notice that changes with every key', async () => {
  await openWithdrawal();
  await pressControl('Date');
  await pressControl('2 January 2027');
  await pressDigits('200');
  await expectAnnouncements(expect.stringContaining('its balance becomes 800'));
});

test('defers an announcement until the app is unlocked', async () => {
  const services = await openWithdrawal();
  await pressControl('Save');
  await emitLifecycleStates(services, 'background', 'active');
  await expectAnnouncements();
  await enterPasscode(PASSCODE);
  await expectAnnouncements('Enter an amount.');
});

test('does not repeat an announcement after unlocking', async () => {
  const services = await openWithdrawal();
  await pressControl('Save');
  await expectAnnouncements('Enter an amount.');
  await emitLifecycleStates(services, 'background', 'active');
  await enterPasscode(PASSCODE);
  await expectAnnouncements();
});

test('announces nothing from a covered screen', async () => {
  await openWithdrawal();
  await pressControl('Save');
  act(() => router.navigate('/vendors/form'));
  await flushUpdates();
  await expectAnnouncements();
});

test("announces the count and total of a journal's search", async () => {
  const { services, addExpense } = await createTestBooks();
  await addExpense({ description: 'Flour', amount: 700_00 });
  await addExpense({ description: 'Lunch', amount: 250_00 });
  await launchApp(services, '/journal/AFN');
  await expectAnnouncements('2 expenses\n950 AFN');
  await fillField('Search expenses', 'flour');
  await advanceTimers(SEARCH_DEBOUNCE_MS);
  await flushUpdates();
  await expectAnnouncements('1 expense\n700 AFN');
});

test('announces the WhatsApp number that will be saved', async () => {
  await launchApp((await createTestBooks()).services, '/vendors/form');
  await fillField('WhatsApp number', '0701234567');
  await expectAnnouncements(expect.stringContaining('Will be saved as'));
});

test('announces the prompt for the last day of a range', async () => {
  const { services, addExpense } = await createTestBooks();
  await addExpense({ amount: 250_00 });
  await launchApp(services, '/journal/AFN');
  await expectAnnouncements('1 expense\n250 AFN');
  await pressControl('All time');
  await pressControl('2 January 2027');
  await expectAnnouncements(expect.stringContaining('Now tap the last day'));
});
