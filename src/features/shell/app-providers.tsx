import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { createQueryClient } from '../../data/query-client';
import type { Services } from '../../services/services';
import { ServicesContext } from '../../services/services-context';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
