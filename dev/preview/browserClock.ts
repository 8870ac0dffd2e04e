import type { Clock } from '../../src/interfaces/Clock';
import { createFakeClock } from '../clock.fake';

interface BrowserClock extends Clock {
  /** Runs the timers of the next `durationMs` at once, GPS fixes included. */
  skipTime(durationMs: number): void;
}

const TICK_INTERVAL_MS = 20;
/** A longer gap, as after the computer slept, moves the time and runs no backlog of timers. */
const MAX_TICK_MS = 60_000;

/** A clock that follows the real one, `state.clockOffsetMs` ahead of it. */
export function startBrowserClock(state: { clockOffsetMs: number }): BrowserClock {
  const getTargetTimeMs = (): number => Date.now() + state.clockOffsetMs;
  const clock = createFakeClock(getTargetTimeMs());

  setInterval(() => {
    const lagMs = getTargetTimeMs() - clock.getTimeMs();
    if (lagMs < 0 || lagMs > MAX_TICK_MS) {
      clock.setTime(getTargetTimeMs());
    } else {
      clock.advanceTime(lagMs);
    }
  }, TICK_INTERVAL_MS);

  return {
    ...clock,
    skipTime(durationMs) {
      state.clockOffsetMs += durationMs;
      clock.advanceTime(durationMs);
    },
  };
}
