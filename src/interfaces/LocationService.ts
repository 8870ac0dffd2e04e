import type { Fix } from '../domain/fix';
import type { Unsubscribe } from './Clock';

export type LocationError = 'permissionDenied' | 'servicesOff' | 'unavailable';

export interface LocationWatchOptions {
  intervalMs: number;
  /** `fix.timeMs` is the receiver's own timestamp, not yet checked. */
  onFix(fix: Fix): void;
  onError(error: LocationError): void;
}

export interface LocationService {
  /** The platform applies only the first watcher's options, so the app keeps one. */
  watchPosition(options: LocationWatchOptions): Unsubscribe;
}
