import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { MapCamera } from '../domain/mapCamera';
import type { MapHandle } from '../interfaces/MapRenderer';
import { clampBox } from '../utils/boundingBox';
import type { BoundingBox } from '../utils/geodesy';
import {
  fitCamera,
  getPixelDistance,
  getVisibleBounds,
  offsetCamera,
  projectBox,
  type NorthUpCamera,
} from '../utils/mercator';
import { getRectangleSize, type PixelRectangle, type PixelSize } from '../utils/pixelRectangle';
import { useStores } from './useAppStore';
import { JUMP_OPTIONS, useMapLayout, type MapLayout } from './useMapLayout';

/** The rectangle then spans about six miles: a day's hunt. */
const DEFAULT_ZOOM = 11;
const MAX_FIT_ZOOM = 13;
const MAX_VERTICAL_INSET_PX = 60;
const HORIZONTAL_INSET_PX = 20;

/** The area that the user chose, and its rectangle in the layout of `limits`. */
interface Selection {
  bbox: BoundingBox;
  rectangle: PixelRectangle;
  limits: PixelRectangle;
}

interface ChartFraming extends Pick<MapLayout, 'setPadding' | 'setSize'> {
  mapRef: RefObject<MapHandle | null>;
  initialCamera: MapCamera;
  rectangle: PixelRectangle;
  /** The part of the map that nothing covers. */
  limits: PixelRectangle;
  /** The ground inside `rectangle`. */
  bbox: BoundingBox;
  setCamera(camera: MapCamera): void;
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

/** Null when `limits` is empty: during a rotation the old padding can exceed the new size. */
function fitBox(
  bbox: BoundingBox,
  size: PixelSize,
  limits: PixelRectangle,
  maxZoom?: number,
): NorthUpCamera | null {
  const target = getDefaultRectangle(limits);
  const targetSize = getRectangleSize(target);
  return targetSize.width > 0 && targetSize.height > 0
    ? offsetCamera(fitCamera(bbox, targetSize, maxZoom), size, target)
    : null;
}

function getRectangle(
  selection: Selection | null,
  size: PixelSize,
  limits: PixelRectangle,
): PixelRectangle {
  if (selection?.limits === limits) {
    return selection.rectangle;
  }
  const camera = selection && fitBox(selection.bbox, size, limits);
  return camera ? projectBox(camera, size, selection.bbox) : getDefaultRectangle(limits);
}

function isSameCamera(a: NorthUpCamera, b: NorthUpCamera): boolean {
  return Math.abs(a.zoom - b.zoom) < 0.01 && getPixelDistance(a.center, b.center, a.zoom) < 1;
}

/**
 * A rectangle fixed to the screen over a north-up map. It first frames `initialBox`, or the main
 * map's center. Once the user adjusts the area, a change of layout fits the rectangle to that area.
 */
export function useChartFraming(initialBox?: BoundingBox): ChartFraming {
  const { map } = useStores();
  const mapRef = useRef<MapHandle>(null);
  const [initialCamera] = useState(() => {
    const { center, zoom } = map.getState().camera;
    return { center, zoom: Math.min(zoom, DEFAULT_ZOOM), bearingDeg: 0 };
  });
  const [camera, setCamera] = useState(initialCamera);
  const { size, uncoveredArea: limits, setSize, setPadding } = useMapLayout();
  const [selection, setSelection] = useState<Selection | null>(null);
  // The last reported camera, and the jumps requested since. Any other report is a gesture.
  const expectedCameras = useRef<NorthUpCamera[]>([initialCamera]);
  const rectangle = getRectangle(selection, size, limits);
  const getBox = (forCamera: NorthUpCamera, forRectangle: PixelRectangle): BoundingBox =>
    clampBox(getVisibleBounds(forCamera, size, forRectangle));
  const bbox = selection?.bbox ?? getBox(camera, rectangle);

  function selectArea(forCamera: NorthUpCamera, forRectangle: PixelRectangle): void {
    setSelection({ bbox: getBox(forCamera, forRectangle), rectangle: forRectangle, limits });
  }

  function jumpTo(target: NorthUpCamera): void {
    expectedCameras.current.push(target);
    mapRef.current?.moveCamera(target, JUMP_OPTIONS);
  }

  const frameArea = useEffectEvent(() => {
    const box = selection?.bbox ?? initialBox;
    const target = box
      ? fitBox(box, size, limits, selection ? undefined : MAX_FIT_ZOOM)
      : offsetCamera(initialCamera, size, rectangle);
    if (target) {
      jumpTo(target);
    }
  });
  useEffect(() => frameArea(), [initialBox, limits]);

  return {
    mapRef,
    initialCamera,
    rectangle,
    limits,
    bbox,
    setSize,
    setPadding,
    setCamera(nextCamera) {
      const index = expectedCameras.current.findIndex(other => isSameCamera(other, nextCamera));
      expectedCameras.current = index < 0 ? [nextCamera] : expectedCameras.current.slice(index);
      if (index < 0) {
        selectArea(nextCamera, rectangle);
      }
      setCamera(nextCamera);
    },
    setRectangle(nextRectangle) {
      selectArea(camera, nextRectangle);
    },
    zoomBy(zoomDelta) {
      const zoomed = { center: fitCamera(bbox, size).center, zoom: camera.zoom + zoomDelta };
      const target = offsetCamera(zoomed, size, rectangle);
      selectArea(target, rectangle);
      jumpTo(target);
    },
  };
}
