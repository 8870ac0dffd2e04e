import { formatAge, formatDuration, formatElapsedTime } from './formatTime';

test.each([
  [833_000, '14 min'],
  [3_590_000, '1 h'],
  [6_120_000, '1 h 42 min'],
])('a duration of %i ms is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [-500, '0 s'],
  [59_900, '59 s'],
  [480_000, '8 min'],
  [7_300_000, '2 h'],
])('an age of %i ms is %s', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});

test('elapsed time pads its minutes and seconds', () => {
  expect(formatElapsedTime(3_725_000)).toBe('1:02:05');
});
