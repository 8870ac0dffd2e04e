import type { ChartPlan, ChartRegion } from '../../domain/chartRegion';
import type { FileSystem } from '../../interfaces/FileSystem';
import { countTiles, type Tile } from '../../utils/tileMath';
import { deleteDamagedTiles, scanTiles } from './tileStorage';

export interface ChartProgress {
  /** The share of tiles that are on disk or known not to exist, 0 to 1. */
  progress: number;
  bytes: number;
}

function getTileKey({ z, x, y }: Tile): string {
  return `${z}/${x}/${y}`;
}

/** Looks at the files themselves. `gaps` are tiles that the provider does not have. */
export async function verifyTiles(
  fileSystem: FileSystem,
  plan: ChartPlan,
  gaps: Tile[],
): Promise<ChartProgress> {
  const { missingTiles, bytes } = await scanTiles(fileSystem, plan);
  const gapKeys = new Set(gaps.map(getTileKey));
  const missingCount = missingTiles.filter(tile => !gapKeys.has(getTileKey(tile))).length;
  return { progress: 1 - missingCount / countTiles(plan), bytes };
}

/** Reading every file is slow, so without `shouldReadFiles` only a changed total size causes it. */
export async function verifyStoredTiles(
  fileSystem: FileSystem,
  region: ChartRegion,
  gaps: Tile[],
  shouldReadFiles: boolean,
): Promise<ChartProgress> {
  const listed = await verifyTiles(fileSystem, region, gaps);
  if (!shouldReadFiles && listed.bytes === region.bytes) {
    return listed;
  }
  await deleteDamagedTiles(fileSystem, region);
  return verifyTiles(fileSystem, region, gaps);
}
