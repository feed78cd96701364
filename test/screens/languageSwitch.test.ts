import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { getSettings } from '@/src/data/repositories/settings';

import { launchApp, pressControl } from '../support/app';
import { createTestBooks, failStatements } from '../support/books';

async function chooseDari() {
  await pressControl('Settings');
  await pressControl('Language');
  await pressControl('دری', 'radio');
}

/** Returns the layout direction that `element` inherits. */
function getInheritedDirection(element: typeof screen.root | null): string | undefined {
  if (!element) return undefined;
  return StyleSheet.flatten(element.props.style)?.direction ?? getInheritedDirection(element.parent);
}

test('acceptance: Dari mirrors the layout, and shows Dari digits and a Solar Hijri date', async () => {
  const { services, addAccount } = await createTestBooks();
  await addAccount({ openingBalance: 1_300_00 });
  await launchApp(services);
  await chooseDari();

  await launchApp(services);
  expect(screen.getByText('جمعه، ۱۸ جدی ۱۴۰۵')).toBeOnTheScreen();
  expect(screen.getByLabelText('موجودی نقد')).toHaveTextContent(/۱٬۳۰۰افغانی/);
  expect(screen.queryByText(/[0-9]/)).toBeNull();
  expect(getInheritedDirection(screen.getByLabelText('موجودی نقد'))).toBe('rtl');
});

test('saves the language and closes the database before it reloads', async () => {
  const { services, database } = await createTestBooks();
  const openConnection = jest.spyOn(services.sqlDriver, 'open');
  const reload = jest.spyOn(services.locale, 'reloadWithDirection');
  await launchApp(services);
  const closeConnection = jest.spyOn(await openConnection.mock.results[0]!.value, 'close');
  await chooseDari();

  expect((await getSettings(database))?.language).toBe('fa');
  expect(closeConnection.mock.invocationCallOrder[0]).toBeLessThan(reload.mock.invocationCallOrder[0]!);
});

test('reloads once, and not again at the next start', async () => {
  const { services } = await createTestBooks();
  await launchApp(services);
  await chooseDari();
  await launchApp(services);
  expect(services.locale.reloadDirections).toEqual(['rtl']);
});

test('stays in English without a reload when the language cannot be saved', async () => {
  const { services } = await createTestBooks();
  await launchApp(services);
  failStatements(services, /^commit/);
  await chooseDari();
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  expect(services.locale.reloadDirections).toEqual([]);
});
