import { Linking, Platform } from 'react-native';
import type { Entitlement, Plan, PlanId } from '../../domain/entitlement';
import type { BillingService, PurchaseResult } from '../../interfaces/BillingService';
import NativeStoreBilling from './NativeStoreBilling';
import { deriveEntitlement, PLAN_IDS, PRODUCTS } from './storeEntitlement';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

async function getPlans(): Promise<Plan[]> {
  const productIds = PLAN_IDS.map(plan => PRODUCTS[plan].productId);
  const storeProducts = await NativeStoreBilling.getProducts(productIds);
  const plans = PLAN_IDS.flatMap(plan =>
    storeProducts
      .filter(product => product.productId === PRODUCTS[plan].productId)
      .map(({ formattedPrice }) => ({ id: plan, formattedPrice })),
  );
  if (plans.length === 0) {
    throw new Error(`The store returned no product for productIds ${productIds.join(', ')}.`);
  }
  return plans;
}

async function getEntitlement(): Promise<Entitlement> {
  const purchases = await NativeStoreBilling.getPurchases();
  // Play refunds a purchase that is not acknowledged in 3 days. The next query retries a failure.
  await Promise.allSettled(
    purchases
      .filter(({ isAcknowledged }) => !isAcknowledged)
      .map(({ token }) => NativeStoreBilling.acknowledgePurchase(token)),
  );
  const entitlement = deriveEntitlement(purchases, Date.now());
  if (!entitlement.active) {
    // The store's cache can drop a subscription whose renewal it has not seen. The product query
    // rejects while the store is unreachable, so that answer cannot end the offline allowance.
    await getPlans();
  }
  return entitlement;
}

async function purchase(plan: PlanId): Promise<PurchaseResult> {
  // Play would bill a second subscription beside the first.
  const currentEntitlement = await getEntitlement();
  if (currentEntitlement.active) {
    return { status: 'purchased', entitlement: currentEntitlement };
  }
  const status = await NativeStoreBilling.purchaseProduct(PRODUCTS[plan].productId);
  if (status !== 'purchased') {
    return { status };
  }
  const entitlement = await getEntitlement();
  return entitlement.active ? { status, entitlement } : { status: 'pending' };
}

export const storeBilling: BillingService = {
  getPlans,
  getEntitlement,
  purchase,
  async restore() {
    await NativeStoreBilling.syncPurchases();
    return getEntitlement();
  },
  watchEntitlement(listener) {
    const subscription = NativeStoreBilling.onPurchasesChanged(() =>
      // After a failed query the entitlement stays as it is until the next check.
      getEntitlement().then(listener, () => undefined),
    );
    return () => subscription.remove();
  },
  openSubscriptionManagement: () =>
    Linking.openURL(Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : PLAY_SUBSCRIPTIONS_URL),
};
