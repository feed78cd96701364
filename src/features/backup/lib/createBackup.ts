import type { Database } from '@/src/data/database';
import { countRecords, readSnapshot } from '@/src/data/repositories/backups';
import type { FileDirectory } from '@/src/services/fileStore';
import type { Services } from '@/src/services/services';
import { convertToIsoDate } from '@/src/shared/lib/isoDate';

import { groupIntoVolumes, type SourceEntry, writeArchive } from './archiveWriter';
import { assertEntrySize, JSON_ENTRY_NAME, PHOTO_ENTRY_PREFIX, sumSizes, VOLUME_CAPACITY } from './backupFormat';
import { runWithFreeSpace } from './freeSpace';
import { serializeBooks } from './jsonWriter';
import { type AdvanceProgress, createProgressCounter, type ReportProgress, splitProgress } from './progress';

export interface CreatedBackup {
  /** A file in the temporary directory. */
  fileName: string;
  size: number;
  createdAt: string;
  revision: number;
  /** Photos whose files are empty or no longer exist. The backup holds their records without them. */
  missingPhotoCount: number;
}

/** For the progress display: packing one photo takes about as long as reading this many rows. */
const PHOTO_WEIGHT = 500;
/** For the free space check: `backup.json` compresses to about a third of its size. */
const MAX_EXPECTED_JSON_RATIO = 0.5;

async function findPhotos(
  photos: FileDirectory,
  paths: string[],
  advanceProgress: AdvanceProgress,
): Promise<{ photoEntries: SourceEntry[]; missingPaths: Set<string> }> {
  const photoEntries: SourceEntry[] = [];
  const missingPaths = new Set<string>();
  for (const path of paths) {
    const size = await photos.getSize(path);
    const name = PHOTO_ENTRY_PREFIX + path;
    // A power cut just after a photo is saved can leave its file empty.
    if (size === null || size === 0) missingPaths.add(path);
    else photoEntries.push({ name, size, compression: 'STORE', readBytes: () => photos.read(path) });
    await advanceProgress(1);
  }
  photoEntries.forEach(assertEntrySize);
  return { photoEntries, missingPaths };
}

/** Writes the books and their photos to one file. The file gets a backup's name only once it is complete. */
export async function createBackup(
  database: Database,
  { files, clock, cryptography }: Pick<Services, 'files' | 'clock' | 'cryptography'>,
  reportProgress: ReportProgress,
  volumeCapacity = VOLUME_CAPACITY,
): Promise<CreatedBackup> {
  const currentTime = clock.getCurrentTime();
  const createdAt = currentTime.toISOString();
  const counts = await countRecords(database);
  const readCount = counts.entries + counts.expenses + counts.photos;
  const [reportReading, reportPacking] = splitProgress(
    reportProgress,
    readCount,
    readCount + counts.photos * PHOTO_WEIGHT,
  );

  const { json, photoEntries, missingPaths, revision } = await readSnapshot(database, async (snapshot) => {
    const advanceProgress = createProgressCounter(reportReading, readCount);
    const photos = await findPhotos(files.photos, snapshot.photoPaths, advanceProgress);
    const bytes = await serializeBooks(snapshot, { createdAt, missingPaths: photos.missingPaths }, advanceProgress);
    return { ...photos, json: bytes, revision: snapshot.revision };
  });
  const jsonEntry: SourceEntry = {
    name: JSON_ENTRY_NAME,
    size: json.length,
    compression: 'DEFLATE',
    readBytes: async () => json,
  };
  const volumes = groupIntoVolumes([...photoEntries, jsonEntry], volumeCapacity);
  const expectedSize = sumSizes(photoEntries) + json.length * MAX_EXPECTED_JSON_RATIO;

  const target = { directory: files.temporary, fileName: `${cryptography.createUuid()}.partial` };
  const fileName = `Sarjam-${convertToIsoDate(currentTime)}.sarjam`;
  try {
    const size = await runWithFreeSpace(files, expectedSize, () => writeArchive(target, volumes, reportPacking));
    await reportProgress(1);
    await files.temporary.rename(target.fileName, fileName);
    return { fileName, size, createdAt, revision, missingPhotoCount: missingPaths.size };
  } catch (error) {
    // If this deletion fails too, start-up empties the directory.
    await Promise.allSettled([files.temporary.delete(target.fileName)]);
    throw error;
  }
}
