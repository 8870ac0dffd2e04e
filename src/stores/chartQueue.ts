import { getPercentage, isPending, type ChartRegion } from '../domain/chartRegion';
import { i18n } from '../i18n/i18n';
import type { Services } from '../interfaces/Services';
import { deleteRegion, listRegions, saveGaps } from '../offline/charts/chartRepository';
import { downloadChart, type DownloadResult } from '../offline/charts/downloadChart';
import { deleteTiles } from '../offline/charts/tileStorage';
import type { DeviceStore } from './deviceStore';
import type { NoticeStore } from './noticeStore';

interface Dependencies {
  device: DeviceStore;
  notices: NoticeStore;
  getRegions(): ChartRegion[];
  updateRegion(id: string, changes: Partial<ChartRegion>): void;
}

interface ChartQueue {
  /** Works through the deletions and then, while online, the pending regions. */
  runJobs(): Promise<void>;
  /** Stops the running download. Unless its state was changed, it is queued again. */
  interruptDownload(): void;
  enqueueDeletion(region: ChartRegion): void;
}

/** One job at a time, so that a deletion never removes a tile that a download has counted. */
export function createChartQueue(
  services: Services,
  { device, notices, getRegions, updateRegion }: Dependencies,
): ChartQueue {
  const { clock, crashReporter, database, fileSystem } = services;
  const deletions = listRegions(database, { isDeleted: true });
  let controller = new AbortController();
  let isRunning = false;

  async function runDeletion(region: ChartRegion): Promise<void> {
    try {
      await deleteTiles(fileSystem, region, getRegions());
      deleteRegion(database, region.id);
    } catch (error) {
      // The row is still there, so the next launch tries again.
      crashReporter.reportError(error);
    }
  }

  async function downloadTiles(region: ChartRegion): Promise<DownloadResult> {
    let reportedPercentage = -1;
    try {
      return await downloadChart(services, region, controller.signal, progress => {
        if (getPercentage(progress) !== reportedPercentage) {
          reportedPercentage = getPercentage(progress);
          updateRegion(region.id, progress);
        }
      });
    } catch (error) {
      crashReporter.reportError(error);
      return { progress: region.progress, bytes: region.bytes, gaps: [], failure: 'storage' };
    }
  }

  async function runDownload(region: ChartRegion): Promise<void> {
    const { id, name } = region;
    controller = new AbortController();
    updateRegion(id, { state: 'downloading' });
    const { failure, gaps, ...progress } = await downloadTiles(region);
    if (failure === null) {
      notices.getState().attemptSave(() => saveGaps(database, id, gaps));
      updateRegion(id, {
        ...progress,
        state: 'complete',
        gapCount: gaps.length,
        verifiedAt: clock.getTimeMs(),
      });
    } else if (controller.signal.aborted) {
      const isCancelled = getRegions().find(other => other.id === id)?.state === 'cancelled';
      updateRegion(id, { ...progress, state: isCancelled ? 'cancelled' : 'queued' });
    } else {
      updateRegion(id, { ...progress, state: 'failed', failure });
      notices
        .getState()
        .showNotice(
          i18n.t('charts.failureNotice', { name, reason: i18n.t(`charts.failures.${failure}`) }),
        );
    }
  }

  function startNextJob(): Promise<void> | undefined {
    const deletion = deletions.shift();
    if (deletion) {
      return runDeletion(deletion);
    }
    const region = device.getState().isOnline ? getRegions().find(isPending) : undefined;
    return region && runDownload(region);
  }

  async function runJobs(): Promise<void> {
    if (isRunning) {
      return;
    }
    isRunning = true;
    for (let job = startNextJob(); job; job = startNextJob()) {
      await job;
    }
    isRunning = false;
  }

  return {
    runJobs,
    interruptDownload: () => controller.abort(),
    enqueueDeletion(region) {
      deletions.push(region);
      controller.abort();
      void runJobs();
    },
  };
}
