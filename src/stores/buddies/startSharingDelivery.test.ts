import { GROUP, OTHER_GROUP } from '../../../tests/support/buddyRecords';
import { createBuddyPhone } from '../../../tests/support/createBuddyPhone';
import { flushPromises } from '../../../tests/support/createTestPhone';
import { Refusal } from '../../../tests/support/scriptedServer';

const WALKING = { speedMps: 1.2 };

test('a connected hunter who has not started sharing publishes nothing', async () => {
  const { server, advanceSeconds } = await createBuddyPhone();

  await advanceSeconds(20, WALKING);

  expect(server.listFrames('position')).toEqual([]);
});

test('a walking hunter publishes every 15 s', async () => {
  const { server, advanceSeconds } = await createBuddyPhone({ stage: 'sharing' });

  await advanceSeconds(60, WALKING);

  expect(server.listFrames('position')).toHaveLength(4);
});

test('ten minutes without movement give an update every 60 s', async () => {
  const { server, advanceSeconds } = await createBuddyPhone({ stage: 'sharing' });

  await advanceSeconds(600, { speedMps: 0 });

  const timesMs = server
    .listFrames('position')
    .map(({ payload }) => Date.parse(payload.at as string));
  expect(timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]!)).toEqual(
    Array(9).fill(60_000),
  );
});

test('only the latest offline position is sent on reconnect, with its age of 20 minutes', async () => {
  const { phone, server, advanceSeconds, setOnline } = await createBuddyPhone({ stage: 'sharing' });
  await setOnline(false);
  await advanceSeconds(30, WALKING);
  await advanceSeconds(1, { lat: 45.01 });
  phone.clock.advanceTime(20 * 60_000);

  await setOnline(true);

  expect(server.listFrames('position')).toMatchObject([
    { payload: { lat: 45.01, fixAgeMs: 20 * 60_000 } },
  ]);
});

test('hiding and showing three times, then one fix, gives exactly one position', async () => {
  const { phone, server, advanceSeconds } = await createBuddyPhone({ stage: 'sharing' });
  for (const isHidden of [true, false, true, false, true, false]) {
    phone.stores.sharing.getState().setHidden(isHidden);
    await flushPromises();
  }

  await advanceSeconds(1, WALKING);

  expect(server.listFrames('position')).toHaveLength(1);
});

test('a fix taken while hidden is not published after showing again', async () => {
  const { phone, server, advanceSeconds } = await createBuddyPhone({ stage: 'sharing' });
  phone.stores.sharing.getState().setHidden(true);
  await advanceSeconds(5, WALKING);

  phone.stores.sharing.getState().setHidden(false);
  await advanceSeconds(5);

  expect(server.listFrames('position')).toEqual([]);
});

test('after hiding offline and restarting, hidden goes first and no position is sent', async () => {
  const { phone, server, advanceSeconds, setOnline } = await createBuddyPhone({ stage: 'sharing' });
  await setOnline(false);
  await advanceSeconds(5, WALKING);
  phone.stores.sharing.getState().setHidden(true);
  await phone.restartApp();
  await advanceSeconds(5, WALKING);

  await setOnline(true);
  await advanceSeconds(20, WALKING);

  expect(server.frames).toMatchObject([
    { event: 'phx_join', payload: { hidden: true } },
    { event: 'hidden', payload: { hidden: true } },
  ]);
});

test('Hide goes over HTTP when the socket has stalled', async () => {
  const { phone, server, advanceSeconds } = await createBuddyPhone({ stage: 'sharing' });
  server.isSocketStalled = true;

  phone.stores.sharing.getState().setHidden(true);
  await advanceSeconds(2);

  expect(server.listRequestBodies('PUT /sharing')).toMatchObject([{ groupId: null }]);
});

test('a Hide made on another device is adopted', async () => {
  const { phone, server, advanceSeconds } = await createBuddyPhone({ stage: 'sharing' });
  server.handlers.position = () => new Refusal('member_hidden');

  await advanceSeconds(1, WALKING);

  expect(phone.stores.sharing.getState().isHidden).toBe(true);
});

test('switching groups moves the sharing, and no position goes to the group that was left', async () => {
  const { phone, server, advanceSeconds } = await createBuddyPhone({
    stage: 'sharing',
    prepareServer: server => (server.groups = [OTHER_GROUP, GROUP]),
  });

  phone.stores.groups.getState().selectGroup(OTHER_GROUP.id);
  await advanceSeconds(1, WALKING);

  expect(server.frames).toMatchObject([
    { topic: 'group:deer', event: 'hidden', payload: { hidden: false } },
    { topic: 'group:deer', event: 'position' },
  ]);
});

test('a removal from the group does not start sharing with another one', async () => {
  const { server, advanceSeconds, broadcast } = await createBuddyPhone({
    stage: 'sharing',
    prepareServer: server => (server.groups = [OTHER_GROUP, GROUP]),
  });

  await broadcast('phx_close', {});
  await advanceSeconds(20, WALKING);

  expect([...server.listFrames('hidden'), ...server.listFrames('position')]).toEqual([]);
});

test('sharing goes on after the subscription expires', async () => {
  const { phone, server, advanceSeconds } = await createBuddyPhone({ stage: 'sharing' });
  phone.services.billing.expireSubscription();
  await phone.stores.entitlement.getState().refreshEntitlement();

  await advanceSeconds(1, WALKING);

  expect(phone.stores.entitlement.getState().isSubscriber).toBe(false);
  expect(server.listFrames('position')).toHaveLength(1);
});
