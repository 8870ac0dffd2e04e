import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotification, NotificationService } from '../interfaces/NotificationService';
import { prepareChannel } from './notificationChannels';

/** Android renders a notification's text as HTML, and the text holds names that users typed. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function convertNotification({
  id,
  title,
  body,
  priority,
}: LocalNotification): Promise<Notification> {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    android: {
      ...(await prepareChannel(priority)),
      // Before Android 8 there are no channels, and the notification carries the sound.
      ...(priority === 'alert' && { sound: 'default' }),
    },
    ios: priority === 'alert' ? { sound: 'default', interruptionLevel: 'timeSensitive' } : {},
  };
}

async function showNotification(notification: LocalNotification): Promise<void> {
  await notifee.displayNotification(await convertNotification(notification));
}

async function scheduleNotification(
  notification: LocalNotification,
  timeMs: number,
): Promise<void> {
  const content = await convertNotification(notification);
  const { android } = await notifee.getNotificationSettings();
  // Notifee refuses a time that is not in the future.
  if (timeMs <= Date.now()) {
    await notifee.displayNotification(content);
    return;
  }
  // Android 14 denies exact alarms by default, and an exact alarm then never fires.
  const type =
    android.alarm === AndroidNotificationSetting.ENABLED
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(content, {
    type: TriggerType.TIMESTAMP,
    timestamp: timeMs,
    alarmManager: { type },
  });
}

export function createNotifications(): NotificationService {
  // Notifee requires a handler. A press only opens the app, which shows the alert itself.
  notifee.onBackgroundEvent(() => Promise.resolve());
  return {
    showNotification,
    scheduleNotification,
    cancelNotification: id => notifee.cancelNotification(id),
  };
}
