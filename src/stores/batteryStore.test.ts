import { createBuddyPhone } from '../../tests/support/createBuddyPhone';
import { flushPromises } from '../../tests/support/createTestPhone';
import { ORIGIN } from '../../tests/support/records';

async function createBatteryPhone() {
  const setup = await createBuddyPhone({ stage: 'sharing' });
  const { phone } = setup;

  /** No timer runs, as in the background: only a fix arrives. */
  async function setBattery(level: number, isCharging = false) {
    phone.services.device.setBatteryState({ level, isCharging });
    phone.clock.setTime(phone.clock.getTimeMs() + 15_000);
    phone.services.location.emitFix(ORIGIN);
    await flushPromises();
  }

  const listSentLevels = () =>
    setup.server.listFrames('position').map(({ payload }) => payload.batteryLevel);
  return {
    ...setup,
    setBattery,
    listSentLevels,
    getBattery: () => phone.stores.battery.getState(),
  };
}

test.each([
  [0.21, false, 'none'],
  [Math.fround(0.2), false, 'open'],
  [0.15, true, 'none'],
])('at level %d with isCharging %s the offer is %s', async (level, isCharging, expectedOffer) => {
  const { setBattery, getBattery } = await createBatteryPhone();

  await setBattery(level, isCharging);

  expect(getBattery().saverOffer).toBe(expectedOffer);
});

test('a declined offer does not return after a restart or a wavering level', async () => {
  const { phone, setBattery, getBattery } = await createBatteryPhone();
  await setBattery(0.2);
  getBattery().answerSaverOffer(false);

  await phone.restartApp();
  await setBattery(0.23);
  await setBattery(0.18);

  expect(getBattery().saverOffer).toBe('answered');
});

test('the offer returns in the next discharge', async () => {
  const { setBattery, getBattery } = await createBatteryPhone();
  await setBattery(0.2);
  getBattery().answerSaverOffer(false);

  await setBattery(0.9, true);
  await setBattery(0.2);

  expect(getBattery().saverOffer).toBe('open');
});

test('in the background the offer is a silent notification', async () => {
  const { phone, setBattery } = await createBatteryPhone();
  phone.services.appState.setForeground(false);

  await setBattery(0.2);

  expect(phone.services.notifications.getShownNotifications()).toMatchObject([
    { priority: 'silent' },
  ]);
});

test.each([
  [true, 10_000, 0],
  [false, 1000, 1],
])(
  'with powerSavingMode %s the one watcher has interval %d ms and %d compass watchers run',
  async (powerSavingMode, expectedIntervalMs, expectedCompassCount) => {
    const { phone } = await createBatteryPhone();
    const { updateSettings } = phone.stores.settings.getState();

    updateSettings({ powerSavingMode: !powerSavingMode });
    updateSettings({ powerSavingMode });

    expect(phone.services.location.getWatcherCount()).toBe(1);
    expect(phone.services.location.getIntervalMs()).toBe(expectedIntervalMs);
    expect(phone.services.compass.getWatcherCount()).toBe(expectedCompassCount);
  },
);

test('with the saver, one missed fix does not make the position stale', async () => {
  const { phone } = await createBatteryPhone();
  phone.stores.settings.getState().updateSettings({ powerSavingMode: true });
  phone.emitFix(ORIGIN);

  phone.clock.advanceTime(2 * phone.services.location.getIntervalMs()!);

  expect(phone.stores.location.getState().isFixStale).toBe(false);
});

test('at 5% one position is sent ahead of the interval, with timers stalled', async () => {
  const { setBattery, listSentLevels } = await createBatteryPhone();
  await setBattery(0.06);
  const sentCount = listSentLevels().length;

  await setBattery(Math.fround(0.05));
  await setBattery(0.04);

  expect(listSentLevels().slice(sentCount)).toEqual([Math.fround(0.05)]);
});

test('at 5% a hidden hunter sends no position', async () => {
  const { phone, setBattery, listSentLevels } = await createBatteryPhone();
  phone.stores.sharing.getState().setHidden(true);

  await setBattery(0.05);

  expect(listSentLevels()).toEqual([]);
});
