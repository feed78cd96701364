import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '../screenPrivacy';

const MAX_BLUR_INTENSITY = 1;

function applyProtection(isProtected: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isProtected ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : disableAppSwitcherProtectionAsync();
  }
  return isProtected ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}

export const expoScreenPrivacy: ScreenPrivacy = {
  // Android rejects once its activity is destroyed, when no window is left to protect.
  setProtected: (isProtected) => void Promise.allSettled([applyProtection(isProtected)]),
};
