import type { Clock, Unsubscribe } from '../../interfaces/Clock';
import { watchFixes, type LocationStore } from '../locationStore';

const TICK_INTERVAL_MS = 1000;

/**
 * While running, calls `onTick` each second and at each fix: timers stall in the background, and
 * fixes stop under a roof. Returns the function that starts and stops it.
 */
export function createTicker(
  clock: Clock,
  location: LocationStore,
  onTick: () => void,
): (isRunning: boolean) => void {
  let subscriptions: Unsubscribe[] = [];
  return isRunning => {
    if (!isRunning) {
      subscriptions.forEach(unsubscribe => unsubscribe());
      subscriptions = [];
    } else if (subscriptions.length === 0) {
      subscriptions = [clock.startInterval(onTick, TICK_INTERVAL_MS), watchFixes(location, onTick)];
    }
  };
}
