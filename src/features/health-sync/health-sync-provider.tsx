import { useQueryClient } from '@tanstack/react-query';
import { useActorRef, useSelector } from '@xstate/react';
import { router } from 'expo-router';
import { createContext, use, useEffect, type ReactNode } from 'react';
import type { ActorRefFrom } from 'xstate';
import { DATABASE_QUERY_KEY, useDatabaseQuery, useDatabaseRefresh } from '../../data/use-database';
import { useForegroundEffect } from '../../data/use-foreground-effect';
import type { Database } from '../../db/database';
import { listHealthChanges, type HealthChange } from '../../db/health-sync-queries';
import { formatCount } from '../../domain/format';
import { useServices } from '../../services/services-context';
import { showToast } from '../../ui/show-toast';
import { healthSyncMachine } from './health-sync-machine';
import { isHealthSyncActive } from './health-sync-settings';
import type { HealthSyncProgress } from './run-health-sync';

/** Starts the key of each database query that a sync run affects. */
export const HEALTH_SYNC_QUERY_KEY = 'health-sync';

const HealthSyncContext = createContext<ActorRefFrom<typeof healthSyncMachine> | null>(null);

function readSyncInputs(database: Database): { isActive: boolean; changes: HealthChange[] } {
  const isActive = isHealthSyncActive(database);
  return { isActive, changes: listHealthChanges(database, isActive) };
}

function openSettings(): void {
  // dismissTo does nothing while the tabs are on top.
  if (router.canDismiss()) router.dismissTo('/settings');
  else router.navigate('/settings');
}

function showProblem(message: string): void {
  showToast(message, {
    isError: true,
    action: { label: 'Details', onPress: openSettings },
  });
}

/** Keeps Health Connect up to date for as long as the app is open. */
export function HealthSyncProvider({ children }: { children: ReactNode }): ReactNode {
  const queryClient = useQueryClient();
  const refreshQueries = useDatabaseRefresh();
  const actor = useActorRef(healthSyncMachine, { input: useServices() });
  // Keeps its identity until a write changes a game or the toggle, so other features need not call the sync.
  const syncInputs = useDatabaseQuery([HEALTH_SYNC_QUERY_KEY, 'inputs'], readSyncInputs);

  useForegroundEffect(() => actor.send({ type: 'SYNC' }));
  useEffect(() => {
    if (syncInputs.changes.length > 0) actor.send({ type: 'SYNC' });
  }, [actor, syncInputs.changes]);
  useEffect(() => {
    if (syncInputs.isActive) actor.send({ type: 'SYNC' });
  }, [actor, syncInputs.isActive]);

  useEffect(() => {
    const subscriptions = [
      actor.on('finished', ({ result: { isRevoked, failedCount } }) => {
        if (isRevoked) refreshQueries();
        else void queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY, HEALTH_SYNC_QUERY_KEY] });
        if (isRevoked) showProblem('Health Connect access was removed, so syncing is off.');
        if (failedCount > 0) showProblem(`${formatCount(failedCount, 'game')} did not reach Health Connect.`);
      }),
      actor.on('crashed', () =>
        showToast('Health Connect sync stopped. Check that your phone has free storage.', { isError: true }),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [actor, queryClient, refreshQueries]);

  return <HealthSyncContext value={actor}>{children}</HealthSyncContext>;
}

export function useHealthSync(): { progress: HealthSyncProgress | null; requestSync: () => void } {
  const actor = use(HealthSyncContext);
  if (!actor) throw new Error('useHealthSync was called outside a HealthSyncProvider');
  const progress = useSelector(actor, ({ context }) => context.progress);
  return { progress, requestSync: () => actor.send({ type: 'SYNC' }) };
}
