import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/src/providers/ServicesContext';

/** Calls `onActive` on mount if the app is active, and each time that it becomes active. */
export function useForegroundEffect(onActive: () => void): void {
  const { lifecycle } = useServices();
  const handleActive = useEffectEvent(onActive);

  useEffect(() => {
    if (lifecycle.getState() === 'active') handleActive();
    return lifecycle.subscribe((state) => {
      if (state === 'active') handleActive();
    });
  }, [lifecycle]);
}
