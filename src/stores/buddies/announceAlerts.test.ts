import {
  createAlert,
  createPosition,
  GROUP,
  OTHER_GROUP,
} from '../../../tests/support/buddyRecords';
import { createBuddyPhone } from '../../../tests/support/createBuddyPhone';
import { MINUTE_MS } from '../../utils/formatTime';

test('a hidden hunter whose screen is off gets the notification', async () => {
  const { phone, server, advanceSeconds, broadcast } = await createBuddyPhone({
    stage: 'sharing',
  });
  phone.stores.sharing.getState().setHidden(true);
  phone.services.appState.setForeground(false);
  await advanceSeconds(120, {});

  await broadcast('sos', createAlert(server.getTimeMs()));

  expect(phone.services.notifications.getShownNotifications()).toMatchObject([
    { title: 'Jo Ruiz needs help', priority: 'alert' },
  ]);
});

test('an SOS from a group that is not the active one arrives', async () => {
  const { phone, server, broadcast } = await createBuddyPhone({
    prepareServer: server => (server.groups = [OTHER_GROUP, GROUP]),
  });

  await broadcast(
    'sos',
    createAlert(server.getTimeMs(), { groupId: OTHER_GROUP.id }),
    OTHER_GROUP.id,
  );

  expect(phone.stores.sos.getState().buddyAlerts).toHaveLength(1);
});

test('an alert that a reconnect replays does not sound again', async () => {
  const { phone, setOnline } = await createBuddyPhone({
    prepareServer: server => (server.alerts = [createAlert(server.getTimeMs())]),
  });
  const showNotification = jest.spyOn(phone.services.notifications, 'showNotification');

  await setOnline(false);
  await setOnline(true);

  expect(phone.stores.sos.getState().buddyAlerts).toHaveLength(1);
  expect(showNotification).not.toHaveBeenCalled();
});

test('the map centers on where the sender is now, when that is newer than the SOS', async () => {
  const { phone, server, broadcast } = await createBuddyPhone();
  await broadcast('position', createPosition(server.getTimeMs(), { lat: 45.03 }));

  await broadcast('sos', createAlert(server.getTimeMs() - 10 * MINUTE_MS));

  expect(phone.stores.map.getState().cameraTarget).toMatchObject({ center: { lat: 45.03 } });
});

test('the map follows an SOS whose outdated position is replaced', async () => {
  const { phone, server, broadcast } = await createBuddyPhone();
  const fixAt = new Date(server.getTimeMs() - 10 * MINUTE_MS).toISOString();
  await broadcast('sos', createAlert(server.getTimeMs(), { fixAt }));

  await broadcast('sos_updated', createAlert(server.getTimeMs(), { lat: 45.03 }));

  expect(phone.stores.map.getState().cameraTarget).toMatchObject({ center: { lat: 45.03 } });
});

test('a resolved alert takes its notification away', async () => {
  const { phone, server, broadcast } = await createBuddyPhone();
  await broadcast('sos', createAlert(server.getTimeMs()));

  await broadcast('sos_updated', createAlert(server.getTimeMs(), { resolved: true }));

  expect(phone.services.notifications.getShownNotifications()).toEqual([]);
});

test('a second SOS is announced though the clock offset was corrected after the first', async () => {
  const { phone, server, broadcast } = await createBuddyPhone({
    // A join reply that is 5 s in transit.
    prepareServer: server => (server.clockOffsetMs = -5000),
  });
  const nowMs = phone.clock.getTimeMs();
  await broadcast('sos', createAlert(nowMs - 2000));
  server.clockOffsetMs = 0;
  await broadcast('position', createPosition(nowMs));

  await broadcast('sos', createAlert(nowMs, { id: 'alert-2' }));

  expect(phone.services.notifications.getShownNotifications()).toMatchObject([
    { id: 'sos-alert-2' },
  ]);
});

test('resolving a second SOS does not announce the first again', async () => {
  const { phone, server, broadcast } = await createBuddyPhone();
  const secondAlert = createAlert(server.getTimeMs(), { id: 'alert-2' });
  await broadcast('sos', createAlert(server.getTimeMs() - MINUTE_MS));
  await broadcast('sos', secondAlert);

  await broadcast('sos_updated', { ...secondAlert, resolved: true });

  expect(phone.services.notifications.getShownNotifications()).toEqual([]);
});
