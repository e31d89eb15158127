import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDatabaseRefresh } from '../../data/use-database';
import { useForegroundEffect } from '../../data/use-foreground-effect';
import type { StorePurchase } from '../../services/billing-client';
import { useServices } from '../../services/services-context';
import { applyPurchase, restorePurchase } from './entitlement';

/** Picks up purchases and refunds that happen outside the paywall. A failure is retried on the next foreground. */
export function useEntitlementSync(): void {
  const services = useServices();
  const refreshQueries = useDatabaseRefresh();
  const { mutate: syncEntitlement } = useMutation({
    mutationFn: async (purchase: StorePurchase | null) =>
      purchase ? applyPurchase(services, purchase) : restorePurchase(services),
    onSuccess: refreshQueries,
  });

  useForegroundEffect(() => syncEntitlement(null));
  useEffect(() => {
    const subscription = services.billing.addPurchaseListener((purchase) => syncEntitlement(purchase));
    return () => subscription.remove();
  }, [services, syncEntitlement]);
}
