import { del, get, set } from 'idb-keyval';

import type { AuthenticationPrompt, Biometrics } from '@/src/services/biometrics';
import type { SecureStore } from '@/src/services/secureStore';
import type { Services } from '@/src/services/services';
import { createFakeScreenPrivacy } from '@/test/fakes/lockServices';

import { isSimulated } from '../simulation';

/** The browser's dialog stops rendering, so the screen under it is given time to paint. */
const PROMPT_DELAY_MS = 150;

async function showPrompt({ title, cancelLabel }: AuthenticationPrompt): Promise<boolean> {
  await new Promise((resolve) => setTimeout(resolve, PROMPT_DELAY_MS));
  return window.confirm(`${title}\n\nOK: the simulated phone recognizes you.\nCancel: ${cancelLabel}`);
}

const biometrics: Biometrics = {
  getEnrolledKind: async () => (isSimulated('biometricsEnrolled') ? 'fingerprint' : null),
  confirmBiometrics: async (prompt) => isSimulated('biometricsEnrolled') && showPrompt(prompt),
  confirmScreenLock: async (prompt) => ((await showPrompt(prompt)) ? 'confirmed' : 'failed'),
};

const secureStore: SecureStore = {
  getItem: async (key) => (isSimulated('secureStoreReset') ? null : ((await get<string>(key)) ?? null)),
  setItem: (key, value) => set(key, value),
  deleteItem: (key) => del(key),
};

export function createBrowserLockServices(): Pick<Services, 'biometrics' | 'screenPrivacy' | 'secureStore'> {
  return { biometrics, screenPrivacy: createFakeScreenPrivacy(), secureStore };
}
