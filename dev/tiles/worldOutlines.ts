import { readFileSync } from 'node:fs';
import type { Feature, FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';

function readAtlas(path: string, objectName: string): Feature<Polygon | MultiPolygon>[] {
  const topology = JSON.parse(readFileSync(require.resolve(path), 'utf8'));
  return (feature(topology, objectName) as unknown as FeatureCollection<Polygon | MultiPolygon>)
    .features;
}

/** Flattens the part of a ring beyond the antimeridian onto it, so that no edge spans the map. */
function clampRing(ring: Position[]): Position[] {
  const lons = ring.map(([lon = 0]) => lon);
  if (Math.max(...lons) - Math.min(...lons) < 350) {
    return ring;
  }
  const isEastern = lons.filter(lon => lon > 0).length > lons.length / 2;
  return ring.map(([lon = 0, lat = 0]) =>
    isEastern ? [lon < -160 ? 180 : lon, lat] : [lon > 160 ? -180 : lon, lat],
  );
}

function listOuterRings({ geometry }: Feature<Polygon | MultiPolygon>): Position[][] {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.map(([ring = []]) => clampRing(ring));
}

/** One polygon with a hole for each land mass, from Natural Earth. It leaves out Antarctica. */
export function readOcean(): Feature<Polygon> {
  const world = [
    [-180, -85],
    [180, -85],
    [180, 85],
    [-180, 85],
    [-180, -85],
  ];
  const land = readAtlas('world-atlas/land-50m.json', 'land')
    .flatMap(listOuterRings)
    .filter(ring => ring.some(([, lat = 0]) => lat > -60));
  return {
    type: 'Feature',
    properties: {},
    geometry: { type: 'Polygon', coordinates: [world, ...land] },
  };
}

/** The US states, from the Census Bureau. */
export function readStates(): Feature<MultiPolygon>[] {
  return readAtlas('us-atlas/states-10m.json', 'states').map(state => ({
    type: 'Feature',
    properties: { admin_level: 4 },
    geometry: { type: 'MultiPolygon', coordinates: listOuterRings(state).map(ring => [ring]) },
  }));
}
