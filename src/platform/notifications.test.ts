import { AlarmType, AndroidNotificationSetting } from '@notifee/react-native';
import { NativeModules } from 'react-native';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('../../tests/support/notifee').loadNotifeeForAndroid(),
);

const native = NativeModules.NotifeeApiModule;
const notifications = createNotifications();
const SOS = { id: 'sos', title: 'Sam needs help', body: '0.4 mi NE', priority: 'alert' } as const;

function setAlarmSetting(alarm) {
  native.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1, android: { alarm } });
}

beforeEach(() => jest.clearAllMocks());

test('an alert is posted to a channel with a sound', async () => {
  await notifications.showNotification(SOS);

  expect(native.createChannel.mock.lastCall[0]).toMatchObject({ id: 'alert', sound: 'default' });
  expect(native.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'sos',
    title: 'Sam needs help',
    android: { channelId: 'alert' },
  });
});

test('any other notification makes no sound', async () => {
  await notifications.showNotification({ ...SOS, priority: 'silent' });

  expect(native.createChannel.mock.lastCall[0].sound).toBeUndefined();
  expect(native.displayNotification.mock.lastCall[0].android.sound).toBeUndefined();
});

test("a buddy's name is not read as HTML", async () => {
  await notifications.showNotification({ ...SOS, title: 'Tom & <Al> needs help' });

  expect(native.displayNotification.mock.lastCall[0].title).toBe('Tom &amp; &lt;Al> needs help');
});

test.each([
  [AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('with alarm setting %d a notification is scheduled as alarm type %d', async (setting, type) => {
  setAlarmSetting(setting);
  const timestamp = Date.now() + 3_600_000;

  await notifications.scheduleNotification(SOS, timestamp);

  expect(native.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp,
    alarmManager: { type },
  });
});

test('a notification scheduled for a past time is shown at once', async () => {
  setAlarmSetting(AndroidNotificationSetting.ENABLED);

  await notifications.scheduleNotification(SOS, Date.now() - 1);

  expect(native.displayNotification).toHaveBeenCalledTimes(1);
});

test('a notification is cancelled by its id', async () => {
  await notifications.cancelNotification('sos');

  expect(native.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['sos']);
});
