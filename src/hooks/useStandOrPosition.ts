import { useMemo } from 'react';
import type { Coordinate } from '../utils/geodesy';
import { useAppStore } from './useAppStore';

/** The selected stand, or else the position. While `isNeeded` is false it is null, and a fix causes no render. */
export function useStandOrPosition(isNeeded: boolean): Coordinate | null {
  const selectedId = useAppStore('map', ({ selection }) =>
    selection?.kind === 'point' ? selection.id : null,
  );
  const points = useAppStore('points', state => state.points);
  const stand = useMemo(
    () =>
      isNeeded && selectedId
        ? points.find(({ id, category }) => id === selectedId && category === 'stand')
        : undefined,
    [isNeeded, points, selectedId],
  );
  const fix = useAppStore('location', state => (isNeeded && !stand ? state.fix : null));
  return stand ?? fix;
}
