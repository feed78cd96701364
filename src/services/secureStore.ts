/** The iOS keychain, which outlives an uninstall, or storage encrypted with an Android Keystore key. */
export interface SecureStore {
  /** Returns null if the item is missing or Android has lost its key. Rejects if the store cannot be read. */
  getItem(key: string): Promise<string | null>;
  /** Can resolve although nothing was written. */
  setItem(key: string, value: string): Promise<void>;
  /** Can resolve although the item remains. */
  deleteItem(key: string): Promise<void>;
}
