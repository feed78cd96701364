import { create } from 'zustand';

import { isContentHidden, waitUntilUnlocked } from './lock';

const useSystemUiStore = create<{ openRequests: symbol[] }>(() => ({ openRequests: [] }));

/** Returns true while a system screen that the app itself opened is showing. */
export function isSystemUiOpen(): boolean {
  return useSystemUiStore.getState().openRequests.length > 0;
}

export function clearSystemUiRequests(): void {
  useSystemUiStore.setState({ openRequests: [] });
}

/** Calls `listener` each time that the app asks for a system screen. Returns the unsubscribe function. */
export function subscribeToSystemUiRequests(listener: () => void): () => void {
  return useSystemUiStore.subscribe((state, previousState) => {
    if (state.openRequests.length > previousState.openRequests.length) listener();
  });
}

/**
 * Runs an operation that opens a camera, picker, share sheet, print dialog or permission dialog.
 * Android reports each as a move to the background, which would otherwise lock the app.
 */
export async function trackSystemUi<Result>(operation: () => Promise<Result>): Promise<Result> {
  // A PDF or a backup can become ready under the lock, and its share sheet would open above it.
  if (isContentHidden()) await waitUntilUnlocked();
  const request = Symbol();
  useSystemUiStore.setState(({ openRequests }) => ({ openRequests: [...openRequests, request] }));
  try {
    return await operation();
  } finally {
    useSystemUiStore.setState(({ openRequests }) => ({
      openRequests: openRequests.filter((other) => other !== request),
    }));
  }
}
