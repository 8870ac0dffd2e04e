import { Linking, Platform } from 'react-native';
import NativeStoreBilling from './NativeStoreBilling';
import { storeBilling } from './storeBilling';

jest.mock('./NativeStoreBilling', () => ({
  getProducts: jest.fn(),
  purchaseProduct: jest.fn(),
  getPurchases: jest.fn(),
  acknowledgePurchase: jest.fn(),
  syncPurchases: jest.fn(),
  onPurchasesChanged: jest.fn(),
}));

const store = jest.mocked(NativeStoreBilling);
const PURCHASE = {
  productId: 'ridgetine_yearly',
  token: 'purchase-token',
  purchasedAtMs: Date.now(),
  isAcknowledged: false,
};

beforeEach(() => {
  jest.resetAllMocks();
  store.getPurchases.mockResolvedValue([]);
  store.getProducts.mockResolvedValue([
    { productId: 'ridgetine_yearly', formattedPrice: '29,99 €' },
    { productId: 'ridgetine_monthly', formattedPrice: '4,99 €' },
  ]);
});

test("plans carry the store's localized prices", async () => {
  expect(await storeBilling.getPlans()).toEqual([
    { id: 'monthly', formattedPrice: '4,99 €' },
    { id: 'yearly', formattedPrice: '29,99 €' },
  ]);
});

test('a store without the products is a failure', async () => {
  store.getProducts.mockResolvedValue([]);

  await expect(storeBilling.getPlans()).rejects.toThrow('ridgetine_monthly');
});

test('a purchase is acknowledged and grants its plan', async () => {
  store.getPurchases.mockResolvedValueOnce([]).mockResolvedValue([PURCHASE]);
  store.purchaseProduct.mockResolvedValue('purchased');

  const result = await storeBilling.purchase('yearly');

  expect(result).toMatchObject({ status: 'purchased', entitlement: { plan: 'yearly' } });
  expect(store.purchaseProduct).toHaveBeenCalledWith('ridgetine_yearly');
  expect(store.acknowledgePurchase).toHaveBeenCalledWith('purchase-token');
});

test.each(['cancelled', 'pending'] as const)('a %s purchase grants nothing', async status => {
  store.purchaseProduct.mockResolvedValue(status);

  expect(await storeBilling.purchase('monthly')).toEqual({ status });
});

test('a purchase that the store does not list yet is pending', async () => {
  store.purchaseProduct.mockResolvedValue('purchased');

  expect(await storeBilling.purchase('monthly')).toEqual({ status: 'pending' });
});

test('a failed purchase rejects', async () => {
  store.purchaseProduct.mockRejectedValue(new Error('Card declined'));

  await expect(storeBilling.purchase('monthly')).rejects.toThrow('Card declined');
});

test('a subscriber is not billed for a second plan', async () => {
  store.getPurchases.mockResolvedValue([PURCHASE]);

  expect((await storeBilling.purchase('monthly')).status).toBe('purchased');
  expect(store.purchaseProduct).not.toHaveBeenCalled();
});

test('a failed acknowledgement keeps the entitlement and is retried at the next check', async () => {
  store.getPurchases.mockResolvedValue([PURCHASE]);
  store.acknowledgePurchase.mockRejectedValue(new Error('Service unavailable'));

  expect((await storeBilling.getEntitlement()).active).toBe(true);
  await storeBilling.getEntitlement();

  expect(store.acknowledgePurchase).toHaveBeenCalledTimes(2);
});

test('an acknowledged purchase is not acknowledged again', async () => {
  store.getPurchases.mockResolvedValue([{ ...PURCHASE, isAcknowledged: true }]);

  await storeBilling.getEntitlement();

  expect(store.acknowledgePurchase).not.toHaveBeenCalled();
});

test('an empty cache of an unreachable store is not reported as an expiry', async () => {
  store.getProducts.mockRejectedValue(new Error('Network error'));

  await expect(storeBilling.getEntitlement()).rejects.toThrow('Network error');
});

test('restore reports the purchases that the synchronization finds', async () => {
  store.syncPurchases.mockImplementation(async () => {
    store.getPurchases.mockResolvedValue([PURCHASE]);
  });

  expect((await storeBilling.restore()).active).toBe(true);
});

test('a purchase that completes later reaches the listener', async () => {
  const listener = jest.fn();
  storeBilling.watchEntitlement(listener);
  store.getPurchases.mockResolvedValue([PURCHASE]);

  await store.onPurchasesChanged.mock.calls[0][0]();

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ active: true }));
});

test.each([
  ['ios', 'apps.apple.com'],
  ['android', 'play.google.com'],
] as const)('subscription management on %s opens %s', async (platform, host) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await storeBilling.openSubscriptionManagement();

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(host));
});
