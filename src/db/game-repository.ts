import { eq } from 'drizzle-orm';
import { getShiftIntervals, type GameRecord } from '../domain/game';
import { getGameDate } from '../domain/game-labels';
import { getNextUpdatedAt, type Instant } from '../domain/instant';
import { fillProfileSnapshot } from '../domain/profile';
import { decodeSamples } from '../domain/samples';
import { findSeasonForDate } from '../domain/season';
import { calculateShifts } from '../domain/shift';
import { calculateSummary, type GameSummary } from '../domain/summary';
import { createGameRecord, type GameMessage } from '../domain/watch-messages';
import type { Database } from './database';
import { findGame, findGameRecord } from './game-queries';
import { deletedGames, games, gameSamples } from './schema';
import { listSeasons } from './season-repository';
import { readSetting } from './settings-repository';

export type GameChanges = Partial<
  Pick<GameRecord, 'title' | 'opponent' | 'note' | 'seasonId' | 'correctedShifts' | 'isWarmUpOfferDismissed'>
>;

/** A record with the time at which this phone received it, which is null for an imported game. */
export interface StoredGame extends GameRecord {
  receivedAt: Instant | null;
}

export function summarizeGameRecord(record: GameRecord): GameSummary {
  const samples = decodeSamples(record.samples);
  return calculateSummary(
    calculateShifts(getShiftIntervals(record), samples, record.targetShiftSec),
    samples,
  );
}

/** Inserts or replaces `record` with its summary, and removes its tombstone. */
export function saveGame(database: Database, record: GameRecord | StoredGame): void {
  const { samples, ...fields } = record;
  const gameRow = { ...fields, ...summarizeGameRecord(record) };
  database.transaction((transaction) => {
    transaction.insert(games).values(gameRow).onConflictDoUpdate({ target: games.id, set: gameRow }).run();
    // The samples of a game id never change.
    transaction
      .insert(gameSamples)
      .values({ gameId: record.id, ...samples })
      .onConflictDoNothing()
      .run();
    transaction.delete(deletedGames).where(eq(deletedGames.id, record.id)).run();
  });
}

function findDeletedAt(database: Database, gameId: string): Instant | undefined {
  return database.select().from(deletedGames).where(eq(deletedGames.id, gameId)).get()?.deletedAt;
}

/** Returns whether the phone has the game or has deleted it. */
export function isGameKnown(database: Database, gameId: string): boolean {
  return findGame(database, gameId) !== null || findDeletedAt(database, gameId) !== undefined;
}

/** Stores a game from the watch. Returns false, and changes nothing, for a resend of a known or deleted game. */
export function receiveGame(database: Database, message: GameMessage, now: Instant): boolean {
  return database.transaction((transaction) => {
    if (isGameKnown(transaction, message.id)) return false;
    const record = createGameRecord(message);
    saveGame(transaction, {
      ...record,
      seasonId: findSeasonForDate(listSeasons(transaction), getGameDate(record))?.id ?? null,
      profileSnapshot: fillProfileSnapshot(record.profileSnapshot, readSetting(transaction, 'profile')),
      receivedAt: now,
    });
    return true;
  });
}

function getGameRecord(database: Database, gameId: string): GameRecord {
  const record = findGameRecord(database, gameId);
  if (!record) throw new Error(`No game exists with gameId ${gameId}`);
  return record;
}

export function updateGame(database: Database, gameId: string, changes: GameChanges, now: Instant): void {
  const record = getGameRecord(database, gameId);
  saveGame(database, { ...record, ...changes, updatedAt: getNextUpdatedAt(record.updatedAt, now) });
}

/** Replaces the game with a tombstone, and returns it for `restoreGame`. */
export function deleteGame(database: Database, gameId: string, now: Instant): StoredGame {
  return database.transaction((transaction) => {
    const record = getGameRecord(transaction, gameId);
    const deletedRow = transaction.delete(games).where(eq(games.id, gameId)).returning().get();
    transaction
      .insert(deletedGames)
      .values({ id: gameId, deletedAt: getNextUpdatedAt(record.updatedAt, now) })
      .run();
    return { ...record, receivedAt: deletedRow?.receivedAt ?? null };
  });
}

/** Stores a deleted game again, dated after its tombstone so that it wins a later merge. */
export function restoreGame(database: Database, record: StoredGame, now: Instant): void {
  const deletedAt = findDeletedAt(database, record.id) ?? record.updatedAt;
  saveGame(database, { ...record, updatedAt: getNextUpdatedAt(deletedAt, now) });
}
