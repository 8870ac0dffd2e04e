import type { ChartFailure, ChartPlan } from '../../domain/chartRegion';
import type { AppConfig } from '../../interfaces/AppConfig';
import type { DeviceService } from '../../interfaces/DeviceService';
import type { FileSystem } from '../../interfaces/FileSystem';
import { countTiles, formatTileTemplate, type Tile } from '../../utils/tileMath';
import { fetchTile, type TileClient } from './fetchTile';
import { scanTiles, writeTile } from './tileStorage';
import { verifyTiles, type ChartProgress } from './verifyTiles';

export const MAX_CONCURRENT_REQUESTS = 4;
/** Bounds the memory that tiles take while they wait for the disk. */
const MAX_PENDING_WRITES_PER_WORKER = 8;
/** This many failed tiles in a row mean that the connection is at fault, not one tile. */
const MAX_CONSECUTIVE_FAILURES = 4;
/** Left free, so that points and tracks can still be saved. */
const STORAGE_RESERVE_BYTES = 20e6;
const STORAGE_CHECK_TILE_INTERVAL = 100;

interface DownloadServices extends TileClient {
  config: Pick<AppConfig, 'tileSources'>;
  device: Pick<DeviceService, 'getFreeStorageBytes'>;
  fileSystem: FileSystem;
}

export interface DownloadResult extends ChartProgress {
  /** Null when every tile is verified on disk or is one of `gaps`. */
  failure: ChartFailure | null;
  gaps: Tile[];
}

/** Downloads the tiles that are not on disk, lowest zoom first. It ends early when `signal` aborts. */
export async function downloadChart(
  services: DownloadServices,
  plan: ChartPlan,
  signal: AbortSignal,
  onProgress: (progress: ChartProgress) => void,
): Promise<DownloadResult> {
  const { config, device, fileSystem } = services;
  const tileCount = countTiles(plan);
  const scan = await scanTiles(fileSystem, plan);
  const queue = scan.missingTiles.reverse();
  const gaps: Tile[] = [];
  let { bytes } = scan;
  let remainingCount = queue.length;
  let writeCount = 0;
  let consecutiveFailureCount = 0;
  let isStorageFull = false;

  function countFinishedTile(sizeBytes: number): void {
    remainingCount -= 1;
    bytes += sizeBytes;
    onProgress({ progress: 1 - remainingCount / tileCount, bytes });
  }

  async function storeTile(tile: Tile, image: Uint8Array): Promise<void> {
    try {
      await writeTile(fileSystem, plan.layer, tile, image);
      countFinishedTile(image.length);
      writeCount += 1;
      if (
        writeCount % STORAGE_CHECK_TILE_INTERVAL === 0 &&
        (await device.getFreeStorageBytes()) < STORAGE_RESERVE_BYTES
      ) {
        isStorageFull = true;
      }
    } catch {
      isStorageFull = true;
    }
  }

  function takeNextTile(): Tile | undefined {
    const isStopped =
      signal.aborted || isStorageFull || consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES;
    return isStopped ? undefined : queue.pop();
  }

  /** Writes overlap the next requests, so a slow disk does not idle a connection. */
  async function runWorker(): Promise<void> {
    const pendingWrites: Promise<void>[] = [];
    for (let tile = takeNextTile(); tile; tile = takeNextTile()) {
      const url = formatTileTemplate(config.tileSources[plan.layer], tile);
      const response = await fetchTile(services, url, signal);
      consecutiveFailureCount = response.status === 'failed' ? consecutiveFailureCount + 1 : 0;
      if (response.status === 'image') {
        pendingWrites.push(storeTile(tile, response.bytes));
        if (pendingWrites.length > MAX_PENDING_WRITES_PER_WORKER) {
          await pendingWrites.shift();
        }
      } else if (response.status === 'noCoverage') {
        gaps.push(tile);
        countFinishedTile(0);
      }
    }
    await Promise.all(pendingWrites);
  }

  function findFailure(verified: ChartProgress): ChartFailure | null {
    if (verified.progress < 1) {
      return isStorageFull ? 'storage' : 'network';
    }
    return gaps.length === tileCount ? 'noCoverage' : null;
  }

  await Promise.all(Array.from({ length: MAX_CONCURRENT_REQUESTS }, runWorker));
  const verified = await verifyTiles(fileSystem, plan, gaps);
  return { ...verified, gaps, failure: findFailure(verified) };
}
