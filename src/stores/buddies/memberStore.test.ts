import { createPosition, GROUP } from '../../../tests/support/buddyRecords';
import { createBuddyPhone } from '../../../tests/support/createBuddyPhone';
import type { TestPhone } from '../../../tests/support/createTestPhone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/formatTime';
import { selectMembers } from './memberStore';

function getJo(phone: TestPhone) {
  return selectMembers(phone.stores.members.getState(), GROUP.id).find(
    ({ userId }) => userId === 'jo',
  )!;
}

function getAgeMs(phone: TestPhone) {
  return phone.clock.getTimeMs() - getJo(phone).position!.timeMs;
}

test('a position timed 10:01 does not replace the one timed 10:05', async () => {
  const { phone, server, broadcast } = await createBuddyPhone();

  await broadcast('position', createPosition(server.getTimeMs(), { lat: 45.05 }));
  await broadcast('position', createPosition(server.getTimeMs() - 4 * MINUTE_MS, { lat: 45.01 }));

  expect(getJo(phone).position).toMatchObject({ lat: 45.05 });
});

test.each([10, -10])(
  'ages are right on a phone whose clock is %i minutes wrong',
  async minuteCount => {
    const { phone, server, broadcast } = await createBuddyPhone({
      prepareServer: server => (server.clockOffsetMs = minuteCount * MINUTE_MS),
    });

    await broadcast('position', createPosition(server.getTimeMs() - 12_000));

    expect(getAgeMs(phone)).toBe(12_000);
  },
);

test('ages are right again after the clock of a connected phone is corrected', async () => {
  const { phone, server, advanceSeconds, broadcast } = await createBuddyPhone();
  phone.clock.setTime(phone.clock.getTimeMs() + 10 * MINUTE_MS);
  server.clockOffsetMs = -10 * MINUTE_MS;
  await advanceSeconds(3);

  await broadcast('position', createPosition(server.getTimeMs()));

  expect(getAgeMs(phone)).toBe(0);
});

test('someone who joins late gets the last known positions', async () => {
  const { phone } = await createBuddyPhone({
    prepareServer: server =>
      (server.members[1]!.position = createPosition(server.getTimeMs() - 8 * MINUTE_MS)),
  });

  expect(getAgeMs(phone)).toBe(8 * MINUTE_MS);
});

test('a restart offline keeps the last known positions', async () => {
  const { phone, server, broadcast, setOnline } = await createBuddyPhone();
  await broadcast('position', createPosition(server.getTimeMs()));
  await setOnline(false);

  await phone.restartApp(HOUR_MS);

  expect(getAgeMs(phone)).toBe(HOUR_MS);
});

test('a position is deleted after 24 hours', async () => {
  const { phone, server, broadcast, setOnline } = await createBuddyPhone();
  await broadcast('position', createPosition(server.getTimeMs()));
  await setOnline(false);

  await phone.restartApp(DAY_MS);

  expect(getJo(phone).position).toBeNull();
});

test('a presence event keeps the positions of visible members', async () => {
  const { phone, server, broadcast } = await createBuddyPhone();
  await broadcast('position', createPosition(server.getTimeMs()));

  await broadcast('presence', { group: GROUP, members: server.members });

  expect(getAgeMs(phone)).toBe(0);
});

test('the position of a buddy who hides is gone from the disk too', async () => {
  const { phone, server, broadcast, setOnline } = await createBuddyPhone();
  await broadcast('position', createPosition(server.getTimeMs()));

  await broadcast('hidden', { userId: 'jo', hidden: true });
  await setOnline(false);
  await phone.restartApp();

  expect(getJo(phone)).toMatchObject({ isHidden: true, position: null });
});

test('a position that arrives after the hidden flag is refused', async () => {
  const { phone, server, broadcast } = await createBuddyPhone();

  await broadcast('hidden', { userId: 'jo', hidden: true });
  await broadcast('position', createPosition(server.getTimeMs()));

  expect(getJo(phone).position).toBeNull();
});

test('a navigation follows the buddy, and loses the position when the buddy hides', async () => {
  const { phone, server, broadcast } = await createBuddyPhone();
  const { navigation } = phone.stores;
  navigation.getState().startNavigation({ type: 'buddy', id: 'jo', name: 'Jo', position: null });

  await broadcast('position', createPosition(server.getTimeMs(), { lat: 45.02 }));
  expect(navigation.getState().session?.target).toMatchObject({ position: { lat: 45.02 } });

  await broadcast('hidden', { userId: 'jo', hidden: true });
  expect(navigation.getState().session?.target).toMatchObject({ position: null });
});
