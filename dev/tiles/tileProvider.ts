import { gunzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { readDemoTrails } from '../demo/demoTrails';
import { hasSampleData } from '../sampleData';
import { getDemoTerrain } from '../terrain/demoTerrain';
import { renderTerrainTile, TERRAIN_CREDIT } from '../terrain/renderTerrainTile';
import { openSampleTiles } from './sampleTiles';
import type { RasterLayer, TileAddress } from './tileAddress';
import { createVectorTiler, VECTOR_EXTENT } from './vectorLayers';

interface TileProvider {
  /** Replaces the real provider's credit. */
  credit?: string;
  /** Undefined where USGS has no tile. */
  getRasterTile(layer: RasterLayer, address: TileAddress): Promise<Uint8Array | undefined>;
  getRoadTile(address: TileAddress): Uint8Array;
}

const MAX_RASTER_ZOOM = 16;
/** Past this zoom only the United States has tiles. */
const MAX_WORLD_ZOOM = 8;

/** Serves the sample data where it has a tile, and generated terrain elsewhere. */
export async function createTileProvider(): Promise<TileProvider> {
  const samples = hasSampleData() ? await openSampleTiles() : null;
  const getVectorTile = createVectorTiler(
    samples ? { trails: readDemoTrails() } : getDemoTerrain(),
  );

  return {
    credit: samples ? undefined : TERRAIN_CREDIT,
    async getRasterTile(layer, address) {
      const { z, x, y } = address;
      if (z > MAX_RASTER_ZOOM || Math.max(x, y) >= 2 ** z) {
        return undefined;
      }
      const sample = await samples?.readRasterTile(layer, address);
      if (sample) {
        return sample;
      }
      const vectors = getVectorTile(address);
      const isCovered = z <= MAX_WORLD_ZOOM || 'boundary' in vectors;
      return isCovered ? renderTerrainTile(layer, address, vectors, samples !== null) : undefined;
    },
    getRoadTile(address) {
      const sample = samples?.readRoadTile(address);
      return sample
        ? gunzipSync(sample)
        : fromGeojsonVt(getVectorTile(address), { version: 2, extent: VECTOR_EXTENT });
    },
  };
}
