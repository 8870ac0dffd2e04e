import { createTestPhone, flushPromises } from '../../tests/support/createTestPhone';
import { ORIGIN } from '../../tests/support/records';

async function countBackgroundWatchers(
  prepare: (phone: Awaited<ReturnType<typeof createTestPhone>>) => void,
) {
  const phone = await createTestPhone();
  prepare(phone);
  phone.services.appState.setForeground(false);
  await flushPromises();
  return phone.services.location.getWatcherCount();
}

test('all uses share one watcher in the background', async () => {
  const watcherCount = await countBackgroundWatchers(({ stores }) => {
    stores.location.getState().setUse('recording', true);
    stores.location.getState().setUse('navigation', true);
  });
  expect(watcherCount).toBe(1);
});

test('with no use, the watcher stops in the background', async () => {
  expect(await countBackgroundWatchers(() => {})).toBe(0);
});

test('with background tracking off, the watcher stops in the background', async () => {
  const watcherCount = await countBackgroundWatchers(({ stores }) => {
    stores.location.getState().setUse('recording', true);
    stores.settings.getState().updateSettings({ backgroundTracking: false });
  });
  expect(watcherCount).toBe(0);
});

test('a fix is stale after 30 s', async () => {
  const phone = await createTestPhone();
  phone.emitFix(ORIGIN);
  phone.clock.advanceTime(30_000);
  expect(phone.stores.location.getState().isFixStale).toBe(true);
});

test('a stale fix stays stale when the clock is set back', async () => {
  const phone = await createTestPhone();
  phone.emitFix(ORIGIN);
  phone.clock.advanceTime(30_000);
  jest
    .spyOn(phone.services.clock, 'getTimeMs')
    .mockReturnValue(phone.clock.getTimeMs() - 3_600_000);
  phone.services.network.setOnline(false);
  expect(phone.stores.location.getState().isFixStale).toBe(true);
});

test('the watcher is started again while location services are off', async () => {
  const phone = await createTestPhone();
  const watchPosition = jest.spyOn(phone.services.location, 'watchPosition');
  phone.services.location.emitError('servicesOff');
  phone.clock.advanceTime(10_000);
  expect(watchPosition).toHaveBeenCalledTimes(1);
});
