import { GROUP, OTHER_GROUP } from '../../../tests/support/buddyRecords';
import { createBuddyPhone } from '../../../tests/support/createBuddyPhone';
import { flushPromises } from '../../../tests/support/createTestPhone';
import { Refusal } from '../../../tests/support/scriptedServer';
import { HOUR_MS, MINUTE_MS } from '../../utils/formatTime';

const PUT_DEADLINE = 'PUT /groups/:id/return-deadline';
const CHECK_OUT = 'POST /groups/:id/check-out';

type Options = Parameters<typeof createBuddyPhone>[0] & { isOnline?: boolean };

async function createPhoneWithDeadline({ isOnline = true, prepareServer }: Options = {}) {
  const setup = await createBuddyPhone({ stage: 'sharing', prepareServer });
  const { phone, server, setOnline } = setup;
  const getReturn = () => phone.stores.ownReturn.getState();
  const deadlineMs = server.getTimeMs() + 2 * HOUR_MS;
  await setOnline(isOnline);
  getReturn().setDeadline(deadlineMs);
  await flushPromises();
  const listReminders = () => phone.services.notifications.getScheduledNotifications();
  return { ...setup, deadlineMs, getReturn, listReminders };
}

test('an offline deadline is shown as queued after a restart, and sent on reconnect', async () => {
  const { phone, server, setOnline, deadlineMs, getReturn } = await createPhoneWithDeadline({
    isOnline: false,
  });
  await phone.restartApp();
  expect(getReturn()).toMatchObject({ deadlineMs, storedDeadlineMs: null });

  await setOnline(true);

  expect(server.listRequestBodies(PUT_DEADLINE)[0]).toEqual({
    returnDeadline: new Date(deadlineMs).toISOString(),
  });
});

test('an acknowledged deadline is shown as stored after a restart offline', async () => {
  const { phone, setOnline, deadlineMs, getReturn } = await createPhoneWithDeadline();
  await setOnline(false);

  await phone.restartApp();

  expect(getReturn()).toMatchObject({ storedDeadlineMs: deadlineMs, queuedChange: null });
});

test('a queued extension does not hide the deadline that the server has', async () => {
  const { setOnline, deadlineMs, getReturn } = await createPhoneWithDeadline();
  await setOnline(false);

  getReturn().setDeadline(deadlineMs + HOUR_MS);

  expect(getReturn()).toMatchObject({
    deadlineMs: deadlineMs + HOUR_MS,
    storedDeadlineMs: deadlineMs,
  });
});

test('a refused deadline is not shown as set', async () => {
  const { phone, getReturn, listReminders } = await createPhoneWithDeadline({
    prepareServer: server => (server.handlers[PUT_DEADLINE] = () => new Refusal('invalid_request')),
  });

  expect(getReturn().deadlineMs).toBeNull();
  expect(listReminders()).toEqual([]);
  expect(phone.stores.notices.getState().text).toMatch(/refused your return time/);
});

test('a time that has passed on the server is refused on a phone whose clock is slow', async () => {
  const { phone, deadlineMs, getReturn } = await createPhoneWithDeadline({
    prepareServer: server => (server.clockOffsetMs = HOUR_MS),
  });

  expect(getReturn().setDeadline(phone.clock.getTimeMs() + 30 * MINUTE_MS)).toBe(false);
  expect(getReturn().deadlineMs).toBe(deadlineMs);
});

test.each([0, 40, -40])(
  'a clock error of %d minutes moves neither the deadline nor the reminders',
  async errorMin => {
    const { phone, server, deadlineMs, listReminders } = await createPhoneWithDeadline({
      prepareServer: other => (other.clockOffsetMs = errorMin * MINUTE_MS),
    });

    expect(server.listRequestBodies(PUT_DEADLINE)).toEqual([
      { returnDeadline: new Date(deadlineMs).toISOString() },
    ]);
    expect(listReminders()).toMatchObject([
      { timeMs: phone.clock.getTimeMs() + 105 * MINUTE_MS, priority: 'silent' },
      { timeMs: phone.clock.getTimeMs() + 121 * MINUTE_MS, priority: 'alert' },
    ]);
  },
);

test('an offline check-out cancels the reminders and is sent after a restart', async () => {
  const { phone, server, setOnline, getReturn, listReminders } = await createPhoneWithDeadline();
  await setOnline(false);

  getReturn().checkOut();
  await flushPromises();
  expect(listReminders()).toEqual([]);
  await phone.restartApp();
  await setOnline(true);

  expect(server.listRequestBodies(CHECK_OUT)).not.toEqual([]);
  expect(getReturn()).toMatchObject({ storedDeadlineMs: null, queuedChange: null });
});

test('a check-out replaces a deadline that was never sent', async () => {
  const { server, setOnline, getReturn } = await createPhoneWithDeadline({ isOnline: false });

  getReturn().checkOut();
  await setOnline(true);

  expect(server.listRequestBodies(PUT_DEADLINE)).toEqual([]);
});

test('Hide keeps the deadline', async () => {
  const { phone, deadlineMs, getReturn } = await createPhoneWithDeadline();

  phone.stores.sharing.getState().setHidden(true);
  await flushPromises();

  expect(getReturn().storedDeadlineMs).toBe(deadlineMs);
});

test('after a switch of groups, a check-out reaches the group that holds the deadline', async () => {
  const { phone, server, getReturn } = await createPhoneWithDeadline({
    prepareServer: other => (other.groups = [OTHER_GROUP, GROUP]),
  });
  const groupIds: string[] = [];
  server.handlers[CHECK_OUT] = (_, groupId) => void groupIds.push(groupId);
  phone.stores.groups.getState().selectGroup(OTHER_GROUP.id);

  getReturn().checkOut();
  await flushPromises();

  expect(groupIds).toEqual([GROUP.id, OTHER_GROUP.id]);
});
