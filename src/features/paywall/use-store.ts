import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDatabaseRefresh } from '../../data/use-database';
import { useSetting } from '../../data/use-setting';
import { useServices } from '../../services/services-context';
import { showToast } from '../../ui/show-toast';
import { buyUnlock, queryPrice, restorePurchase, type StoreResult } from './entitlement';

const STORE_MUTATION_KEY = ['store'];

type StoreAction = 'buy' | 'restore';

export interface Store {
  /** Undefined while it loads and when the store is unavailable. */
  displayPrice: string | undefined;
  isPriceLoading: boolean;
  runningAction: StoreAction | null;
  result: StoreResult | null;
  runAction: (action: StoreAction) => void;
  reloadPrice: () => void;
}

export function useStore(): Store {
  const services = useServices();
  const queryClient = useQueryClient();
  const refreshQueries = useDatabaseRefresh();
  const isPaymentPending = useSetting('isPaymentPending');
  const price = useQuery({ queryKey: ['price'], queryFn: () => queryPrice(services) });
  const mutation = useMutation({
    mutationKey: STORE_MUTATION_KEY,
    mutationFn: (action: StoreAction) => (action === 'buy' ? buyUnlock(services) : restorePurchase(services)),
    onSuccess: (result, action) => {
      refreshQueries();
      if (result === 'unlocked' && action === 'restore') showToast('Purchase restored');
    },
  });
  const isUnavailable = mutation.isError || (price.isError && !price.isFetching);

  function getResult(): StoreResult | null {
    if (isPaymentPending) return 'pending';
    // The store may have declined the payment since the mutation reported it as pending.
    if (mutation.data && mutation.data !== 'pending') return mutation.data;
    return isUnavailable ? 'unavailable' : null;
  }

  return {
    displayPrice: price.data?.displayPrice,
    isPriceLoading: price.isFetching,
    runningAction: mutation.isPending ? mutation.variables : null,
    result: getResult(),
    runAction: (action) => {
      // The cache knows of a first press before mutation.isPending has rendered.
      if (queryClient.isMutating({ mutationKey: STORE_MUTATION_KEY }) === 0) mutation.mutate(action);
    },
    reloadPrice: () => {
      mutation.reset();
      void price.refetch();
    },
  };
}
