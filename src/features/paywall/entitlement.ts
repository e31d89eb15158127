import pTimeout from 'p-timeout';
import { readSetting, writeSetting } from '../../db/settings-repository';
import type { PurchaseFailure, StorePurchase } from '../../services/billing-client';
import type { Services } from '../../services/services';

export const STORE_TIMEOUT_MS = 10_000;

export type StoreResult = 'unlocked' | 'not-owned' | PurchaseFailure;

type BillingServices = Pick<Services, 'database' | 'billing' | 'clock'>;

export function queryPrice({ billing }: BillingServices): Promise<{ displayPrice: string }> {
  return pTimeout(billing.queryProduct(), { milliseconds: STORE_TIMEOUT_MS });
}

/** Grants the entitlement for a paid purchase, then acknowledges it. */
export function applyPurchase(
  { database, billing, clock }: BillingServices,
  purchase: StorePurchase,
): StoreResult {
  writeSetting(database, 'isPaymentPending', purchase.state === 'pending');
  if (purchase.state === 'pending') return 'pending';
  writeSetting(database, 'entitlement', {
    purchaseToken: purchase.token,
    verifiedAt: clock.getCurrentInstant(),
  });
  // After a failure the store still lists the purchase as unacknowledged, so the next restorePurchase retries.
  if (!purchase.isAcknowledged) billing.acknowledge(purchase.token).catch(() => undefined);
  return 'unlocked';
}

/** Has no timeout: the player may spend minutes in the store's payment screens. */
export async function buyUnlock(services: BillingServices): Promise<StoreResult> {
  const result = await services.billing.purchase();
  if (result === 'pending') writeSetting(services.database, 'isPaymentPending', true);
  return typeof result === 'string' ? result : applyPurchase(services, result);
}

/** Makes the cached entitlement match the store. It is removed only after a successful query without it. */
export async function restorePurchase(services: BillingServices): Promise<StoreResult> {
  const { database, billing } = services;
  const verifiedAtBeforeQuery = readSetting(database, 'entitlement')?.verifiedAt;
  const purchase = await pTimeout(billing.restore(), { milliseconds: STORE_TIMEOUT_MS }).catch(
    () => 'unavailable' as const,
  );
  if (purchase === 'unavailable') return purchase;
  if (purchase) return applyPurchase(services, purchase);
  // A purchase that completed during the query is newer than the query's result.
  if (readSetting(database, 'entitlement')?.verifiedAt !== verifiedAtBeforeQuery) return 'unlocked';
  writeSetting(database, 'entitlement', null);
  writeSetting(database, 'isPaymentPending', false);
  return 'not-owned';
}
