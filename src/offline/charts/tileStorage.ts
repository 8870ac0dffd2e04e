import type { ChartLayer, ChartPlan } from '../../domain/chartRegion';
import type { FileSystem } from '../../interfaces/FileSystem';
import { isWholeImage } from '../../utils/isWholeImage';
import { getTileRanges, isTileCovered, listIntegers, type Tile } from '../../utils/tileMath';

interface TileScan {
  /** Lowest zoom first. */
  missingTiles: Tile[];
  bytes: number;
}

/** JPEG or PNG: the map tells them apart by content. */
const TILE_EXTENSION = '.tile';
const TEMPORARY_EXTENSION = '.part';

function getLayerPath(layer: ChartLayer): string {
  return `charts/${layer}`;
}

function getColumnPath(layer: ChartLayer, z: number, x: number): string {
  return `${getLayerPath(layer)}/${z}/${x}`;
}

export function getTileUrlTemplate(fileSystem: FileSystem, layer: ChartLayer): string {
  return `${fileSystem.rootUrl}/${getLayerPath(layer)}/{z}/{x}/{y}${TILE_EXTENSION}`;
}

/** The tile gets its name only once it is whole. */
export async function writeTile(
  fileSystem: FileSystem,
  layer: ChartLayer,
  { z, x, y }: Tile,
  bytes: Uint8Array,
): Promise<void> {
  const directory = getColumnPath(layer, z, x);
  const temporaryPath = `${directory}/${y}${TEMPORARY_EXTENSION}`;
  const path = `${directory}/${y}${TILE_EXTENSION}`;
  try {
    await fileSystem.createDirectory(directory);
    await fileSystem.writeFile(temporaryPath, bytes);
    await fileSystem.deletePath(path);
    await fileSystem.moveFile(temporaryPath, path);
  } catch (error) {
    await fileSystem.deletePath(temporaryPath);
    throw error;
  }
}

/** An empty file, which a power loss can leave behind, counts as missing. */
export async function scanTiles(fileSystem: FileSystem, plan: ChartPlan): Promise<TileScan> {
  const scan: TileScan = { missingTiles: [], bytes: 0 };
  for (const { z, minX, maxX, minY, maxY } of getTileRanges(plan)) {
    for (const x of listIntegers(minX, maxX)) {
      const files = await fileSystem.listFiles(getColumnPath(plan.layer, z, x));
      const sizesByName = new Map(files.map(file => [file.name, file.sizeBytes]));
      for (const y of listIntegers(minY, maxY)) {
        const sizeBytes = sizesByName.get(`${y}${TILE_EXTENSION}`) ?? 0;
        scan.bytes += sizeBytes;
        if (sizeBytes === 0) {
          scan.missingTiles.push({ z, x, y });
        }
      }
    }
  }
  return scan;
}

/** Reads every tile, and deletes each that is not a whole image, so that it counts as missing. */
export async function deleteDamagedTiles(fileSystem: FileSystem, plan: ChartPlan): Promise<void> {
  for (const { z, minX, maxX, minY, maxY } of getTileRanges(plan)) {
    for (const x of listIntegers(minX, maxX)) {
      const directory = getColumnPath(plan.layer, z, x);
      const names = new Set(listIntegers(minY, maxY).map(y => `${y}${TILE_EXTENSION}`));
      for (const { name } of await fileSystem.listFiles(directory)) {
        const path = `${directory}/${name}`;
        if (names.has(name) && !isWholeImage(await fileSystem.readFile(path))) {
          await fileSystem.deletePath(path);
        }
      }
    }
  }
}

/** Deletes the plan's tiles, except those that one of `keptPlans` needs. */
export async function deleteTiles(
  fileSystem: FileSystem,
  plan: ChartPlan,
  keptPlans: ChartPlan[],
): Promise<void> {
  const keptRanges = keptPlans.filter(({ layer }) => layer === plan.layer).flatMap(getTileRanges);
  for (const { z, minX, maxX } of getTileRanges(plan)) {
    for (const x of listIntegers(minX, maxX)) {
      const directory = getColumnPath(plan.layer, z, x);
      const columnRanges = keptRanges.filter(
        range => range.z === z && x >= range.minX && x <= range.maxX,
      );
      if (columnRanges.length === 0) {
        await fileSystem.deletePath(directory);
        continue;
      }
      for (const { name } of await fileSystem.listFiles(directory)) {
        const tile = { z, x, y: parseInt(name, 10) };
        if (!columnRanges.some(range => isTileCovered(tile, range))) {
          await fileSystem.deletePath(`${directory}/${name}`);
        }
      }
    }
  }
}
