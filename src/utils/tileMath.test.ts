import fc from 'fast-check';
import { getBoundingBox } from './boundingBox';
import { countTiles, getTileRange, getTileRanges, isTileCovered, listTiles } from './tileMath';

const SEEDED = { seed: 1 };
const createDouble = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const coordinates = fc.record({ lat: createDouble(-84, 84), lon: createDouble(-180, 179.9) });
const zooms = fc.integer({ min: 10, max: 16 });
const boxes = fc
  .tuple(coordinates, createDouble(0, 0.05), createDouble(0, 0.05))
  .map(([{ lat, lon }, width, height]) =>
    getBoundingBox([
      { lat, lon },
      { lat: lat + height, lon: lon + width },
    ]),
  );

function getTileAt(lat: number, lon: number, z: number) {
  return listTiles(getTileRange([lon, lat, lon, lat], z))[0]!;
}

function getNorthEdgeLat(y: number, z: number) {
  return (2 * Math.atan(Math.exp(Math.PI * (1 - (2 * y) / 2 ** z))) * 180) / Math.PI - 90;
}

test('the reference box has 709 tiles from zoom 10 to 16', () => {
  expect(countTiles({ bbox: [-110.1, 44.95, -110.0, 45.05], minZoom: 10, maxZoom: 16 })).toBe(709);
});

test('(45, -110) is column 12743, row 23574 at zoom 16', () => {
  expect(getTileAt(45, -110, 16)).toEqual({ z: 16, x: 12743, y: 23574 });
});

test('a box beyond the edges of the world has only tiles that exist', () => {
  expect(getTileRange([-200, -90, 200, 90], 2)).toEqual({
    z: 2,
    minX: 0,
    maxX: 3,
    minY: 0,
    maxY: 3,
  });
});

test('a coordinate lies between the edges of its tile', () => {
  fc.assert(
    fc.property(coordinates, zooms, ({ lat, lon }, z) => {
      const { x, y } = getTileAt(lat, lon, z);
      expect(Math.abs((x + 0.5) / 2 ** z - (lon + 180) / 360)).toBeLessThanOrEqual(
        0.5 / 2 ** z + 1e-12,
      );
      expect(lat).toBeLessThanOrEqual(getNorthEdgeLat(y, z) + 1e-9);
      expect(lat).toBeGreaterThanOrEqual(getNorthEdgeLat(y + 1, z) - 1e-9);
    }),
    SEEDED,
  );
});

test('the count equals the number of distinct listed tiles', () => {
  fc.assert(
    fc.property(boxes, zooms, (bbox, maxZoom) => {
      const pyramid = { bbox, minZoom: 10, maxZoom };
      const keys = getTileRanges(pyramid)
        .flatMap(listTiles)
        .map(({ z, x, y }) => `${z}/${x}/${y}`);
      expect(new Set(keys).size).toBe(countTiles(pyramid));
    }),
    SEEDED,
  );
});

test('each tile of a box has its ancestors in that box', () => {
  fc.assert(
    fc.property(boxes, zooms, (bbox, z) =>
      listTiles(getTileRange(bbox, 16)).every(tile => isTileCovered(tile, getTileRange(bbox, z))),
    ),
    SEEDED,
  );
});
