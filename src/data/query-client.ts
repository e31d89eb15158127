import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // No query uses the network. gcTime 0 drops a query with its last screen, so none reopens on stale data.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...options, staleTime: Infinity }, mutations: options },
  });
}
