import { router } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';

import type { Database } from '@/src/data/database';
import { hasAnyDraft, takeFormDrafts } from '@/src/data/repositories/formDrafts';
import { removeOrphanPhotos } from '@/src/data/repositories/photos';
import { useDatabase } from '@/src/providers/DatabaseProvider';
import { useServices } from '@/src/providers/ServicesContext';
import type { FileStore } from '@/src/services/fileStore';
import { setRecoveredDrafts } from '@/src/stores/recoveredDrafts';

import { isAnyDraftFormOpen } from './useFormDraft';

const useOrphanRemovalStore = create(() => ({ hasStarted: false }));

/** Runs once per process. Later, a file that no row names may belong to an open form or to a restore in progress. */
async function removeOrphanPhotosOnce(database: Database, files: FileStore): Promise<void> {
  if (useOrphanRemovalStore.getState().hasStarted) return;
  useOrphanRemovalStore.setState({ hasStarted: true });
  await removeOrphanPhotos(database, files);
}

async function reopenDraftForm(database: Database): Promise<void> {
  const drafts = await takeFormDrafts(database);
  if (!hasAnyDraft(drafts)) return;

  setRecoveredDrafts(drafts);
  // Android relaunches with the link that first opened the app, which may show an empty copy of the form.
  if (router.canDismiss()) router.dismissAll();
  // With both drafts, the expense form reopens the vendor form above itself.
  if (drafts.expense) router.push({ pathname: '/expense/form', params: { expenseId: drafts.expense.recordId } });
  else router.push({ pathname: '/vendors/form', params: { vendorId: drafts.vendor?.recordId } });
}

async function recoverPreviousProcess(database: Database, files: FileStore): Promise<void> {
  // In this order, because the stored drafts protect their photos. The next start repeats a step that fails.
  await Promise.allSettled([removeOrphanPhotosOnce(database, files)]);
  await Promise.allSettled([reopenDraftForm(database)]);
}

/** Removes the photo files that a killed process left behind, and reopens the form that it had open. */
export function useStartupRecovery(): void {
  const database = useDatabase();
  const { files } = useServices();

  useEffect(() => {
    // A link can mount the tabs a second time, above a form whose draft is not lost.
    if (!isAnyDraftFormOpen()) void recoverPreviousProcess(database, files);
  }, [database, files]);
}
