import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, LifecycleState } from '../appLifecycle';

/** iOS also reports `unknown`, while the app launches. */
function convertAppState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const expoLifecycle: AppLifecycle = {
  getState: () => convertAppState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(convertAppState(status)));
    return () => subscription.remove();
  },
};
