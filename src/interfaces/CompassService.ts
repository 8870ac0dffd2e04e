import type { Unsubscribe } from './Clock';

export interface CompassService {
  /** Reports where the top of the screen points, from magnetic north; null when that is unknown. */
  watchHeading(listener: (magneticHeadingDeg: number | null) => void): Unsubscribe;
}
