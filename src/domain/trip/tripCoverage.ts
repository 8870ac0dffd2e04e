import { getBoundingBox, getBoxCorners } from '../../utils/boundingBox';
import type { BoundingBox } from '../../utils/geodesy';
import { isPathInsideBoxes } from '../../utils/pathClipping';
import { type ChartRegion, isPending } from '../chartRegion';
import type { Outcome } from './outcomes';
import { clusterItems, getBoxAround, touchesBox, type TripItem } from './tripItems';

const DOWNLOAD_MARGIN_M = 1600;

export interface TripCoverage {
  outcome: Outcome;
  uncoveredItems: TripItem[];
  /** An unfinished or damaged region that reaches an uncovered item. */
  incompleteRegion?: ChartRegion;
}

function findUncoveredItems(items: TripItem[], regions: ChartRegion[]): TripItem[] {
  const boxes = regions.filter(({ state }) => state === 'complete').map(({ bbox }) => bbox);
  return items.filter(({ path }) => !isPathInsideBoxes(path, boxes));
}

export function selectRegionsAt(items: TripItem[], regions: ChartRegion[]): ChartRegion[] {
  return regions.filter(({ bbox }) => items.some(item => touchesBox(item, bbox)));
}

/** It trusts each region's `state`, so the regions must have been verified on disk. */
export function checkCoverage(items: TripItem[], regions: ChartRegion[]): TripCoverage {
  const uncoveredItems = findUncoveredItems(items, regions);
  if (uncoveredItems.length === 0) {
    return { outcome: items.length > 0 ? 'chartsReady' : 'chartsNotNeeded', uncoveredItems };
  }
  const incompleteRegions = regions.filter(({ state }) => state !== 'complete');
  const [incompleteRegion] = selectRegionsAt(uncoveredItems, incompleteRegions);
  if (!incompleteRegion) {
    return { outcome: 'chartsMissing', uncoveredItems };
  }
  const outcome = isPending(incompleteRegion) ? 'chartDownloading' : 'chartIncomplete';
  return { outcome, uncoveredItems, incompleteRegion };
}

/** The ground around the largest cluster of the items. One chart cannot span several states. */
export function suggestDownload(
  uncoveredItems: TripItem[],
): { bbox: BoundingBox; name: string } | undefined {
  const [cluster] = clusterItems(uncoveredItems);
  if (!cluster) {
    return undefined;
  }
  const paddedCorners = getBoxCorners(
    getBoundingBox(cluster.items.flatMap(({ path }) => path)),
  ).flatMap(corner => getBoxCorners(getBoxAround(corner, DOWNLOAD_MARGIN_M)));
  return { bbox: getBoundingBox(paddedCorners), name: cluster.destination.name };
}
