import { ErrorCode } from 'expo-iap/build/types';
import { ListenerSet } from '../../test/fakes/listener-set';
import { PlayBillingClient } from './play-billing-client';

const PRODUCT = { id: 'pro_unlock', platform: 'android', displayPrice: '5,49 €', productStatusAndroid: 'ok' };
const PURCHASE = {
  productId: 'pro_unlock',
  purchaseToken: 'token',
  purchaseState: 'purchased',
  isAcknowledgedAndroid: false,
};
const EXPECTED_PURCHASE = { token: 'token', state: 'purchased', isAcknowledged: false };

/** A stand-in for expo-iap. `onRequest` plays the store's part of a purchase. */
function createClient({ onRequest = () => undefined, ...overrides } = {}) {
  const updates = new ListenerSet();
  const errors = new ListenerSet();
  const api = {
    initConnection: async () => true,
    fetchProducts: async () => [PRODUCT],
    requestPurchase: jest.fn(async () => onRequest({ updates, errors })),
    acknowledgePurchaseAndroid: jest.fn(async () => true),
    getAvailablePurchases: async () => [],
    purchaseUpdatedListener: (listener) => updates.add(listener),
    purchaseErrorListener: (listener) => errors.add(listener),
    ...overrides,
  };
  return { api, client: new PlayBillingClient(api) };
}

describe('queryProduct', () => {
  test('returns the price of the store', async () => {
    expect(await createClient().client.queryProduct()).toEqual({ displayPrice: '5,49 €' });
  });

  test.each([
    ['absent', []],
    ['not-found', [{ ...PRODUCT, productStatusAndroid: 'not-found' }]],
    ['no-offers-available', [{ ...PRODUCT, productStatusAndroid: 'no-offers-available' }]],
  ])('rejects when the product is %s', async (_status, products) => {
    const { client } = createClient({ fetchProducts: async () => products });

    await expect(client.queryProduct()).rejects.toThrow('pro_unlock is unavailable');
  });
});

describe('purchase', () => {
  test('requests pro_unlock and resolves with the update from the listener', async () => {
    const { api, client } = createClient({ onRequest: ({ updates }) => updates.emit(PURCHASE) });

    expect(await client.purchase()).toEqual(EXPECTED_PURCHASE);
    expect(api.requestPurchase).toHaveBeenCalledWith({
      request: { google: { skus: ['pro_unlock'] } },
      type: 'in-app',
    });
  });

  test('reports a pending purchase as pending', async () => {
    const { client } = createClient({
      onRequest: ({ updates }) => updates.emit({ ...PURCHASE, purchaseState: 'pending' }),
    });

    expect(await client.purchase()).toMatchObject({ state: 'pending' });
  });

  test.each([
    [ErrorCode.UserCancelled, 'cancelled'],
    [ErrorCode.Pending, 'pending'],
    [ErrorCode.DeferredPayment, 'pending'],
    [ErrorCode.BillingUnavailable, 'refused'],
    [ErrorCode.PurchaseError, 'refused'],
    [ErrorCode.UserError, 'refused'],
    [ErrorCode.NetworkError, 'unavailable'],
    [ErrorCode.ServiceDisconnected, 'unavailable'],
    [ErrorCode.ItemUnavailable, 'unavailable'],
    [ErrorCode.DeveloperError, 'unavailable'],
  ])('maps the error %s to %s', async (code, expectedFailure) => {
    const { client } = createClient({ onRequest: ({ errors }) => errors.emit({ code }) });

    expect(await client.purchase()).toBe(expectedFailure);
  });

  test('handles a failure that both the listener and the promise report', async () => {
    const error = { code: ErrorCode.UserCancelled };
    const { client } = createClient({
      onRequest: ({ errors }) => {
        errors.emit(error);
        throw error;
      },
    });

    expect(await client.purchase()).toBe('cancelled');
  });

  test('restores an unlock that is already owned', async () => {
    const { client } = createClient({
      onRequest: ({ errors }) => errors.emit({ code: ErrorCode.AlreadyOwned }),
      getAvailablePurchases: async () => [PURCHASE],
    });

    expect(await client.purchase()).toEqual(EXPECTED_PURCHASE);
  });

  test('is unavailable when the connection fails', async () => {
    const { client } = createClient({
      initConnection: () => Promise.reject({ code: ErrorCode.InitConnection }),
    });

    expect(await client.purchase()).toBe('unavailable');
  });
});

describe('restore', () => {
  test('ignores other products and unknown states', async () => {
    const purchases = [
      { ...PURCHASE, productId: 'other' },
      { ...PURCHASE, purchaseState: 'unknown' },
    ];

    expect(await createClient({ getAvailablePurchases: async () => purchases }).client.restore()).toBeNull();
  });

  test('rejects when the query fails', async () => {
    const { client } = createClient({
      getAvailablePurchases: () => Promise.reject(new Error('network-error')),
    });

    await expect(client.restore()).rejects.toThrow('network-error');
  });
});

test('acknowledges by token', async () => {
  const { api, client } = createClient();

  await client.acknowledge('token');

  expect(api.acknowledgePurchaseAndroid).toHaveBeenCalledWith('token');
});
