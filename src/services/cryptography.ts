export interface Cryptography {
  /** Returns a version 4 UUID from the system's secure random source. */
  createUuid(): string;
  /** Returns the SHA-256 digest of `text` in lower-case hexadecimal. */
  computeSha256(text: string): Promise<string>;
}
