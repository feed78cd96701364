import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { Database } from '@/src/data/database';
import {
  type DraftValues,
  type FormDraft,
  type FormDrafts,
  type FormName,
  getDraftPhotoPaths,
  saveFormDrafts,
} from '@/src/data/repositories/formDrafts';
import { useDatabase } from '@/src/providers/DatabaseProvider';
import { useServices } from '@/src/providers/ServicesContext';
import type { AppLifecycle } from '@/src/services/appLifecycle';
import type { FormActions } from '@/src/shared/forms/useFormActions';
import { clearRecoveredDraft, getRecoveredDraft } from '@/src/stores/recoveredDrafts';

/** One reader for each open form. A form with nothing to lose returns no draft. */
const draftReaders = new Set<() => FormDrafts>();

export function isAnyDraftFormOpen(): boolean {
  return draftReaders.size > 0;
}

/**
 * Drafts are stored only while the system may kill the app: in the background, or with a picker open. A form that
 * is then saved or discarded has no draft, so it can never come back as a duplicate.
 */
function synchronizeDrafts(database: Database, lifecycle: AppLifecycle): Promise<void> {
  const drafts = [...draftReaders].reduce<FormDrafts>((merged, readDraft) => ({ ...merged, ...readDraft() }), {});
  const isPickerOpen = Object.values(drafts).some((draft) => draft.isPickerOpen);
  return saveFormDrafts(database, lifecycle.getState() === 'active' && !isPickerOpen ? {} : drafts);
}

interface FormDraftOptions<Name extends FormName, Output> {
  formName: Name;
  recordId: string | undefined;
  form: UseFormReturn<DraftValues[Name], unknown, Output>;
  actions: FormActions;
}

export interface FormDraftControls {
  /** True if the form was recovered, and the app was killed while its picker was open. */
  wasPickerInterrupted: boolean;
  recoveredPhotoPaths: string[];
  /** Returns true once Android has destroyed the form's activity. Its draft and photos then belong to the next one. */
  isActivityDestroyed(): boolean;
  /** Stores the drafts of all open forms, runs `pickPhotos`, and clears them again. */
  runWithStoredDraft<Result>(pickPhotos: () => Promise<Result>): Promise<Result>;
}

/** Keeps a form's input when the system kills the app, and fills the form with it after the next start. */
export function useFormDraft<Name extends FormName, Output>({
  formName,
  recordId,
  form,
  actions,
}: FormDraftOptions<Name, Output>): FormDraftControls {
  const database = useDatabase();
  const { lifecycle } = useServices();
  const { getValues, reset, subscribe } = form;
  const isDirty = useRef(false);
  const isPickerOpen = useRef(false);
  const wasUnmountedInBackground = useRef(false);
  // After a failed write the stored draft is outdated, so the write is repeated when the form closes.
  const hasWriteFailed = useRef(false);
  const [recoveredDraft] = useState((): FormDraft<Name> | undefined => {
    const draft: FormDraft<Name> | undefined = getRecoveredDraft(formName);
    return draft?.recordId === recordId ? draft : undefined;
  });

  useEffect(
    () => subscribe({ formState: { isDirty: true }, callback: (state) => (isDirty.current = Boolean(state.isDirty)) }),
    [subscribe],
  );

  useEffect(() => {
    if (!recoveredDraft) return;
    clearRecoveredDraft(formName);
    reset(recoveredDraft.values, { keepDefaultValues: true });
  }, [formName, recoveredDraft, reset]);

  const readDraft = useEffectEvent((): FormDrafts => {
    const isBeingSaved = actions.isWriting || actions.isClosing();
    if (isBeingSaved || !(isDirty.current || isPickerOpen.current)) return {};
    return { [formName]: { recordId, isPickerOpen: isPickerOpen.current, values: getValues() } };
  });

  useEffect(() => {
    const readOwnDraft = (): FormDrafts => readDraft();
    function updateStoredDrafts(): void {
      synchronizeDrafts(database, lifecycle).catch(() => (hasWriteFailed.current = true));
    }

    draftReaders.add(readOwnDraft);
    const unsubscribe = lifecycle.subscribe(updateStoredDrafts);
    // Start-up has cleared the recovered draft, and the user may have left before this form mounted.
    if (lifecycle.getState() !== 'active') updateStoredDrafts();
    return () => {
      draftReaders.delete(readOwnDraft);
      unsubscribe();
      wasUnmountedInBackground.current = lifecycle.getState() === 'background';
      if (hasWriteFailed.current) void Promise.allSettled([synchronizeDrafts(database, lifecycle)]);
    };
  }, [database, lifecycle]);

  return {
    wasPickerInterrupted: recoveredDraft?.isPickerOpen ?? false,
    recoveredPhotoPaths: getDraftPhotoPaths({ [formName]: recoveredDraft }),
    isActivityDestroyed: () => wasUnmountedInBackground.current,
    runWithStoredDraft(pickPhotos) {
      isPickerOpen.current = true;
      return synchronizeDrafts(database, lifecycle)
        .then(pickPhotos)
        .finally(() => {
          isPickerOpen.current = false;
          if (wasUnmountedInBackground.current) return;
          return synchronizeDrafts(database, lifecycle).catch(() => (hasWriteFailed.current = true));
        });
    },
  };
}
