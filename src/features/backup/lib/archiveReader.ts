import JSZip from 'jszip';

import type { ByteRange, FileDirectory } from '@/src/services/fileStore';

import { type IndexEntry, readArchiveIndex } from './archiveIndex';
import { assertIntact, BackupError } from './backupError';
import { assertEntrySize, JSON_ENTRY_NAME, PHOTO_ENTRY_PREFIX } from './backupFormat';
import { updateCrc32 } from './bytes';
import { consumeZipStream } from './zipStream';

type HandleChunk = (chunk: Uint8Array) => Promise<void>;

export interface ArchiveEntry {
  name: string;
  size: number;
  /** Passes the content to `handleChunk` piece by piece, and rejects if its size or CRC-32 is wrong. */
  unpack(handleChunk: HandleChunk): Promise<void>;
}

export interface Archive {
  jsonEntry: ArchiveEntry;
  /** Every other file, in the order in which it is cheapest to unpack. The names are not validated yet. */
  photoEntries: ArchiveEntry[];
}

async function parseVolume(bytes: Uint8Array): Promise<JSZip> {
  try {
    return await JSZip.loadAsync(bytes);
  } catch (error) {
    throw new BackupError('damaged', String(error));
  }
}

/** jszip's own `checkCRC32` unpacks a whole volume with no size limit or pause, so the checksum is computed here. */
async function unpackEntry(zip: JSZip, { name, size, crc32 }: IndexEntry, handleChunk: HandleChunk): Promise<void> {
  const zipObject = zip.file(name);
  assertIntact(zipObject, `expected a local header for name=${name}`);
  let unpackedSize = 0;
  let checksum = 0;
  await consumeZipStream(zipObject.internalStream('uint8array'), async (chunk) => {
    unpackedSize += chunk.length;
    assertIntact(unpackedSize <= size, `${name} exceeds its declared size=${size}`);
    checksum = updateCrc32(checksum, chunk);
    await handleChunk(chunk);
  });
  assertIntact(checksum === crc32, `CRC-32 of ${name} must be ${crc32}, received ${checksum}`);
}

/** Opens a backup file and checks its declared sizes. Only the volume of the entry last unpacked is in memory. */
export async function openArchive(directory: FileDirectory, fileName: string): Promise<Archive> {
  const readRange = (range: ByteRange): Promise<Uint8Array> => directory.read(fileName, range);
  const fileSize = await directory.getSize(fileName);
  if (fileSize === null) throw new Error(`fileName=${fileName} must exist`);
  const index = await readArchiveIndex(readRange, fileSize);

  let loaded: { volume: ByteRange; zip: JSZip } | undefined;
  const entries = index.map((entry): ArchiveEntry => ({
    name: entry.name,
    size: entry.size,
    async unpack(handleChunk) {
      const { volume } = entry;
      if (loaded?.volume !== volume) loaded = { volume, zip: await parseVolume(await readRange(volume)) };
      await unpackEntry(loaded.zip, entry, handleChunk);
    },
  }));

  const jsonEntry = entries.find((entry) => entry.name === JSON_ENTRY_NAME);
  assertIntact(jsonEntry, `expected an entry named ${JSON_ENTRY_NAME}`);
  entries.forEach(assertEntrySize);
  // An archive that another tool has repacked lists the photo directory too.
  const photoEntries = entries.filter((entry) => entry !== jsonEntry && entry.name !== PHOTO_ENTRY_PREFIX);
  return { jsonEntry, photoEntries };
}
