import { AppState } from 'react-native';
import type { AppStateService } from '../interfaces/AppStateService';

/** iOS reports `inactive` under a system prompt or the control center, where the app is still visible. */
export const appState: AppStateService = {
  isForeground: () => AppState.currentState !== 'background',
  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
