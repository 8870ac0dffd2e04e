import type { Unsubscribe } from './Clock';

export interface AppStateService {
  isForeground(): boolean;
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}
