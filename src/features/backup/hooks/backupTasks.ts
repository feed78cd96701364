import type { Database } from '@/src/data/database';
import { recordBackup } from '@/src/data/repositories/backups';
import { BINARY_MIME_TYPE } from '@/src/services/documents';
import type { Services } from '@/src/services/services';
import { deleteLastSharedFileIfSpaceIsLow } from '@/src/services/sharedFileRetention';
import { trackSystemUi } from '@/src/stores/systemUi';

import { createBackup, type CreatedBackup } from '../lib/createBackup';
import { assertFreeSpace, runWithFreeSpace } from '../lib/freeSpace';
import { inspectBackup, type InspectedBackup } from '../lib/inspectBackup';
import { type ReportProgress, splitProgress } from '../lib/progress';
import { restoreBackup } from '../lib/restoreBackup';

export type TaskName = keyof typeof TASKS;
export type TaskStep = 'writing' | 'checking' | 'restoring';

export type TaskResult =
  { outcome: 'saved' | 'shared'; backup: CreatedBackup } | { outcome: 'restored'; backup: InspectedBackup };

export interface TaskContext {
  database: Database;
  services: Services;
  /** Shows the progress of `step`. The reporter rejects once the user has cancelled. */
  beginStep(step: TaskStep): ReportProgress;
  confirmSent(): Promise<boolean>;
  confirmRestore(backup: InspectedBackup): Promise<boolean>;
}

/** For the progress display: writing a backup takes about this many times as long as copying it. */
const WRITING_WEIGHT = 9;

async function saveToPhone({ database, services, beginStep }: TaskContext): Promise<TaskResult | null> {
  const { documents, files } = services;
  const directory = await trackSystemUi(() => documents.pickDirectory());
  if (!directory) return null;

  const [reportWriting, reportCopying] = splitProgress(beginStep('writing'), WRITING_WEIGHT, 1);
  const backup = await createBackup(database, services, reportWriting);
  try {
    await directory.saveFile(backup.fileName, reportCopying);
  } catch (error) {
    // The directory may be on a memory card, so the phone's free space only explains a failure afterwards.
    await assertFreeSpace(files, backup.size);
    throw error;
  } finally {
    await Promise.allSettled([files.temporary.delete(backup.fileName)]);
  }
  await recordBackup(database, backup);
  return { outcome: 'saved', backup };
}

async function shareBackup({ database, services, beginStep, confirmSent }: TaskContext): Promise<TaskResult | null> {
  const backup = await createBackup(database, services, beginStep('writing'));
  await trackSystemUi(() => services.sharing.shareFile(backup.fileName, BINARY_MIME_TYPE));
  // The share sheet resolves alike when it is cancelled, so only the user knows whether the file was sent.
  if (!(await confirmSent())) {
    await Promise.allSettled([deleteLastSharedFileIfSpaceIsLow(services)]);
    return null;
  }
  await recordBackup(database, backup);
  return { outcome: 'shared', backup };
}

async function restoreFromFile({
  database,
  services,
  beginStep,
  confirmRestore,
}: TaskContext): Promise<TaskResult | null> {
  const { cryptography, documents, files } = services;
  const pickedFile = await trackSystemUi(() => documents.pickFile());
  if (!pickedFile) return null;

  const reportChecking = beginStep('checking');
  const fileName = `${cryptography.createUuid()}.import`;
  try {
    await runWithFreeSpace(files, pickedFile.size ?? 0, () => pickedFile.importFile(fileName));
    const backup = await inspectBackup(files, fileName, reportChecking);
    if (!(await confirmRestore(backup))) return null;
    await restoreBackup(database, services, backup, beginStep('restoring'));
    return { outcome: 'restored', backup };
  } finally {
    await Promise.allSettled([files.temporary.delete(fileName)]);
  }
}

/** A task resolves to null if the user closes a picker or declines a confirmation. */
export const TASKS = { save: saveToPhone, share: shareBackup, restore: restoreFromFile };
