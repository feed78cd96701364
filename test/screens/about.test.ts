import { screen } from '@testing-library/react-native';

import packageJson from '@/package.json';

import { launchApp, pressControl } from '../support/app';
import { createTestBooks } from '../support/books';

test.each([
  ['Currencies', '/currencies'],
  ['Backup and restore', '/backup'],
  ['About and privacy', '/about'],
])('Settings opens %s', async (rowTitle, expectedPathname) => {
  const app = await launchApp((await createTestBooks()).services, '/settings');
  await pressControl(rowTitle);
  expect(app.getPathname()).toBe(expectedPathname);
});

test('Settings shows the number of currencies', async () => {
  await launchApp((await createTestBooks()).services, '/settings');
  expect(screen.getByRole('button', { name: 'Currencies' })).toHaveTextContent(/Currencies2/);
});

test.each([
  ['the version', `Version ${packageJson.version}`],
  ['where the books are stored', 'Stored on this phone only'],
  ['that changing phones needs a backup file', /Make a backup file, and restore it on the new phone/],
  ['the licence of the font', /SIL Open Font License, Version 1.1/],
])('About and privacy states %s', async (_, expectedText) => {
  await launchApp((await createTestBooks()).services, '/about');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
