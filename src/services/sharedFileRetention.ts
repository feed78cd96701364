// No system reports when the receiving app has finished reading a shared file, so age and free space decide.
import type { FileStore } from './fileStore';
import type { Services } from './services';
import type { SharedFile } from './sharing';

type RetentionServices = Pick<Services, 'clock' | 'files' | 'sharing'>;

const HOUR_MS = 60 * 60 * 1000;
const RETENTION_MS = 24 * HOUR_MS;
const LOW_SPACE_RETENTION_MS = HOUR_MS;
const MIN_SPARE_SPACE = 500 * 1024 * 1024;

/** Returns true if another file of `size` bytes would leave less than `MIN_SPARE_SPACE` free. */
async function isSpaceLow(files: FileStore, { size }: SharedFile): Promise<boolean> {
  const freeSpace = await files.getFreeSpace();
  return freeSpace !== null && freeSpace - size < MIN_SPARE_SPACE;
}

export async function deleteExpiredSharedFiles({ clock, files, sharing }: RetentionServices): Promise<void> {
  for (const file of await sharing.listSharedFiles()) {
    // The absolute value also expires a file that was shared while the clock was set far ahead.
    const ageMs = Math.abs(clock.getCurrentTime().getTime() - file.sharedAt.getTime());
    const retentionMs = (await isSpaceLow(files, file)) ? LOW_SPACE_RETENTION_MS : RETENTION_MS;
    if (ageMs >= retentionMs) await file.delete();
  }
}

/** For a file that the user reports as not sent, which must not take the space that the next attempt needs. */
export async function deleteLastSharedFileIfSpaceIsLow({ files, sharing }: RetentionServices): Promise<void> {
  const file = (await sharing.listSharedFiles()).at(-1);
  if (file && (await isSpaceLow(files, file))) await file.delete();
}
