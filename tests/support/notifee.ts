/** For `jest.mock`: Notifee's own JavaScript and validation for Android, on a mock native module. */
export function loadNotifeeForAndroid() {
  const { NativeModules, Platform } = jest.requireActual('react-native');
  Platform.OS = 'android';
  const methodNames = [
    ...['addListener', 'removeListeners', 'createChannel', 'displayNotification'],
    ...['createTriggerNotification', 'cancelAllNotificationsWithIds', 'stopForegroundService'],
    'getNotificationSettings',
  ];
  NativeModules.NotifeeApiModule = Object.fromEntries(
    methodNames.map(name => [name, jest.fn(async () => undefined)]),
  );
  return jest.requireActual('@notifee/react-native');
}
