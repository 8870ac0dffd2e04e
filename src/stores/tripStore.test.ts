import { createTestPhone, flushPromises } from '../../tests/support/createTestPhone';
import { getDayEndMs } from '../domain/trip/trip';
import { DAY_MS, HOUR_MS } from '../utils/formatTime';

const DESTINATION = { name: 'Camp', lat: 45, lon: -110 };

async function setUpTrip() {
  const phone = await createTestPhone();
  const endMs = getDayEndMs(phone.clock.getTimeMs(), 3);
  phone.stores.trip.getState().updateTrip({ endMs, destination: DESTINATION });
  return { phone, endMs };
}

async function setUpReminder() {
  const phone = await createTestPhone();
  const expiresAt = phone.clock.getTimeMs() + 2 * DAY_MS;
  phone.services.billing.grantSubscription('monthly', expiresAt);
  await phone.stores.trip.getState().scheduleRenewalReminder();
  return { phone, expiresAt };
}

test('the trip survives a restart', async () => {
  const { phone, endMs } = await setUpTrip();
  await phone.restartApp();
  expect(phone.stores.trip.getState().trip).toEqual({ endMs, destination: DESTINATION });
});

test('the next trip does not inherit a past trip’s destination', async () => {
  const { phone, endMs } = await setUpTrip();
  phone.clock.setTime(endMs + 1);
  phone.stores.trip.getState().updateTrip({ endMs: endMs + DAY_MS });
  expect(phone.stores.trip.getState().trip.destination).toBeNull();
});

test('the reminder is scheduled for an hour after the renewal', async () => {
  const { phone, expiresAt } = await setUpReminder();
  expect(phone.services.notifications.getScheduledNotifications()).toMatchObject([
    { priority: 'silent', timeMs: expiresAt + HOUR_MS },
  ]);
});

test('a confirmed renewal cancels the reminder', async () => {
  const { phone } = await setUpReminder();
  phone.services.billing.grantSubscription('monthly');
  await flushPromises();
  expect(phone.services.notifications.getScheduledNotifications()).toEqual([]);
});

test('the reminder’s time survives a restart', async () => {
  const { phone, expiresAt } = await setUpReminder();
  await phone.restartApp();
  expect(phone.stores.trip.getState().trip.reminderTimeMs).toBe(expiresAt + HOUR_MS);
});

test('a confirmed renewal clears the reminder’s time', async () => {
  const { phone } = await setUpReminder();
  phone.services.billing.grantSubscription('monthly');
  await flushPromises();
  expect(phone.stores.trip.getState().trip.reminderTimeMs).toBeUndefined();
});
