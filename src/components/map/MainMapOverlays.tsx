import type { ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { PointsOverlay } from './PointsOverlay';
import { PositionOverlay } from './PositionOverlay';

/** In drawing order, bottom first. */
export function MainMapOverlays(): ReactElement {
  const setSelection = useAppStore('map', state => state.setSelection);
  return (
    <>
      <PointsOverlay onPointPress={id => setSelection({ kind: 'point', id })} />
      <PositionOverlay />
    </>
  );
}
