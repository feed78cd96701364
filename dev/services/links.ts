import type { Links } from '@/src/services/links';

import { isSimulated } from '../simulation';

/** Says what a phone would open. The sample's numbers are invented, so nothing is really opened. */
export const browserLinks: Links = {
  async openUrl(url) {
    if (isSimulated('whatsAppMissing')) return false;
    window.alert(`A phone would open ${url}`);
    return true;
  },
  openSystemSettings: async () => window.alert('A phone would open its system settings.'),
};
