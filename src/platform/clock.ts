import type { Clock } from '../interfaces/Clock';

export const clock: Clock = {
  getTimeMs: () => Date.now(),
  startTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  startInterval(callback, intervalMs) {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
  },
};
