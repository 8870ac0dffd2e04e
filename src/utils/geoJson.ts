import type {
  Feature,
  FeatureCollection,
  GeoJsonProperties,
  LineString,
  Point,
  Polygon,
} from 'geojson';
import type { Coordinate } from './geodesy';
import { closeRing } from './polygon';

/** This module is the only one that knows GeoJSON's longitude-first order. */
export function toLonLat({ lat, lon }: Coordinate): [number, number] {
  return [lon, lat];
}

export function fromLonLat([lon, lat]: readonly [number, number]): Coordinate {
  return { lat, lon };
}

export function createPointFeature(
  coordinate: Coordinate,
  properties: GeoJsonProperties = {},
): Feature<Point> {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: toLonLat(coordinate) },
  };
}

export function createLineFeature(
  path: readonly Coordinate[],
  properties: GeoJsonProperties = {},
): Feature<LineString> {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'LineString', coordinates: path.map(toLonLat) },
  };
}

/** `boundary` and `holes` are open: the first vertex is not repeated. */
export function createPolygonFeature(
  boundary: readonly Coordinate[],
  properties: GeoJsonProperties = {},
  holes: readonly Coordinate[][] = [],
): Feature<Polygon> {
  const coordinates = [boundary, ...holes].map(ring => closeRing(ring).map(toLonLat));
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates } };
}

export function createFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}
