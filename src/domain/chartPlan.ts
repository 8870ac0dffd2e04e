import { scaleBox } from '../utils/boundingBox';
import type { BoundingBox } from '../utils/geodesy';
import { countRangeTiles, countTiles, getTileRanges, listIntegers } from '../utils/tileMath';
import type { ChartLayer, ChartPlan } from './chartRegion';

export const MAX_REGION_TILE_COUNT = 20_000;
const STORAGE_MARGIN_FACTOR = 1.2;

export type ChartRefusal = 'offline' | 'tooManyTiles' | 'alaskaImagery' | 'lowStorage';

/** Averages of sample USGS tiles, rounded up. Topo tiles get sparser as the zoom grows. */
function getAverageTileBytes(layer: ChartLayer, z: number): number {
  return layer === 'satellite' ? 30_000 : Math.min(32_000, 13_000 + (16 - z) * 4_000);
}

export function estimateBytes(plan: ChartPlan): number {
  return getTileRanges(plan).reduce(
    (bytes, range) => bytes + countRangeTiles(range) * getAverageTileBytes(plan.layer, range.z),
    0,
  );
}

/** The free storage needed to download the plan from `progress` (0 to 1) on. */
export function getRequiredBytes(plan: ChartPlan, progress = 0): number {
  return estimateBytes(plan) * (1 - progress) * STORAGE_MARGIN_FACTOR;
}

/** The Aleutians reach across the antimeridian. */
function touchesAlaska([minLon, , maxLon, maxLat]: BoundingBox): boolean {
  return maxLat > 51 && (minLon < -129.9 || maxLon > 172);
}

function isWithinTileLimit(plan: ChartPlan): boolean {
  return countTiles(plan) <= MAX_REGION_TILE_COUNT;
}

/** Why the plan cannot be downloaded from `progress` (0 to 1) on, or null if it can. */
export function findRefusal(
  plan: ChartPlan,
  device: { isOnline: boolean; freeBytes: number },
  progress = 0,
): ChartRefusal | null {
  if (!device.isOnline) {
    return 'offline';
  }
  // USGS licenses its Alaska imagery for viewing only.
  if (plan.layer === 'satellite' && touchesAlaska(plan.bbox)) {
    return 'alaskaImagery';
  }
  if (!isWithinTileLimit(plan)) {
    return 'tooManyTiles';
  }
  return device.freeBytes < getRequiredBytes(plan, progress) ? 'lowStorage' : null;
}

/** The highest `maxZoom` at which the plan's area is within the tile limit, if there is one. */
export function findFittingMaxZoom(plan: ChartPlan): number | undefined {
  return listIntegers(plan.minZoom, plan.maxZoom)
    .reverse()
    .find(maxZoom => isWithinTileLimit({ ...plan, maxZoom }));
}

/** The plan's area, shrunk about its center until it is within the tile limit. */
export function findFittingBox(plan: ChartPlan): BoundingBox {
  let { bbox } = plan;
  while (!isWithinTileLimit({ ...plan, bbox })) {
    bbox = scaleBox(bbox, 0.97);
  }
  return bbox;
}
