import { useAppStore } from './useAppStore';

/** The direction that the user faces, from true north; null when unknown. */
export function useHeadingDeg(): number | null {
  return useAppStore('compass', state => state.headingDeg);
}
