import sharp from 'sharp';
import { TILE_SIZE_PX } from './tileAddress';

const CHANNEL_COUNT = 3;
const MASK_RADIUS_PX = 3;
/** Where to look for replacement ground, nearest first, as `[columns, rows]`. */
const SOURCE_OFFSETS = [9, 14, 20, 28, 40, 60].flatMap((distancePx): [number, number][] => [
  [0, distancePx],
  [0, -distancePx],
  [distancePx, 0],
  [-distancePx, 0],
]);

/** Lettering and trails are more saturated, darker or brighter than the ground. */
function isInk(pixel: Uint8Array): boolean {
  const [min, max] = [Math.min(...pixel), Math.max(...pixel)];
  return max - min > 58 || max < 54 || min > 180;
}

function isInTile(column: number, row: number): boolean {
  return Math.min(column, row) >= 0 && Math.max(column, row) < TILE_SIZE_PX;
}

function createInkMask(pixels: Uint8Array): Uint8Array {
  const mask = new Uint8Array(TILE_SIZE_PX ** 2);
  for (let index = 0; index < mask.length; index += 1) {
    if (isInk(pixels.subarray(index * CHANNEL_COUNT, (index + 1) * CHANNEL_COUNT))) {
      const column = index % TILE_SIZE_PX;
      const left = Math.min(MASK_RADIUS_PX, column);
      const right = Math.min(MASK_RADIUS_PX + 1, TILE_SIZE_PX - column);
      for (let rows = -MASK_RADIUS_PX; rows <= MASK_RADIUS_PX; rows += 1) {
        const center = index + rows * TILE_SIZE_PX;
        if (center >= 0) {
          mask.fill(1, center - left, center + right);
        }
      }
    }
  }
  return mask;
}

/** Turns a hybrid tile into a satellite tile, by covering its labels with nearby ground. */
export async function removeLabels(tile: Uint8Array): Promise<Uint8Array> {
  const { data: pixels, info } = await sharp(tile)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const mask = createInkMask(pixels);
  mask.forEach((isMasked, index) => {
    const [column, row] = [index % TILE_SIZE_PX, Math.floor(index / TILE_SIZE_PX)];
    const offset =
      isMasked &&
      SOURCE_OFFSETS.find(
        ([columns, rows]) =>
          isInTile(column + columns, row + rows) && !mask[index + rows * TILE_SIZE_PX + columns],
      );
    if (offset) {
      const sourceStart = (index + offset[1] * TILE_SIZE_PX + offset[0]) * CHANNEL_COUNT;
      pixels.copyWithin(index * CHANNEL_COUNT, sourceStart, sourceStart + CHANNEL_COUNT);
    }
  });
  // The median filter removes the contours, which are one pixel wide.
  return sharp(pixels, { raw: info })
    .median(3)
    .sharpen({ sigma: 0.8 })
    .jpeg({ quality: 88 })
    .toBuffer();
}
