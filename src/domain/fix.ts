import type { Coordinate } from '../utils/geodesy';

/** One GPS reading. A value that the receiver does not know is null. */
export interface Fix extends Coordinate {
  timeMs: number;
  accuracyM: number | null;
  elevationM: number | null;
  speedMps: number | null;
  courseDeg: number | null;
}

/** From this age on, a fix no longer counts as the current position. */
export const FIX_STALE_AFTER_MS = 30_000;
