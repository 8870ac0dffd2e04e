import { GeoJSONVT, type GeoJSONVTTile } from '@maplibre/geojson-vt';
import type { Feature } from 'geojson';
import { projectCoordinate } from '../../src/utils/geodesy';
import { createFeatureCollection, createPointFeature } from '../../src/utils/geoJson';
import { DEMO_CENTER, DEMO_CENTER_NAME } from '../demo/demoArea';
import type { TileAddress } from './tileAddress';
import { readOcean, readStates } from './worldOutlines';

/** Layers by their names in the OpenMapTiles schema. */
export type VectorTile = Record<string, GeoJSONVTTile>;

interface LocalFeatures {
  trails: Feature[];
  streams?: Feature[];
  peaks?: Feature[];
}

export const VECTOR_EXTENT = 4096;
/** Wide enough for a label that starts in the next tile. */
const BUFFER = VECTOR_EXTENT / 4;
const MIN_LOCAL_ZOOM = 10;
/** Clear of the demo hunter's marker. */
const CENTER_LABEL_POSITION = projectCoordinate(DEMO_CENTER, 130, 220);

function classifyTrail(trail: Feature): Feature {
  const name = trail.properties?.name;
  return { ...trail, properties: { name, class: /\bRoad\b/.test(name) ? 'minor' : 'path' } };
}

function indexLayers(layers: Record<string, Feature[]>): (address: TileAddress) => VectorTile {
  const options = { maxZoom: 16, extent: VECTOR_EXTENT, buffer: BUFFER };
  const indexes = Object.entries(layers).map(
    ([name, features]) =>
      [name, new GeoJSONVT(createFeatureCollection(features), options)] as const,
  );
  return ({ z, x, y }) =>
    Object.fromEntries(
      indexes.flatMap(([name, index]) => {
        const tile = index.getTile(z, x, y);
        return tile?.features.length ? [[name, tile]] : [];
      }),
    );
}

/** Cuts coasts, state lines and the demo area's features into tiles. */
export function createVectorTiler({
  trails,
  streams = [],
  peaks = [],
}: LocalFeatures): (address: TileAddress) => VectorTile {
  const transportation = trails.map(classifyTrail);
  const getWorldTile = indexLayers({ water: [readOcean()], boundary: readStates() });
  const getLocalTile = indexLayers({
    transportation,
    transportation_name: transportation,
    waterway: streams,
    mountain_peak: peaks,
    place: [createPointFeature(CENTER_LABEL_POSITION, { name: DEMO_CENTER_NAME })],
  });
  return address => ({
    ...getWorldTile(address),
    ...(address.z >= MIN_LOCAL_ZOOM && getLocalTile(address)),
  });
}
