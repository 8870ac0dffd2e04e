import type { AppStateService } from '../src/interfaces/AppStateService';
import { createListeners } from './listeners';

export interface FakeAppState extends AppStateService {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppState(): FakeAppState {
  const listeners = createListeners<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    watchForeground: listeners.add,
    setForeground(value) {
      isForeground = value;
      listeners.emit(value);
    },
  };
}
