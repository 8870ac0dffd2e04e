import { createStore, type StoreApi } from 'zustand/vanilla';
import { isEntitled, NO_ENTITLEMENT, type Entitlement, type PlanId } from '../domain/entitlement';
import type { Services } from '../interfaces/Services';
import { createStoredValue } from '../offline/storedValueRepository';
import { MINUTE_MS } from '../utils/formatTime';
import type { DeviceStore } from './deviceStore';
import type { NoticeStore } from './noticeStore';

export type BillingOutcome = 'subscribed' | 'cancelled' | 'pending' | 'failed' | 'nothingToRestore';

export interface EntitlementState {
  entitlement: Entitlement;
  isSubscriber: boolean;
  /** The action that opened the paywall, which continues after a purchase. */
  pendingAction: (() => void) | null;
  setPendingAction(action: (() => void) | null): void;
  refreshEntitlement(): Promise<void>;
  purchasePlan(plan: PlanId): Promise<BillingOutcome>;
  restorePurchase(): Promise<BillingOutcome>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore(
  { billing, clock, database }: Services,
  { device, notices }: { device: DeviceStore; notices: NoticeStore },
): EntitlementStore {
  const storedEntitlement = createStoredValue<Entitlement>(database, 'entitlement');
  const cachedEntitlement = storedEntitlement.read() ?? NO_ENTITLEMENT;

  const store = createStore<EntitlementState>((set, get) => ({
    entitlement: cachedEntitlement,
    isSubscriber: isEntitled(cachedEntitlement, clock.getTimeMs()),
    pendingAction: null,
    setPendingAction(pendingAction) {
      set({ pendingAction });
    },
    async refreshEntitlement() {
      const entitlementBeforeRequest = get().entitlement;
      try {
        const entitlement = await billing.getEntitlement();
        // An inactive answer that a purchase overtook is out of date.
        if (entitlement.active || get().entitlement === entitlementBeforeRequest) {
          applyEntitlement(entitlement);
        }
      } catch {
        // An unreachable store leaves the cached entitlement in force.
      }
    },
    async purchasePlan(plan) {
      try {
        const result = await billing.purchase(plan);
        if (result.status !== 'purchased') {
          return result.status;
        }
        applyEntitlement(result.entitlement);
        return 'subscribed';
      } catch {
        return 'failed';
      }
    },
    async restorePurchase() {
      try {
        const entitlement = await billing.restore();
        applyEntitlement(entitlement);
        return entitlement.active ? 'subscribed' : 'nothingToRestore';
      } catch {
        return 'failed';
      }
    },
  }));

  function applyEntitlement(entitlement: Entitlement): void {
    // Offline, a store answers from its own cache and cannot know of a renewal.
    if (entitlement.active || device.getState().isOnline) {
      notices.getState().attemptSave(() => storedEntitlement.write(entitlement));
      store.setState({ entitlement, isSubscriber: isEntitled(entitlement, clock.getTimeMs()) });
    }
  }

  function checkExpiry(): void {
    store.setState(state => ({ isSubscriber: isEntitled(state.entitlement, clock.getTimeMs()) }));
  }

  const { refreshEntitlement } = store.getState();
  void refreshEntitlement();
  billing.watchEntitlement(applyEntitlement);
  clock.startInterval(checkExpiry, MINUTE_MS);
  device.subscribe(({ isForeground, isOnline }) => {
    checkExpiry();
    if (isForeground && isOnline) {
      void refreshEntitlement();
    }
  });
  return store;
}
