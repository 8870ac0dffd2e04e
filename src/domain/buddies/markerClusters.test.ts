import { projectCoordinate } from '../../utils/geodesy';
import { clusterMarkers, getClusterCenter } from './markerClusters';

const ORIGIN = { lat: 45, lon: -110 };

function offsetEast(distanceM: number) {
  return projectCoordinate(ORIGIN, 90, distanceM);
}

test.each([
  [13, 1],
  [18, 2],
])('at zoom %p, two markers 20 m apart form %p clusters', (zoom, clusterCount) => {
  expect(clusterMarkers([ORIGIN, offsetEast(20)], zoom)).toHaveLength(clusterCount);
});

test('a marker that overlaps two clusters joins them', () => {
  const clusters = clusterMarkers([ORIGIN, offsetEast(300), offsetEast(150)], 13);
  expect(clusters.map(members => members.length)).toEqual([3]);
});

test('the center of a ring of members is a member, not the ground that they surround', () => {
  const members = [0, 60, 120, 180, 240, 300].map(bearingDeg =>
    projectCoordinate(ORIGIN, bearingDeg, 200),
  );
  expect(members).toContain(getClusterCenter(members, 13));
});
