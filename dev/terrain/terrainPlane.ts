import type { Coordinate } from '../../src/utils/geodesy';
import {
  fromWorldPoint,
  getMetersPerPixel,
  toWorldPoint,
  type WorldPoint,
} from '../../src/utils/mercator';
import { DEMO_CENTER } from '../demo/demoArea';
import { CELL_SIZE_M, getCell, GRID_SIZE } from './grid';
import { sampleNoise } from './noise';

/** Web Mercator, in meters east and south of the demo's center at its latitude. */
export type TerrainPoint = [xM: number, yM: number];

const ORIGIN = toWorldPoint(DEMO_CENTER);
/** At map zoom -9 the world is one pixel wide. */
export const WORLD_SIZE_M = getMetersPerPixel({ center: DEMO_CENTER, zoom: -9 });

export function toTerrainPoint({ x, y }: WorldPoint): TerrainPoint {
  return [(x - ORIGIN.x) * WORLD_SIZE_M, (y - ORIGIN.y) * WORLD_SIZE_M];
}

/** Bends the grid, so that no valley runs straight along it. */
function getWarpM([xM, yM]: TerrainPoint): TerrainPoint {
  return [70 * sampleNoise(xM, yM, 900, 2), 70 * sampleNoise(yM, xM, 910, 2)];
}

function toGridIndex(offsetM: number): number {
  return offsetM / CELL_SIZE_M + GRID_SIZE / 2;
}

export function toGridPosition(point: TerrainPoint): [column: number, row: number] {
  const [warpXM, warpYM] = getWarpM(point);
  return [toGridIndex(point[0] + warpXM), toGridIndex(point[1] + warpYM)];
}

export function findCell(coordinate: Coordinate): number {
  const [column, row] = toGridPosition(toTerrainPoint(toWorldPoint(coordinate)));
  return getCell(Math.round(column), Math.round(row));
}

export function fromGridPosition([column, row]: [number, number]): Coordinate {
  const xM = (column - GRID_SIZE / 2) * CELL_SIZE_M;
  const yM = (row - GRID_SIZE / 2) * CELL_SIZE_M;
  let point: TerrainPoint = [xM, yM];
  // A fixed-point iteration inverts the warp.
  for (let step = 0; step < 4; step += 1) {
    const [warpXM, warpYM] = getWarpM(point);
    point = [xM - warpXM, yM - warpYM];
  }
  return fromWorldPoint({
    x: ORIGIN.x + point[0] / WORLD_SIZE_M,
    y: ORIGIN.y + point[1] / WORLD_SIZE_M,
  });
}
