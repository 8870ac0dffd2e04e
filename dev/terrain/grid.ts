import TinyQueue from 'tinyqueue';

/** The grid wraps in both directions, so that it covers any area without a seam. */
export const GRID_SIZE = 256;
export const CELL_COUNT = GRID_SIZE ** 2;
export const CELL_SIZE_M = 60;

const NEIGHBOR_OFFSETS = [-1, 0, 1]
  .flatMap(rowOffset => [-1, 0, 1].map(columnOffset => [columnOffset, rowOffset] as const))
  .filter(offsets => offsets.some(Boolean));

export function getCell(column: number, row: number): number {
  // GRID_SIZE is a power of two, so the mask wraps negative indexes too.
  return (row & (GRID_SIZE - 1)) * GRID_SIZE + (column & (GRID_SIZE - 1));
}

export function getColumnAndRow(cell: number): [number, number] {
  return [cell % GRID_SIZE, Math.floor(cell / GRID_SIZE)];
}

export function visitNeighbors(
  cell: number,
  visit: (neighbor: number, distanceM: number) => void,
): void {
  const [column, row] = getColumnAndRow(cell);
  for (const [columnOffset, rowOffset] of NEIGHBOR_OFFSETS) {
    const distanceM = CELL_SIZE_M * (columnOffset && rowOffset ? Math.SQRT2 : 1);
    visit(getCell(column + columnOffset, row + rowOffset), distanceM);
  }
}

/** Dijkstra's algorithm from `source`. With a `target`, it stops there. */
export function findCheapestPaths(
  source: number,
  getCost: (from: number, to: number, distanceM: number) => number,
  target?: number,
): { costs: Float64Array; predecessors: Int32Array } {
  const costs = new Float64Array(CELL_COUNT).fill(Infinity);
  const predecessors = new Int32Array(CELL_COUNT);
  const queue = new TinyQueue([{ cell: source, cost: 0 }], (a, b) => a.cost - b.cost);
  costs[source] = 0;
  for (let entry = queue.pop(); entry && entry.cell !== target; entry = queue.pop()) {
    const { cell, cost: baseCost } = entry;
    if (baseCost === costs[cell]) {
      visitNeighbors(cell, (neighbor, distanceM) => {
        const cost = baseCost + getCost(cell, neighbor, distanceM);
        if (cost < (costs[neighbor] ?? 0)) {
          costs[neighbor] = cost;
          predecessors[neighbor] = cell;
          queue.push({ cell: neighbor, cost });
        }
      });
    }
  }
  return { costs, predecessors };
}

function getSplineWeight(offset: number): number {
  const t = Math.abs(offset);
  return t < 1 ? t * t * (t / 2 - 1) + 2 / 3 : ((2 - t) * (2 - t) * (2 - t)) / 6;
}

/** A cubic B-spline, whose continuous slope keeps the cells out of the hillshade. */
export function interpolateGrid(values: Float64Array, [column, row]: [number, number]): number {
  let sum = 0;
  for (let j = Math.floor(row) - 1; j <= row + 2; j += 1) {
    for (let i = Math.floor(column) - 1; i <= column + 2; i += 1) {
      sum += (values[getCell(i, j)] ?? 0) * getSplineWeight(i - column) * getSplineWeight(j - row);
    }
  }
  return sum;
}
