import { isNotNull, sql } from 'drizzle-orm';

import type { FileStore } from '@/src/services/fileStore';

import type { Database, Orm } from '../database';
import { receiptPhotos, vendors } from '../schema';
import { getDraftPhotoPaths, selectFormDrafts } from './formDrafts';

/** Returns the photo file names that vendors and receipts reference. */
export async function selectPhotoPaths(orm: Orm): Promise<string[]> {
  const rows = await orm
    .select({ path: sql<string>`${vendors.photoPath}` })
    .from(vendors)
    .where(isNotNull(vendors.photoPath))
    .unionAll(orm.select({ path: receiptPhotos.path }).from(receiptPhotos));
  return rows.map((row) => row.path);
}

async function selectReferencedPaths(orm: Orm): Promise<Set<string>> {
  return new Set([...(await selectPhotoPaths(orm)), ...getDraftPhotoPaths(await selectFormDrafts(orm))]);
}

/** Deletes each file of `paths` that no receipt, vendor or saved form draft names. */
export async function removeUnreferencedPhotos(database: Database, files: FileStore, paths: string[]): Promise<void> {
  if (paths.length === 0) return;
  const referencedPaths = await database.read(selectReferencedPaths);
  for (const path of paths) {
    if (!referencedPaths.has(path)) await files.photos.delete(path);
  }
}

/**
 * Deletes the files that a killed process left behind. The directory is listed first, so a photo that is attached
 * or staged during the removal is never a candidate. Call it before a form or a restore has written a file.
 */
export async function removeOrphanPhotos(database: Database, files: FileStore): Promise<void> {
  await removeUnreferencedPhotos(database, files, await files.photos.listFileNames());
}
