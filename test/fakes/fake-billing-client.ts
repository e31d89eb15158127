import type { BillingClient, PurchaseFailure, StorePurchase } from '../../src/services/billing-client';
import type { Subscription } from '../../src/services/subscription';
import { ListenerSet } from './listener-set';

const FAKE_PURCHASE_TOKEN = 'fake-purchase-token';

export class FakeBillingClient implements BillingClient {
  /** An unresponsive store never settles a call. */
  availability: 'available' | 'unreachable' | 'unresponsive' = 'available';
  purchaseOutcome: 'purchased' | 'pending' | 'cancelled' | 'refused' = 'purchased';
  /** What the store lists for the player's account. */
  ownedPurchase: StorePurchase | null = null;
  purchaseCount = 0;

  private readonly listeners = new ListenerSet<StorePurchase>();

  async queryProduct(): Promise<{ displayPrice: string }> {
    await this.connect();
    return { displayPrice: '$4.99' };
  }

  async purchase(): Promise<StorePurchase | PurchaseFailure> {
    if (this.availability === 'unreachable') return 'unavailable';
    await this.connect();
    this.purchaseCount++;
    const outcome = this.purchaseOutcome;
    return outcome === 'cancelled' || outcome === 'refused' ? outcome : this.recordPurchase(outcome);
  }

  async acknowledge(token: string): Promise<void> {
    await this.connect();
    if (this.ownedPurchase?.token !== token || this.ownedPurchase.state !== 'purchased') {
      throw new Error(`No paid purchase has token ${token}`);
    }
    this.ownedPurchase = { ...this.ownedPurchase, isAcknowledged: true };
  }

  async restore(): Promise<StorePurchase | null> {
    await this.connect();
    return this.ownedPurchase;
  }

  addPurchaseListener(listener: (purchase: StorePurchase) => void): Subscription {
    return this.listeners.add(listener);
  }

  recordPurchase(state: StorePurchase['state']): StorePurchase {
    this.ownedPurchase = { token: FAKE_PURCHASE_TOKEN, state, isAcknowledged: false };
    this.listeners.emit(this.ownedPurchase);
    return this.ownedPurchase;
  }

  private async connect(): Promise<void> {
    if (this.availability === 'unreachable') throw new Error('The store is unreachable');
    if (this.availability === 'unresponsive') await new Promise(() => undefined);
  }
}
