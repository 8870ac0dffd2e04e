import { createMember, createPosition, GROUP, USER } from '../../../tests/support/buddyRecords';
import { createBuddyPhone } from '../../../tests/support/createBuddyPhone';
import { flushPromises } from '../../../tests/support/createTestPhone';
import { getVisiblePosition } from '../../domain/buddies/member';
import { DAY_MS } from '../../utils/formatTime';

async function createOverduePhone(userId: string) {
  const setup = await createBuddyPhone();
  const { phone, server, broadcast } = setup;
  const returnDeadline = new Date(server.getTimeMs()).toISOString();
  const position = createPosition(server.getTimeMs(), { userId });
  server.members = server.members.map(member =>
    member.userId === userId ? { ...member, returnDeadline, overdue: true } : member,
  );
  await broadcast('presence', { group: GROUP, members: server.members });
  await broadcast('return_overdue', { userId, returnDeadline, position });
  return {
    ...setup,
    getHunters: () => phone.stores.overdue.getState().hunters,
    listNotifications: () => phone.services.notifications.getShownNotifications(),
  };
}

test('an overdue buddy raises a notification with sound', async () => {
  const { listNotifications } = await createOverduePhone('jo');

  expect(listNotifications()).toMatchObject([{ title: 'Jo Ruiz is overdue', priority: 'alert' }]);
});

test('a reconnect and a restart raise no second notification', async () => {
  const { phone, setOnline, getHunters, listNotifications } = await createOverduePhone('jo');
  const notifications = listNotifications();
  await setOnline(false);
  phone.clock.advanceTime(1000);

  await setOnline(true);
  await phone.restartApp(1000);

  expect(getHunters()).toHaveLength(1);
  expect(listNotifications()).toEqual(notifications);
});

test('the position saved with the deadline is kept beyond 24 hours', async () => {
  const { phone, setOnline, getHunters } = await createOverduePhone('jo');
  await setOnline(false);

  await phone.restartApp(2 * DAY_MS);

  expect(getVisiblePosition(getHunters()[0]!, phone.clock.getTimeMs())?.lat).toBe(45.009);
});

test('an overdue buddy who hides stays overdue, without a position', async () => {
  const { broadcast, getHunters } = await createOverduePhone('jo');

  await broadcast('hidden', { userId: 'jo', hidden: true });

  expect(getHunters()).toMatchObject([{ userId: 'jo', position: null }]);
});

test('the buddy’s check-out ends the alert', async () => {
  const { broadcast, getHunters, listNotifications } = await createOverduePhone('jo');

  await broadcast('presence', { group: GROUP, members: [createMember('jo', 'Jo Ruiz')] });

  expect(getHunters()).toEqual([]);
  expect(listNotifications()).toEqual([]);
});

test('the overdue hunter is notified once', async () => {
  const { phone, listNotifications } = await createOverduePhone(USER.id);

  expect(listNotifications()).toMatchObject([{ title: 'You’re overdue', priority: 'alert' }]);
  expect(phone.services.notifications.getScheduledNotifications()).toEqual([]);
});

test('the overdue hunter’s own alert ends with a queued check-out', async () => {
  const { phone, setOnline, getHunters } = await createOverduePhone(USER.id);
  await setOnline(false);

  phone.stores.ownReturn.getState().checkOut();
  await flushPromises();

  expect(getHunters()).toEqual([]);
});
