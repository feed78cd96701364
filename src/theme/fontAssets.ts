import { fontFamilies } from './typography';

/** Metro asset ids, by font family. */
export const FONT_ASSETS: Record<(typeof fontFamilies)[keyof typeof fontFamilies], number> = {
  [fontFamilies.medium]: require('../../assets/fonts/Vazirmatn-Medium.ttf'),
  [fontFamilies.bold]: require('../../assets/fonts/Vazirmatn-Bold.ttf'),
  [fontFamilies.extraBold]: require('../../assets/fonts/Vazirmatn-ExtraBold.ttf'),
};
