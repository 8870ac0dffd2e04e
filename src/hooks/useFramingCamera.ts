import { useEffect, useRef, type RefObject } from 'react';
import { fitEditorCamera } from '../domain/editorFraming';
import type { MapHandle } from '../interfaces/MapRenderer';
import type { Coordinate } from '../utils/geodesy';
import { JUMP_OPTIONS, useMapLayout, type MapLayout } from './useMapLayout';

/** Further in, the most detailed raster tiles are enlarged. */
const MAX_FRAMING_ZOOM = 15;
/** Room for a pin above a coordinate. */
const TOP_MARGIN_PX = 32;
/** Room for a label below or beside a coordinate. */
const LABEL_MARGIN_PX = 20;

interface FramingCamera extends Pick<MapLayout, 'setPadding' | 'setSize'> {
  mapRef: RefObject<MapHandle | null>;
}

/** Fits a screen's own map to `coordinates` whenever its size or padding changes. */
export function useFramingCamera(coordinates: readonly Coordinate[]): FramingCamera {
  const mapRef = useRef<MapHandle>(null);
  const { size, uncoveredArea, setPadding, setSize } = useMapLayout();
  useEffect(() => {
    const { top, right, bottom, left } = uncoveredArea;
    const camera =
      coordinates.length > 0 &&
      fitEditorCamera(coordinates, MAX_FRAMING_ZOOM, size, {
        top: top + TOP_MARGIN_PX,
        right,
        bottom: bottom - LABEL_MARGIN_PX,
        left: left + LABEL_MARGIN_PX,
      });
    if (camera) {
      mapRef.current?.moveCamera(camera, JUMP_OPTIONS);
    }
  }, [coordinates, size, uncoveredArea]);
  return { mapRef, setPadding, setSize };
}
