import { hasProAccess } from '../../db/access';
import type { Database } from '../../db/database';
import { getHealthSyncCounts } from '../../db/health-sync-queries';
import { queueAllGames, queueUnsentItems, skipUntrackedGames } from '../../db/health-sync-repository';
import { readSetting, writeSetting } from '../../db/settings-repository';
import type { Services } from '../../services/services';

export type HealthServices = Pick<Services, 'database' | 'health' | 'clock'>;

export type EnableResult = 'enabled' | 'locked' | 'denied';

export function isHealthSyncActive(database: Database): boolean {
  return hasProAccess(database) && readSetting(database, 'healthSync') === 'on';
}

/** Asks for permission and turns the toggle on. The games that exist now wait for queuePastGames. */
export async function enableHealthSync({ database, health }: HealthServices): Promise<EnableResult> {
  if (!hasProAccess(database)) return 'locked';
  if (!(await health.requestPermissions()).includes('ExerciseSession')) return 'denied';
  database.transaction((transaction) => {
    skipUntrackedGames(transaction);
    writeSetting(transaction, 'healthSync', 'on');
  });
  return 'enabled';
}

/**
 * Queues the games that are not synced, and resets their attempt limit. When all are synced it queues
 * them all, which restores records that the player deleted in Health Connect or has allowed since.
 */
export function queuePastGames({ database, clock }: Omit<HealthServices, 'health'>): void {
  if (!isHealthSyncActive(database)) return;
  database.transaction((transaction) => {
    const { gameCount, sentCount } = getHealthSyncCounts(transaction, clock.getCurrentInstant());
    queueUnsentItems(transaction);
    if (sentCount === gameCount) queueAllGames(transaction);
  });
}
