import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

import type { ScreenPrivacy } from '../screenPrivacy';

export const expoScreenPrivacy: ScreenPrivacy = {
  setProtected: (isProtected) => (isProtected ? preventScreenCaptureAsync() : allowScreenCaptureAsync()),
};
