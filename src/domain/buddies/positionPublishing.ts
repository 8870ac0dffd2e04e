import { getDistanceM } from '../../utils/geodesy';
import { hasElapsed } from '../../utils/hasElapsed';
import type { Fix } from '../fix';

const MOVING_INTERVAL_MS = 15_000;
const STATIONARY_INTERVAL_MS = 60_000;
const MIN_MOVING_SPEED_MPS = 0.5;
const MIN_DISPLACEMENT_M = 10;

export interface Publication {
  fix: Fix;
  sentAtMs: number;
}

/** Many receivers report speed 0 during a slow stalk, so displacement beyond the GPS noise counts too. */
function isMoving(previous: Fix, current: Fix): boolean {
  const noiseM = Math.max(MIN_DISPLACEMENT_M, 1.5 * (current.accuracyM ?? 0));
  return (
    (current.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS || getDistanceM(previous, current) > noiseM
  );
}

export function isPublicationDue(last: Publication | null, fix: Fix, nowMs: number): boolean {
  if (last === null) {
    return true;
  }
  const intervalMs = isMoving(last.fix, fix) ? MOVING_INTERVAL_MS : STATIONARY_INTERVAL_MS;
  return hasElapsed(intervalMs, last.sentAtMs, nowMs);
}
