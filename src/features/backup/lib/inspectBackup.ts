import type { RecordCounts } from '@/src/data/repositories/backups';
import type { FileStore } from '@/src/services/fileStore';

import { type ArchiveEntry, openArchive } from './archiveReader';
import { assertIntact } from './backupError';
import { PHOTO_ENTRY_PREFIX, sumSizes } from './backupFormat';
import { BooksValidator } from './booksValidator';
import { type BackupHeader, parseBooks } from './jsonReader';
import { createProgressCounter, type ReportProgress, splitProgress } from './progress';

export interface InspectedBackup extends BackupHeader {
  /** A file in the temporary directory. */
  fileName: string;
  counts: RecordCounts;
}

/** For the progress display: a byte of `backup.json` takes about as long as this many bytes of a photo. */
export const JSON_BYTE_WEIGHT = 20;

export function getPhotoPath({ name }: ArchiveEntry): string {
  assertIntact(name.startsWith(PHOTO_ENTRY_PREFIX), `name=${name} must start with ${PHOTO_ENTRY_PREFIX}`);
  return name.slice(PHOTO_ENTRY_PREFIX.length);
}

/** Reads the whole file and checks every checksum, record, reference and photo name. It writes nothing. */
export async function inspectBackup(
  files: FileStore,
  fileName: string,
  reportProgress: ReportProgress,
): Promise<InspectedBackup> {
  const { jsonEntry, photoEntries } = await openArchive(files.temporary, fileName);
  const photoSize = sumSizes(photoEntries);
  const [reportRecords, reportPhotos] = splitProgress(reportProgress, jsonEntry.size * JSON_BYTE_WEIGHT, photoSize);

  const validator = new BooksValidator();
  const header = await parseBooks(jsonEntry, (records) => validator.addRecords(records), reportRecords);
  const counts = validator.completeValidation(photoEntries.map(getPhotoPath));

  const advanceProgress = createProgressCounter(reportPhotos, photoSize);
  for (const entry of photoEntries) await entry.unpack((chunk) => advanceProgress(chunk.length));
  return { ...header, fileName, counts };
}
