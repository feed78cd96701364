import JSZip from 'jszip';

import type { FileDirectory } from '@/src/services/fileStore';

import { formatVolumeComment, MEBIBYTE, sumSizes } from './backupFormat';
import { concatenateBytes } from './bytes';
import { type AdvanceProgress, createProgressCounter, type ReportProgress } from './progress';
import { consumeZipStream } from './zipStream';

export interface SourceEntry {
  name: string;
  size: number;
  compression: 'STORE' | 'DEFLATE';
  readBytes(): Promise<Uint8Array>;
}

interface ArchiveTarget {
  directory: FileDirectory;
  fileName: string;
}

const WRITE_BUFFER_SIZE = MEBIBYTE;
/** Compression runs in JavaScript, so the fastest level is used. */
const COMPRESSION_OPTIONS = { level: 1 };

/** Divides `entries`, in order, into volumes of at most `capacity` bytes. A larger entry gets a volume of its own. */
export function groupIntoVolumes(entries: SourceEntry[], capacity: number): SourceEntry[][] {
  const volumes: SourceEntry[][] = [];
  for (const entry of entries) {
    const volume = volumes.at(-1);
    if (volume && sumSizes(volume) + entry.size <= capacity) volume.push(entry);
    else volumes.push([entry]);
  }
  return volumes;
}

/** Appends one ZIP that starts at byte `offset` of the file, and returns the offset of its end. */
async function appendVolume(
  { directory, fileName }: ArchiveTarget,
  offset: number,
  entries: SourceEntry[],
  advanceProgress: AdvanceProgress,
): Promise<number> {
  const zip = new JSZip();
  for (const { name, compression, readBytes } of entries) {
    zip.file(name, await readBytes(), { compression, compressionOptions: COMPRESSION_OPTIONS, createFolders: false });
  }
  // Without `streamFiles` jszip emits nothing until a whole entry is compressed, so it could not be paused.
  const comment = formatVolumeComment(offset);
  const stream = zip.generateInternalStream({ type: 'uint8array', streamFiles: true, comment });

  const contentSize = sumSizes(entries);
  const bufferedChunks: Uint8Array[] = [];
  let endOffset = offset;
  let writtenOffset = offset;
  let reportedFraction = 0;

  async function flushChunks(): Promise<void> {
    await directory.append(fileName, concatenateBytes(bufferedChunks.splice(0)));
    writtenOffset = endOffset;
  }

  await consumeZipStream(stream, async (chunk, fraction) => {
    if (endOffset - writtenOffset >= WRITE_BUFFER_SIZE) await flushChunks();
    bufferedChunks.push(chunk);
    endOffset += chunk.length;
    if (fraction <= reportedFraction) return;
    await advanceProgress((fraction - reportedFraction) * contentSize);
    reportedFraction = fraction;
  });
  await flushChunks();
  return endOffset;
}

/** Writes `volumes` back to back, with one in memory at a time. Returns the size of the file. */
export async function writeArchive(
  target: ArchiveTarget,
  volumes: SourceEntry[][],
  reportProgress: ReportProgress,
): Promise<number> {
  const advanceProgress = createProgressCounter(reportProgress, sumSizes(volumes.flat()));
  let expectedSize = 0;
  for (const entries of volumes) expectedSize = await appendVolume(target, expectedSize, entries, advanceProgress);

  const size = await target.directory.getSize(target.fileName);
  if (size !== expectedSize) throw new Error(`size of ${target.fileName} must be ${expectedSize}, received ${size}`);
  return size;
}
