import { clamp } from './clamp';
import type { BoundingBox } from './geodesy';
import { toWorldPoint } from './mercator';

/** XYZ numbering: `y` grows southward. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** The limits are inclusive. */
interface TileRange {
  z: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

export interface TilePyramid {
  bbox: BoundingBox;
  minZoom: number;
  maxZoom: number;
}

/** Every tile at zoom `z` that touches the box. */
export function getTileRange([minLon, minLat, maxLon, maxLat]: BoundingBox, z: number): TileRange {
  const toIndex = (position: number): number => clamp(Math.floor(position * 2 ** z), 0, 2 ** z - 1);
  const topLeft = toWorldPoint({ lat: maxLat, lon: minLon });
  const bottomRight = toWorldPoint({ lat: minLat, lon: maxLon });
  return {
    z,
    minX: toIndex(topLeft.x),
    maxX: toIndex(bottomRight.x),
    minY: toIndex(topLeft.y),
    maxY: toIndex(bottomRight.y),
  };
}

/** One range a zoom, lowest zoom first. */
export function getTileRanges({ bbox, minZoom, maxZoom }: TilePyramid): TileRange[] {
  return listIntegers(minZoom, maxZoom).map(z => getTileRange(bbox, z));
}

export function countRangeTiles({ minX, maxX, minY, maxY }: TileRange): number {
  return (maxX - minX + 1) * (maxY - minY + 1);
}

export function countTiles(pyramid: TilePyramid): number {
  return getTileRanges(pyramid).reduce((count, range) => count + countRangeTiles(range), 0);
}

/** From `first` to `last`, inclusive. */
export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function listTiles({ z, minX, maxX, minY, maxY }: TileRange): Tile[] {
  return listIntegers(minX, maxX).flatMap(x => listIntegers(minY, maxY).map(y => ({ z, x, y })));
}

/** Whether the range holds `tile` or, if the range is at a lower zoom, the tile's ancestor. */
export function isTileCovered(tile: Tile, range: TileRange): boolean {
  const zoomDifference = tile.z - range.z;
  const x = tile.x >> zoomDifference;
  const y = tile.y >> zoomDifference;
  return (
    zoomDifference >= 0 && x >= range.minX && x <= range.maxX && y >= range.minY && y <= range.maxY
  );
}

export function formatTileTemplate(template: string, { z, x, y }: Tile): string {
  return template.replace('{z}', String(z)).replace('{x}', String(x)).replace('{y}', String(y));
}
