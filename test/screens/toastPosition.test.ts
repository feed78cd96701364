import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '../support/app';
import { createTestBooks } from '../support/books';

const TAB_BAR_HEIGHT = 68;
const ADD_BUTTON_OVERHANG = 18;

const getToastHost = () => screen.getByTestId('toast-host');

beforeEach(async () => {
  const books = await createTestBooks();
  await launchApp(books.services);
  fireEvent(screen.UNSAFE_getByProps({ role: 'tablist' }), 'layout', {
    nativeEvent: { layout: { height: TAB_BAR_HEIGHT } },
  });
});

test('toasts stand above the tab bar and its raised button', () => {
  expect(getToastHost()).toHaveStyle({ transform: [{ translateY: -(TAB_BAR_HEIGHT + ADD_BUTTON_OVERHANG) }] });
});

test('toasts ignore the tab bar while another screen covers it', async () => {
  await pressControl('Settings');
  expect(getToastHost()).toHaveStyle({ transform: [{ translateY: -0 }] });
});

test('toasts rise above the tab bar again when a form closes', async () => {
  await pressControl('Add expense');
  await pressControl('Close');
  expect(getToastHost()).toHaveStyle({ transform: [{ translateY: -(TAB_BAR_HEIGHT + ADD_BUTTON_OVERHANG) }] });
});

test('toasts stand above an open sheet and its handle', async () => {
  await pressControl('Settings');
  await pressControl('Theme');
  fireEvent(screen.getByRole('heading', { name: 'Theme' }), 'layout', { nativeEvent: { layout: { height: 300 } } });
  expect(getToastHost()).toHaveStyle({ transform: [{ translateY: -325 }] });
});
