import { i18n } from '../i18n/i18n';
import type { Services } from '../interfaces/Services';
import { createTaskQueue } from '../utils/createTaskQueue';
import { selectVisibleGroupId, type SharingStore } from './buddies/sharingStore';
import type { DeviceStore } from './deviceStore';
import type { LocationStore } from './locationStore';
import type { NoticeStore } from './noticeStore';
import { watchStore } from './watchStore';

interface Dependencies {
  device: DeviceStore;
  location: LocationStore;
  notices: NoticeStore;
  sharing: SharingStore;
}

/** Runs the one foreground service for as long as an activity needs fixes in the background. */
export function syncForegroundService(
  { crashReporter, foregroundService }: Services,
  { device, location, notices, sharing }: Dependencies,
): void {
  /** The running service's notification text; empty while it is stopped. */
  let currentBody = '';

  async function updateService(): Promise<void> {
    const { isBackgroundAllowed, uses } = location.getState();
    const isSharing = selectVisibleGroupId(sharing.getState()) !== null;
    const activities = uses.map(use =>
      i18n.t(`background.activities.${use === 'group' && isSharing ? 'sharing' : use}`),
    );
    const body = isBackgroundAllowed ? activities.join(' · ') : '';
    // Android refuses a start from the background. The return to the foreground retries it.
    const canStart = currentBody !== '' || device.getState().isForeground;
    if (body === currentBody || !canStart) {
      return;
    }
    await (body
      ? foregroundService.startService({ title: i18n.t('background.serviceTitle'), body })
      : foregroundService.stopService());
    currentBody = body;
  }

  function reportFailure(error: unknown): void {
    crashReporter.reportError(error);
    if (currentBody === '') {
      notices.getState().showNotice(i18n.t('background.serviceFailed'));
    }
  }

  // One update at a time, so that a stop cannot overtake the start before it.
  const enqueueTask = createTaskQueue(reportFailure);
  const enqueueUpdate = (): void => enqueueTask(updateService);

  watchStore(location, state => state.uses, enqueueUpdate);
  watchStore(location, state => state.isBackgroundAllowed, enqueueUpdate);
  watchStore(device, state => state.isForeground, enqueueUpdate);
  watchStore(sharing, selectVisibleGroupId, enqueueUpdate);
  enqueueUpdate();
}
