import { clamp } from './clamp';

export interface PixelSize {
  width: number;
  height: number;
}

/** Edges in pixels from a view's top left corner. */
export interface PixelRectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Corner {
  xEdge: 'left' | 'right';
  yEdge: 'top' | 'bottom';
}

/** Leaves room for a handle at each corner and the size label between two of them. */
const MIN_SIZE = { width: 120, height: 64 };

export function getRectangleSize({ left, top, right, bottom }: PixelRectangle): PixelSize {
  return { width: right - left, height: bottom - top };
}

/** The corner stays inside `limits` and never crosses the opposite one. */
export function moveCorner(
  rectangle: PixelRectangle,
  { xEdge, yEdge }: Corner,
  deltaX: number,
  deltaY: number,
  limits: PixelRectangle,
): PixelRectangle {
  const { left, top, right, bottom } = rectangle;
  const moved = {
    left: clamp(left + deltaX, limits.left, right - MIN_SIZE.width),
    right: clamp(right + deltaX, left + MIN_SIZE.width, limits.right),
    top: clamp(top + deltaY, limits.top, bottom - MIN_SIZE.height),
    bottom: clamp(bottom + deltaY, top + MIN_SIZE.height, limits.bottom),
  };
  return { ...rectangle, [xEdge]: moved[xEdge], [yEdge]: moved[yEdge] };
}
