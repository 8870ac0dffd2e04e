import { createTestPhone } from './createTestPhone';
import { createTileProvider, HUNDRED_TILE_PLAN, settleCharts } from './tileProvider';

export const ONE_TILE_URL = 'http://tiles.test/topo/16/23574/12743';
export const ONE_TILE_PATH = 'charts/topo/16/12743/23574.tile';

export async function createChartPhone() {
  const provider = createTileProvider();
  const phone = await createTestPhone({ isSubscriber: true, transport: provider.transport });
  const getCharts = () => phone.stores.charts.getState();
  return {
    phone,
    provider,
    files: phone.state.filesByPath,
    getCharts,
    getRegion: () => getCharts().regions[0]!,
  };
}

/** A download of 100 tiles whose requests stall after `tileCount`. Later requests succeed. */
export async function startStalledDownload(tileCount = 40) {
  const context = await createChartPhone();
  context.provider.respond = (_, requestIndex) => (requestIndex < tileCount ? undefined : 'stall');
  await context.getCharts().startDownload('Elk basin', HUNDRED_TILE_PLAN);
  await settleCharts();
  context.provider.respond = () => undefined;
  context.provider.requestedUrls.length = 0;
  return context;
}
