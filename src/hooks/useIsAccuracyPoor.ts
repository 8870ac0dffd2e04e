import { MAX_RECORDED_ACCURACY_M } from '../domain/fix';
import { useAppStore } from './useAppStore';

export function useIsAccuracyPoor(): boolean {
  return useAppStore('location', ({ fix }) => (fix?.accuracyM ?? 0) > MAX_RECORDED_ACCURACY_M);
}
