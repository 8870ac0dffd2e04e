import sharp from 'sharp';
import { type RasterLayer, TILE_SIZE_PX, type TileAddress } from '../tiles/tileAddress';
import type { VectorTile } from '../tiles/vectorLayers';
import { drawChartOverlay } from './chartOverlay';
import { getDemoTerrain } from './demoTerrain';
import { COLOR_FUNCTIONS } from './surfaceColors';
import { createTileSurface } from './tileSurface';

export const TERRAIN_CREDIT = 'Demo terrain';

const CREDIT_STAMP = `<text x="128" y="240" font-size="9" fill="#333" stroke="#fff" opacity="0.6">${TERRAIN_CREDIT}</text>`;

/** `isStamped` writes the credit into the tile, for a map whose other tiles are the provider's. */
export function renderTerrainTile(
  layer: RasterLayer,
  address: TileAddress,
  vectors: VectorTile,
  isStamped: boolean,
): Promise<Buffer> {
  const getSample = createTileSurface(getDemoTerrain().landform, address);
  const pixels = new Uint8ClampedArray(TILE_SIZE_PX ** 2 * 3);
  for (let index = 0; index < TILE_SIZE_PX ** 2; index += 1) {
    const sample = getSample(index % TILE_SIZE_PX, Math.floor(index / TILE_SIZE_PX));
    pixels.set(COLOR_FUNCTIONS[layer](sample), index * 3);
  }
  const overlay = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_PX}" height="${TILE_SIZE_PX}"
    fill="none" stroke-linejoin="round" font-family="sans-serif" font-size="14" text-anchor="middle">
    <style>text { paint-order: stroke; stroke-width: 2.5px }</style>
    ${drawChartOverlay(layer, address.z, vectors, getSample)}${isStamped ? CREDIT_STAMP : ''}</svg>`;
  return sharp(pixels, { raw: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 3 } })
    .composite([{ input: Buffer.from(overlay) }])
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
