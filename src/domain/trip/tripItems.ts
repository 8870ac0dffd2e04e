import { getBoundingBox, isInsideBox } from '../../utils/boundingBox';
import { type BoundingBox, type Coordinate, projectCoordinate } from '../../utils/geodesy';
import { clipSegment, listSegments } from '../../utils/pathClipping';
import type { Point } from '../point';
import type { Route } from '../route';
import type { TripDestination } from './trip';

/** 30 miles. Twice the cluster radius, so that a destination also reaches the clusters beside it. */
export const TRIP_RADIUS_M = 48_280;
const CLUSTER_RADIUS_M = TRIP_RADIUS_M / 2;

/** A point or a route that needs a chart. */
export interface TripItem {
  name: string;
  start: Coordinate;
  path: Coordinate[];
}

interface ItemCluster {
  destination: TripDestination;
  items: TripItem[];
}

/** Camps first, because a cluster takes its name from its first item. */
export function listTripItems(points: Point[], routes: Route[]): TripItem[] {
  const camps = points.filter(({ category }) => category === 'camp');
  const otherPoints = points.filter(({ category }) => category !== 'camp');
  return [
    ...[...camps, ...otherPoints].map(point => ({ name: point.name, start: point, path: [point] })),
    ...routes.flatMap(({ name, geometry }) =>
      geometry.slice(0, 1).map(start => ({ name, start, path: geometry })),
    ),
  ];
}

/** The box that reaches `radiusM` from `center` in each cardinal direction. */
export function getBoxAround(center: Coordinate, radiusM: number): BoundingBox {
  return getBoundingBox(
    [0, 90, 180, 270].map(bearingDeg => projectCoordinate(center, bearingDeg, radiusM)),
  );
}

export function touchesBox({ path }: TripItem, bbox: BoundingBox): boolean {
  return listSegments(path).some(segment => clipSegment(segment, bbox) !== null);
}

export function selectItemsNear(items: TripItem[], destination: Coordinate | null): TripItem[] {
  const bbox = destination && getBoxAround(destination, TRIP_RADIUS_M);
  return bbox ? items.filter(item => touchesBox(item, bbox)) : items;
}

/** Groups the items by where they start, the largest cluster first. */
export function clusterItems(items: TripItem[]): ItemCluster[] {
  const clusters: (ItemCluster & { bbox: BoundingBox })[] = [];
  for (const item of items) {
    const { name, start } = item;
    const cluster = clusters.find(({ bbox }) => isInsideBox(start, bbox));
    if (cluster) {
      cluster.items.push(item);
    } else {
      const destination = { name, lat: start.lat, lon: start.lon };
      clusters.push({ destination, items: [item], bbox: getBoxAround(start, CLUSTER_RADIUS_M) });
    }
  }
  return clusters.sort((a, b) => b.items.length - a.items.length);
}
