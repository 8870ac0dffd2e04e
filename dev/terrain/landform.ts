import { createRandom } from '../createRandom';
import {
  CELL_COUNT,
  findCheapestPaths,
  getCell,
  getColumnAndRow,
  GRID_SIZE,
  visitNeighbors,
} from './grid';
import { getRamp, sampleNoise } from './noise';

/** Mountains that rivers have eroded. Each array has one value a grid cell. */
export interface Landform {
  /** Above the lake that all streams end in. */
  heightsM: Float64Array;
  /** The neighbor that a cell drains to. */
  receivers: Int32Array;
  /** How many cells drain through a cell, itself included. */
  catchmentCellCounts: Float64Array;
}

export const OUTLET_CELL = getCell(GRID_SIZE / 2 - 35, GRID_SIZE / 2 + 70);
const EROSION_PASS_COUNT = 12;
/** The exponent of the slope-area law of river profiles. */
const CONCAVITY = 0.4;

/** From 0 to 1. It fades to 0.5 at the grid's edges, where the noise does not wrap. */
function createField(wavelength: number): Float64Array {
  return Float64Array.from({ length: CELL_COUNT }, (_, cell) => {
    const [column, row] = getColumnAndRow(cell);
    const edgeDistance = Math.min(column, row, GRID_SIZE - column, GRID_SIZE - row);
    return 0.5 + 0.5 * sampleNoise(column, row, wavelength, 3) * getRamp(edgeDistance, 0, 12);
  });
}

/** Routes water down `surface`, and returns the heights at which erosion balances uplift. */
function erodeSurface(surface: Float64Array, uplift: Float64Array): Landform {
  const random = createRandom(7);
  const receivers = new Int32Array(CELL_COUNT).fill(OUTLET_CELL);
  const receiverDistancesM = new Float64Array(CELL_COUNT);
  surface.forEach((height, cell) => {
    let steepestSlope = 0;
    visitNeighbors(cell, (neighbor, distanceM) => {
      // The random factor keeps streams from running along the grid's eight directions.
      const slope = ((height - (surface[neighbor] ?? 0)) / distanceM) * (0.6 + random());
      if (slope > steepestSlope) {
        steepestSlope = slope;
        receivers[cell] = neighbor;
        receiverDistancesM[cell] = distanceM;
      }
    });
  });

  const ascendingCells = Int32Array.from(surface.keys()).sort(
    (a, b) => (surface[a] ?? 0) - (surface[b] ?? 0),
  );
  const catchmentCellCounts = new Float64Array(CELL_COUNT).fill(1);
  for (const cell of ascendingCells.slice(1).reverse()) {
    const receiver = receivers[cell] ?? 0;
    catchmentCellCounts[receiver] =
      (catchmentCellCounts[receiver] ?? 0) + (catchmentCellCounts[cell] ?? 0);
  }
  const heightsM = new Float64Array(CELL_COUNT);
  for (const cell of ascendingCells) {
    const slope = (uplift[cell] ?? 0) * ((catchmentCellCounts[cell] ?? 0) + 12) ** -CONCAVITY;
    heightsM[cell] =
      (heightsM[receivers[cell] ?? 0] ?? 0) + slope * (receiverDistancesM[cell] ?? 0);
  }
  return { heightsM, receivers, catchmentCellCounts };
}

/** Rounds the ridges, as soil creep does. */
function smoothHeights(heightsM: Float64Array): Float64Array {
  return heightsM.map((heightM, cell) => {
    let sumM = heightM;
    visitNeighbors(cell, neighbor => (sumM += heightsM[neighbor] ?? 0));
    return sumM / 9;
  });
}

export function createLandform(): Landform {
  const hardness = createField(30);
  const uplift = createField(110).map(value => 0.15 + 2.2 * value ** 2);
  // Travel costs from the outlet are a first surface on which every cell can drain.
  const { costs } = findCheapestPaths(
    OUTLET_CELL,
    (_, to, distanceM) => distanceM * (0.01 + (hardness[to] ?? 0) ** 3),
  );
  let landform = erodeSurface(costs, uplift);
  for (let pass = 1; pass < EROSION_PASS_COUNT; pass += 1) {
    landform = erodeSurface(landform.heightsM, uplift);
  }
  return { ...landform, heightsM: smoothHeights(landform.heightsM) };
}
