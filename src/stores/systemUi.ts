import { create } from 'zustand';

import { isContentHidden, runWhenUnlocked } from './lock';

const useSystemUiStore = create(() => ({ openCount: 0 }));

/** Returns true while a system screen that the app itself opened is showing. */
export function isSystemUiOpen(): boolean {
  return useSystemUiStore.getState().openCount > 0;
}

/** Calls `listener` each time that the app asks for a system screen. Returns the unsubscribe function. */
export function subscribeToSystemUiRequests(listener: () => void): () => void {
  return useSystemUiStore.subscribe((state, previousState) => {
    if (state.openCount > previousState.openCount) listener();
  });
}

/**
 * Runs an operation that opens a camera, picker, share sheet, print dialog or permission dialog.
 * Android reports each as a move to the background, which would otherwise lock the app.
 */
export async function trackSystemUi<Result>(operation: () => Promise<Result>): Promise<Result> {
  // A PDF or a backup can become ready under the lock, and its share sheet would open above it.
  if (isContentHidden()) await new Promise<void>((resolve) => runWhenUnlocked(resolve));
  useSystemUiStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  try {
    return await operation();
  } finally {
    useSystemUiStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
  }
}
