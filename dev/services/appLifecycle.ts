import type { AppLifecycle, LifecycleState } from '@/src/services/appLifecycle';
import { createFakeLifecycle } from '@/test/fakes/appLifecycle';

import { LIFECYCLE_EVENT_NAME } from '../simulation';

const lifecycle = createFakeLifecycle();

window.addEventListener(LIFECYCLE_EVENT_NAME, (event) =>
  lifecycle.emitState((event as CustomEvent<LifecycleState>).detail),
);
document.addEventListener('visibilitychange', () =>
  lifecycle.emitState(document.visibilityState === 'hidden' ? 'background' : 'active'),
);
// A change in the panel is like a return from the phone's settings.
window.addEventListener('storage', () => lifecycle.emitState(lifecycle.getState()));

/** The app is in the background while its browser tab is hidden, or when the panel says so. */
export const browserLifecycle: AppLifecycle = lifecycle;
