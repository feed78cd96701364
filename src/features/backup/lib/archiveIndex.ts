// Reads the central directory of each volume. jszip exposes no sizes or checksums, and they are needed to refuse a
// file before anything is unpacked. Field offsets are those of the ZIP specification, sections 4.3.7 to 4.3.16.
import type { ByteRange } from '@/src/services/fileStore';

import { assertIntact, BackupError } from './backupError';
import {
  formatVolumeComment,
  JSON_ENTRY_NAME,
  MAX_JSON_SIZE,
  PHOTO_ENTRY_PREFIX,
  VOLUME_CAPACITY,
} from './backupFormat';

export interface IndexEntry {
  name: string;
  /** The declared size once unpacked. */
  size: number;
  crc32: number;
  volume: ByteRange;
}

type ReadRange = (range: ByteRange) => Promise<Uint8Array>;

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { length: 46, crc32: 16, size: 24, nameLength: 28, extraLength: 30, commentLength: 32 };
const END_RECORD = { signature: 0x06054b50, length: 22, directoryLength: 12, directoryOffset: 16 };

const COMMENT_LENGTH = formatVolumeComment(1).length;
const MIN_VOLUME_LENGTH = LOCAL_HEADER.length + DIRECTORY_HEADER.length + END_RECORD.length;
const MAX_VOLUME_LENGTH = MAX_JSON_SIZE + VOLUME_CAPACITY;

const createView = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const decodeText = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

/** The first entry tells another kind of file from a backup that has lost its end. */
async function hasBackupSignature(readRange: ReadRange, fileSize: number): Promise<boolean> {
  const length = LOCAL_HEADER.length + JSON_ENTRY_NAME.length;
  if (fileSize < length) return false;
  const bytes = await readRange({ offset: 0, length });
  const name = decodeText(bytes.subarray(LOCAL_HEADER.length));
  const isZip = createView(bytes).getUint32(0, true) === LOCAL_HEADER.signature;
  return isZip && (name === JSON_ENTRY_NAME || name.startsWith(PHOTO_ENTRY_PREFIX));
}

/** Locates the volume that ends at byte `endOffset`, and its central directory. */
async function locateVolume(
  readRange: ReadRange,
  endOffset: number,
): Promise<Record<'volume' | 'directory', ByteRange>> {
  assertIntact(endOffset >= MIN_VOLUME_LENGTH, `expected a whole volume before endOffset=${endOffset}`);
  const trailerLength = END_RECORD.length + COMMENT_LENGTH;
  const trailer = await readRange({ offset: endOffset - trailerLength, length: trailerLength });
  const comment = /^offset=(\d{12})$/.exec(decodeText(trailer.subarray(END_RECORD.length)));
  const endRecord = createView(comment ? trailer : trailer.subarray(COMMENT_LENGTH));

  const offset = Number(comment?.[1] ?? 0);
  const directory = {
    offset: offset + endRecord.getUint32(END_RECORD.directoryOffset, true),
    length: endRecord.getUint32(END_RECORD.directoryLength, true),
  };
  assertIntact(
    endRecord.getUint32(0, true) === END_RECORD.signature &&
      directory.offset + directory.length + endRecord.byteLength === endOffset,
    `expected the end of a volume at endOffset=${endOffset}`,
  );

  const length = endOffset - offset;
  if (length > MAX_VOLUME_LENGTH) {
    throw new BackupError('too_large', `volume length must be at most ${MAX_VOLUME_LENGTH}, received ${length}`);
  }
  return { volume: { offset, length }, directory };
}

function parseDirectory(bytes: Uint8Array, volume: ByteRange): IndexEntry[] {
  const entries: IndexEntry[] = [];
  let remainingBytes = bytes;
  while (remainingBytes.length >= DIRECTORY_HEADER.length) {
    const header = createView(remainingBytes);
    const nameEnd = DIRECTORY_HEADER.length + header.getUint16(DIRECTORY_HEADER.nameLength, true);
    const extraLength = header.getUint16(DIRECTORY_HEADER.extraLength, true);
    const commentLength = header.getUint16(DIRECTORY_HEADER.commentLength, true);
    entries.push({
      name: decodeText(remainingBytes.subarray(DIRECTORY_HEADER.length, nameEnd)),
      size: header.getUint32(DIRECTORY_HEADER.size, true),
      crc32: header.getInt32(DIRECTORY_HEADER.crc32, true),
      volume,
    });
    remainingBytes = remainingBytes.subarray(nameEnd + extraLength + commentLength);
  }
  return entries;
}

/** Returns the entries of all volumes, in file order. */
export async function readArchiveIndex(readRange: ReadRange, fileSize: number): Promise<IndexEntry[]> {
  if (!(await hasBackupSignature(readRange, fileSize))) {
    throw new BackupError('not_a_backup', `expected a ZIP that starts with ${JSON_ENTRY_NAME} or a photo`);
  }
  const entries: IndexEntry[] = [];
  let endOffset = fileSize;
  while (endOffset > 0) {
    const { volume, directory } = await locateVolume(readRange, endOffset);
    entries.unshift(...parseDirectory(await readRange(directory), volume));
    endOffset = volume.offset;
  }
  return entries;
}
