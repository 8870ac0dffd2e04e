import { getBoxCenter, isInsideBox } from '../utils/boundingBox';
import { getDistanceM, type Coordinate } from '../utils/geodesy';
import { fitCamera } from '../utils/mercator';
import { getTileRange, isTileCovered, listTiles } from '../utils/tileMath';
import type { ChartRegion } from './chartRegion';
import type { MapCamera, MapViewport } from './mapCamera';
import type { BaseLayer } from './settings';

const PHONE_VIEW_SIZE = { width: 360, height: 560 };

/** MapLibre counts zoom in 512 px tiles; ours are 256 px. */
export function toTileZoom(mapZoom: number): number {
  return Math.round(mapZoom + 1);
}

/** As much of the region as fits on a phone, but not from further out than its tiles are drawn. */
export function getChartCamera({ bbox, minZoom }: ChartRegion): MapCamera {
  const { center, zoom } = fitCamera(bbox, PHONE_VIEW_SIZE);
  return { center, zoom: Math.max(zoom, minZoom - 1), bearingDeg: 0 };
}

export function selectDrawnRegions(regions: ChartRegion[], baseLayer: BaseLayer): ChartRegion[] {
  return regions.filter(region => region.layer === baseLayer && region.bytes > 0);
}

/** Whether complete regions, alone or together, supply every tile in view. */
export function isViewDownloaded(
  regions: ChartRegion[],
  { bounds, zoom }: Pick<MapViewport, 'bounds' | 'zoom'>,
): boolean {
  const z = toTileZoom(zoom);
  const ranges = regions
    .filter(region => region.state === 'complete' && region.minZoom <= z)
    .map(region => getTileRange(region.bbox, Math.min(z, region.maxZoom)));
  return (
    ranges.length > 0 &&
    listTiles(getTileRange(bounds, z)).every(tile =>
      ranges.some(range => isTileCovered(tile, range)),
    )
  );
}

/**
 * The region to offer offline when `baseLayer` has nothing to draw: one of another layer at
 * `center`, or the nearest if `baseLayer` has no region anywhere.
 */
export function findRegionToOffer(
  regions: ChartRegion[],
  baseLayer: BaseLayer,
  center: Coordinate,
): ChartRegion | undefined {
  const candidates = regions.filter(region => region.bytes > 0);
  const regionsAtCenter = candidates.filter(region => isInsideBox(center, region.bbox));
  const getDistanceToM = (region: ChartRegion): number =>
    getDistanceM(center, getBoxCenter(region.bbox));
  const offers = regionsAtCenter.length > 0 ? regionsAtCenter : candidates;
  return offers.some(region => region.layer === baseLayer)
    ? undefined
    : offers.sort((a, b) => getDistanceToM(a) - getDistanceToM(b))[0];
}
