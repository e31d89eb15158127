import { and, count, eq, exists, gt, isNotNull, lte, min, or, sql, type SQL } from 'drizzle-orm';
import type { Instant } from '../domain/instant';
import type { Database } from './database';
import { deletedGames, games, healthSyncItems as items } from './schema';

export type HealthSyncItem = typeof items.$inferSelect;

/** A game or tombstone that is newer than its item. */
export interface HealthChange {
  gameId: string;
  changedAt: Instant;
  isDeletion: boolean;
  /** Null when the game has no item yet. */
  isSelected: boolean | null;
}

export interface HealthSyncCounts {
  /** Games that can be a workout, which excludes those of zero length. */
  gameCount: number;
  sentCount: number;
  failedCount: number;
  retryingCount: number;
  /** Games that end after the phone's current time. */
  deferredCount: number;
}

/** With `includesUntracked`, also lists the games from the watch and the tombstones that have no item. */
export function listHealthChanges(database: Database, includesUntracked: boolean): HealthChange[] {
  const isTracked = isNotNull(items.gameId);
  const updates = database
    .select({ gameId: games.id, changedAt: games.updatedAt, isSelected: items.isSelected })
    .from(games)
    .leftJoin(items, eq(items.gameId, games.id))
    .where(
      and(
        sql`${items.changedAt} is not ${games.updatedAt}`,
        includesUntracked ? or(isTracked, isNotNull(games.receivedAt)) : isTracked,
      ),
    )
    .all();
  const deletions = database
    .select({ gameId: deletedGames.id, changedAt: deletedGames.deletedAt, isSelected: items.isSelected })
    .from(deletedGames)
    .leftJoin(items, eq(items.gameId, deletedGames.id))
    .where(
      and(
        sql`${items.changedAt} is not ${deletedGames.deletedAt}`,
        includesUntracked ? undefined : isTracked,
      ),
    )
    .all();
  return [
    ...updates.map((update) => ({ ...update, isDeletion: false })),
    ...deletions.map((deletion) => ({ ...deletion, isDeletion: true })),
  ];
}

/** Limits a query to pending items: all of them, or only those of deleted games. */
export type HealthSyncScope = 'all' | 'deletions';

function matchPending(database: Database, scope: HealthSyncScope): SQL | undefined {
  const hasTombstone = exists(database.select().from(deletedGames).where(eq(deletedGames.id, items.gameId)));
  return and(eq(items.status, 'pending'), scope === 'deletions' ? hasTombstone : undefined);
}

export function matchDueItems(database: Database, scope: HealthSyncScope, now: Instant): SQL | undefined {
  return and(matchPending(database, scope), lte(items.nextAttemptAt, now));
}

export function listDueItems(
  database: Database,
  scope: HealthSyncScope,
  now: Instant,
  limit: number,
): HealthSyncItem[] {
  return database
    .select()
    .from(items)
    .where(matchDueItems(database, scope, now))
    .limit(limit)
    .all();
}

function countItems(database: Database, condition: SQL | undefined): number {
  return database.select({ itemCount: count() }).from(items).where(condition).get()?.itemCount ?? 0;
}

export function countDueItems(database: Database, scope: HealthSyncScope, now: Instant): number {
  return countItems(database, matchDueItems(database, scope, now));
}

export function countFailedItems(database: Database): number {
  return countItems(database, eq(items.status, 'failed'));
}

export function findNextAttemptAt(database: Database, scope: HealthSyncScope): Instant | null {
  const row = database
    .select({ nextAttemptAt: min(items.nextAttemptAt) })
    .from(items)
    .where(matchPending(database, scope))
    .get();
  return row?.nextAttemptAt ?? null;
}

export function getHealthSyncCounts(database: Database, now: Instant): HealthSyncCounts {
  const isPending = eq(items.status, 'pending');
  const gameCounts = database
    .select({ gameCount: count(), sentCount: count(items.gameId) })
    .from(games)
    .leftJoin(items, and(eq(items.gameId, games.id), eq(items.status, 'sent'), eq(items.isSelected, true)))
    .where(gt(games.durationSec, 0))
    .get();
  return {
    gameCount: gameCounts?.gameCount ?? 0,
    sentCount: gameCounts?.sentCount ?? 0,
    failedCount: countFailedItems(database),
    retryingCount: countItems(database, and(isPending, gt(items.attemptCount, 0))),
    deferredCount: countItems(
      database,
      and(isPending, eq(items.attemptCount, 0), gt(items.nextAttemptAt, now)),
    ),
  };
}
