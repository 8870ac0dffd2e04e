import { TILE_SIZE_PX, type TileAddress } from '../tiles/tileAddress';
import { interpolateGrid } from './grid';
import type { Landform } from './landform';
import { getRamp, sampleNoise } from './noise';
import { type TerrainPoint, toGridPosition, toTerrainPoint, WORLD_SIZE_M } from './terrainPlane';

/** The ground under one pixel. */
export interface SurfaceSample {
  point: TerrainPoint;
  metersPerPixel: number;
  elevationM: number;
  /** The rise in meters a pixel, eastward and southward. */
  gradient: [number, number];
  /** 1 where the pixel is under the lake, with values from 0 to 1 along its shore. */
  lakeCover: number;
}

const MIN_GRID_ZOOM = 10;
const BASE_ELEVATION_M = 2200;
const LAKE_DEPTH_M = 14;

export function createTileSurface(
  { heightsM }: Landform,
  { z, x, y }: TileAddress,
): (column: number, row: number) => SurfaceSample {
  const worldSizePx = TILE_SIZE_PX * 2 ** z;
  const metersPerPixel = WORLD_SIZE_M / worldSizePx;
  // Seen from far away the grid would repeat, so ranges of noise take its place.
  const showsGrid = z >= MIN_GRID_ZOOM;
  const getPoint = (column: number, row: number): TerrainPoint =>
    toTerrainPoint({
      x: (x * TILE_SIZE_PX + column + 0.5) / worldSizePx,
      y: (y * TILE_SIZE_PX + row + 0.5) / worldSizePx,
    });

  function getHeightM(point: TerrainPoint): number {
    if (showsGrid) {
      return interpolateGrid(heightsM, toGridPosition(point)) + 1.6 * sampleNoise(...point, 200, 2);
    }
    const ridge = 1 - Math.abs(sampleNoise(...point, metersPerPixel * 90, 5));
    return (
      LAKE_DEPTH_M +
      metersPerPixel * (1 + 5 * ridge * getRamp(sampleNoise(...point, 900_000, 2), -0.8, 0.4))
    );
  }

  // One extra column and row give the last pixels their gradient.
  const stride = TILE_SIZE_PX + 1;
  const pixelHeightsM = Float64Array.from({ length: stride ** 2 }, (_, index) =>
    getHeightM(getPoint(index % stride, Math.floor(index / stride))),
  );

  return (column, row) => {
    const index = row * stride + column;
    const heightM = pixelHeightsM[index] ?? 0;
    const gradient: [number, number] = [
      (pixelHeightsM[index + 1] ?? 0) - heightM,
      (pixelHeightsM[index + stride] ?? 0) - heightM,
    ];
    return {
      point: getPoint(column, row),
      metersPerPixel,
      elevationM: BASE_ELEVATION_M + (showsGrid ? heightM : 0),
      gradient,
      lakeCover: getRamp((LAKE_DEPTH_M - heightM) / Math.hypot(...gradient), -0.5, 0.5),
    };
  };
}
