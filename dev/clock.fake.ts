import type { Clock, Unsubscribe } from '../src/interfaces/Clock';

export interface FakeClock extends Clock {
  /** Runs each timer that falls due, in order, with the clock at its due time. */
  advanceTime(durationMs: number): void;
  /** Changes the time and runs no timer, as when timers stall or the user sets the clock. */
  setTime(timeMs: number): void;
}

interface Timer {
  callback(): void;
  dueMs: number;
  intervalMs: number | null;
}

const DEFAULT_START_TIME_MS = Date.parse('2026-11-07T14:00:00Z');

export function createFakeClock(startTimeMs = DEFAULT_START_TIME_MS): FakeClock {
  const timers = new Set<Timer>();
  let elapsedMs = 0;
  let originMs = startTimeMs;

  function addTimer(timer: Timer): Unsubscribe {
    timers.add(timer);
    return () => timers.delete(timer);
  }

  function findNextTimer(endMs: number): Timer | undefined {
    return [...timers].filter(timer => timer.dueMs <= endMs).sort((a, b) => a.dueMs - b.dueMs)[0];
  }

  return {
    getTimeMs: () => originMs + elapsedMs,
    startTimeout: (callback, delayMs) =>
      addTimer({ callback, dueMs: elapsedMs + Math.max(0, delayMs), intervalMs: null }),
    startInterval: (callback, intervalMs) =>
      addTimer({ callback, dueMs: elapsedMs + intervalMs, intervalMs }),
    advanceTime(durationMs) {
      const endMs = elapsedMs + durationMs;
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        elapsedMs = timer.dueMs;
        if (timer.intervalMs === null) {
          timers.delete(timer);
        } else {
          timer.dueMs += timer.intervalMs;
        }
        timer.callback();
      }
      elapsedMs = endMs;
    },
    setTime(timeMs) {
      originMs = timeMs - elapsedMs;
    },
  };
}
