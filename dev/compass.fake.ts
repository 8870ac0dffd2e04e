import type { CompassService } from '../src/interfaces/CompassService';
import { createListeners } from './listeners';

export interface FakeCompass extends CompassService {
  emitHeading(magneticHeadingDeg: number | null): void;
  getWatcherCount(): number;
}

export function createFakeCompass(): FakeCompass {
  const listeners = createListeners<number | null>();
  return {
    watchHeading: listeners.add,
    emitHeading: listeners.emit,
    getWatcherCount: listeners.getCount,
  };
}
