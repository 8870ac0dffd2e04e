import { mkdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { createSpriteImages, SPRITE_PALETTES, type SpriteImage } from './spriteImages';

/** MapLibre asks for `@2x` on every dense screen, so that sheet is drawn for the densest. */
const PIXEL_RATIOS_BY_SUFFIX = { '': 1, '@2x': 3 };
const IMAGE_GAP = 2;

function describeImage(image: SpriteImage, left: number, pixelRatio: number): object {
  const [width, height] = [image.width * pixelRatio, image.height * pixelRatio];
  const inset = (image.cornerRadius ?? 0) * pixelRatio;
  const stretch = inset > 0 && {
    stretchX: [[inset, width - inset]],
    stretchY: [[inset, height - inset]],
    content: [0, 0, width, height],
  };
  return { x: left * pixelRatio, y: 0, width, height, pixelRatio, ...stretch };
}

async function writeSheet(path: string, images: SpriteImage[], pixelRatio: number): Promise<void> {
  const index: Record<string, object> = {};
  let svgContent = '';
  let width = 0;
  for (const image of images) {
    index[image.name] = describeImage(image, width, pixelRatio);
    svgContent += `<svg x="${width}" width="${image.width}" height="${image.height}">${image.svgContent}</svg>`;
    width += image.width + IMAGE_GAP;
  }
  const height = Math.max(...images.map(image => image.height));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
    width="${width * pixelRatio}" height="${height * pixelRatio}">${svgContent}</svg>`;
  await sharp(Buffer.from(svg)).toFile(`${path}.png`);
  await writeFile(`${path}.json`, `${JSON.stringify(index)}\n`);
}

export async function writeSprites(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (const [name, palette] of Object.entries(SPRITE_PALETTES)) {
    for (const [suffix, ratio] of Object.entries(PIXEL_RATIOS_BY_SUFFIX)) {
      await writeSheet(`${outputDirectory}/${name}${suffix}`, createSpriteImages(palette), ratio);
    }
  }
}
