import type { AuthenticationPrompt, BiometricKind, ScreenLockResult } from '@/src/services/biometrics';

function createFakeBiometrics() {
  const biometrics = {
    enrolledKind: null as BiometricKind | null,
    hasScreenLock: true,
    shownPrompts: [] as AuthenticationPrompt[],
    /** The user's response to a prompt. By default they cancel. */
    answerPrompt: async () => false,
    getEnrolledKind: async (): Promise<BiometricKind | null> => biometrics.enrolledKind,
    async confirmBiometrics(prompt: AuthenticationPrompt): Promise<boolean> {
      return biometrics.enrolledKind !== null && showPrompt(prompt);
    },
    async confirmScreenLock(prompt: AuthenticationPrompt): Promise<ScreenLockResult> {
      if (!biometrics.hasScreenLock) return 'notSet';
      return (await showPrompt(prompt)) ? 'confirmed' : 'failed';
    },
  };

  function showPrompt(prompt: AuthenticationPrompt): Promise<boolean> {
    biometrics.shownPrompts.push(prompt);
    return biometrics.answerPrompt();
  }

  return biometrics;
}

function createFakeSecureStore() {
  const store = {
    items: new Map<string, string>(),
    readCount: 0,
    isReadable: true,
    /** A `silent` failure resolves, as a failed Android write or iOS deletion does. */
    writeFailure: null as 'silent' | 'rejection' | null,
    async getItem(key: string): Promise<string | null> {
      store.readCount++;
      if (!store.isReadable) throw new Error(`injected read failure, key=${key}`);
      return store.items.get(key) ?? null;
    },
    setItem: (key: string, value: string) => applyWrite(key, () => store.items.set(key, value)),
    deleteItem: (key: string) => applyWrite(key, () => store.items.delete(key)),
  };

  async function applyWrite(key: string, write: () => unknown): Promise<void> {
    if (store.writeFailure === 'rejection') throw new Error(`injected write failure, key=${key}`);
    if (store.writeFailure === null) write();
  }

  return store;
}

export function createFakeScreenPrivacy() {
  const screenPrivacy = {
    isProtected: false,
    setProtected: (isProtected: boolean): void => void (screenPrivacy.isProtected = isProtected),
  };
  return screenPrivacy;
}

export function createFakeLockServices() {
  return {
    biometrics: createFakeBiometrics(),
    screenPrivacy: createFakeScreenPrivacy(),
    secureStore: createFakeSecureStore(),
  };
}
