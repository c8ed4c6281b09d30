import { AppState, type AppStateStatus } from 'react-native';

import type { AppVisibility } from '../services/visibility/appVisibility';

/** iOS is `inactive` while the app is still on screen under a system prompt or the Control Center. */
function isVisibleState(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}

export const appVisibility: AppVisibility = {
  isVisible: () => isVisibleState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(isVisibleState(state)));
    return () => subscription.remove();
  },
};
