import type * as ExpoIap from 'expo-iap';
import type { BillingClient, PurchaseFailure, StorePurchase } from './billing-client';
import type { Subscription } from './subscription';

const PRODUCT_ID = 'pro_unlock';

export type PlayBillingApi = Pick<
  typeof ExpoIap,
  | 'initConnection'
  | 'fetchProducts'
  | 'requestPurchase'
  | 'acknowledgePurchaseAndroid'
  | 'getAvailablePurchases'
  | 'purchaseUpdatedListener'
  | 'purchaseErrorListener'
>;

/** Any other code means that the store is unreachable or misconfigured. */
const FAILURES_BY_ERROR_CODE: Partial<Record<string, PurchaseFailure>> = {
  'user-cancelled': 'cancelled',
  pending: 'pending',
  'deferred-payment': 'pending',
  'billing-unavailable': 'refused',
  'purchase-error': 'refused',
  'user-error': 'refused',
};

function convertPurchase(purchase: ExpoIap.Purchase): StorePurchase | null {
  const { productId, purchaseToken, purchaseState } = purchase;
  if (productId !== PRODUCT_ID || !purchaseToken || purchaseState === 'unknown') return null;
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
  return { token: purchaseToken, state: purchaseState, isAcknowledged };
}

export class PlayBillingClient implements BillingClient {
  constructor(private readonly api: PlayBillingApi) {}

  async queryProduct(): Promise<{ displayPrice: string }> {
    await this.connect();
    const products = await this.api.fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' });
    const product = products?.find(({ id }) => id === PRODUCT_ID);
    const status = product?.platform === 'android' ? (product.productStatusAndroid ?? 'ok') : 'not-found';
    if (!product || status === 'not-found' || status === 'no-offers-available') {
      throw new Error(`Product ${PRODUCT_ID} is unavailable, status: ${status}`);
    }
    return { displayPrice: product.displayPrice };
  }

  async purchase(): Promise<StorePurchase | PurchaseFailure> {
    try {
      await this.connect();
      return await this.runPurchaseFlow();
    } catch (error) {
      const code = (error as { code?: string }).code ?? '';
      if (code !== 'already-owned') return FAILURES_BY_ERROR_CODE[code] ?? 'unavailable';
      return (await this.restore().catch(() => null)) ?? 'unavailable';
    }
  }

  async acknowledge(token: string): Promise<void> {
    await this.connect();
    await this.api.acknowledgePurchaseAndroid(token);
  }

  async restore(): Promise<StorePurchase | null> {
    await this.connect();
    const purchases = (await this.api.getAvailablePurchases())
      .map(convertPurchase)
      .filter((item) => item !== null);
    return purchases.find(({ state }) => state === 'purchased') ?? purchases[0] ?? null;
  }

  addPurchaseListener(listener: (purchase: StorePurchase) => void): Subscription {
    return this.api.purchaseUpdatedListener((update) => {
      const purchase = convertPurchase(update);
      if (purchase) listener(purchase);
    });
  }

  /** Runs before every call, because Play can drop the connection at any time. */
  private async connect(): Promise<void> {
    if (!(await this.api.initConnection())) throw new Error('initConnection returned false');
  }

  /** The result arrives through the listeners; a failure can also reject requestPurchase. */
  private runPurchaseFlow(): Promise<StorePurchase> {
    const subscriptions: Subscription[] = [];
    return new Promise<StorePurchase>((resolve, reject) => {
      subscriptions.push(this.addPurchaseListener(resolve), this.api.purchaseErrorListener(reject));
      this.api.requestPurchase({ request: { google: { skus: [PRODUCT_ID] } }, type: 'in-app' }).catch(reject);
    }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
  }
}
