import { Linking } from 'react-native';

import { expoLinks } from '@/src/services/expo/links';

// expo-linking delegates to React Native's Linking, which the Jest preset mocks.
const { canOpenURL, openSettings, openURL } = jest.mocked(Linking);

const CHAT_URL = 'whatsapp://send?phone=93701234567';

beforeEach(() => {
  canOpenURL.mockReset().mockResolvedValue(true);
  openURL.mockReset().mockResolvedValue(true);
});

test('opens a URL that an installed app handles', async () => {
  expect(await expoLinks.openUrl(CHAT_URL)).toBe(true);
  expect(openURL).toHaveBeenCalledWith(CHAT_URL);
});

test('does not launch a URL that no app handles', async () => {
  canOpenURL.mockResolvedValue(false);
  expect(await expoLinks.openUrl(CHAT_URL)).toBe(false);
  expect(openURL).not.toHaveBeenCalled();
});

test('returns false when the system refuses to answer for the scheme', async () => {
  canOpenURL.mockRejectedValue(new Error('Add whatsapp to LSApplicationQueriesSchemes'));
  expect(await expoLinks.openUrl(CHAT_URL)).toBe(false);
});

test('returns false when the launch fails', async () => {
  openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
  expect(await expoLinks.openUrl(CHAT_URL)).toBe(false);
});

test('opens the system settings of the app', async () => {
  await expoLinks.openSystemSettings();
  expect(openSettings).toHaveBeenCalledTimes(1);
});
