import { type Entitlement, NO_ENTITLEMENT, type PlanId } from '../src/domain/entitlement';
import type { BillingService } from '../src/interfaces/BillingService';
import type { Clock } from '../src/interfaces/Clock';
import { DAY_MS } from '../src/utils/formatTime';
import { createListeners } from './listeners';

/** `cancel` and `pend` apply to purchases; `fail` and `neverAnswer` apply to every call. */
export const BILLING_BEHAVIORS = ['succeed', 'cancel', 'pend', 'fail', 'neverAnswer'] as const;
export type BillingBehavior = (typeof BILLING_BEHAVIORS)[number];

/** The store's side, which outlives the app. */
export interface BillingState {
  behavior: BillingBehavior;
  subscription: { plan: PlanId; expiresAt: number } | null;
}

export interface FakeBilling extends BillingService {
  /** Starts or renews a subscription and reports it, which also completes a pending purchase. */
  grantSubscription(plan?: PlanId, expiresAt?: number): void;
  /** Ends the subscription now and reports it. */
  expireSubscription(): void;
  setBehavior(behavior: BillingBehavior): void;
}

const PLAN_DURATIONS_MS: Record<PlanId, number> = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

export function createFakeBilling(
  clock: Pick<Clock, 'getTimeMs'>,
  state: BillingState = { behavior: 'succeed', subscription: null },
  isReachable: () => boolean = () => true,
): FakeBilling {
  const listeners = createListeners<Entitlement>();

  function readEntitlement(): Entitlement {
    const lastCheckedAt = clock.getTimeMs();
    return state.subscription && state.subscription.expiresAt > lastCheckedAt
      ? { ...state.subscription, active: true, lastCheckedAt }
      : { ...NO_ENTITLEMENT, lastCheckedAt };
  }

  function startSubscription(plan: PlanId, expiresAt?: number): void {
    state.subscription = {
      plan,
      expiresAt: expiresAt ?? clock.getTimeMs() + PLAN_DURATIONS_MS[plan],
    };
  }

  async function answerCall<Result>(getResult: () => Result): Promise<Result> {
    if (state.behavior === 'neverAnswer') {
      return new Promise(() => {});
    }
    if (state.behavior === 'fail' || !isReachable()) {
      throw new Error('The fake store is unavailable');
    }
    return getResult();
  }

  return {
    getPlans: () =>
      answerCall(() => [
        { id: 'monthly', formattedPrice: '$4.99' },
        { id: 'yearly', formattedPrice: '$29.99' },
      ]),
    purchase: plan =>
      answerCall(() => {
        if (state.behavior === 'cancel') {
          return { status: 'cancelled' };
        }
        if (state.behavior === 'pend') {
          return { status: 'pending' };
        }
        startSubscription(plan);
        return { status: 'purchased', entitlement: readEntitlement() };
      }),
    restore: () => answerCall(readEntitlement),
    getEntitlement: () => answerCall(readEntitlement),
    watchEntitlement: listeners.add,
    openSubscriptionManagement: () => answerCall(() => undefined),
    grantSubscription(plan = 'yearly', expiresAt) {
      startSubscription(plan, expiresAt);
      listeners.emit(readEntitlement());
    },
    expireSubscription() {
      state.subscription = null;
      listeners.emit(readEntitlement());
    },
    setBehavior(behavior) {
      state.behavior = behavior;
    },
  };
}
