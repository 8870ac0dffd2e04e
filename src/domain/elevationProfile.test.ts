import { ORIGIN } from '../../tests/support/records';
import { projectCoordinate } from '../utils/geodesy';
import { createElevationProfile } from './elevationProfile';

function createProfile(elevationsM: (number | null)[]) {
  return createElevationProfile(
    elevationsM.map((elevationM, index) => ({
      ...projectCoordinate(ORIGIN, 0, index * 50),
      elevationM,
      link: index === 0 ? 'none' : 'walked',
    })),
  );
}

test('the climb sums rises and ignores noise', () => {
  expect(createProfile([100, 103, 99, 102, 130, 110, 140])?.climbM).toBe(60);
});

test('a line without elevations has no profile', () => {
  expect(createProfile([null, null, 100])).toBeNull();
});
