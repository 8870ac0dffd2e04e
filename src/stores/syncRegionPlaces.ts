import type { ChartRegion } from '../domain/chartRegion';
import { i18n } from '../i18n/i18n';
import type { Unsubscribe } from '../interfaces/Clock';
import type { Services } from '../interfaces/Services';
import { createApiClient } from '../lib/apiClient';
import { fetchRegionPlaces } from '../lib/fetchPlaces';
import { listRegionIdsWithPlaces, saveRegionPlaces } from '../offline/placeRepository';
import { formatInteger } from '../utils/formatDistance';
import type { ChartStore } from './chartStore';
import type { DeviceStore } from './deviceStore';
import type { NoticeStore } from './noticeStore';
import { watchStore } from './watchStore';

const RETRY_DELAY_MS = 5 * 60_000;

/** Downloads the place names of each chart region that lacks them, apart from its tiles. */
export function syncRegionPlaces(
  services: Services,
  { charts, device, notices }: { charts: ChartStore; device: DeviceStore; notices: NoticeStore },
): void {
  const { clock, database } = services;
  const callApi = createApiClient(services);
  const pendingRegionIds = new Set<string>();
  let cancelRetry: Unsubscribe | undefined;

  async function downloadPlaces({ id, name, bbox }: ChartRegion): Promise<void> {
    pendingRegionIds.add(id);
    try {
      const { places, truncated } = await fetchRegionPlaces(callApi, bbox);
      saveRegionPlaces(database, id, places);
      if (truncated) {
        const number = formatInteger(places.length);
        notices.getState().showNotice(i18n.t('charts.namesTruncated', { name, number }));
      }
    } catch {
      // The server is unreachable, storage is full, or the region was deleted meanwhile.
      cancelRetry?.();
      cancelRetry = clock.startTimeout(downloadMissingPlaces, RETRY_DELAY_MS);
    } finally {
      pendingRegionIds.delete(id);
    }
  }

  function downloadMissingPlaces(): void {
    const { isOnline, isForeground } = device.getState();
    if (!isOnline || !isForeground) {
      return;
    }
    const skippedIds = [...listRegionIdsWithPlaces(database), ...pendingRegionIds];
    for (const region of charts.getState().regions.filter(({ id }) => !skippedIds.includes(id))) {
      void downloadPlaces(region);
    }
  }

  watchStore(charts, state => state.regions.length, downloadMissingPlaces);
  watchStore(device, state => state.isOnline && state.isForeground, downloadMissingPlaces);
  downloadMissingPlaces();
}
