import { useCallback } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import type { Coordinate } from '../../utils/geodesy';
import { getPixelDistance, getPixelOffset, getPixelSize } from '../../utils/mercator';

/** The direction on screen in which a disc's text moves to clear the position dot. */
export type TextShift = 'up' | 'down';

/** The dot's radius plus half the size of the text. */
const OVERLAP_X_PX = 23;
const OVERLAP_Y_PX = 16;
/** Within this offset the text moves down, so that GPS noise does not flip it. */
const DEAD_ZONE_PX = 3;
/** The overlap, plus the offset of a cluster's count from its nearest member. */
const NEARBY_DISTANCE_PX = 44;

/** Rounded, so that a small change of the camera redraws no marker. */
export function useMarkerZoom(): number {
  return useAppStore('map', state => Math.round(state.camera.zoom * 10) / 10);
}

/**
 * Returns a function that gives the shift of the text at a coordinate, or undefined when the
 * position dot does not cover it. A fix causes a render only near one of `markers`, and only when
 * it moves to another pixel.
 */
export function useTextShift(
  markers: readonly Coordinate[],
): (textCenter: Coordinate) => TextShift | undefined {
  const zoom = useMarkerZoom();
  const isNearby = useAppStore(
    'location',
    ({ fix }) =>
      fix !== null &&
      markers.some(marker => getPixelDistance(marker, fix, zoom) < NEARBY_DISTANCE_PX),
  );
  const pixelDeg = 360 * getPixelSize(zoom);
  const roundToPixel = (degrees: number): number => Math.round(degrees / pixelDeg) * pixelDeg;
  const lat = useAppStore('location', ({ fix }) =>
    isNearby && fix ? roundToPixel(fix.lat) : null,
  );
  const lon = useAppStore('location', ({ fix }) =>
    isNearby && fix ? roundToPixel(fix.lon) : null,
  );
  const bearingDeg = useAppStore('map', state => (isNearby ? state.camera.bearingDeg : 0));
  return useCallback(
    textCenter => {
      if (lat === null || lon === null) {
        return undefined;
      }
      const { x, y } = getPixelOffset({ center: textCenter, zoom, bearingDeg }, { lat, lon });
      if (Math.abs(x) >= OVERLAP_X_PX || Math.abs(y) >= OVERLAP_Y_PX) {
        return undefined;
      }
      return y > DEAD_ZONE_PX ? 'up' : 'down';
    },
    [bearingDeg, lat, lon, zoom],
  );
}
