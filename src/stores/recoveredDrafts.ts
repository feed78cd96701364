import { create } from 'zustand';

import type { FormDrafts, FormName } from '@/src/data/repositories/formDrafts';

// Holds the drafts from start-up until their forms have opened.
const useRecoveredDraftStore = create<FormDrafts>(() => ({}));

export function setRecoveredDrafts(drafts: FormDrafts): void {
  useRecoveredDraftStore.setState(drafts, true);
}

export function getRecoveredDraft<Name extends FormName>(formName: Name): FormDrafts[Name] {
  return useRecoveredDraftStore.getState()[formName];
}

export function clearRecoveredDraft(formName: FormName): void {
  useRecoveredDraftStore.setState({ [formName]: undefined });
}
