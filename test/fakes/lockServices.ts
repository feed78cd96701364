export function createFakeLockServices() {
  const items = new Map<string, string>();
  return {
    biometrics: { isEnrolled: async () => false },
    screenPrivacy: { setProtected: async () => {} },
    secureStore: {
      getItem: async (key: string) => items.get(key) ?? null,
      setItem: async (key: string, value: string) => void items.set(key, value),
      deleteItem: async (key: string) => void items.delete(key),
    },
  };
}
