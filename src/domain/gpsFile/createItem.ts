import { type Coordinate, getPathLengthM } from '../../utils/geodesy';
import { type Area, type AreaRing, measureRings, MIN_RING_VERTEX_COUNT } from '../area';
import type { Item } from '../item';
import { type Point, POINT_CATEGORIES, WIND_DIRECTIONS } from '../point';
import type { Route } from '../route';
import type { TrackWithSamples } from '../track';
import { createRouteWaypoints } from './createRouteWaypoints';
import { type FileFeature, type FileVertex, parseDecimal, parseTimeMs } from './fileFeature';
import type { NameAndNotes } from './repairName';
import { getSymbolCategory } from './symbolCategory';
import { getAttribute } from './xmlElement';

/** A feature that has an id, a valid name, and at least one vertex in each segment. */
interface CheckedFeature extends Pick<FileFeature, 'kind' | 'symbols' | 'extension'> {
  identity: NameAndNotes & { id: string };
  segments: { vertices: FileVertex[]; isHole: boolean }[];
  /** Of all segments. */
  vertices: FileVertex[];
  /** The first vertex's time, or the time of the import. */
  defaultTimeMs: number;
}

function toCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat, lon };
}

function readTimeMs({ extension }: CheckedFeature, attributeName: string): number | null {
  return parseTimeMs(getAttribute(extension, attributeName));
}

function readQuantity({ extension }: CheckedFeature, attributeName: string): number | null {
  const value = parseDecimal(getAttribute(extension, attributeName));
  return value !== null && value >= 0 ? value : null;
}

function readTimestamps(feature: CheckedFeature): { createdAt: number; updatedAt: number } {
  const createdAt = readTimeMs(feature, 'createdAt') ?? feature.defaultTimeMs;
  return { createdAt, updatedAt: readTimeMs(feature, 'updatedAt') ?? createdAt };
}

function createPoint(feature: CheckedFeature, vertex: FileVertex): Point {
  const category = getAttribute(feature.extension, 'category');
  const winds = getAttribute(feature.extension, 'winds').split(' ');
  return {
    ...feature.identity,
    ...toCoordinate(vertex),
    ...readTimestamps(feature),
    elevationM: vertex.elevationM,
    category:
      POINT_CATEGORIES.find(known => known === category) ?? getSymbolCategory(feature.symbols),
    preferredWindDirections: winds.flatMap(wind => WIND_DIRECTIONS.filter(known => known === wind)),
  };
}

function createRoute(feature: CheckedFeature): Route {
  return {
    ...feature.identity,
    ...readTimestamps(feature),
    waypoints: createRouteWaypoints(feature.vertices, feature.extension),
    snapped: getAttribute(feature.extension, 'snapped') === 'true',
    geometry: feature.vertices.map(toCoordinate),
    distanceM: getPathLengthM(feature.vertices),
  };
}

function createTrack(feature: CheckedFeature): TrackWithSamples {
  let distanceM = 0;
  let durationMs = 0;
  for (const { vertices } of feature.segments) {
    distanceM += getPathLengthM(vertices);
    const times = vertices.filter(vertex => vertex.timeMs !== null);
    durationMs += Math.max(0, (times.at(-1)?.timeMs ?? 0) - (times[0]?.timeMs ?? 0));
  }
  const samples = feature.segments.flatMap(({ vertices }, segmentIndex) =>
    vertices.map(({ lat, lon, timeMs, accuracyM, elevationM }) => ({
      lat,
      lon,
      segmentIndex,
      timeMs,
      accuracyM,
      elevationM,
    })),
  );
  return {
    ...feature.identity,
    state: 'saved',
    startedAt: readTimeMs(feature, 'startedAt') ?? feature.defaultTimeMs,
    endedAt: feature.extension ? readTimeMs(feature, 'endedAt') : (samples.at(-1)?.timeMs ?? null),
    distanceM: readQuantity(feature, 'distanceM') ?? distanceM,
    durationMs: readQuantity(feature, 'durationMs') ?? durationMs,
    isRecorded: getAttribute(feature.extension, 'recorded') === 'true',
    sampleCount: samples.length,
    samples,
  };
}

function createRing({ vertices, isHole }: CheckedFeature['segments'][number]): AreaRing {
  const [first, last] = [vertices[0], vertices.at(-1)];
  const isClosed = first?.lat === last?.lat && first?.lon === last?.lon;
  return { vertices: (isClosed ? vertices.slice(0, -1) : vertices).map(toCoordinate), isHole };
}

function createArea(feature: CheckedFeature): Area | null {
  const rings = feature.segments
    .map(createRing)
    .filter(ring => ring.vertices.length >= MIN_RING_VERTEX_COUNT);
  if (!rings[0] || rings[0].isHole) {
    return null;
  }
  return { ...feature.identity, ...readTimestamps(feature), ...measureRings(rings), rings };
}

/** Null when the feature has too few vertices for its kind. */
export function createItem(feature: CheckedFeature): Item | null {
  const { kind, vertices } = feature;
  switch (kind) {
    case 'point':
      return vertices[0] ? { kind, record: createPoint(feature, vertices[0]) } : null;
    case 'route':
      return vertices.length >= 2 ? { kind, record: createRoute(feature) } : null;
    case 'track':
      return { kind, record: createTrack(feature) };
    case 'area': {
      const record = createArea(feature);
      return record && { kind, record };
    }
  }
}
