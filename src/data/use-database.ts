import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Database } from '../db/database';
import type { Instant } from '../domain/instant';
import { useServices } from '../services/services-context';
import { showToast } from '../ui/show-toast';

export const DATABASE_QUERY_KEY = 'database';

/**
 * Reads synchronously, so a screen's first frame has its data, and reads again after every write.
 * `key` must hold every value that `read` depends on. An error goes to the screen's error boundary.
 */
export function useDatabaseQuery<Data extends NonNullable<unknown> | null>(
  key: readonly unknown[],
  read: (database: Database) => Data,
): Data {
  const { database } = useServices();
  const readData = (): Data => read(database);
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: readData,
    initialData: readData,
    throwOnError: true,
  }).data as Data;
}

/** Returns a function that makes every useDatabaseQuery read again. Call it after an asynchronous write. */
export function useDatabaseRefresh(): () => void {
  const queryClient = useQueryClient();
  return useCallback(
    () => void queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] }),
    [queryClient],
  );
}

type DatabaseWrite = (database: Database, now: Instant) => void;

/** Returns a function that runs a write in one transaction, reports a failure, and returns whether it succeeded. */
export function useDatabaseWrite(): (write: DatabaseWrite) => boolean {
  const { database, clock } = useServices();
  const refreshQueries = useDatabaseRefresh();
  return useCallback(
    (write) => {
      try {
        database.transaction((transaction) => write(transaction, clock.getCurrentInstant()));
      } catch {
        showToast('Could not save. Check that your phone has free storage, then try again.', {
          isError: true,
        });
        return false;
      }
      refreshQueries();
      return true;
    },
    [database, clock, refreshQueries],
  );
}
