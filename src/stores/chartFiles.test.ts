import {
  createChartPhone,
  ONE_TILE_PATH,
  ONE_TILE_URL,
  startStalledDownload,
} from '../../tests/support/createChartPhone';
import {
  downloadRegion,
  finishDownloads,
  HUNDRED_TILE_PLAN,
  settleCharts,
  SMALL_PLAN,
} from '../../tests/support/tileProvider';
import type { ChartPlan } from '../domain/chartRegion';
import { countTiles } from '../utils/tileMath';

const OVERLAPPING_PLAN: ChartPlan = { ...SMALL_PLAN, bbox: [-110, 45, -109.9, 45.08] };

describe('overlapping regions', () => {
  test('request and store a shared tile once', async () => {
    const { phone, provider, files } = await createChartPhone();
    await downloadRegion(phone);
    await downloadRegion(phone, OVERLAPPING_PLAN);
    expect(provider.requestedUrls).toHaveLength(files.size);
    expect(files.size).toBeLessThan(countTiles(SMALL_PLAN) + countTiles(OVERLAPPING_PLAN));
  });

  test('deleting one leaves exactly the other', async () => {
    const { phone, files, getCharts } = await createChartPhone();
    const first = await downloadRegion(phone);
    const second = await downloadRegion(phone, OVERLAPPING_PLAN);
    getCharts().deleteRegion(first.id);
    await settleCharts();
    expect(await getCharts().verifyRegion(second.id)).toBe(true);
    expect(files.size).toBe(second.tileCount);
  });

  test('a download that starts during a deletion ends up whole', async () => {
    const { phone, files, getCharts } = await createChartPhone();
    getCharts().deleteRegion((await downloadRegion(phone)).id);
    const second = await downloadRegion(phone, OVERLAPPING_PLAN);
    expect(second.state).toBe('complete');
    expect(files.size).toBe(second.tileCount);
  });
});

describe('deleting', () => {
  test('a running download leaves no file', async () => {
    const { files, getCharts, getRegion } = await startStalledDownload();
    getCharts().deleteRegion(getRegion().id);
    await settleCharts();
    expect(files.size).toBe(0);
  });

  test('continues after a kill', async () => {
    const { phone, files, getCharts } = await createChartPhone();
    const { id } = await downloadRegion(phone);
    getCharts().deleteRegion(id);
    await phone.restartApp();
    await settleCharts();
    expect(getCharts().regions).toEqual([]);
    expect(files.size).toBe(0);
  });

  test('frees the storage even when the database cannot be written', async () => {
    const { phone, files, getCharts } = await createChartPhone();
    const { id } = await downloadRegion(phone);
    phone.services.database.setDiskFull(true);
    getCharts().deleteRegion(id);
    await settleCharts();
    expect(files.size).toBe(0);
  });
});

describe('verifying', () => {
  test('finds a file that a power loss emptied, and one request repairs it', async () => {
    const { phone, provider, files, getCharts } = await createChartPhone();
    const { id } = await downloadRegion(phone, HUNDRED_TILE_PLAN);
    files.set(ONE_TILE_PATH, new Uint8Array());
    expect(await getCharts().verifyRegion(id)).toBe(false);
    await getCharts().resumeDownload(id);
    await finishDownloads(phone);
    expect(provider.requestedUrls.slice(100)).toEqual([ONE_TILE_URL]);
    expect(await getCharts().verifyRegion(id)).toBe(true);
  });

  test('finds a truncated file by its size', async () => {
    const { phone, files, getCharts } = await createChartPhone();
    const { id } = await downloadRegion(phone, HUNDRED_TILE_PLAN);
    files.set(ONE_TILE_PATH, files.get(ONE_TILE_PATH)!.slice(0, 5));
    expect(await getCharts().verifyRegion(id)).toBe(false);
  });

  test('reading finds a zero-filled file of the right size, and one request repairs it', async () => {
    const { phone, provider, files, getCharts } = await createChartPhone();
    const { id } = await downloadRegion(phone, HUNDRED_TILE_PLAN);
    files.set(ONE_TILE_PATH, new Uint8Array(files.get(ONE_TILE_PATH)!.length));
    expect(await getCharts().verifyRegion(id, { shouldReadFiles: true })).toBe(false);
    await getCharts().resumeDownload(id);
    await finishDownloads(phone);
    expect(provider.requestedUrls.slice(100)).toEqual([ONE_TILE_URL]);
  });

  test('a backup restored without its tiles is found out at launch', async () => {
    const { phone, files, getRegion } = await createChartPhone();
    await downloadRegion(phone);
    files.clear();
    await phone.restartApp();
    expect(getRegion()).toMatchObject({ state: 'failed', failure: 'missingFiles' });
  });
});
