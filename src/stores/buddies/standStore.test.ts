import { createMember, createPosition, GROUP, USER } from '../../../tests/support/buddyRecords';
import { createBuddyPhone } from '../../../tests/support/createBuddyPhone';
import { flushPromises } from '../../../tests/support/createTestPhone';
import { Refusal } from '../../../tests/support/scriptedServer';
import { getVisiblePosition } from '../../domain/buddies/member';
import { HOUR_MS, MINUTE_MS } from '../../utils/formatTime';
import { selectMember } from './memberStore';

const STAND = { name: 'North stand', lat: 45.02, lon: -110 };
const PUT_STAND = 'PUT /groups/:id/stand';
const DELETE_STAND = 'DELETE /groups/:id/stand';

async function createCheckedInPhone({ isOnline }) {
  const setup = await createBuddyPhone({ stage: 'sharing' });
  await setup.setOnline(isOnline);
  setup.phone.stores.stand.getState().checkIn(STAND);
  await flushPromises();
  return setup;
}

test('an offline check-in survives a restart and is sent with its age', async () => {
  const { phone, server, setOnline } = await createCheckedInPhone({ isOnline: false });
  await phone.restartApp(10 * MINUTE_MS);
  expect(phone.stores.stand.getState()).toMatchObject({ stand: STAND, isPending: true });

  await setOnline(true);

  expect(server.listRequestBodies(PUT_STAND)[0]).toEqual({ ...STAND, ageMs: 10 * MINUTE_MS });
});

test('an acknowledged check-in is no longer pending', async () => {
  const { phone } = await createCheckedInPhone({ isOnline: true });

  expect(phone.stores.stand.getState()).toMatchObject({ stand: STAND, isPending: false });
});

test('a hidden hunter cannot check in', async () => {
  const { phone, server, advanceSeconds } = await createBuddyPhone({ stage: 'sharing' });
  phone.stores.sharing.getState().setHidden(true);

  phone.stores.stand.getState().checkIn(STAND);
  phone.stores.sharing.getState().setHidden(false);
  await advanceSeconds(5);

  expect(server.listRequestBodies(PUT_STAND)).toEqual([]);
});

test('Hide deletes a queued check-in from the disk', async () => {
  const { phone, server, setOnline } = await createCheckedInPhone({ isOnline: false });

  phone.stores.sharing.getState().setHidden(true);
  await phone.restartApp();

  expect(JSON.stringify(phone.stores.outbox.getState().entries)).not.toContain(STAND.name);
  await setOnline(true);
  expect(server.listRequestBodies(PUT_STAND)).toEqual([]);
});

test('a Hide that is undone offline still deletes the stored check-in', async () => {
  const { phone, server, setOnline } = await createCheckedInPhone({ isOnline: true });
  await setOnline(false);

  phone.stores.sharing.getState().setHidden(true);
  phone.stores.sharing.getState().setHidden(false);
  await setOnline(true);

  expect(server.listRequestBodies(DELETE_STAND)).not.toEqual([]);
  expect(phone.stores.stand.getState().stand).toBeNull();
});

test('a check-in is deferred until the server has the unhide', async () => {
  const { phone, server, advanceSeconds } = await createBuddyPhone();
  server.isSocketStalled = true;
  phone.stores.sharing.getState().startSharing();
  phone.stores.stand.getState().checkIn(STAND);

  await advanceSeconds(5);

  expect(server.requests.map(({ route }) => route)).toEqual(['PUT /sharing', PUT_STAND]);
});

test('a refused check-in is dropped with a notice', async () => {
  const { phone, server } = await createBuddyPhone({ stage: 'sharing' });
  server.handlers[PUT_STAND] = () => new Refusal('member_hidden');

  phone.stores.stand.getState().checkIn(STAND);
  await flushPromises();

  expect(phone.stores.stand.getState()).toMatchObject({ stand: null, isPending: false });
  expect(phone.stores.notices.getState().text).toMatch(/check-in wasn’t saved/);
});

test('a check-out drops a queued check-in', async () => {
  const { phone, server, setOnline, advanceSeconds } = await createCheckedInPhone({
    isOnline: false,
  });

  phone.stores.ownReturn.getState().checkOut();
  await setOnline(true);
  await advanceSeconds(5);

  expect(server.listRequestBodies(PUT_STAND)).toEqual([]);
});

describe('the position of a buddy on a stand', () => {
  async function createObserver(positionAgeMs: number | null) {
    const setup = await createBuddyPhone({
      prepareServer(server) {
        const nowMs = server.getTimeMs();
        const stand = {
          ...STAND,
          at: new Date(nowMs).toISOString(),
          expiresAt: new Date(nowMs + 12 * HOUR_MS).toISOString(),
        };
        const position = positionAgeMs === null ? null : createPosition(nowMs - positionAgeMs);
        server.members = [
          createMember(USER.id, USER.displayName),
          createMember('jo', 'Jo Ruiz', { stand, position }),
        ];
      },
    });
    const { phone } = setup;
    const getBuddy = () => selectMember(phone.stores.members.getState(), GROUP.id, 'jo')!;
    const getPosition = () => getVisiblePosition(getBuddy(), phone.clock.getTimeMs());
    return { ...setup, getBuddy, getPosition };
  }

  test.each([
    ['the stand without a fix', null, STAND.lat],
    ['the stand after a stale fix', HOUR_MS, STAND.lat],
    ['a current fix', MINUTE_MS, 45.009],
  ])('is %s', async (_, positionAgeMs, expectedLat) => {
    const { getPosition } = await createObserver(positionAgeMs);

    expect(getPosition()?.lat).toBe(expectedLat);
  });

  test('is gone when the buddy hides', async () => {
    const { broadcast, getPosition } = await createObserver(null);

    await broadcast('hidden', { userId: 'jo', hidden: true });

    expect(getPosition()).toBeNull();
  });

  test('is deleted after 12 hours, even offline', async () => {
    const { phone, setOnline, getBuddy } = await createObserver(null);
    await setOnline(false);

    await phone.restartApp(12 * HOUR_MS);

    expect(getBuddy().stand).toBeNull();
  });
});
