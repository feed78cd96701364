import type { Services } from '@/src/services/services';
import { updateLockState } from '@/src/stores/lock';
import type { LockEvent } from '@/src/stores/lockMachine';
import { isSystemUiOpen } from '@/src/stores/systemUi';

export function dispatchLockEvent(event: LockEvent, { clock, lifecycle }: Services): void {
  updateLockState(event, {
    now: clock.getCurrentTime().getTime(),
    lifecycleState: lifecycle.getState(),
    isSystemUiOpen: isSystemUiOpen(),
  });
}
