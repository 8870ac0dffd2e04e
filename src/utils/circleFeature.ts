import type { Feature, Polygon } from 'geojson';
import { projectCoordinate, type Coordinate } from './geodesy';
import { createPolygonFeature } from './geoJson';

const VERTEX_COUNT = 72;

/** A circle on the ground, which keeps its true size at every zoom. */
export function createCircleFeature(center: Coordinate, radiusM: number): Feature<Polygon> {
  return createPolygonFeature(
    Array.from({ length: VERTEX_COUNT }, (_, index) =>
      projectCoordinate(center, (index * 360) / VERTEX_COUNT, radiusM),
    ),
  );
}
