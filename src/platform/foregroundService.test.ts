import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';
import { createForegroundService } from './foregroundService';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('../../tests/support/notifee').loadNotifeeForAndroid(),
);

const native = NativeModules.NotifeeApiModule;
const registerTask = jest.spyOn(notifee, 'registerForegroundService');
const NOTIFICATION = { title: 'Ridgetine is using GPS', body: 'Recording a track' };

function getTaskState() {
  const task = registerTask.mock.lastCall![0]({});
  return Promise.race([task.then(() => 'ended'), new Promise(setImmediate).then(() => 'running')]);
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
});

test('the service starts with the location type', async () => {
  await createForegroundService().startService(NOTIFICATION);

  expect(native.displayNotification.mock.lastCall[0]).toMatchObject({
    ...NOTIFICATION,
    android: {
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
    },
  });
});

test('the task of a started service keeps running', async () => {
  await createForegroundService().startService(NOTIFICATION);

  expect(await getTaskState()).toBe('running');
});

test('a service that Android revives in a new process ends at once', async () => {
  createForegroundService();

  expect(await getTaskState()).toBe('ended');
});

test('stopping ends the service', async () => {
  await createForegroundService().stopService();

  expect(native.stopForegroundService).toHaveBeenCalledTimes(1);
});

test('iOS shows no service notification', async () => {
  Platform.OS = 'ios';

  await createForegroundService().startService(NOTIFICATION);

  expect(native.displayNotification).not.toHaveBeenCalled();
});
