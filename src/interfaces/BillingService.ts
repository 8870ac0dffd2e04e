import type { Entitlement, Plan, PlanId } from '../domain/entitlement';
import type { Unsubscribe } from './Clock';

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' }
  | { status: 'pending' };

/** Each method rejects when the store fails or is unreachable. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports renewals and purchases that complete outside `purchase`. */
  watchEntitlement(listener: (entitlement: Entitlement) => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
}
