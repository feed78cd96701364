import type { LifecycleState } from '@/src/services/appLifecycle';

/** How long the user may stay in a system screen that the app opened. */
export const SYSTEM_UI_TIMEOUT_MS = 120_000;

/** How long the system may take to switch between the app and one of its own screens. */
export const TRANSITION_TIMEOUT_MS = 2000;

/** Epoch milliseconds, with both ends included. */
interface TimeRange {
  start: number;
  end: number;
}

export type LockState =
  /** The lock setting has not been read. */
  | { status: 'starting' }
  /** A move to the background during `launchPeriod` is attributed to a system screen. */
  | { status: 'unlocked'; launchPeriod?: TimeRange }
  /** The content is hidden. It returns without a passcode, unless `gracePeriod` is set and has ended. */
  | { status: 'covered'; gracePeriod?: TimeRange }
  | { status: 'locked' };

export type LockEvent = LifecycleState | 'enabled' | 'disabled' | 'authenticated' | 'systemUiRequested';

export interface LockEnvironment {
  /** Epoch milliseconds. */
  now: number;
  lifecycleState: LifecycleState;
  isSystemUiOpen: boolean;
}

/** A clock that was set back gives a `time` before the start, which is outside the range. */
function includesTime(range: TimeRange | undefined, time: number): boolean {
  return range !== undefined && range.start <= time && time <= range.end;
}

/** The content is hidden when the app leaves, never when it returns, so that no frame of it shows on return. */
export function getNextLockState(state: LockState, event: LockEvent, environment: LockEnvironment): LockState {
  const { now, lifecycleState, isSystemUiOpen } = environment;
  const startPeriod = (duration: number): TimeRange => ({ start: now, end: now + duration });

  switch (event) {
    case 'enabled':
      return state.status === 'starting' || lifecycleState === 'background' ? { status: 'locked' } : state;

    case 'disabled':
      return { status: 'unlocked' };

    case 'authenticated':
      // Android delivers a prompt's result just before the app resumes. If it does not resume, the user has left.
      return lifecycleState === 'background'
        ? { status: 'covered', gracePeriod: startPeriod(TRANSITION_TIMEOUT_MS) }
        : { status: 'unlocked' };

    case 'systemUiRequested':
      // Android's print call resolves before its dialog moves the app to the background.
      return state.status === 'unlocked' ? { ...state, launchPeriod: startPeriod(TRANSITION_TIMEOUT_MS) } : state;

    case 'inactive':
      return state.status === 'unlocked' ? { status: 'covered' } : state;

    case 'background': {
      if (state.status === 'locked' || (state.status === 'covered' && state.gracePeriod)) return state;
      const isSystemUiLaunching = state.status === 'unlocked' && includesTime(state.launchPeriod, now);
      return isSystemUiOpen || isSystemUiLaunching
        ? { status: 'covered', gracePeriod: startPeriod(SYSTEM_UI_TIMEOUT_MS) }
        : { status: 'locked' };
    }

    case 'active':
      if (state.status !== 'covered') return state;
      return !state.gracePeriod || includesTime(state.gracePeriod, now) ? { status: 'unlocked' } : { status: 'locked' };
  }
}
