import type { ChartPlan } from '../../domain/chartRegion';
import type { FileSystem } from '../../interfaces/FileSystem';
import { countTiles, type Tile } from '../../utils/tileMath';
import { scanTiles } from './tileStorage';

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
