import { createTestPhone, flushPromises } from '../../tests/support/createTestPhone';

let phone;

async function setUse(use, isActive) {
  phone.stores.location.getState().setUse(use, isActive);
  await flushPromises();
}

async function setForeground(isForeground) {
  phone.services.appState.setForeground(isForeground);
  await flushPromises();
}

function getServiceText() {
  return phone.services.foregroundService.getNotification()?.body ?? null;
}

beforeEach(async () => {
  phone = await createTestPhone();
});

test('the visible map alone needs no service', () => {
  expect(getServiceText()).toBeNull();
});

test('the notification names each running activity', async () => {
  await setUse('recording', true);
  await setUse('group', true);

  expect(getServiceText()).toBe('Recording a track · Connected to your group');
});

test('an activity that ends in the background leaves the notification', async () => {
  await setUse('navigation', true);
  await setUse('group', true);
  await setForeground(false);

  await setUse('navigation', false);

  expect(getServiceText()).toBe('Connected to your group');
});

test('a stop waits for the start before it', async () => {
  const { foregroundService } = phone.services;
  const { startService } = foregroundService;
  let finishStart;
  foregroundService.startService = notification =>
    new Promise(resolve => (finishStart = resolve)).then(() => startService(notification));
  await setUse('recording', true);
  await setUse('recording', false);

  finishStart();
  await flushPromises();

  expect(getServiceText()).toBeNull();
});

test('a start that falls in the background waits for the foreground', async () => {
  await setForeground(false);
  await setUse('group', true);
  expect(phone.stores.notices.getState().text).toBeNull();

  await setForeground(true);

  expect(getServiceText()).toBe('Connected to your group');
});

test('turning background tracking off stops the service', async () => {
  await setUse('recording', true);

  phone.stores.settings.getState().updateSettings({ backgroundTracking: false });
  await flushPromises();

  expect(getServiceText()).toBeNull();
});

test('without background permission there is no service and no background watcher', async () => {
  await setUse('recording', true);
  phone.services.permissions.setStatuses({ backgroundLocation: 'denied' });

  await setForeground(false);

  expect(getServiceText()).toBeNull();
  expect(phone.services.location.getWatcherCount()).toBe(0);
});

test('the user is told when the service fails to start', async () => {
  phone.services.foregroundService.startService = () => Promise.reject(new Error('Not allowed'));

  await setUse('recording', true);

  expect(phone.stores.notices.getState().text).toMatch(/didn’t start/);
});
