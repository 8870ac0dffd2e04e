import { MINUTE_MS, SECOND_MS } from '../../utils/formatTime';
import { getDistanceM } from '../../utils/geodesy';
import type { Fix } from '../fix';
import { isNetworkEstimate } from './arrival';

const WALKING_SPEED_MPS = 1.2;
const AVERAGING_WINDOW_MS = MINUTE_MS;
/** Over less time than this, displacement is mostly GPS noise. */
const MIN_DISPLACEMENT_SPAN_MS = 10 * SECOND_MS;

/** Returns the GPS fixes of the 60 seconds up to `fix`. */
export function appendRecentFix(recentFixes: readonly Fix[], fix: Fix): Fix[] {
  return [...recentFixes, fix].filter(candidate => {
    const ageMs = fix.timeMs - candidate.timeMs;
    return ageMs >= 0 && ageMs <= AVERAGING_WINDOW_MS && !isNetworkEstimate(candidate);
  });
}

/** The mean of the reported speeds; for a receiver that reports none, displacement over time. */
export function getAverageSpeedMps(recentFixes: readonly Fix[]): number {
  const speedsMps = recentFixes.flatMap(fix => fix.speedMps ?? []);
  if (speedsMps.length > 0) {
    return speedsMps.reduce((sum, speedMps) => sum + speedMps) / speedsMps.length;
  }
  const first = recentFixes[0];
  const last = recentFixes[recentFixes.length - 1];
  if (!first || !last || last.timeMs - first.timeMs < MIN_DISPLACEMENT_SPAN_MS) {
    return 0;
  }
  return getDistanceM(first, last) / ((last.timeMs - first.timeMs) / SECOND_MS);
}

export function getTravelTimeMs(distanceM: number, speedMps = WALKING_SPEED_MPS): number {
  return (distanceM / Math.max(speedMps, WALKING_SPEED_MPS)) * SECOND_MS;
}
