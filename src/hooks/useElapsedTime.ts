import { formatElapsedTime, SECOND_MS } from '../utils/formatTime';
import { useAppStore } from './useAppStore';
import { useNowMs } from './useNowMs';

/** The recording's running time, without pauses. */
export function useElapsedTime(): string {
  const nowMs = useNowMs(SECOND_MS);
  const durationMs = useAppStore('recording', state => state.track?.durationMs ?? 0);
  const countedUntilMs = useAppStore('recording', state => state.countedUntilMs);
  return formatElapsedTime(durationMs + nowMs - (countedUntilMs ?? nowMs));
}
