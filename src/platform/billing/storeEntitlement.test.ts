import { deriveEntitlement } from './storeEntitlement';

function createPurchase(productId, purchasedAt, changes = {}) {
  const purchasedAtMs = Date.parse(purchasedAt);
  return { productId, token: 'token', purchasedAtMs, isAcknowledged: true, ...changes };
}

test.each([
  ['monthly', '2026-10-15T08:00Z', '2026-10-15T08:00Z', '2026-11-15T08:00Z'],
  ['monthly', '2026-10-15T08:00Z', '2027-01-20T00:00Z', '2027-02-15T08:00Z'],
  ['monthly', '2026-10-15T08:00Z', '2026-11-15T08:00Z', '2026-12-15T08:00Z'],
  ['monthly', '2027-01-31T08:00Z', '2027-02-10T00:00Z', '2027-02-28T08:00Z'],
  ['monthly', '2027-01-31T08:00Z', '2027-03-10T00:00Z', '2027-03-31T08:00Z'],
  ['yearly', '2024-02-29T08:00Z', '2026-10-01T00:00Z', '2027-02-28T08:00Z'],
])('a %s Play purchase of %s, on %s, expires at %s', (plan, purchasedAt, now, expectedExpiry) => {
  const purchase = createPurchase(`ridgetine_${plan}`, purchasedAt);

  expect(deriveEntitlement([purchase], Date.parse(now))).toEqual({
    active: true,
    plan,
    expiresAt: Date.parse(expectedExpiry),
    lastCheckedAt: Date.parse(now),
  });
});

const NOW_MS = Date.parse('2026-11-01T00:00Z');

test("the App Store's own expiry date is used", () => {
  const purchase = createPurchase('ridgetine_yearly', '2026-10-15', { expiresAtMs: NOW_MS + 5 });

  expect(deriveEntitlement([purchase], NOW_MS).expiresAt).toBe(NOW_MS + 5);
});

test('a subscription in its billing grace period lasts until the check', () => {
  const expiresAtMs = Date.parse('2026-10-20');
  const purchase = createPurchase('ridgetine_monthly', '2026-09-20', { expiresAtMs });

  expect(deriveEntitlement([purchase], NOW_MS)).toMatchObject({ active: true, expiresAt: NOW_MS });
});

test('of two subscriptions the one that lasts longer counts', () => {
  const purchases = [
    createPurchase('ridgetine_yearly', '2025-11-05'),
    createPurchase('ridgetine_monthly', '2026-10-25'),
  ];

  expect(deriveEntitlement(purchases, NOW_MS).plan).toBe('monthly');
});

test('an unknown product grants nothing', () => {
  expect(deriveEntitlement([createPurchase('other', '2026-10-25')], NOW_MS).active).toBe(false);
});
