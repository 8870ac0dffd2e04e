import { formatCoordinates } from './formatCoordinates';

test.each([
  ['decimal', '35.28473, -111.63211'],
  ['ddm', '35°17.084′ N, 111°37.927′ W'],
  ['dms', '35°17′05.0″ N, 111°37′55.6″ W'],
  ['utm', '12S 442519 3904802'],
] as const)('formats a position as %s', (format, expected) => {
  expect(formatCoordinates({ lat: 35.28473, lon: -111.63211 }, format)).toBe(expected);
});

test.each([
  ['ddm', '46°00.000′ N, 110°00.000′ W'],
  ['dms', '46°00′00.0″ N, 110°00′00.0″ W'],
] as const)('%s carries into the degrees and never shows 60', (format, expected) => {
  expect(formatCoordinates({ lat: 45.9999999, lon: -109.9999999 }, format)).toBe(expected);
});

test('an eastern decimal longitude names its hemisphere', () => {
  expect(formatCoordinates({ lat: 52.9, lon: 173.18 }, 'decimal')).toBe(
    '52.90000° N, 173.18000° E',
  );
});

test('UTM gives way to decimal degrees near a pole', () => {
  expect(formatCoordinates({ lat: 85, lon: -110 }, 'utm')).toBe('85.00000, -110.00000');
});
