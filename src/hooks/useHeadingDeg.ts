import { useAppStore } from './useAppStore';

/** Below this speed the GPS course is noise. */
const MIN_COURSE_SPEED_MPS = 0.7;

/** The direction that the user faces, from true north; null when unknown. */
export function useHeadingDeg(): number | null {
  return useAppStore('location', ({ fix }) =>
    fix && (fix.speedMps ?? 0) >= MIN_COURSE_SPEED_MPS ? fix.courseDeg : null,
  );
}
