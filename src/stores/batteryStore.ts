import { createStore, type StoreApi } from 'zustand/vanilla';
import { CRITICAL_BATTERY_PERCENT, isBatteryAtMost, LOW_BATTERY_PERCENT } from '../domain/battery';
import { i18n } from '../i18n/i18n';
import type { BatteryState } from '../interfaces/DeviceService';
import type { Services } from '../interfaces/Services';
import { createStoredValue } from '../offline/storedValueRepository';
import { hasElapsed } from '../utils/hasElapsed';
import type { DeviceStore } from './deviceStore';
import { watchFixes, type LocationStore } from './locationStore';
import type { NoticeStore } from './noticeStore';
import type { SettingsStore } from './settingsStore';

const READ_INTERVAL_MS = 15_000;
/** The margin above 20% keeps a level that wavers in the cold from repeating the offer. */
const RECHARGED_PERCENT = 30;
const NOTIFICATION_ID = 'battery-saver';

type SaverOffer = 'none' | 'open' | 'answered';

export interface BatteryStoreState {
  /** 0 to 1; null when the device does not report it. */
  level: number | null;
  /** At 5% or less and not charging. */
  isCritical: boolean;
  /** Opens once in each discharge. */
  saverOffer: SaverOffer;
  answerSaverOffer(isAccepted: boolean): void;
}

export type BatteryStore = StoreApi<BatteryStoreState>;

interface Dependencies {
  device: DeviceStore;
  location: LocationStore;
  notices: NoticeStore;
  settings: SettingsStore;
}

export function createBatteryStore(
  { clock, crashReporter, database, device: deviceService, notifications }: Services,
  { device, location, notices, settings }: Dependencies,
): BatteryStore {
  const storedOffer = createStoredValue<SaverOffer>(database, 'saverOffer');
  let readAtMs = 0;

  const store = createStore<BatteryStoreState>(() => ({
    level: null,
    isCritical: false,
    saverOffer: storedOffer.read() ?? 'none',
    answerSaverOffer(isAccepted) {
      settings.getState().updateSettings({ powerSavingMode: isAccepted });
      closeOffer('answered');
    },
  }));

  function saveOffer(saverOffer: SaverOffer): void {
    notices.getState().attemptSave(() => storedOffer.write(saverOffer));
    store.setState({ saverOffer });
  }

  function openOffer(): void {
    saveOffer('open');
    if (!device.getState().isForeground) {
      const title = i18n.t('battery.offer.title');
      const body = i18n.t('battery.offer.notification');
      notifications
        .showNotification({ id: NOTIFICATION_ID, title, body, priority: 'silent' })
        .catch(crashReporter.reportError);
    }
  }

  function closeOffer(saverOffer: 'none' | 'answered'): void {
    saveOffer(saverOffer);
    notifications.cancelNotification(NOTIFICATION_ID).catch(crashReporter.reportError);
  }

  function applyReading({ level, isCharging }: BatteryState): void {
    const isDrainedTo = (percent: number): boolean =>
      !isCharging && isBatteryAtMost(percent, level);
    store.setState({ level, isCritical: isDrainedTo(CRITICAL_BATTERY_PERCENT) });
    if (store.getState().saverOffer === 'none') {
      if (isDrainedTo(LOW_BATTERY_PERCENT) && !settings.getState().settings.powerSavingMode) {
        openOffer();
      }
    } else if (level !== null && !isBatteryAtMost(RECHARGED_PERCENT, level)) {
      closeOffer('none');
    }
  }

  function readBattery(): void {
    if (hasElapsed(READ_INTERVAL_MS, readAtMs, clock.getTimeMs())) {
      readAtMs = clock.getTimeMs();
      deviceService.getBatteryState().then(applyReading).catch(crashReporter.reportError);
    }
  }

  readBattery();
  // Timers stall in the background, and fixes stop under a roof.
  clock.startInterval(readBattery, READ_INTERVAL_MS);
  watchFixes(location, readBattery);
  return store;
}
