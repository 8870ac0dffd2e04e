import { findNextShootingLightChange } from '../domain/daylight';
import { useAppStore } from './useAppStore';
import { useCoarsePosition } from './useCoarsePosition';
import { useNowMs } from './useNowMs';

const REFRESH_INTERVAL_MS = 15_000;

/** The next start or end of the hunter's shooting light; null without a position. */
export function useShootingLight(): {
  kind: 'start' | 'end';
  timeMs: number;
  remainingMs: number;
} | null {
  const position = useCoarsePosition();
  const offsets = useAppStore('settings', state => state.settings.shootingLightOffsets);
  const nowMs = useNowMs(REFRESH_INTERVAL_MS);
  const change = position && findNextShootingLightChange(position, nowMs, offsets);
  return change && { ...change, remainingMs: change.timeMs - nowMs };
}
