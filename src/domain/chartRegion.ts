import type { TilePyramid } from '../utils/tileMath';

export const CHART_LAYERS = ['topo', 'satellite'] as const;
export type ChartLayer = (typeof CHART_LAYERS)[number];

export const MIN_CHART_ZOOM = 10;
export const MAX_CHART_ZOOM = 16;

/** What to download. */
export interface ChartPlan extends TilePyramid {
  layer: ChartLayer;
}

export type ChartFailure = 'network' | 'storage' | 'noCoverage' | 'missingFiles';

export interface ChartRegion extends ChartPlan {
  id: string;
  name: string;
  tileCount: number;
  /** On disk, including tiles shared with other regions. */
  bytes: number;
  /** `queued` is also the state of a download that waits for a connection. */
  state: 'queued' | 'downloading' | 'complete' | 'failed' | 'cancelled';
  /** 0 to 1. */
  progress: number;
  /** Set while `state` is `failed`. */
  failure: ChartFailure | null;
  /** Tiles that the provider does not have. */
  gapCount: number;
  createdAt: number;
  /** When every file was last found on disk. */
  verifiedAt: number | null;
}

export function isPending({ state }: ChartRegion): boolean {
  return state === 'queued' || state === 'downloading';
}

export function countMissingTiles({ tileCount, progress }: ChartRegion): number {
  return Math.round(tileCount * (1 - progress));
}

/** Rounded down, so that 100 means every tile. */
export function getPercentage({ progress }: Pick<ChartRegion, 'progress'>): number {
  return Math.floor(progress * 100 + 1e-9);
}
