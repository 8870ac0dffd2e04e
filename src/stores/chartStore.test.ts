import fc from 'fast-check';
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
  JPEG_BYTES,
  settleCharts,
  SMALL_PLAN,
} from '../../tests/support/tileProvider';
import { estimateBytes } from '../domain/chartPlan';

describe('downloading', () => {
  test('stores each tile under z/x/y from its z/y/x address', async () => {
    const { phone, provider, files } = await createChartPhone();
    const region = await downloadRegion(phone, HUNDRED_TILE_PLAN);
    expect(region).toMatchObject({
      state: 'complete',
      progress: 1,
      tileCount: 100,
      bytes: 100 * JPEG_BYTES.length,
    });
    expect(provider.requestedUrls).toContain(ONE_TILE_URL);
    expect(files.get(ONE_TILE_PATH)).toEqual(JPEG_BYTES);
    expect(files.size).toBe(100);
  });

  test('requests low zooms first', async () => {
    const { phone, provider } = await createChartPhone();
    await downloadRegion(phone);
    const zooms = provider.requestedUrls.map(url => Number(url.split('/')[4]));
    expect(zooms).toEqual([...zooms].sort((a, b) => a - b));
  });

  test('keeps four requests in flight', async () => {
    const { provider, getCharts } = await createChartPhone();
    provider.respond = () => 'stall';
    await getCharts().startDownload('Elk basin', SMALL_PLAN);
    await settleCharts();
    expect(provider.requestedUrls).toHaveLength(4);
  });

  test.each([
    [1.19, 'lowStorage'],
    [1.2, 'started'],
  ])('with %p times the estimate free, the outcome is %s', async (factor, outcome) => {
    const { phone, getCharts } = await createChartPhone();
    phone.services.device.setFreeStorageBytes(estimateBytes(SMALL_PLAN) * factor);
    expect(await getCharts().startDownload('Elk basin', SMALL_PLAN)).toBe(outcome);
  });

  test('is refused offline, with no region created', async () => {
    const { phone, getCharts } = await createChartPhone();
    phone.services.network.setOnline(false);
    expect(await getCharts().startDownload('Elk basin', SMALL_PLAN)).toBe('offline');
    expect(getCharts().regions).toEqual([]);
  });

  test('is not complete if a file vanishes before the end', async () => {
    const { phone, provider, files } = await createChartPhone();
    provider.respond = (_, requestIndex) =>
      void (requestIndex === 99 && files.delete(ONE_TILE_PATH));
    expect((await downloadRegion(phone, HUNDRED_TILE_PLAN)).state).toBe('failed');
  });
});

describe('bad answers', () => {
  test.each([
    ['a Wi-Fi sign-in page', '<html>Sign in</html>'],
    ['an empty body', ''],
    ['a truncated image', JPEG_BYTES.slice(0, 6)],
  ])('%s is not stored, and the region is not complete', async (_, body) => {
    const { phone, provider, files } = await createChartPhone();
    provider.respond = () => new Response(body);
    expect(await downloadRegion(phone)).toMatchObject({ state: 'failed', failure: 'network' });
    expect(files.size).toBe(0);
  });

  test.each([429, 500, 503, 'stall'] as const)(
    '%s is retried 3 times, then the region fails with its other tiles kept',
    async answer => {
      const { phone, provider, files } = await createChartPhone();
      provider.respond = url =>
        url !== ONE_TILE_URL
          ? undefined
          : answer === 'stall'
            ? answer
            : new Response('', { status: answer });
      expect((await downloadRegion(phone, HUNDRED_TILE_PLAN)).state).toBe('failed');
      expect(provider.requestedUrls.filter(url => url === ONE_TILE_URL)).toHaveLength(4);
      expect(files.size).toBe(99);
    },
  );

  test.each([
    [{}, [1000, 3000, 9000]],
    [{ 'Retry-After': '5' }, [5000, 5000, 9000]],
  ])('with headers %p, retries wait %p ms', async (headers, expectedDelaysMs) => {
    const { phone, provider } = await createChartPhone();
    const timesMs: number[] = [];
    provider.respond = url => {
      if (url === ONE_TILE_URL) {
        timesMs.push(phone.clock.getTimeMs());
        return new Response('', { status: 429, headers });
      }
    };
    await downloadRegion(phone, HUNDRED_TILE_PLAN);
    expect(timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]!)).toEqual(
      expectedDelaysMs,
    );
  });

  test('a dead provider is not asked for every tile', async () => {
    const { phone, provider } = await createChartPhone();
    provider.respond = () => new Response('', { status: 503 });
    await downloadRegion(phone, HUNDRED_TILE_PLAN);
    expect(new Set(provider.requestedUrls).size).toBeLessThan(10);
  });

  test('one 404 is a gap in a complete region, also after a restart', async () => {
    const { phone, provider, getCharts, getRegion } = await createChartPhone();
    provider.respond = url =>
      url === ONE_TILE_URL ? new Response('', { status: 404 }) : undefined;
    const { id } = await downloadRegion(phone, HUNDRED_TILE_PLAN);
    await phone.restartApp();
    expect(await getCharts().verifyRegion(id)).toBe(true);
    expect(getRegion()).toMatchObject({ state: 'complete', gapCount: 1 });
  });

  test('all 404 means that no charts cover the area', async () => {
    const { phone, provider } = await createChartPhone();
    provider.respond = () => new Response('', { status: 404 });
    expect(await downloadRegion(phone)).toMatchObject({ state: 'failed', failure: 'noCoverage' });
    expect(phone.stores.notices.getState().text).toBe('Elk basin: No charts cover this area');
  });
});

describe('interruptions', () => {
  test('killed at 40 of 100 tiles, it resumes with 60 requests', async () => {
    const { phone, provider, getRegion } = await startStalledDownload();
    await phone.restartApp();
    await finishDownloads(phone);
    expect(provider.requestedUrls).toHaveLength(60);
    expect(getRegion().state).toBe('complete');
  });

  test('killed at any moment, it leaves only whole tiles and completes after the restart', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(3000), async microtaskCount => {
        const { phone, files, getCharts, getRegion } = await createChartPhone();
        await getCharts().startDownload('Elk basin', HUNDRED_TILE_PLAN);
        for (let turn = 0; turn < microtaskCount; turn++) {
          await Promise.resolve();
        }
        await phone.restartApp();
        await finishDownloads(phone);
        expect(getRegion().state).toBe('complete');
        expect([...files.values()]).toEqual(Array(100).fill(JPEG_BYTES));
      }),
      { seed: 1, numRuns: 25 },
    ));

  test('losing the network pauses it, and its return continues it', async () => {
    const { phone, provider, getRegion } = await startStalledDownload();
    phone.services.network.setOnline(false);
    await settleCharts();
    expect(getRegion()).toMatchObject({ state: 'queued', progress: 0.4 });
    phone.services.network.setOnline(true);
    await finishDownloads(phone);
    expect(provider.requestedUrls).toHaveLength(60);
    expect(getRegion().state).toBe('complete');
  });

  test('a cancelled download stays cancelled after a restart', async () => {
    const { phone, provider, getCharts, getRegion } = await startStalledDownload();
    getCharts().cancelDownload(getRegion().id);
    await settleCharts();
    await phone.restartApp();
    expect(getRegion().state).toBe('cancelled');
    expect(provider.requestedUrls).toEqual([]);
  });

  test('a full disk fails the download and leaves no partial file', async () => {
    const { phone, provider, files } = await createChartPhone();
    provider.respond = (_, requestIndex) =>
      void (requestIndex === 50 && phone.services.fileSystem.setDiskFull(true));
    expect(await downloadRegion(phone, HUNDRED_TILE_PLAN)).toMatchObject({
      state: 'failed',
      failure: 'storage',
    });
    expect(files.size).toBeGreaterThan(0);
    expect([...files.values()]).toEqual(Array(files.size).fill(JPEG_BYTES));
  });

  test('it stops before it takes the last of the storage', async () => {
    const { phone, provider } = await createChartPhone();
    provider.respond = () => void phone.services.device.setFreeStorageBytes(5e6);
    expect((await downloadRegion(phone, { ...SMALL_PLAN, maxZoom: 16 })).failure).toBe('storage');
  });
});
