import sharp from 'sharp';
import initSqlJs from 'sql.js';
import { getSampleDataPath } from '../sampleData';
import { openMbtiles, type TileReader } from './mbtiles';
import { removeLabels } from './removeLabels';
import { type RasterLayer, TILE_SIZE_PX, type TileAddress } from './tileAddress';

interface SampleTiles {
  /** Undefined outside the samples' coverage. */
  readRasterTile(layer: RasterLayer, address: TileAddress): Promise<Uint8Array | undefined>;
  readRoadTile: TileReader;
}

const MAX_ENLARGEMENT_LEVELS = 3;

async function readOrEnlargeTile(
  readers: TileReader[],
  { z, x, y }: TileAddress,
  convertTile: (bytes: Uint8Array) => Promise<Uint8Array> = async bytes => bytes,
): Promise<Uint8Array | undefined> {
  for (let levels = 0; levels <= Math.min(z, MAX_ENLARGEMENT_LEVELS); levels += 1) {
    const ancestor = { z: z - levels, x: x >> levels, y: y >> levels };
    const bytes = readers.map(readTile => readTile(ancestor)).find(Boolean);
    if (bytes && levels === 0) {
      return convertTile(bytes);
    }
    if (bytes) {
      const scale = 2 ** levels;
      return sharp(await convertTile(bytes))
        .resize(TILE_SIZE_PX * scale)
        .extract({
          left: (x % scale) * TILE_SIZE_PX,
          top: (y % scale) * TILE_SIZE_PX,
          width: TILE_SIZE_PX,
          height: TILE_SIZE_PX,
        })
        .jpeg()
        .toBuffer();
    }
  }
}

export async function openSampleTiles(): Promise<SampleTiles> {
  const sqlJs = await initSqlJs();
  const openSample = (name: string): TileReader =>
    openMbtiles(sqlJs, getSampleDataPath(`${name}.mbtiles`));
  const topoReaders = [openSample('flagstaff/topo'), openSample('devils-lake/topo')];
  const hybridReaders = [openSample('flagstaff/hybrid')];
  return {
    readRasterTile: (layer, address) =>
      readOrEnlargeTile(
        layer === 'topo' ? topoReaders : hybridReaders,
        address,
        layer === 'satellite' ? removeLabels : undefined,
      ),
    readRoadTile: openSample('vermont/stowe-roads'),
  };
}
