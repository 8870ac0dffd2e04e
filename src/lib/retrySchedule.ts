import { hasElapsed } from '../utils/hasElapsed';

const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 15_000;

export interface RetrySchedule {
  attemptCount: number;
  attemptedAtMs: number;
  delayMs: number;
}

/** Exponential backoff. The jitter keeps a whole camp from retrying in step after an outage. */
export function recordAttempt(previous: RetrySchedule | undefined, nowMs: number): RetrySchedule {
  const attemptCount = previous?.attemptCount ?? 0;
  const ceilingMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** attemptCount);
  return {
    attemptCount: attemptCount + 1,
    attemptedAtMs: nowMs,
    delayMs: ceilingMs * (0.5 + Math.random() / 2),
  };
}

export function isAttemptDue(schedule: RetrySchedule | undefined, nowMs: number): boolean {
  return !schedule || hasElapsed(schedule.delayMs, schedule.attemptedAtMs, nowMs);
}
