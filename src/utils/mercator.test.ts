import { measureBox } from './boundingBox';
import type { BoundingBox } from './geodesy';
import {
  fitCamera,
  getMetersPerPixel,
  getPixelOffset,
  getVisibleBounds,
  offsetCamera,
  projectBox,
  unprojectOffset,
} from './mercator';
import { getRectangleSize } from './pixelRectangle';

const VIEW_SIZE = { width: 390, height: 844 };

test('the scale agrees with the haversine width of the view', () => {
  const camera = { center: { lat: 45, lon: -110 }, zoom: 13.5 };
  const { widthM } = measureBox(getVisibleBounds(camera, VIEW_SIZE));
  expect(getMetersPerPixel(camera) * VIEW_SIZE.width).toBeCloseTo(widthM, 0);
});

test('a box fitted into an off-center rectangle fills its width and lies within its height', () => {
  const bbox: BoundingBox = [-110.2, 44.98, -110, 45.02];
  const rectangle = { left: 20, top: 150, right: 300, bottom: 450 };
  const camera = offsetCamera(fitCamera(bbox, getRectangleSize(rectangle)), VIEW_SIZE, rectangle);
  const [minLon, minLat, maxLon, maxLat] = getVisibleBounds(camera, VIEW_SIZE, rectangle);
  expect([minLon, maxLon]).toEqual([expect.closeTo(-110.2, 6), expect.closeTo(-110, 6)]);
  expect(minLat).toBeLessThan(44.98);
  expect((minLat + maxLat) / 2).toBeCloseTo(45, 3);
});

test('projectBox inverts getVisibleBounds', () => {
  const camera = { center: { lat: 45, lon: -110 }, zoom: 12 };
  const size = { width: 390, height: 760 };
  const bbox = getVisibleBounds(camera, size, { left: 20, top: 90, right: 300, bottom: 400 });
  expect(projectBox(camera, size, bbox)).toEqual({
    left: expect.closeTo(20),
    top: expect.closeTo(90),
    right: expect.closeTo(300),
    bottom: expect.closeTo(400),
  });
});

test('at a bearing of 90°, an offset toward the top of the view is due east', () => {
  const camera = { center: { lat: 45, lon: -110 }, zoom: 12, bearingDeg: 90 };
  const { lat, lon } = unprojectOffset(camera, { x: 0, y: -100 });
  expect(lat).toBeCloseTo(45, 8);
  expect(lon).toBeGreaterThan(-110);
});

test('getPixelOffset inverts unprojectOffset on a rotated map', () => {
  const camera = { center: { lat: 45, lon: -110 }, zoom: 13.5, bearingDeg: 70 };
  expect(getPixelOffset(camera, unprojectOffset(camera, { x: 30, y: -12 }))).toEqual({
    x: expect.closeTo(30),
    y: expect.closeTo(-12),
  });
});
