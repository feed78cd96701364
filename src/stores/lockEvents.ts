import type { Services } from '@/src/services/services';
import { updateLockState } from './lock';
import type { LockEvent } from './lockMachine';
import { isSystemUiOpen } from './systemUi';

export function dispatchLockEvent(event: LockEvent, { clock, lifecycle }: Services): void {
  updateLockState(event, {
    now: clock.getCurrentTime().getTime(),
    lifecycleState: lifecycle.getState(),
    isSystemUiOpen: isSystemUiOpen(),
  });
}
