import type { CompassService } from '../src/interfaces/CompassService';

export interface FakeCompass extends CompassService {
  emitHeading(magneticHeadingDeg: number | null): void;
  getWatcherCount(): number;
}

export function createFakeCompass(): FakeCompass {
  const listeners = new Set<(magneticHeadingDeg: number | null) => void>();
  return {
    watchHeading(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitHeading: magneticHeadingDeg => listeners.forEach(listener => listener(magneticHeadingDeg)),
    getWatcherCount: () => listeners.size,
  };
}
