import { useMemo } from 'react';
import type { Coordinate } from '../utils/geodesy';
import { useAppStore } from './useAppStore';

function roundDegrees(degrees: number | undefined): number | null {
  return degrees === undefined ? null : Math.round(degrees * 100) / 100;
}

/** The position to about 1 km, which is a few seconds of sunrise. Null when none is known. */
export function useCoarsePosition(): Coordinate | null {
  const lat = useAppStore('location', state => roundDegrees(state.fix?.lat));
  const lon = useAppStore('location', state => roundDegrees(state.fix?.lon));
  return useMemo(() => (lat === null || lon === null ? null : { lat, lon }), [lat, lon]);
}
