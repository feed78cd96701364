import type { LifecycleState } from '@/src/services/appLifecycle';

export function createFakeLifecycle() {
  const listeners = new Set<(state: LifecycleState) => void>();
  let currentState: LifecycleState = 'active';
  return {
    getState: () => currentState,
    subscribe(listener: (state: LifecycleState) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitState(state: LifecycleState) {
      currentState = state;
      [...listeners].forEach((listener) => listener(state));
    },
  };
}
