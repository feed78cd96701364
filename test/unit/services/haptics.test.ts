import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { expoHaptics } from '@/src/services/expo/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test('plays a key press as the keyboard tap on Android, and as the selection tick on iOS', () => {
  const isAndroid = Platform.OS === 'android';
  expoHaptics.playFeedback('selection');
  expect(jest.mocked(performAndroidHapticsAsync).mock.calls).toEqual(isAndroid ? [['keyboard-tap']] : []);
  expect(selectionAsync).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});
