import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import type { DeviceLocale } from '../deviceLocale';

export const expoLocale: DeviceLocale = {
  getLanguageCode: () => getLocales()[0].languageCode,
  getLayoutDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),
  async reloadWithDirection(direction) {
    // English needs both flags off, or a phone set to a right-to-left language stays mirrored.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
    await reloadAppAsync(`layout direction changed to ${direction}`);
  },
};
