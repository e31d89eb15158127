import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { addMilliseconds, EPOCH, type Instant } from '../domain/instant';
import type { Database } from './database';
import {
  matchDueItems,
  type HealthChange,
  type HealthSyncItem,
  type HealthSyncScope,
} from './health-sync-queries';
import { games, healthSyncItems as items } from './schema';

/** The delay after each failed attempt but the last. A quota that Health Connect enforces takes minutes to refill. */
export const RETRY_DELAYS_MS = [60_000, 15 * 60_000] as const;

const FIRST_ATTEMPT = { status: 'pending', attemptCount: 0, nextAttemptAt: EPOCH } as const;

/** A game without an item is a new arrival and is selected. A tombstone without an item is not. */
export function queueHealthChanges(database: Database, changes: readonly HealthChange[]): void {
  database.transaction((transaction) => {
    for (const { gameId, changedAt, isDeletion, ...change } of changes) {
      const isSelected = change.isSelected ?? !isDeletion;
      // An earlier installation may have synced a game that this one has not, so every deletion is sent.
      const status = isSelected || isDeletion ? 'pending' : 'skipped';
      const fields = { ...FIRST_ATTEMPT, isSelected, changedAt, status } as const;
      transaction
        .insert(items)
        .values({ gameId, recordTypes: [], ...fields })
        .onConflictDoUpdate({ target: items.gameId, set: fields })
        .run();
    }
  });
}

/** Gives each game without an item an unselected one, so that it does not count as a new arrival. */
export function skipUntrackedGames(database: Database): void {
  const skippedItems = database
    .select({
      gameId: games.id,
      isSelected: sql`0`.as('is_selected'),
      changedAt: games.updatedAt,
      status: sql`'skipped'`.as('status'),
      attemptCount: sql`0`.as('attempt_count'),
      nextAttemptAt: sql`${EPOCH}`.as('next_attempt_at'),
      recordTypes: sql`'[]'`.as('record_types'),
    })
    .from(games)
    .leftJoin(items, eq(items.gameId, games.id))
    .where(sql`${items.gameId} is null`);
  database.insert(items).select(skippedItems).run();
}

/** Selects every game, and gives every item that is not sent a first attempt. */
export function queueUnsentItems(database: Database): void {
  skipUntrackedGames(database);
  database.update(items).set({ isSelected: true }).run();
  database.update(items).set(FIRST_ATTEMPT).where(ne(items.status, 'sent')).run();
}

export function queueAllGames(database: Database): void {
  const hasGame = inArray(items.gameId, database.select({ id: games.id }).from(games));
  database.update(items).set(FIRST_ATTEMPT).where(hasGame).run();
}

export function queueFailedItems(database: Database): void {
  database.update(items).set(FIRST_ATTEMPT).where(eq(items.status, 'failed')).run();
}

export function updateItem(database: Database, gameId: string, changes: Partial<HealthSyncItem>): void {
  database.update(items).set(changes).where(eq(items.gameId, gameId)).run();
}

export function markItemsSent(database: Database, gameIds: string[]): void {
  database.update(items).set({ status: 'sent' }).where(inArray(items.gameId, gameIds)).run();
}

function recordFailedAttempts(database: Database, condition: SQL | undefined, now: Instant): void {
  const attemptCount = sql`${items.attemptCount} + 1`;
  const [firstDelayMs, secondDelayMs] = RETRY_DELAYS_MS;
  database
    .update(items)
    .set({
      attemptCount,
      status: sql`case when ${attemptCount} > ${RETRY_DELAYS_MS.length} then 'failed' else 'pending' end`,
      nextAttemptAt: sql`case ${attemptCount}
        when 1 then ${addMilliseconds(now, firstDelayMs)}
        else ${addMilliseconds(now, secondDelayMs)} end`,
    })
    .where(and(eq(items.status, 'pending'), condition))
    .run();
}

export function failItem(database: Database, gameId: string, now: Instant): void {
  recordFailedAttempts(database, eq(items.gameId, gameId), now);
}

export function failDueItems(database: Database, scope: HealthSyncScope, now: Instant): void {
  recordFailedAttempts(database, matchDueItems(database, scope, now), now);
}
