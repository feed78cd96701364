import { canOpenURL, openSettings, openURL } from 'expo-linking';

import type { Links } from '../links';

export const expoLinks: Links = {
  async openUrl(url) {
    try {
      if (!(await canOpenURL(url))) return false;
      await openURL(url);
      return true;
    } catch {
      // Both calls reject when no installed app handles the scheme.
      return false;
    }
  },
  openSystemSettings: openSettings,
};
