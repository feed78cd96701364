import type { LifecycleState } from '@/src/services/appLifecycle';

export function createFakeLifecycle() {
  const listeners = new Set<(state: LifecycleState) => void>();
  return {
    subscribe(listener: (state: LifecycleState) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitState: (state: LifecycleState) => [...listeners].forEach((listener) => listener(state)),
  };
}
