import type { AppLifecycle, LifecycleState } from '@/src/services/appLifecycle';

import { LIFECYCLE_EVENT_NAME } from '../simulation';

export const browserLifecycle: AppLifecycle = {
  subscribe(listener) {
    const handleEvent = (event: Event): void => listener((event as CustomEvent<LifecycleState>).detail);
    window.addEventListener(LIFECYCLE_EVENT_NAME, handleEvent);
    return () => window.removeEventListener(LIFECYCLE_EVENT_NAME, handleEvent);
  },
};
