import { readFileSync } from 'node:fs';
import { isWholeImage } from './isWholeImage';

const PNG_BYTES = new Uint8Array(readFileSync('src/assets/sprites/day.png'));

test('accepts a PNG', () => {
  expect(isWholeImage(PNG_BYTES)).toBe(true);
});

test('rejects a PNG that lacks its last byte', () => {
  expect(isWholeImage(PNG_BYTES.slice(0, -1))).toBe(false);
});

test('accepts a JPEG with padding after its end marker', () => {
  expect(isWholeImage(Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 0xff, 0xd9, 0, 0))).toBe(true);
});
