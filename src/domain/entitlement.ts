import { DAY_MS } from '../utils/formatTime';

export type PlanId = 'monthly' | 'yearly';

export interface Plan {
  id: PlanId;
  /** The store's localized price for one period. */
  formattedPrice: string;
}

export interface Entitlement {
  active: boolean;
  plan: PlanId | 'none';
  expiresAt: number | null;
  lastCheckedAt: number;
}

export const NO_ENTITLEMENT: Entitlement = {
  active: false,
  plan: 'none',
  expiresAt: null,
  lastCheckedAt: 0,
};

const OFFLINE_ALLOWANCE_MS = 3 * DAY_MS;

/** The time until which a cached entitlement is honored with no answer from the store. */
export function getOfflineLimitMs({ active, expiresAt }: Entitlement): number {
  if (!active) {
    return -Infinity;
  }
  return expiresAt === null ? Infinity : expiresAt + OFFLINE_ALLOWANCE_MS;
}

export function isEntitled(entitlement: Entitlement, nowMs: number): boolean {
  return nowMs <= getOfflineLimitMs(entitlement);
}
