import { Platform } from 'react-native';

import { updateSettings } from '@/src/data/repositories/settings';

import { launchApp, pressControl } from '../support/app';
import { createTestBooks } from '../support/books';
import { createLockedBooks, enterPasscode, PASSCODE } from '../support/lock';

/** The colour of the buttons in the native window. The phone's own theme is light, so an activity starts with `dark`. */
let buttonStyle: string;

beforeAll(() => {
  const modulesCore = jest.requireMock('expo-modules-core');
  const { requireNativeModule } = modulesCore;
  const nativeModule = { setStyle: (style: string) => (buttonStyle = style), setHidden: jest.fn() };
  jest
    .spyOn(modulesCore, 'requireNativeModule')
    .mockImplementation((name) => (name === 'ExpoNavigationBar' ? nativeModule : requireNativeModule(name)));
});

beforeEach(() => (buttonStyle = 'dark'));

/** iOS has no navigation bar, so there the initial value must remain. */
function expectButtonStyle(androidStyle: string) {
  expect(buttonStyle).toBe(Platform.OS === 'android' ? androidStyle : 'dark');
}

test("follows the app's dark theme on a light phone", async () => {
  await launchApp((await createTestBooks()).services, '/settings');
  await pressControl('Theme');
  await pressControl('Dark', 'radio');
  expectButtonStyle('light');
});

test('has light buttons only while the lock screen is shown', async () => {
  await launchApp((await createLockedBooks()).services);
  expectButtonStyle('light');
  await enterPasscode(PASSCODE);
  expectButtonStyle('dark');
});

test('styles a new activity in a running process again', async () => {
  const { database, services } = await createTestBooks();
  await updateSettings(database, { theme: 'dark' });
  await launchApp(services);
  buttonStyle = 'dark';
  await launchApp(services);
  expectButtonStyle('light');
});
