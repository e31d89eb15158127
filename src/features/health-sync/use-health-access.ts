import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDatabaseRefresh } from '../../data/use-database';
import { useForegroundEffect } from '../../data/use-foreground-effect';
import type { HealthRecordType } from '../../domain/health-records';
import type { HealthAvailability, HealthStore } from '../../services/health-store';
import { useServices } from '../../services/services-context';
import { showToast } from '../../ui/show-toast';
import { enableHealthSync } from './health-sync-settings';

const ENABLE_MUTATION_KEY = ['enable-health-sync'];

interface StoreAccess {
  availability: HealthAvailability;
  /** Null until Health Connect has answered. */
  permittedTypes: HealthRecordType[] | null;
}

export interface HealthAccess extends StoreAccess {
  /** Whether the player refused the latest permission request and has not allowed workouts since. */
  isDenied: boolean;
  enableSync: () => void;
}

async function queryAccess(health: HealthStore): Promise<StoreAccess> {
  const availability = await health.getAvailability();
  return {
    availability,
    permittedTypes: availability === 'available' ? await health.getPermissions() : null,
  };
}

export function useHealthAccess(): HealthAccess {
  const services = useServices();
  const queryClient = useQueryClient();
  const refreshQueries = useDatabaseRefresh();
  const { data, refetch } = useQuery({
    queryKey: ['health-access'],
    queryFn: () => queryAccess(services.health),
  });
  const { data: result, mutate } = useMutation({
    mutationKey: ENABLE_MUTATION_KEY,
    mutationFn: () => enableHealthSync(services),
    onError: () => showToast('Health Connect did not answer. Try again.', { isError: true }),
    onSettled: async () => {
      await refetch();
      refreshQueries();
    },
  });
  useForegroundEffect(() => void refetch());

  const { availability = 'available', permittedTypes = null } = data ?? {};
  return {
    availability,
    permittedTypes,
    isDenied: result === 'denied' && !permittedTypes?.includes('ExerciseSession'),
    enableSync: () => {
      // A second press must not open a second permission dialog.
      if (queryClient.isMutating({ mutationKey: ENABLE_MUTATION_KEY }) === 0) mutate();
    },
  };
}
