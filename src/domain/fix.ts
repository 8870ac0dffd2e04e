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

/** A fix that is less accurate is shown on the map but not recorded. */
export const MAX_RECORDED_ACCURACY_M = 50;

export function isRecordable({ accuracyM }: Fix): boolean {
  return (accuracyM ?? 0) <= MAX_RECORDED_ACCURACY_M;
}
