import { create } from 'zustand';

import { getNextLockState, type LockEnvironment, type LockEvent, type LockState } from './lockMachine';

export type LockStatus = LockState['status'];

const useLockStore = create<LockState>(() => ({ status: 'starting' }));

export function useLockStatus(): LockStatus {
  return useLockStore((state) => state.status);
}

export function getLockStatus(): LockStatus {
  return useLockStore.getState().status;
}

/** Returns true while the Lock screen or the privacy cover lies over the app. */
export function isContentHidden(): boolean {
  const status = getLockStatus();
  return status === 'locked' || status === 'covered';
}

export function updateLockState(event: LockEvent, environment: LockEnvironment): void {
  useLockStore.setState((state) => getNextLockState(state, event, environment), true);
}

export function resetLockState(): void {
  useLockStore.setState(useLockStore.getInitialState(), true);
}

/** Calls `callback` now, or after unlocking if the content is hidden. */
export function runWhenUnlocked(callback: () => void): void {
  if (!isContentHidden()) return callback();
  const unsubscribe = useLockStore.subscribe(({ status }) => {
    if (status !== 'unlocked') return;
    unsubscribe();
    callback();
  });
}

export function waitUntilUnlocked(): Promise<void> {
  return new Promise((resolve) => runWhenUnlocked(resolve));
}
