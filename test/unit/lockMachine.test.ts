import {
  getNextLockState,
  type LockEnvironment,
  type LockEvent,
  type LockState,
  SYSTEM_UI_TIMEOUT_MS,
  TRANSITION_TIMEOUT_MS,
} from '@/src/stores/lockMachine';

/** A number moves the clock by that many milliseconds. */
type Step = LockEvent | 'systemUiClosed' | number;

function getStatusAfter(initialStatus: LockState['status'], steps: Step[]) {
  const environment: LockEnvironment = { now: 1_000_000, lifecycleState: 'active', isSystemUiOpen: false };
  let state: LockState = { status: initialStatus };
  for (const step of steps) {
    if (step === 'active' || step === 'inactive' || step === 'background') environment.lifecycleState = step;
    if (step === 'systemUiRequested') environment.isSystemUiOpen = true;

    if (step === 'systemUiClosed') environment.isSystemUiOpen = false;
    else if (typeof step === 'number') environment.now += step;
    else state = getNextLockState(state, step, environment);
  }
  return state.status;
}

type Case = [description: string, steps: Step[], expectedStatus: LockState['status']];

test.each<Case>([
  ['locks if the lock is on', ['enabled'], 'locked'],
  ['opens if the lock is off', ['disabled'], 'unlocked'],
])('a starting app %s', (_, steps, expectedStatus) => {
  expect(getStatusAfter('starting', steps)).toBe(expectedStatus);
});

test.each<Case>([
  ['stays open when the lock is turned on', ['enabled'], 'unlocked'],
  ['locks if the lock is turned on after the user has left', ['background', 'disabled', 'enabled'], 'locked'],
  ['locks as it leaves, before it returns', ['background'], 'locked'],
  ['is covered while inactive', ['inactive'], 'covered'],
  ['opens again after being inactive', ['inactive', 600_000, 'active'], 'unlocked'],
  ['locks when it leaves through the inactive state', ['inactive', 'background', 'active'], 'locked'],
])('an unlocked app %s', (_, steps, expectedStatus) => {
  expect(getStatusAfter('unlocked', steps)).toBe(expectedStatus);
});

test.each<Case>([
  ['covers the content', ['background'], 'covered'],
  ['does not lock at the timeout', ['background', SYSTEM_UI_TIMEOUT_MS, 'active'], 'unlocked'],
  ['locks after the timeout', ['background', SYSTEM_UI_TIMEOUT_MS + 1, 'active'], 'locked'],
  ['locks if the clock was set back', ['background', -1, 'active'], 'locked'],
  ['does not lock if its result precedes the return', ['background', 'systemUiClosed', 'active'], 'unlocked'],
  ['does not lock if it appears after its call resolved', ['systemUiClosed', 500, 'background', 'active'], 'unlocked'],
  ['does not lock on its second activity', ['background', 9000, 'active', 'background', 'active'], 'unlocked'],
  ['keeps its timeout on a repeated event', ['background', 100_000, 'background', 100_000, 'active'], 'locked'],
  ['keeps its timeout through the inactive state', ['background', 600_000, 'inactive', 'active'], 'locked'],
  ['does not exempt the next departure', ['background', 'active', 'systemUiClosed', 'background'], 'locked'],
  ['exempts nothing if it never appeared', ['systemUiClosed', TRANSITION_TIMEOUT_MS + 1, 'background'], 'locked'],
])('a system screen that the app opened %s', (_, steps, expectedStatus) => {
  expect(getStatusAfter('unlocked', ['systemUiRequested', ...steps])).toBe(expectedStatus);
});

test.each<Case>([
  ['opens on authentication', ['authenticated'], 'unlocked'],
  ['opens after Face ID has made it inactive', ['inactive', 'authenticated', 'active'], 'unlocked'],
  ['opens after a prompt that paused it', ['background', 'authenticated', 100, 'active'], 'unlocked'],
  ['stays locked if the user left during the check', ['background', 'authenticated', 10_000, 'active'], 'locked'],
  ['stays locked after being inactive', ['inactive', 'active'], 'locked'],
  ['stays locked after a system screen', ['systemUiRequested', 'background', 'active'], 'locked'],
])('a locked app %s', (_, steps, expectedStatus) => {
  expect(getStatusAfter('locked', steps)).toBe(expectedStatus);
});
