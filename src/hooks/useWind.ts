import type { WindDirection } from '../domain/point';
import { formatAge } from '../utils/formatTime';
import { useAppStore } from './useAppStore';
import { useNowMs } from './useNowMs';

const REFRESH_INTERVAL_MS = 10_000;

/** The entered wind with its formatted age. */
export function useWind(): { direction: WindDirection; age: string } | null {
  const wind = useAppStore('wind', state => state.wind);
  const nowMs = useNowMs(REFRESH_INTERVAL_MS);
  return wind && { direction: wind.direction, age: formatAge(nowMs - wind.enteredAt) };
}
