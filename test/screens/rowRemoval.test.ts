import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { createEntry } from '@/src/data/repositories/entries';
import { ListCell } from '@/src/shared/ui/ListCell';

import { launchApp, pressControl } from '../support/app';
import { createTestBooks } from '../support/books';

test('a layout event that arrives after its row was deleted is ignored', async () => {
  const { services, database, addAccount } = await createTestBooks();
  const accountId = await addAccount({ name: 'Shop till' });
  await createEntry(database, { accountId, kind: 'deposit', amount: 100_00, date: '2027-01-08', note: 'Sale' });
  await launchApp(services, `/account/${accountId}`);
  const reportLayout = screen.UNSAFE_getByType(ListCell).findByType(View).props.onLayout;

  await pressControl(/^Sale/);
  await pressControl('Delete entry');
  await pressControl('Delete entry');

  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  expect(() => act(() => reportLayout({ nativeEvent: { layout: { width: 390, height: 64 } } }))).not.toThrow();
});
