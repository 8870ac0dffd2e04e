import notifee, { AndroidImportance, type NotificationAndroid } from '@notifee/react-native';
import { i18n } from '../i18n/i18n';

const CHANNELS = {
  alert: { importance: AndroidImportance.HIGH, sound: 'default', vibration: true },
  silent: { importance: AndroidImportance.HIGH, vibration: true },
  tracking: { importance: AndroidImportance.LOW, vibration: false },
};

/** Creates the Android channel if it is missing, and returns the options that post to it. */
export async function prepareChannel(id: keyof typeof CHANNELS): Promise<NotificationAndroid> {
  await notifee.createChannel({ id, name: i18n.t(`background.channels.${id}`), ...CHANNELS[id] });
  return {
    channelId: id,
    importance: CHANNELS[id].importance,
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
  };
}
