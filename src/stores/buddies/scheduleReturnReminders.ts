import { i18n } from '../../i18n/i18n';
import type { LocalNotification } from '../../interfaces/NotificationService';
import type { Services } from '../../interfaces/Services';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { formatClockTime, MINUTE_MS } from '../../utils/formatTime';
import { watchStore } from '../watchStore';
import type { ReturnStore } from './returnStore';

const REMINDERS = [
  { id: 'returnReminder', offsetMs: -15 * MINUTE_MS, priority: 'silent' },
  // For a phone that the server's overdue alert, due within 30 s, cannot reach.
  { id: 'returnMissed', offsetMs: MINUTE_MS, priority: 'alert' },
] as const;

/** The system holds the reminders, so they appear even if the app is closed. */
export function scheduleReturnReminders(
  { clock, crashReporter, notifications }: Services,
  { ownReturn }: { ownReturn: ReturnStore },
): void {
  // In sequence: a cancellation must not overtake the slower call that schedules.
  const enqueueTask = createTaskQueue(crashReporter.reportError);

  async function updateReminders(shouldCancel: boolean): Promise<void> {
    const { clockOffsetMs, deadlineMs, isOverdue, queuedChange } = ownReturn.getState();
    for (const { id, offsetMs, priority } of REMINDERS) {
      if (shouldCancel) {
        await notifications.cancelNotification(id);
      }
      if (deadlineMs === null || (isOverdue && !queuedChange)) {
        continue;
      }
      const timeMs = deadlineMs + clockOffsetMs + offsetMs;
      const notification: LocalNotification = {
        id,
        priority,
        title: i18n.t(`rollCall.${id}.title`, { time: formatClockTime(deadlineMs) }),
        body: i18n.t(`rollCall.${id}.body`),
      };
      if (timeMs > clock.getTimeMs()) {
        await notifications.scheduleNotification(notification, timeMs);
      }
    }
  }

  watchStore(
    ownReturn,
    ({ deadlineMs, isOverdue }) => `${deadlineMs}:${isOverdue}`,
    () => enqueueTask(() => updateReminders(true)),
  );
  watchStore(
    ownReturn,
    state => state.clockOffsetMs,
    () => enqueueTask(() => updateReminders(false)),
  );
}
