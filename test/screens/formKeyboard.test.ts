import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { hasExpenses } from '@/src/data/repositories/spending';

import { fillField, launchApp, pressControl } from '../support/app';
import { createTestBooks } from '../support/books';
import { setKeyboardHeight } from '../support/keyboard';

const KEYBOARD_HEIGHT = 260;
const SHORTCUT_BAR_HEIGHT = 55;

async function openFormInShortWindow(keyboardHeight: number) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } });
  setKeyboardHeight(keyboardHeight);
  const books = await createTestBooks();
  await launchApp(books.services, '/expense/form');
  return books;
}

test('the keyboard replaces the keypad', async () => {
  await openFormInShortWindow(KEYBOARD_HEIGHT);
  expect(screen.queryByRole('button', { name: '5' })).toBeNull();
});

test("the keypad stays above iOS's shortcut bar", async () => {
  await openFormInShortWindow(SHORTCUT_BAR_HEIGHT);
  expect(screen.getByRole('button', { name: '5' })).toBeOnTheScreen();
});

test.each(['Save', 'Save, add another'])('"%s" saves while the keyboard is open', async (buttonName) => {
  const { database } = await openFormInShortWindow(KEYBOARD_HEIGHT);
  await fillField('Amount', '350');
  await pressControl(buttonName);
  expect(await hasExpenses(database)).toBe(true);
});
