import { useAppStore } from './useAppStore';
import { useNowMs } from './useNowMs';

/** `useNowMs` on the server's clock, which deadlines are on. */
export function useServerNowMs(intervalMs: number): number {
  return useNowMs(intervalMs) - useAppStore('ownReturn', state => state.clockOffsetMs);
}
