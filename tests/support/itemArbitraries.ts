import fc from 'fast-check';
import { measureRings } from '../../src/domain/area';
import type { Item } from '../../src/domain/item';
import { POINT_CATEGORIES, WIND_DIRECTIONS } from '../../src/domain/point';
import { getPathLengthM } from '../../src/utils/geodesy';

// Adding 0 turns -0 into 0, which neither SQLite nor JSON keeps apart.
const createNumber = (min: number, max: number) =>
  fc.double({ min, max, noNaN: true }).map(value => Number(value.toFixed(12)) + 0);

const createText = (maxLength: number, extraUnits: string[]) =>
  fc
    .string({
      unit: fc.constantFrom(...'aZ9 &<>"\'é漢🦌', '&amp;', ']]>', '<b>', 'name=', ...extraUnits),
      minLength: 1,
      maxLength,
    })
    .map(text => text.trim() || 'x');

const name = createText(12, []);
const timeMs = fc.integer({ min: 0, max: 4e12 });
const coordinate = fc.record(
  { lat: createNumber(-90, 90), lon: createNumber(-180, 180) },
  { noNullPrototype: true },
);
const elevationM = fc.option(createNumber(-400, 9000));
const identity = {
  id: fc.uuid(),
  name,
  notes: fc.option(createText(40, ['\n', '\r\n', '\t', '\nnotes='])),
};
const timestamps = { createdAt: timeMs, updatedAt: timeMs };

const point = fc
  .tuple(
    coordinate,
    fc.record({
      ...identity,
      ...timestamps,
      elevationM,
      category: fc.constantFrom(...POINT_CATEGORIES),
      preferredWindDirections: fc.shuffledSubarray([...WIND_DIRECTIONS]),
    }),
  )
  .map(([position, values]): Item => ({ kind: 'point', record: { ...position, ...values } }));

const ring = fc.record({ vertices: fc.array(coordinate, { minLength: 3 }), isHole: fc.boolean() });

const area = fc
  .record({ ...identity, ...timestamps, rings: fc.array(ring, { minLength: 1, maxLength: 3 }) })
  .map((values): Item => {
    const rings = values.rings.map((other, index) => ({
      ...other,
      isHole: index > 0 && other.isHole,
    }));
    return { kind: 'area', record: { ...values, ...measureRings(rings), rings } };
  });

const routeVertex = fc.record({
  coordinate,
  isWaypoint: fc.boolean(),
  name: fc.option(name),
  isFallbackLeg: fc.boolean(),
});

const route = fc
  .record({
    ...identity,
    ...timestamps,
    snapped: fc.boolean(),
    vertices: fc.array(routeVertex, { minLength: 2 }),
  })
  .map(({ vertices, ...values }): Item => {
    const geometry = vertices.map(vertex => vertex.coordinate);
    const waypoints = vertices.flatMap(({ coordinate, isWaypoint, ...waypoint }, geometryIndex) =>
      isWaypoint || geometryIndex % (vertices.length - 1) === 0
        ? [{ ...coordinate, ...waypoint, geometryIndex, pointId: null }]
        : [],
    );
    return {
      kind: 'route',
      record: { ...values, geometry, waypoints, distanceM: getPathLengthM(geometry) },
    };
  });

const sample = fc
  .tuple(
    coordinate,
    fc.record({ timeMs: fc.option(timeMs), accuracyM: fc.option(createNumber(0, 50)), elevationM }),
  )
  .map(([position, values]) => ({ ...position, ...values }));

const track = fc
  .record({
    ...identity,
    startedAt: timeMs,
    endedAt: fc.option(timeMs),
    distanceM: createNumber(0, 1e5),
    durationMs: fc.nat(),
    isRecorded: fc.boolean(),
    segments: fc.array(fc.array(sample, { minLength: 1 }), { minLength: 1, maxLength: 3 }),
  })
  .map(({ segments, ...values }): Item => {
    const samples = segments.flatMap((segment, segmentIndex) =>
      segment.map(other => ({ ...other, segmentIndex })),
    );
    return {
      kind: 'track',
      record: { ...values, state: 'saved', sampleCount: samples.length, samples },
    };
  });

export const itemListArbitrary = fc.uniqueArray(fc.oneof(point, area, route, track), {
  minLength: 1,
  selector: item => item.record.id,
});
