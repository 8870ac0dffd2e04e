import { createStore, type StoreApi } from 'zustand/vanilla';
import { findRefusal, type ChartRefusal } from '../domain/chartPlan';
import type { ChartPlan, ChartRegion } from '../domain/chartRegion';
import type { Services } from '../interfaces/Services';
import {
  listRegions,
  markRegionDeleted,
  readGaps,
  saveRegion,
} from '../offline/charts/chartRepository';
import { verifyStoredTiles, verifyTiles } from '../offline/charts/verifyTiles';
import { countTiles } from '../utils/tileMath';
import { createChartQueue } from './chartQueue';
import type { DeviceStore } from './deviceStore';
import type { NoticeStore } from './noticeStore';
import { watchStore } from './watchStore';

export interface ChartState {
  /** Oldest first. */
  regions: ChartRegion[];
  startDownload(name: string, plan: ChartPlan): Promise<ChartRefusal | 'saveFailed' | 'started'>;
  cancelDownload(id: string): void;
  /** Also repairs: only the tiles that are not on disk are requested. */
  resumeDownload(id: string): Promise<ChartRefusal | 'started'>;
  /** Whether the region is complete with all its files on disk. One that lost files becomes `failed`. */
  verifyRegion(id: string, options?: { shouldReadFiles: boolean }): Promise<boolean>;
  renameRegion(id: string, name: string): boolean;
  deleteRegion(id: string): void;
}

export type ChartStore = StoreApi<ChartState>;

export function createChartStore(
  services: Services,
  { device, notices }: { device: DeviceStore; notices: NoticeStore },
): ChartStore {
  const { clock, database, fileSystem } = services;
  const { attemptSave } = notices.getState();

  const store = createStore<ChartState>((set, get) => ({
    regions: listRegions(database, { isDeleted: false }).map(region =>
      region.state === 'downloading' ? { ...region, state: 'queued' } : region,
    ),
    async startDownload(name, plan) {
      const refusal = await checkPlan(plan, 0);
      if (refusal) {
        return refusal;
      }
      const region = createRegion(name, plan);
      if (!attemptSave(() => saveRegion(database, region))) {
        return 'saveFailed';
      }
      set({ regions: [...get().regions, region] });
      void queue.runJobs();
      return 'started';
    },
    cancelDownload(id) {
      if (findRegion(id)?.state === 'downloading') {
        queue.interruptDownload();
      }
      updateRegion(id, { state: 'cancelled' });
    },
    async resumeDownload(id) {
      const region = findRegion(id);
      const refusal = region && (await checkPlan(region, region.progress));
      if (refusal) {
        return refusal;
      }
      updateRegion(id, { state: 'queued', failure: null });
      void queue.runJobs();
      return 'started';
    },
    async verifyRegion(id, { shouldReadFiles } = { shouldReadFiles: false }) {
      const region = findRegion(id);
      if (region?.state !== 'complete') {
        return false;
      }
      const gaps = readGaps(database, id);
      const result = await verifyStoredTiles(fileSystem, region, gaps, shouldReadFiles).catch(
        error => {
          services.crashReporter.reportError(error);
          return { progress: 0, bytes: region.bytes };
        },
      );
      const isWhole = result.progress === 1;
      updateRegion(
        id,
        isWhole
          ? { ...result, verifiedAt: clock.getTimeMs() }
          : { ...result, state: 'failed', failure: 'missingFiles' },
      );
      return isWhole;
    },
    renameRegion: (id, name) => updateRegion(id, { name }),
    deleteRegion(id) {
      const region = findRegion(id);
      if (region) {
        // The deletion goes ahead even if this write fails: it is how a full disk gets space back.
        attemptSave(() => markRegionDeleted(database, id));
        set({ regions: get().regions.filter(other => other !== region) });
        queue.enqueueDeletion(region);
      }
    },
  }));

  function createRegion(name: string, plan: ChartPlan): ChartRegion {
    return {
      ...plan,
      id: services.generateId(),
      name,
      tileCount: countTiles(plan),
      bytes: 0,
      state: 'queued',
      progress: 0,
      failure: null,
      gapCount: 0,
      createdAt: clock.getTimeMs(),
      verifiedAt: null,
    };
  }

  function findRegion(id: string): ChartRegion | undefined {
    return store.getState().regions.find(region => region.id === id);
  }

  /** Returns whether the change was also stored. */
  function updateRegion(id: string, changes: Partial<ChartRegion>): boolean {
    store.setState(({ regions }) => ({
      regions: regions.map(region => (region.id === id ? { ...region, ...changes } : region)),
    }));
    const region = findRegion(id);
    return region !== undefined && attemptSave(() => saveRegion(database, region));
  }

  async function checkPlan(plan: ChartPlan, progress: number): Promise<ChartRefusal | null> {
    const freeBytes = await services.device.getFreeStorageBytes();
    return findRefusal(plan, { isOnline: device.getState().isOnline, freeBytes }, progress);
  }

  /** A restored backup brings the database without the tiles. A region's few lowest tiles reveal that cheaply. */
  async function detectLostRegions(): Promise<void> {
    for (const region of store.getState().regions.filter(({ state }) => state === 'complete')) {
      const lowestZoom = { ...region, maxZoom: region.minZoom };
      const { progress } = await verifyTiles(fileSystem, lowestZoom, readGaps(database, region.id));
      if (progress < 1) {
        await store.getState().verifyRegion(region.id);
      }
    }
  }

  const queue = createChartQueue(services, {
    device,
    notices,
    updateRegion,
    getRegions: () => store.getState().regions,
  });
  watchStore(
    device,
    state => state.isOnline,
    isOnline => (isOnline ? void queue.runJobs() : queue.interruptDownload()),
  );
  void queue.runJobs();
  detectLostRegions().catch(services.crashReporter.reportError);
  return store;
}
