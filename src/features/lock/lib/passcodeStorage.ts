import { z } from 'zod/v3';

import type { SecureStore } from '@/src/services/secureStore';

import { type Attempts, NO_ATTEMPTS } from './attemptLimit';

// The salt and the hash share one item, so that an interrupted write cannot separate them.
export const CREDENTIAL_KEY = 'lock.credential';
const ATTEMPTS_KEY = 'lock.attempts';

const credentialSchema = z.object({ salt: z.string(), hash: z.string() });
const attemptsSchema = z.object({
  failedCount: z.number().int().safe(),
  lockUntil: z.number().int().safe().nullable(),
});

export type Credential = z.infer<typeof credentialSchema>;

/** Returns null for a missing or malformed item, and rejects if the store cannot be read. */
async function readItem<Item>(store: SecureStore, key: string, schema: z.ZodType<Item>): Promise<Item | null> {
  const json = await store.getItem(key);
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function readCredential(store: SecureStore): Promise<Credential | null> {
  return readItem(store, CREDENTIAL_KEY, credentialSchema);
}

export function writeCredential(store: SecureStore, credential: Credential): Promise<void> {
  return store.setItem(CREDENTIAL_KEY, JSON.stringify(credential));
}

export async function readAttempts(store: SecureStore): Promise<Attempts> {
  return (await readItem(store, ATTEMPTS_KEY, attemptsSchema)) ?? NO_ATTEMPTS;
}

export function writeAttempts(store: SecureStore, attempts: Attempts): Promise<void> {
  return store.setItem(ATTEMPTS_KEY, JSON.stringify(attempts));
}

/** Never rejects: a count that cannot be reset must not keep an authenticated user out. */
export async function resetAttempts(store: SecureStore): Promise<void> {
  await Promise.allSettled([writeAttempts(store, NO_ATTEMPTS)]);
}

/** Never rejects: an item that remains is not read while the lock is off, and is replaced when it is turned on. */
export async function deleteLockItems(store: SecureStore): Promise<void> {
  await Promise.allSettled([store.deleteItem(CREDENTIAL_KEY), store.deleteItem(ATTEMPTS_KEY)]);
}
