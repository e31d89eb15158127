import type { Subscription } from './subscription';

export interface StorePurchase {
  token: string;
  state: 'purchased' | 'pending';
  isAcknowledged: boolean;
}

export type PurchaseFailure = 'cancelled' | 'pending' | 'refused' | 'unavailable';

/** The store's billing for the one product. Every call but `purchase` rejects when the store is unreachable. */
export interface BillingClient {
  queryProduct(): Promise<{ displayPrice: string }>;
  purchase(): Promise<StorePurchase | PurchaseFailure>;
  acknowledge(token: string): Promise<void>;
  /** Resolves to null when the store lists no purchase of the product. */
  restore(): Promise<StorePurchase | null>;
  /** Reports every purchase update, including a pending payment that completes later. */
  addPurchaseListener(listener: (purchase: StorePurchase) => void): Subscription;
}
