import { useEffect, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { useSettings } from '@/src/providers/BooksContext';
import { useServices } from '@/src/providers/ServicesContext';
import { getLockStatus, type LockStatus, resetLockState, useLockStatus } from '@/src/stores/lock';
import { dispatchLockEvent } from '@/src/stores/lockEvents';
import { clearSystemUiRequests, subscribeToSystemUiRequests } from '@/src/stores/systemUi';

/** Drives the lock's state machine from the setting and the app lifecycle, and returns the status to render. */
export function useAppLock(): LockStatus {
  const services = useServices();
  const { lockEnabled } = useSettings();
  const status = useLockStatus();

  // The store outlives the React tree when Android destroys the activity. The next tree must start locked.
  useLayoutEffect(() => {
    return () => resetLockState();
  }, []);
  // The camera call of a destroyed activity never settles, and would exempt every later departure from the lock.
  useLayoutEffect(() => {
    return () => clearSystemUiRequests();
  }, []);

  useLayoutEffect(() => {
    dispatchLockEvent(lockEnabled ? 'enabled' : 'disabled', services);
    if (!lockEnabled) return;
    return services.lifecycle.subscribe((lifecycleState) => {
      const wasLocked = getLockStatus() === 'locked';
      dispatchLockEvent(lifecycleState, services);
      if (!wasLocked && getLockStatus() === 'locked') Keyboard.dismiss();
    });
  }, [lockEnabled, services]);

  useEffect(() => subscribeToSystemUiRequests(() => dispatchLockEvent('systemUiRequested', services)), [services]);

  useEffect(() => {
    if (!lockEnabled) return;
    services.screenPrivacy.setProtected(true);
    return () => services.screenPrivacy.setProtected(false);
  }, [lockEnabled, services]);

  return lockEnabled ? status : 'unlocked';
}
