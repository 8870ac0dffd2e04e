import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type StoreProduct = {
  productId: string;
  formattedPrice: string;
};

export type StorePurchase = {
  productId: string;
  token: string;
  purchasedAtMs: number;
  /** Play gives the client no expiry date. */
  expiresAtMs?: number;
  isAcknowledged: boolean;
};

/** Codegen reads this file. ios/StoreBilling and com.ridgetine.billing implement it. */
export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchaseProduct(productId: string): Promise<'purchased' | 'cancelled' | 'pending'>;
  /** The paid subscriptions that the store holds as current. Offline, it answers from its cache. */
  getPurchases(): Promise<StorePurchase[]>;
  acknowledgePurchase(token: string): Promise<void>;
  /** Can show the store's own sign-in, so it runs only when the user asks. */
  syncPurchases(): Promise<void>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
