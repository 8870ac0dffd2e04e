import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import type { MapCamera } from '../domain/mapCamera';
import type { EdgePadding, MapHandle } from '../interfaces/MapRenderer';
import { clampBox } from '../utils/boundingBox';
import type { BoundingBox } from '../utils/geodesy';
import { fitCamera, getVisibleBounds, offsetCamera } from '../utils/mercator';
import { getRectangleSize, type PixelRectangle, type PixelSize } from '../utils/pixelRectangle';
import { useStores } from './useAppStore';

/** The rectangle then spans about six miles: a day's hunt. */
const DEFAULT_ZOOM = 11;
const MAX_FIT_ZOOM = 13;
const MAX_VERTICAL_INSET_PX = 60;
const HORIZONTAL_INSET_PX = 20;
const NO_PADDING: EdgePadding = { top: 0, right: 0, bottom: 0, left: 0 };
const JUMP_OPTIONS = { padding: NO_PADDING, durationMs: 0 };

interface ChartFraming {
  mapRef: RefObject<MapHandle | null>;
  initialCamera: MapCamera;
  rectangle: PixelRectangle;
  /** The part of the map that nothing covers. */
  limits: PixelRectangle;
  /** The ground inside `rectangle`. */
  bbox: BoundingBox;
  markAdjusted(): void;
  setCamera(camera: MapCamera): void;
  setMapSize(size: PixelSize): void;
  setPadding(padding: EdgePadding): void;
  setRectangle(rectangle: PixelRectangle): void;
  /** Zooms about the middle of the rectangle. */
  zoomBy(zoomDelta: number): void;
}

function getDefaultRectangle(limits: PixelRectangle): PixelRectangle {
  const verticalInset = Math.min(MAX_VERTICAL_INSET_PX, getRectangleSize(limits).height / 6);
  return {
    left: limits.left + HORIZONTAL_INSET_PX,
    right: limits.right - HORIZONTAL_INSET_PX,
    top: limits.top + verticalInset,
    bottom: limits.bottom - verticalInset,
  };
}

/**
 * A rectangle fixed to the screen over a north-up map. It first frames `initialBox`, or the main
 * map's center. The camera never gets padding, so its center is always that of the whole view.
 */
export function useChartFraming(initialBox?: BoundingBox): ChartFraming {
  const { map } = useStores();
  const mapRef = useRef<MapHandle>(null);
  const [initialCamera] = useState(() => {
    const { center, zoom } = map.getState().camera;
    return { center, zoom: Math.min(zoom, DEFAULT_ZOOM), bearingDeg: 0 };
  });
  const [camera, setCamera] = useState(initialCamera);
  const [{ width, height }, setMapSize] = useState<PixelSize>(useWindowDimensions());
  const [padding, setPadding] = useState(NO_PADDING);
  const limits = useMemo(
    () => ({
      left: padding.left,
      top: padding.top,
      right: width - padding.right,
      bottom: height - padding.bottom,
    }),
    [height, padding, width],
  );
  // A rectangle dragged in another layout, such as before a rotation, no longer applies.
  const [dragged, setDragged] = useState<{ limits: PixelRectangle; rectangle: PixelRectangle }>();
  const rectangle = dragged?.limits === limits ? dragged.rectangle : getDefaultRectangle(limits);
  const getBox = (forCamera: MapCamera, forRectangle: PixelRectangle): BoundingBox =>
    clampBox(getVisibleBounds(forCamera, { width, height }, forRectangle));
  const bbox = getBox(camera, rectangle);
  // Set once the user adjusts the area, so that a change of layout frames their choice again.
  const chosenBox = useRef<BoundingBox>(null);

  useEffect(() => {
    const target = getDefaultRectangle(limits);
    const size = getRectangleSize(target);
    // During a rotation the old padding can exceed the new size, and no zoom fits that.
    if (size.width <= 0 || size.height <= 0) {
      return;
    }
    const box = chosenBox.current ?? initialBox;
    const fitted = box ? fitCamera(box, size) : initialCamera;
    const limited = { center: fitted.center, zoom: Math.min(fitted.zoom, MAX_FIT_ZOOM) };
    mapRef.current?.moveCamera(offsetCamera(limited, { width, height }, target), JUMP_OPTIONS);
  }, [height, initialBox, initialCamera, limits, width]);

  return {
    mapRef,
    initialCamera,
    rectangle,
    limits,
    bbox,
    setMapSize,
    setPadding,
    markAdjusted() {
      chosenBox.current = bbox;
    },
    setCamera(nextCamera) {
      chosenBox.current &&= getBox(nextCamera, rectangle);
      setCamera(nextCamera);
    },
    setRectangle(nextRectangle) {
      chosenBox.current = getBox(camera, nextRectangle);
      setDragged({ limits, rectangle: nextRectangle });
    },
    zoomBy(zoomDelta) {
      chosenBox.current = bbox;
      const zoomed = {
        center: fitCamera(bbox, { width, height }).center,
        zoom: camera.zoom + zoomDelta,
      };
      mapRef.current?.moveCamera(offsetCamera(zoomed, { width, height }, rectangle), JUMP_OPTIONS);
    },
  };
}
