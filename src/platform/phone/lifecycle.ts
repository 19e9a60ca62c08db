import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle } from '../device';

/** An `inactive` app is still on screen, under a system alert or Control Centre. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const lifecycle: AppLifecycle = {
  isInForeground: () => isForegroundState(AppState.currentState),

  subscribe(listener) {
    let isInForeground = lifecycle.isInForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      if (isForegroundState(state) === isInForeground) return;
      isInForeground = !isInForeground;
      listener(isInForeground);
    });
    return () => subscription.remove();
  },
};
