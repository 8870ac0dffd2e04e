import { NO_ENTITLEMENT, type Entitlement, type PlanId } from '../../domain/entitlement';
import type { StorePurchase } from './NativeStoreBilling';

export const PLAN_IDS: PlanId[] = ['monthly', 'yearly'];

/** The product IDs are the same in both stores. */
export const PRODUCTS: Record<PlanId, { productId: string; periodMonths: number }> = {
  monthly: { productId: 'ridgetine_monthly', periodMonths: 1 },
  yearly: { productId: 'ridgetine_yearly', periodMonths: 12 },
};

/** A day that the resulting month lacks becomes that month's last day. */
function addMonths(timeMs: number, monthCount: number): number {
  const date = new Date(timeMs);
  const dayOfMonth = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + monthCount + 1, 0);
  return date.setUTCDate(Math.min(dayOfMonth, date.getUTCDate()));
}

function getExpiryMs(purchase: StorePurchase, periodMonths: number, nowMs: number): number {
  if (purchase.expiresAtMs !== undefined) {
    // In a billing grace period the App Store reports a current subscription with a past expiry.
    return Math.max(purchase.expiresAtMs, nowMs);
  }
  let monthCount = periodMonths;
  while (addMonths(purchase.purchasedAtMs, monthCount) <= nowMs) {
    monthCount += periodMonths;
  }
  return addMonths(purchase.purchasedAtMs, monthCount);
}

/** Of several current subscriptions, the one that lasts longest counts. */
export function deriveEntitlement(purchases: StorePurchase[], nowMs: number): Entitlement {
  let entitlement: Entitlement = { ...NO_ENTITLEMENT, lastCheckedAt: nowMs };
  for (const plan of PLAN_IDS) {
    const { productId, periodMonths } = PRODUCTS[plan];
    for (const purchase of purchases.filter(candidate => candidate.productId === productId)) {
      const expiresAt = getExpiryMs(purchase, periodMonths, nowMs);
      if (expiresAt > (entitlement.expiresAt ?? 0)) {
        entitlement = { active: true, plan, expiresAt, lastCheckedAt: nowMs };
      }
    }
  }
  return entitlement;
}
