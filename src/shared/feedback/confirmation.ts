import type { ReactNode } from 'react';
import { create } from 'zustand';

import type { IconName } from '../ui/Icon';

export type ConfirmationChoice = 'confirm' | 'alternative' | 'cancel';

export interface ConfirmationRequest {
  icon: IconName;
  title: string;
  message: string;
  /** Shown between the message and the buttons. */
  details?: ReactNode;
  /** Names the action: "Delete account", never "OK". */
  confirmLabel: string;
  alternativeLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  /** Outlives the answer, so that the sheet keeps its content while it closes. */
  request: ConfirmationRequest | null;
  resolve: ((choice: ConfirmationChoice) => void) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ request: null, resolve: null }));

export function answerConfirmation(choice: ConfirmationChoice): void {
  useConfirmationStore.getState().resolve?.(choice);
  useConfirmationStore.setState({ resolve: null });
}

/** Shows the confirmation sheet. Closing it in any other way than by its buttons is `cancel`. */
export function requestConfirmation(request: ConfirmationRequest): Promise<ConfirmationChoice> {
  answerConfirmation('cancel');
  return new Promise((resolve) => useConfirmationStore.setState({ request, resolve }));
}

/** Asks before a deletion, and resolves to true if the user confirms. */
export async function confirmDeletion(
  request: Pick<ConfirmationRequest, 'title' | 'message' | 'confirmLabel'>,
): Promise<boolean> {
  return (await requestConfirmation({ ...request, icon: 'trash-can-outline', isDestructive: true })) === 'confirm';
}
