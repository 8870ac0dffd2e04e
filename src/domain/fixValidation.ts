import { DAY_MS, HOUR_MS } from '../utils/formatTime';
import { FIX_STALE_AFTER_MS, type Fix } from './fix';

/** GPS week numbers have 10 bits, so an old receiver's dates wrap every 1,024 weeks. */
const WEEK_ROLLOVER_MS = 1024 * 7 * DAY_MS;
/** A clock that was set by hand is off by at most a time zone. */
const MAX_CLOCK_ERROR_MS = 14 * HOUR_MS;
const CLOCK_ERROR_TOLERANCE_MS = 5000;

type FixValidator = (fix: Fix, nowMs: number) => Fix | null;

function hasValidCoordinate({ lat, lon }: Fix): boolean {
  // Receivers report (0, 0) before they have a solution.
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && !(lat === 0 && lon === 0);
}

/** The validator returns the fix dated on the device's clock, or null for an invalid or cached one. */
export function createFixValidator(): FixValidator {
  let previous: { timeMs: number; ageMs: number } | null = null;

  return (fix, nowMs) => {
    if (!hasValidCoordinate(fix)) {
      return null;
    }
    const rolloverCount = Math.round((nowMs - fix.timeMs) / WEEK_ROLLOVER_MS);
    const timeMs = fix.timeMs + rolloverCount * WEEK_ROLLOVER_MS;
    const ageMs = nowMs - timeMs;
    // Timestamps that advance at a constant offset are live fixes on a device whose clock is wrong.
    const hasConstantOffset =
      previous !== null &&
      timeMs > previous.timeMs &&
      Math.abs(ageMs - previous.ageMs) < CLOCK_ERROR_TOLERANCE_MS;
    previous = { timeMs, ageMs };

    if (Math.abs(ageMs) < FIX_STALE_AFTER_MS) {
      return { ...fix, timeMs: Math.min(timeMs, nowMs) };
    }
    return hasConstantOffset && Math.abs(ageMs) <= MAX_CLOCK_ERROR_MS
      ? { ...fix, timeMs: nowMs }
      : null;
  };
}
