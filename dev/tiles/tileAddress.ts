export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export type RasterLayer = 'topo' | 'satellite' | 'hybrid';

export const TILE_SIZE_PX = 256;
