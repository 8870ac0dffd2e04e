import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { EdgePadding } from '../interfaces/MapRenderer';
import type { PixelRectangle, PixelSize } from '../utils/pixelRectangle';

const NO_PADDING: EdgePadding = { top: 0, right: 0, bottom: 0, left: 0 };
/** Without padding, the center that a map reports is that of its whole view on every platform. */
export const JUMP_OPTIONS = { padding: NO_PADDING, durationMs: 0 };

/** From the middle of a view to the middle of its uncovered part. */
export function getPaddingOffset({ top, right, bottom, left }: EdgePadding): {
  x: number;
  y: number;
} {
  return { x: (left - right) / 2, y: (top - bottom) / 2 };
}

export interface MapLayout {
  size: PixelSize;
  padding: EdgePadding;
  /** Changes identity only with `size` or `padding`. */
  uncoveredArea: PixelRectangle;
  setSize(size: PixelSize): void;
  setPadding(padding: EdgePadding): void;
}

/** The measured size of a screen's own map, and the part of it that nothing covers. */
export function useMapLayout(): MapLayout {
  const [{ width, height }, setSize] = useState<PixelSize>(useWindowDimensions());
  const [padding, setPadding] = useState(NO_PADDING);
  const size = useMemo(() => ({ width, height }), [height, width]);
  const uncoveredArea = useMemo(
    () => ({
      left: padding.left,
      top: padding.top,
      right: width - padding.right,
      bottom: height - padding.bottom,
    }),
    [height, padding, width],
  );
  return { size, padding, uncoveredArea, setSize, setPadding };
}
