import type { Clock } from '../src/interfaces/Clock';

interface ProcessClock extends Clock {
  /** From now on no timer runs, as when the app's process ends. */
  terminate(): void;
}

export function createProcessClock(clock: Clock): ProcessClock {
  let isTerminated = false;
  return {
    getTimeMs: () => clock.getTimeMs(),
    startTimeout: (callback, delayMs) =>
      clock.startTimeout(() => isTerminated || callback(), delayMs),
    startInterval(callback, intervalMs) {
      const stopInterval = clock.startInterval(
        () => (isTerminated ? stopInterval() : callback()),
        intervalMs,
      );
      return stopInterval;
    },
    terminate() {
      isTerminated = true;
    },
  };
}
