import { type Entitlement, getOfflineLimitMs, isEntitled } from '../entitlement';
import type { Outcome } from './outcomes';

export function checkSubscription(
  entitlement: Entitlement,
  tripEndMs: number | null,
  nowMs: number,
): Outcome {
  if (!isEntitled(entitlement, nowMs)) {
    return entitlement.active ? 'renewalUnconfirmed' : 'notSubscribed';
  }
  if (tripEndMs === null) {
    return 'endDateMissing';
  }
  const expiresAt = entitlement.expiresAt ?? Infinity;
  if (getOfflineLimitMs(entitlement) >= tripEndMs) {
    return expiresAt >= tripEndMs ? 'subscriptionLasts' : 'allowanceLasts';
  }
  return expiresAt > nowMs ? 'renewalDuringTrip' : 'renewalUnconfirmed';
}
