import { screen } from '@testing-library/react-native';

import { listCategories, setCategoryArchived } from '@/src/data/repositories/categories';
import { CATEGORY_COLORS } from '@/src/theme/categoryColors';

import { fillField, launchApp, pressControl } from '../support/app';
import { createTestBooks, failStatements } from '../support/books';

async function openCategories() {
  const books = await createTestBooks();
  await launchApp(books.services, '/categories');
  return books;
}

describe('the list', () => {
  test('adds a suggestion to the list with one tap', async () => {
    await openCategories();
    await pressControl(/^Suggestions for a shop/);
    await pressControl('Wages');
    await pressControl('Done');
    expect(screen.getByRole('button', { name: 'Wages' })).toBeOnTheScreen();
  });

  test('keeps an added suggestion among the chips, as selected', async () => {
    await openCategories();
    await pressControl(/^Suggestions for a shop/);
    await pressControl('Wages');
    expect(screen.getByRole('button', { name: 'Wages' })).toBeSelected();
  });

  test('shows an archived category only when the toggle is on', async () => {
    const { services, database, addCategory } = await createTestBooks();
    await setCategoryArchived(database, await addCategory('Livestock'), true);
    await launchApp(services, '/categories');
    expect(screen.queryByText('Livestock')).toBeNull();
    await pressControl('Show archived (1)', 'switch');
    expect(screen.getByRole('button', { name: 'Livestock' })).toHaveTextContent(/Archived/);
  });

  test('recovers from a failed read with "Try again"', async () => {
    const { services } = await createTestBooks();
    const stopFailing = failStatements(services, /from "categories"/);
    await launchApp(services, '/categories');
    stopFailing();
    await pressControl('Try again');
    expect(screen.getByText('General')).toBeOnTheScreen();
  });
});

describe('a new category', () => {
  test('is saved with its name, colour and icon', async () => {
    const { database } = await openCategories();
    await pressControl('Add category');
    await fillField('Name', ' Livestock ');
    await pressControl('Brown', 'radio');
    await pressControl('Sheep', 'radio');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'Livestock' })).toBeOnTheScreen();
    expect((await listCategories(database))[1]).toMatchObject({ color: CATEGORY_COLORS.brown, icon: 'sheep' });
  });

  test('is selected in the form that requested it', async () => {
    await launchApp((await createTestBooks()).services, '/expense/form');
    await pressControl('More');
    await pressControl('New category');
    await fillField('Name', 'Livestock');
    await pressControl('Save');
    expect(screen.getByRole('radio', { name: 'Livestock' })).toBeChecked();
  });

  test('starts with the least used colour', async () => {
    await openCategories();
    await pressControl('Add category');
    expect(screen.getByRole('radio', { name: 'Blue' })).toBeChecked();
  });

  test.each([
    [' ', 'Fill this in.'],
    ['general', 'You already use this name. Look in the archive too.'],
    ['x'.repeat(41), 'Use at most 40 characters.'],
  ])('refuses the name %j under its field', async (name, expectedMessage) => {
    await launchApp((await createTestBooks()).services, '/categories/form');
    await fillField('Name', name);
    await pressControl('Save');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('keeps its input when the write fails', async () => {
    const { services } = await createTestBooks();
    await launchApp(services, '/categories/form');
    failStatements(services, /^commit/);
    await fillField('Name', 'Livestock');
    await pressControl('Save');
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Livestock');
  });
});

describe('an existing category', () => {
  test('keeps following the language when only its colour changes', async () => {
    const { services, database } = await createTestBooks({ language: 'fa' });
    await launchApp(services, '/categories');
    await pressControl('عمومی');
    await pressControl('گلابی', 'radio');
    await pressControl('ثبت');
    expect(await listCategories(database)).toMatchObject([{ presetKey: 'general', color: CATEGORY_COLORS.pink }]);
  });

  test('stops following the language when it is renamed', async () => {
    const { database } = await openCategories();
    await pressControl('General');
    await fillField('Name', 'Sundries');
    await pressControl('Save');
    expect(await listCategories(database)).toMatchObject([{ presetKey: null, name: 'Sundries' }]);
  });

  test.each([
    ['Archive', true],
    ['Unarchive', false],
  ])('"%s" sets archived=%s', async (action, expectedArchived) => {
    const { services, database, addCategory } = await createTestBooks();
    const categoryId = await addCategory('Livestock');
    await setCategoryArchived(database, categoryId, !expectedArchived);
    await launchApp(services, `/categories/form?categoryId=${categoryId}`);
    await pressControl(action);
    expect((await listCategories(database))[1]?.archived).toBe(expectedArchived);
  });

  test('cannot be archived when it is the last active one', async () => {
    await openCategories();
    await pressControl('General');
    await pressControl('Archive');
    expect(screen.getByText('Keep at least one category active.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Unarchive' })).toBeNull();
  });

  test('gives the not-found state for an unknown id', async () => {
    await launchApp((await createTestBooks()).services, '/categories/form?categoryId=unknown');
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});
