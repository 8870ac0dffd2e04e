import { DAY_MS } from '../../utils/formatTime';
import { NO_ENTITLEMENT } from '../entitlement';
import { checkSubscription } from './checkSubscription';

const NOW_MS = Date.UTC(2026, 10, 1);

describe('checkSubscription', () => {
  test.each([
    [30, 7, 'subscriptionLasts'],
    [4, 7, 'allowanceLasts'],
    [3.99, 7, 'renewalDuringTrip'],
    [-1, 1, 'allowanceLasts'],
    [-1, 7, 'renewalUnconfirmed'],
    [-4, 7, 'renewalUnconfirmed'],
    [30, null, 'endDateMissing'],
  ])('a renewal in %s days and an end in %s days give %s', (renewalDays, endDays, expected) => {
    const expiresAt = NOW_MS + renewalDays * DAY_MS;
    const entitlement = { active: true, plan: 'monthly', expiresAt, lastCheckedAt: 0 } as const;
    const endMs = endDays === null ? null : NOW_MS + endDays * DAY_MS;
    expect(checkSubscription(entitlement, endMs, NOW_MS)).toBe(expected);
  });

  test('the free plan fails whatever the end date', () => {
    expect(checkSubscription(NO_ENTITLEMENT, null, NOW_MS)).toBe('notSubscribed');
  });
});
