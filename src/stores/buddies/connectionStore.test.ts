import { GROUP, OTHER_GROUP, PASSWORD, USER } from '../../../tests/support/buddyRecords';
import { createBuddyPhone } from '../../../tests/support/createBuddyPhone';
import { flushPromises } from '../../../tests/support/createTestPhone';
import { ORIGIN } from '../../../tests/support/records';
import { Refusal } from '../../../tests/support/scriptedServer';

test('a sign-in alone opens no socket and keeps no GPS use', async () => {
  const { phone, server } = await createBuddyPhone({ stage: 'signedOut' });

  await phone.stores.account.getState().signIn({ email: USER.email, password: PASSWORD });
  await flushPromises();

  expect(phone.stores.groups.getState().groups).toHaveLength(1);
  expect(server.sockets).toHaveLength(0);
  expect(phone.stores.location.getState().uses).toEqual([]);
});

test('a rejected token gets one attempt, then ends the sign-in and nothing else', async () => {
  const { phone, server, advanceSeconds } = await createBuddyPhone();
  const socketCount = server.sockets.length;
  server.isTokenRejected = true;

  server.sockets.at(-1)!.close(1012);
  await advanceSeconds(120, {});

  expect(server.sockets).toHaveLength(socketCount + 1);
  expect(phone.state.token).toBeNull();
  expect(phone.stores.groups.getState().groups).toHaveLength(1);
  expect(phone.stores.location.getState().isFixStale).toBe(false);
});

test('a socket that has gone silent is reported unreachable, and replaced', async () => {
  const { phone, server, advanceSeconds } = await createBuddyPhone();
  server.isSocketStalled = true;
  await advanceSeconds(35);
  expect(phone.stores.connection.getState().status).toBe('unreachable');

  server.isSocketStalled = false;
  await advanceSeconds(2);

  expect(phone.stores.connection.getState().status).toBe('live');
});

test('reconnects back off while the server refuses the join', async () => {
  const { server, advanceSeconds } = await createBuddyPhone({
    prepareServer: server => (server.handlers.phx_join = () => new Refusal('service_unavailable')),
  });

  await advanceSeconds(120);

  expect(server.sockets.length).toBeGreaterThan(8);
  expect(server.sockets.length).toBeLessThan(22);
});

test('with timers stalled, fixes alone drive a reconnect', async () => {
  const { phone, server } = await createBuddyPhone();
  server.sockets.at(-1)!.close(1006);
  await flushPromises();

  phone.clock.setTime(phone.clock.getTimeMs() + 1000);
  phone.services.location.emitFix(ORIGIN);
  await flushPromises();

  expect(phone.stores.connection.getState().status).toBe('live');
});

test('a group whose join is refused is dropped, and the others stay live', async () => {
  const { phone } = await createBuddyPhone({
    prepareServer(server) {
      const joinGroup = server.handlers.phx_join!;
      server.groups = [OTHER_GROUP, GROUP];
      server.handlers.phx_join = (body, groupId) =>
        groupId === GROUP.id ? new Refusal('group_not_found') : joinGroup(body, groupId);
    },
  });

  expect(phone.stores.groups.getState().groups).toEqual([OTHER_GROUP]);
  expect(phone.stores.connection.getState().status).toBe('live');
});

test('after Disconnect, the background has no socket, location watcher or service', async () => {
  const { phone, server, advanceSeconds } = await createBuddyPhone({ stage: 'sharing' });
  expect(phone.services.foregroundService.getNotification()).not.toBeNull();

  phone.stores.sharing.getState().disconnect();
  phone.services.appState.setForeground(false);
  await advanceSeconds(60);

  expect(server.sockets.filter(socket => socket.isOpen)).toEqual([]);
  expect(phone.services.location.getWatcherCount()).toBe(0);
  expect(phone.services.foregroundService.getNotification()).toBeNull();
});

test('a Disconnect made offline holds across a restart, and still deletes the last position', async () => {
  const { phone, server, setOnline } = await createBuddyPhone({ stage: 'sharing' });
  await setOnline(false);

  phone.stores.sharing.getState().disconnect();
  await phone.restartApp();
  await setOnline(true);

  expect(server.frames).toEqual([]);
  expect(server.listRequestBodies('PUT /sharing')).toMatchObject([{ groupId: null }]);
});
