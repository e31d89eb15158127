import { yieldToEventLoop } from '../../data/run-in-batches';
import type { Database } from '../../db/database';
import {
  countDueItems,
  countFailedItems,
  findNextAttemptAt,
  listDueItems,
  listHealthChanges,
  type HealthSyncScope,
} from '../../db/health-sync-queries';
import { failDueItems, queueHealthChanges } from '../../db/health-sync-repository';
import { writeSetting } from '../../db/settings-repository';
import type { Instant } from '../../domain/instant';
import { HealthStoreError } from '../../services/health-store';
import { isHealthSyncActive, type HealthServices } from './health-sync-settings';
import { sendBatch } from './send-batch';

/** Bounds the memory of a run and the time for which it blocks the JavaScript thread. */
export const BATCH_SIZE = 8;

export interface HealthSyncProgress {
  doneCount: number;
  totalCount: number;
}

export interface HealthSyncResult {
  /** Whether this run turned the toggle off because the permission is gone. */
  isRevoked: boolean;
  /** The number of items that used their last attempt in this run. */
  failedCount: number;
  nextAttemptAt: Instant | null;
}

type HealthProgressListener = (progress: HealthSyncProgress) => void;

/** Deleting a game removes its workout even with the toggle off or after a refund. */
function getScope(database: Database): HealthSyncScope {
  return isHealthSyncActive(database) ? 'all' : 'deletions';
}

async function sendDueItems(services: HealthServices, onProgress?: HealthProgressListener): Promise<void> {
  const { database, health, clock } = services;
  const totalCount = countDueItems(database, getScope(database), clock.getCurrentInstant());
  // While the toggle is on, a run with nothing to send still checks for a revocation.
  if (totalCount === 0 && !isHealthSyncActive(database)) return;
  const permittedTypes = await health.getPermissions();
  if (!permittedTypes.includes('ExerciseSession')) {
    throw new HealthStoreError('permission', 'No write permission for recordType ExerciseSession');
  }

  for (let doneCount = 0; doneCount < totalCount; doneCount += BATCH_SIZE) {
    onProgress?.({ doneCount, totalCount });
    if (doneCount > 0) await yieldToEventLoop();
    // The scope is read for each batch, so that turning the toggle off stops the run.
    const items = listDueItems(database, getScope(database), clock.getCurrentInstant(), BATCH_SIZE);
    if (items.length === 0) return;
    await sendBatch(services, items, permittedTypes);
  }
}

/** Makes Health Connect match the games, as far as it can now. Runs must not overlap. */
export async function runHealthSync(
  services: HealthServices,
  onProgress?: HealthProgressListener,
): Promise<HealthSyncResult> {
  const { database, clock } = services;
  queueHealthChanges(database, listHealthChanges(database, isHealthSyncActive(database)));
  const previousFailedCount = countFailedItems(database);
  try {
    await sendDueItems(services, onProgress);
  } catch (error) {
    if (!(error instanceof HealthStoreError)) throw error;
    if (error.reason === 'permission') {
      const isRevoked = isHealthSyncActive(database);
      if (isRevoked) writeSetting(database, 'healthSync', 'revoked');
      return { isRevoked, failedCount: 0, nextAttemptAt: null };
    }
    // The remaining batches would fail in the same way and use up more of the quota.
    failDueItems(database, getScope(database), clock.getCurrentInstant());
  }
  return {
    isRevoked: false,
    failedCount: Math.max(0, countFailedItems(database) - previousFailedCount),
    nextAttemptAt: findNextAttemptAt(database, getScope(database)),
  };
}
