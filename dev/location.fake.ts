import type { Fix } from '../src/domain/fix';
import type { Clock } from '../src/interfaces/Clock';
import type {
  LocationError,
  LocationService,
  LocationWatchOptions,
} from '../src/interfaces/LocationService';
import type { Coordinate } from '../src/utils/geodesy';

export interface FakeLocation extends LocationService {
  /** By default the fix is from now and accurate to 5 m. Without permission it reaches no watcher. */
  emitFix(fix: Coordinate & Partial<Fix>): void;
  emitError(error: LocationError): void;
  getWatcherCount(): number;
  /** The interval that the first watcher asked for; null with no watcher. */
  getIntervalMs(): number | null;
}

export function createFakeLocation(clock: Clock, isPermitted: () => boolean): FakeLocation {
  const watchers = new Set<LocationWatchOptions>();
  return {
    watchPosition(watcher) {
      watchers.add(watcher);
      if (!isPermitted()) {
        queueMicrotask(() => watchers.has(watcher) && watcher.onError('permissionDenied'));
      }
      return () => watchers.delete(watcher);
    },
    emitFix(values) {
      const fix: Fix = {
        timeMs: clock.getTimeMs(),
        accuracyM: 5,
        elevationM: null,
        speedMps: null,
        courseDeg: null,
        ...values,
      };
      if (isPermitted()) {
        [...watchers].forEach(watcher => watcher.onFix(fix));
      }
    },
    emitError: error => [...watchers].forEach(watcher => watcher.onError(error)),
    getWatcherCount: () => watchers.size,
    getIntervalMs: () => [...watchers][0]?.intervalMs ?? null,
  };
}
