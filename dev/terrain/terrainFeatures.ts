import type { Feature, LineString, Point } from 'geojson';
import { type Coordinate, projectCoordinate } from '../../src/utils/geodesy';
import { createLineFeature, createPointFeature } from '../../src/utils/geoJson';
import { DEMO_CENTER } from '../demo/demoArea';
import { CELL_COUNT, findCheapestPaths, getColumnAndRow, GRID_SIZE } from './grid';
import { type Landform, OUTLET_CELL } from './landform';
import { findCell, fromGridPosition } from './terrainPlane';

/** A bearing in degrees and a distance in meters from the demo's center. */
type Offset = [number, number];

const MIN_STREAM_CELL_COUNT = 70;
const MIN_RIVER_CELL_COUNT = 2500;
const PEAK_SEARCH_RADIUS = 22;

const TRAILS: [name: string, ...stops: Offset[]][] = [
  ['Pass Road', [225, 6500], [215, 2400], [0, 0], [60, 480], [70, 6500]],
  ['Aspen Trail', [0, 0], [335, 1050], [350, 3200], [10, 6000]],
  ['Creek Trail', [0, 0], [175, 900], [150, 2800], [165, 6000]],
  ['Rim Trail', [335, 1050], [275, 900], [235, 680], [175, 900]],
  ['Bugle Trail', [60, 480], [25, 1700], [350, 3200]],
  ['Wallow Trail', [275, 900], [285, 3000], [300, 6000]],
  ['Burn Trail', [60, 480], [110, 2000], [150, 2800]],
];

const PEAKS: [name: string, Offset][] = [
  ['Antler Peak', [10, 1800]],
  ['Bugle Knob', [130, 2200]],
  ['Tine Butte', [270, 2600]],
  ['Lookout Mountain', [320, 5000]],
  ['Velvet Ridge', [70, 5000]],
];

function findCellAt([bearingDeg, distanceM]: Offset): number {
  return findCell(projectCoordinate(DEMO_CENTER, bearingDeg, distanceM));
}

/** Cuts each corner of the path through `cells`, and keeps both ends, where other lines join. */
function smoothCellPath(cells: number[]): Coordinate[] {
  let positions = cells.map(getColumnAndRow);
  for (let pass = 0; pass < 2; pass += 1) {
    positions = positions.flatMap((position, index, all) => {
      const [previous, next] = [all[index - 1], all[index + 1]];
      return previous && next
        ? [previous, next].map((other): [number, number] => [
            0.75 * position[0] + 0.25 * other[0],
            0.75 * position[1] + 0.25 * other[1],
          ])
        : [position];
    });
  }
  return positions.map(fromGridPosition);
}

/** One line from each source or confluence to the next confluence. */
export function traceStreams({ receivers, catchmentCellCounts }: Landform): Feature<LineString>[] {
  const isStream = (cell: number): boolean =>
    (catchmentCellCounts[cell] ?? 0) >= MIN_STREAM_CELL_COUNT &&
    cell !== OUTLET_CELL &&
    getColumnAndRow(cell).every(index => index > 0 && index < GRID_SIZE - 1);
  const streamCells = [...receivers.keys()].filter(isStream);
  const inflowCounts = new Uint8Array(CELL_COUNT);
  for (const receiver of streamCells.map(cell => receivers[cell] ?? 0)) {
    inflowCounts[receiver] = (inflowCounts[receiver] ?? 0) + 1;
  }
  return streamCells
    .filter(cell => inflowCounts[cell] !== 1)
    .map(start => {
      const cells = [start];
      let cell = start;
      do {
        cell = receivers[cell] ?? 0;
        cells.push(cell);
      } while (isStream(cell) && inflowCounts[cell] === 1);
      const isRiver = (catchmentCellCounts[start] ?? 0) >= MIN_RIVER_CELL_COUNT;
      return createLineFeature(smoothCellPath(cells), { class: isRiver ? 'river' : 'stream' });
    });
}

/** One line between each two stops, along the gentlest grade and out of the stream beds. */
export function traceTrails({ heightsM, catchmentCellCounts }: Landform): Feature<LineString>[] {
  function getCost(from: number, to: number, distanceM: number): number {
    const grade = ((heightsM[to] ?? 0) - (heightsM[from] ?? 0)) / distanceM;
    const isStream = (catchmentCellCounts[to] ?? 0) >= MIN_STREAM_CELL_COUNT;
    return distanceM * ((isStream ? 4 : 1) + 120 * grade ** 2);
  }

  function traceLeg(start: number, end: number): Coordinate[] {
    const { predecessors } = findCheapestPaths(start, getCost, end);
    const cells = [end];
    while (cells[0] !== start) {
      cells.unshift(predecessors[cells[0] ?? 0] ?? 0);
    }
    return smoothCellPath(cells);
  }

  return TRAILS.flatMap(([name, ...stops]) => {
    const cells = stops.map(findCellAt);
    return cells
      .slice(1)
      .map((end, index) => createLineFeature(traceLeg(cells[index] ?? 0, end), { name }));
  });
}

export function findPeaks({ heightsM }: Landform): Feature<Point>[] {
  return PEAKS.map(([name, offset]) => {
    const [column, row] = getColumnAndRow(findCellAt(offset));
    const peak = [...heightsM.keys()]
      .filter(cell => {
        const position = getColumnAndRow(cell);
        return Math.hypot(position[0] - column, position[1] - row) < PEAK_SEARCH_RADIUS;
      })
      .reduce((a, b) => ((heightsM[a] ?? 0) > (heightsM[b] ?? 0) ? a : b));
    return createPointFeature(fromGridPosition(getColumnAndRow(peak)), { name });
  });
}
