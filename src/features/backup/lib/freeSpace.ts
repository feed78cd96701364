import type { FileStore } from '@/src/services/fileStore';

import { BackupError } from './backupError';
import { MEBIBYTE } from './backupFormat';

/** Left free, so that the database can still be written. */
const RESERVED_SIZE = 8 * MEBIBYTE;

export async function assertFreeSpace(files: FileStore, requiredSize: number): Promise<void> {
  const freeSpace = await files.getFreeSpace();
  if (freeSpace !== null && freeSpace < requiredSize + RESERVED_SIZE) {
    throw new BackupError('not_enough_space', `requiredSize=${requiredSize}, freeSpace=${freeSpace}`);
  }
}

/**
 * Runs an `operation` that writes about `requiredSize` bytes. Each system words a full disk differently, so a
 * failure counts as one if no space is left afterwards.
 */
export async function runWithFreeSpace<Result>(
  files: FileStore,
  requiredSize: number,
  operation: () => Promise<Result>,
): Promise<Result> {
  await assertFreeSpace(files, requiredSize);
  try {
    return await operation();
  } catch (error) {
    await assertFreeSpace(files, 0);
    throw error;
  }
}
