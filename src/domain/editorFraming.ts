import { getBoundingBox } from '../utils/boundingBox';
import type { Coordinate } from '../utils/geodesy';
import { fitCamera, offsetCamera } from '../utils/mercator';
import { getRectangleSize, type PixelRectangle, type PixelSize } from '../utils/pixelRectangle';
import type { MapCamera } from './mapCamera';

/** Keeps the outermost handles whole. */
const HANDLE_MARGIN_PX = 12;
/** The column of map controls at the right, which the padding does not include. */
const CONTROL_COLUMN_WIDTH_PX = 48;

/**
 * The north-up camera that shows `coordinates` inside `uncoveredArea` of a view of `size`, at
 * `maxZoom` or further out. Null when the area is empty, as it can be during a rotation.
 */
export function fitEditorCamera(
  coordinates: readonly Coordinate[],
  maxZoom: number,
  size: PixelSize,
  uncoveredArea: PixelRectangle,
): MapCamera | null {
  const target =
    coordinates.length > 1
      ? { ...uncoveredArea, right: uncoveredArea.right - CONTROL_COLUMN_WIDTH_PX }
      : uncoveredArea;
  const { width, height } = getRectangleSize(target);
  const innerSize = { width: width - 2 * HANDLE_MARGIN_PX, height: height - 2 * HANDLE_MARGIN_PX };
  if (innerSize.width <= 0 || innerSize.height <= 0) {
    return null;
  }
  const { center, zoom } = fitCamera(getBoundingBox(coordinates), innerSize, maxZoom);
  return { ...offsetCamera({ center, zoom }, size, target), bearingDeg: 0 };
}
