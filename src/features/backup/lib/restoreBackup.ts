import type { Database } from '@/src/data/database';
import { removeUnreferencedPhotos } from '@/src/data/repositories/photos';
import { type BooksRecords, type RecordSource, replaceBooks } from '@/src/data/repositories/snapshot';
import type { Services } from '@/src/services/services';

import { type ArchiveEntry, openArchive } from './archiveReader';
import { sumSizes } from './backupFormat';
import { concatenateBytes } from './bytes';
import { runWithFreeSpace } from './freeSpace';
import { getPhotoPath, type InspectedBackup, JSON_BYTE_WEIGHT } from './inspectBackup';
import { parseBooks } from './jsonReader';
import { type AdvanceProgress, createProgressCounter, type ReportProgress, splitProgress } from './progress';

/** Rows and indexes take about twice the size of their JSON, and the write-ahead log holds them once more. */
const DATABASE_BYTES_PER_JSON_BYTE = 4;

async function unpackPhoto(entry: ArchiveEntry, advanceProgress: AdvanceProgress): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await entry.unpack(async (chunk) => {
    chunks.push(chunk);
    await advanceProgress(chunk.length);
  });
  return concatenateBytes(chunks);
}

function replacePhotoPaths(records: BooksRecords, getStagedPath: (path: string) => string): BooksRecords {
  return {
    ...records,
    vendors: records.vendors.map((vendor) => ({
      ...vendor,
      photoPath: vendor.photoPath && getStagedPath(vendor.photoPath),
    })),
    receiptPhotos: records.receiptPhotos.map((receipt) => ({ ...receipt, path: getStagedPath(receipt.path) })),
  };
}

/**
 * Replaces the books with those of `backup`. Photos are staged under new names, so until the one transaction commits
 * the previous books are whole, and afterwards the new ones are. Start-up deletes the files that a kill leaves.
 */
export async function restoreBackup(
  database: Database,
  { files, cryptography }: Pick<Services, 'files' | 'cryptography'>,
  { fileName, createdAt, reportHeaderName }: InspectedBackup,
  reportProgress: ReportProgress,
): Promise<void> {
  const { jsonEntry, photoEntries } = await openArchive(files.temporary, fileName);
  const photoSize = sumSizes(photoEntries);
  const [reportPhotos, reportRecords] = splitProgress(reportProgress, photoSize, jsonEntry.size * JSON_BYTE_WEIGHT);

  const stagedPaths = new Map<string, string>();
  function getStagedPath(path: string): string {
    const stagedPath = stagedPaths.get(path) ?? `${cryptography.createUuid()}.jpg`;
    stagedPaths.set(path, stagedPath);
    return stagedPath;
  }

  const source: RecordSource = (insertRecords) =>
    parseBooks(jsonEntry, (records) => insertRecords(replacePhotoPaths(records, getStagedPath)), reportRecords);

  try {
    await runWithFreeSpace(files, photoSize + jsonEntry.size * DATABASE_BYTES_PER_JSON_BYTE, async () => {
      const advanceProgress = createProgressCounter(reportPhotos, photoSize);
      for (const entry of photoEntries) {
        await files.photos.write(getStagedPath(getPhotoPath(entry)), await unpackPhoto(entry, advanceProgress));
      }
      await replaceBooks(database, source, { reportHeaderName, lastBackupAt: createdAt, backupOutdatedAt: null });
    });
  } catch (error) {
    // A driver can report an error after COMMIT has taken effect, so the database decides which files are unused.
    await Promise.allSettled([removeUnreferencedPhotos(database, files, [...stagedPaths.values()])]);
    throw error;
  }
}
