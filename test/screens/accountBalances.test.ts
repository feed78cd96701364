import { screen } from '@testing-library/react-native';

import { fillField, launchApp, pressControl, pressDigits } from '../support/app';
import { createTestBooks } from '../support/books';

/** Returns the visible text that follows `label` in reading order. */
function getFigureAfter(label: string) {
  const texts = screen.getAllByText(/./);
  return texts[texts.indexOf(screen.getByText(label)) + 1];
}

async function saveEntry(action: 'Deposit' | 'Withdraw', digits: string) {
  await pressControl(action);
  await pressDigits(digits);
  await pressControl('Save');
}

test('acceptance: an opening of 1,000, a deposit of 500 and a withdrawal of 200 make 1,300', async () => {
  await launchApp((await createTestBooks()).services);
  await pressControl('Add your first account');
  await fillField('Name', 'Shop till');
  await pressDigits('1000');
  await pressControl('Save');
  await pressControl('Shop till');
  await saveEntry('Deposit', '500');
  await saveEntry('Withdraw', '200');
  expect(getFigureAfter('Cash box · Balance')).toHaveTextContent('1,300');
  await pressControl('Back');
  expect(getFigureAfter('Cash on hand')).toHaveTextContent('1,300');
});

test('acceptance: editing the withdrawal of 200 to 300 makes 1,200', async () => {
  const { services, addAccount, addEntry } = await createTestBooks();
  const accountId = await addAccount({ openingBalance: 1_000_00 });
  await addEntry(accountId, 500_00);
  await addEntry(accountId, -200_00);
  await launchApp(services);
  await pressControl('Shop till');
  await pressControl('Withdrawal');
  await fillField('Amount', '300');
  await pressControl('Save');
  expect(getFigureAfter('Cash box · Balance')).toHaveTextContent('1,200');
  await pressControl('Back');
  expect(getFigureAfter('Cash on hand')).toHaveTextContent('1,200');
});

test('acceptance: deleting an account names its 3 entries, and the totals then exclude it', async () => {
  const { services, addAccount, addEntry } = await createTestBooks();
  await addAccount({ name: 'Home safe', openingBalance: 700_00 });
  const accountId = await addAccount({ name: 'Shop till', openingBalance: 1_000_00 });
  for (const amount of [500_00, -200_00, 50_00]) await addEntry(accountId, amount);
  await launchApp(services);
  expect(getFigureAfter('Cash on hand')).toHaveTextContent('2,050');
  await pressControl('Shop till');
  await pressControl('More options');
  await pressControl('Delete');
  expect(screen.getByText(/Its 3 entries will be deleted too/)).toBeOnTheScreen();
  await pressControl('Delete account and 3 entries');
  expect(getFigureAfter('Cash on hand')).toHaveTextContent('700');
});
