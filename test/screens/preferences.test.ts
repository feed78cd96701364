import { screen } from '@testing-library/react-native';

import { getSettings } from '@/src/data/repositories/settings';
import { COLORS } from '@/src/theme/colors';

import { fillField, launchApp, pressControl } from '../support/app';
import { createTestBooks } from '../support/books';

test('the chosen theme survives a restart', async () => {
  const { services } = await createTestBooks();
  await launchApp(services, '/settings');
  await pressControl('Theme');
  await pressControl('Dark', 'radio');
  await launchApp(services, '/settings');
  expect(screen.getByText('Settings')).toHaveStyle({ color: COLORS.dark.text });
});

test('saves the name on reports without surplus spaces', async () => {
  const { services, database } = await createTestBooks();
  await launchApp(services, '/settings');
  await pressControl('Name on reports');
  await fillField('Shop or family name', '  Shamshad   Grocery ');
  await pressControl('Save');
  expect(await getSettings(database)).toMatchObject({ reportHeaderName: 'Shamshad Grocery' });
});
