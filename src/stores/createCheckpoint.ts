import type { Checkpoint } from '../domain/gpsFile/checkpoint';
import type { Clock } from '../interfaces/Clock';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';

const TIME_SLICE_MS = 40;

/** Reports progress and yields once in each time slice. An error from `onProgress` ends the task. */
export function createCheckpoint(clock: Clock, onProgress: (progress: number) => void): Checkpoint {
  let sliceStartMs = clock.getTimeMs();
  return async progress => {
    if (clock.getTimeMs() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress(progress);
      await yieldToEventLoop();
      sliceStartMs = clock.getTimeMs();
    }
  };
}
