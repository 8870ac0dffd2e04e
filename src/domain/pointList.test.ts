import type { Point } from './point';
import { findLastParkingPoint, sortByDistance, sortNewestFirst } from './pointList';

const POINTS = [
  { name: 'Old truck', category: 'parking', lat: 45.02, lon: -110, createdAt: 1 },
  { name: 'Stand', category: 'stand', lat: 45.03, lon: -110, createdAt: 3 },
  { name: 'New truck', category: 'parking', lat: 45.01, lon: -110, createdAt: 2 },
] as Point[];

const getNames = (points: Point[]) => points.map(({ name }) => name);

test('sortByDistance puts the nearest first', () => {
  const sorted = sortByDistance(POINTS, { lat: 45, lon: -110 });
  expect(getNames(sorted)).toEqual(['New truck', 'Old truck', 'Stand']);
});

test('sortNewestFirst orders by descending createdAt', () => {
  expect(getNames(sortNewestFirst(POINTS))).toEqual(['Stand', 'New truck', 'Old truck']);
});

test('findLastParkingPoint ignores a newer point of another category', () => {
  expect(findLastParkingPoint(POINTS)?.name).toBe('New truck');
});
