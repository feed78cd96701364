import { fireEvent, screen } from '@testing-library/react-native';

import { ScreenFooter } from '@/src/shared/layout/ScreenFooter';

import { launchApp, pressControl } from '../support/app';
import { createTestBooks } from '../support/books';
import { setKeyboardHeight } from '../support/keyboard';

const TAB_BAR_HEIGHT = 68;
const ADD_BUTTON_OVERHANG = 18;

const getToastHost = () => screen.getByTestId('toast-host');

beforeEach(async () => {
  setKeyboardHeight(0);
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

test("toasts stand above the keyboard and a form's footer", async () => {
  setKeyboardHeight(260);
  await pressControl('Add expense');
  const footerContent = screen.UNSAFE_getByType(ScreenFooter).find((node) => 'onLayout' in node.props);
  fireEvent(footerContent, 'layout', { nativeEvent: { layout: { height: 76 } } });
  expect(getToastHost()).toHaveStyle({ transform: [{ translateY: -(260 + 76) }] });
});

test('toasts stand above an open sheet and its handle', async () => {
  await pressControl('Settings');
  await pressControl('Theme');
  fireEvent(screen.getByRole('heading', { name: 'Theme' }), 'layout', { nativeEvent: { layout: { height: 300 } } });
  expect(getToastHost()).toHaveStyle({ transform: [{ translateY: -325 }] });
});
