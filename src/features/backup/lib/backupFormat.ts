// The constants of the file format, which docs/backup-format.md defines.
import { BackupError } from './backupError';

export const MEBIBYTE = 1024 * 1024;

export const FORMAT_NAME = 'sarjam-backup';
export const FORMAT_VERSION = 1;

export const JSON_ENTRY_NAME = 'backup.json';
export const PHOTO_ENTRY_PREFIX = 'photos/';

/** The last line of `backup.json`, which closes the array and the object that its first line opens. */
export const JSON_CLOSING_LINE = ']}';

export const MAX_JSON_SIZE = 128 * MEBIBYTE;
export const MAX_PHOTO_SIZE = 16 * MEBIBYTE;
/** The unpacked size at which the writer starts another volume. Only a lone `backup.json` exceeds it. */
export const VOLUME_CAPACITY = 16 * MEBIBYTE;

/** Returns the ZIP comment of the volume that starts at byte `offset`. */
export function formatVolumeComment(offset: number): string {
  return offset === 0 ? '' : `offset=${String(offset).padStart(12, '0')}`;
}

/** The writer and the reader share this check, so that every backup that is written can be read. */
export function assertEntrySize({ name, size }: { name: string; size: number }): void {
  const maxSize = name === JSON_ENTRY_NAME ? MAX_JSON_SIZE : MAX_PHOTO_SIZE;
  if (size > maxSize)
    throw new BackupError('too_large', `size of ${name} must be at most ${maxSize}, received ${size}`);
}

export function sumSizes(entries: { size: number }[]): number {
  return entries.reduce((totalSize, entry) => totalSize + entry.size, 0);
}
