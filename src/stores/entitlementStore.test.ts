import { createTestPhone } from '../../tests/support/createTestPhone';
import { DAY_MS, HOUR_MS } from '../utils/formatTime';

async function createPhoneExpiringInOneDay() {
  const phone = await createTestPhone();
  phone.services.billing.grantSubscription('monthly', phone.clock.getTimeMs() + DAY_MS);
  return phone;
}

test.each([
  [4 * DAY_MS - HOUR_MS, true],
  [4 * DAY_MS + HOUR_MS, false],
])(
  'offline, %i ms after a check with one day left, isSubscriber is %s',
  async (downtimeMs, expected) => {
    const phone = await createPhoneExpiringInOneDay();
    phone.services.network.setOnline(false);
    await phone.restartApp(downtimeMs);
    expect(phone.stores.entitlement.getState().isSubscriber).toBe(expected);
  },
);

test('online, an expired subscription gets no allowance', async () => {
  const phone = await createPhoneExpiringInOneDay();
  await phone.restartApp(2 * DAY_MS);
  expect(phone.stores.entitlement.getState().isSubscriber).toBe(false);
});

test('an inactive answer from the store’s own cache is ignored while offline', async () => {
  const phone = await createPhoneExpiringInOneDay();
  phone.services.network.setOnline(false);
  phone.services.billing.expireSubscription();
  expect(phone.stores.entitlement.getState().isSubscriber).toBe(true);
});

test('a failed purchase leaves the entitlement unchanged', async () => {
  const phone = await createPhoneExpiringInOneDay();
  const { entitlement, purchasePlan } = phone.stores.entitlement.getState();
  phone.services.billing.setBehavior('fail');
  expect(await purchasePlan('yearly')).toBe('failed');
  expect(phone.stores.entitlement.getState().entitlement).toBe(entitlement);
});
