import type { Transport } from '../../dev/network.fake';
import type { ChartPlan } from '../../src/domain/chartRegion';
import { flushPromises, type TestPhone } from './createTestPhone';

export const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 4, 0xff, 0xd9);

/** 10 by 10 tiles at zoom 16. */
export const HUNDRED_TILE_PLAN: ChartPlan = {
  layer: 'topo',
  bbox: [-110.028, 44.982, -109.978, 45.0165],
  minZoom: 16,
  maxZoom: 16,
};

/** Around (45, -110). */
export const SMALL_PLAN: ChartPlan = {
  layer: 'topo',
  bbox: [-110.05, 44.96, -109.95, 45.04],
  minZoom: 10,
  maxZoom: 14,
};

/** Returning nothing serves an image; 'stall' never answers. `requestIndex` counts from 0. */
type Responder = (url: string, requestIndex: number) => Response | 'stall' | undefined;

export function createTileProvider() {
  const provider = {
    requestedUrls: [] as string[],
    respond: (() => undefined) as Responder,
    transport: { fetch: fetchTile, WebSocket: undefined as never } satisfies Transport,
  };

  async function fetchTile({ url, signal }: Request): Promise<Response> {
    if (!url.startsWith('http://tiles.test/')) {
      throw new TypeError('Network request failed');
    }
    const response = provider.respond(url, provider.requestedUrls.push(url) - 1);
    return response === 'stall'
      ? new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)))
      : (response ?? new Response(JPEG_BYTES));
  }

  return provider;
}

/** Lets downloads and deletions run as far as they can without the clock. */
export async function settleCharts() {
  for (let turn = 0; turn < 5; turn++) {
    await flushPromises();
  }
}

/** Advances the clock through every backoff and timeout until no download runs. */
export async function finishDownloads(phone: TestPhone) {
  await settleCharts();
  while (phone.stores.charts.getState().regions.some(region => region.state === 'downloading')) {
    phone.clock.advanceTime(1000);
    await settleCharts();
  }
}

export async function downloadRegion(phone: TestPhone, plan = SMALL_PLAN, name = 'Elk basin') {
  await phone.stores.charts.getState().startDownload(name, plan);
  await finishDownloads(phone);
  return phone.stores.charts.getState().regions.at(-1)!;
}
