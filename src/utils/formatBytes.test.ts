import { formatBytes } from './formatBytes';

test.each([
  [420_000, '0.4 MB'],
  [9_960_000, '10 MB'],
  [999_600_000, '1.0 GB'],
  [18e9, '18 GB'],
])('%p bytes are %s', (bytes, expected) => {
  expect(formatBytes(bytes)).toBe(expected);
});
