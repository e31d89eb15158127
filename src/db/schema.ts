import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { GameRecord } from '../domain/game';
import type { HealthRecordType } from '../domain/health-records';
import type { Interval } from '../domain/interval';
import type { ProfileValues } from '../domain/profile';
import type { Season } from '../domain/season';

export const seasons = sqliteTable('seasons', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  type: text('type').$type<Season['type']>().notNull(),
  startDate: text('start_date').notNull(),
  endDate: text('end_date'),
  updatedAt: text('updated_at').notNull(),
  deletedAt: text('deleted_at'),
});

export const games = sqliteTable(
  'games',
  {
    id: text('id').primaryKey(),
    startedAt: text('started_at').notNull(),
    utcOffsetMin: integer('utc_offset_min').notNull(),
    durationSec: integer('duration_sec').notNull(),
    targetShiftSec: integer('target_shift_sec').$type<GameRecord['targetShiftSec']>(),
    detectorVersion: integer('detector_version').notNull(),
    detectedShifts: text('detected_shifts', { mode: 'json' }).$type<Interval[]>().notNull(),
    correctedShifts: text('corrected_shifts', { mode: 'json' }).$type<Interval[]>(),
    isWarmUpOfferDismissed: integer('is_warm_up_offer_dismissed', { mode: 'boolean' }).notNull(),
    title: text('title').notNull(),
    opponent: text('opponent').notNull(),
    note: text('note').notNull(),
    seasonId: text('season_id').references(() => seasons.id),
    profileSnapshot: text('profile_snapshot', { mode: 'json' }).$type<ProfileValues>().notNull(),
    updatedAt: text('updated_at').notNull(),
    /** When this phone received the game from the watch; null for a game from a backup. */
    receivedAt: text('received_at'),

    // The summary is derived. It is stored so that no list reads samples.
    shiftCount: integer('shift_count').notNull(),
    toiSec: integer('toi_sec').notNull(),
    benchSec: integer('bench_sec').notNull(),
    distanceM: real('distance_m').notNull(),
    avgSpeedKmh: real('avg_speed_kmh'),
    avgShiftSec: real('avg_shift_sec'),
    avgHr: integer('avg_hr'),
    maxHr: integer('max_hr'),
    recoveryScore: integer('recovery_score'),
    paceScore: integer('pace_score'),
  },
  (table) => [
    index('games_started_at').on(table.startedAt, table.id),
    index('games_season_started_at').on(table.seasonId, table.startedAt, table.id),
    index('games_received_at').on(table.receivedAt),
  ],
);

export const gameSamples = sqliteTable('game_samples', {
  gameId: text('game_id')
    .primaryKey()
    .references(() => games.id, { onDelete: 'cascade' }),
  heartRate: text('heart_rate').notNull(),
  acceleration: text('acceleration').notNull(),
  cadence: text('cadence').notNull(),
  speed: text('speed').notNull(),
});

/** Tombstones: all that remains of a deleted game, so that a resend or an old backup cannot undo the deletion. */
export const deletedGames = sqliteTable('deleted_games', {
  id: text('id').primaryKey(),
  deletedAt: text('deleted_at').notNull(),
});

/** What Health Connect has of each game. A row outlives its game, so that a deletion and its Undo are synced. */
export const healthSyncItems = sqliteTable(
  'health_sync_items',
  {
    gameId: text('game_id').primaryKey(),
    /** False for a past game that the player has not asked to sync. */
    isSelected: integer('is_selected', { mode: 'boolean' }).notNull(),
    /** The game's updatedAt, or its tombstone's deletedAt, to which `status` refers. */
    changedAt: text('changed_at').notNull(),
    status: text('status').$type<'skipped' | 'pending' | 'sent' | 'failed'>().notNull(),
    attemptCount: integer('attempt_count').notNull(),
    nextAttemptAt: text('next_attempt_at').notNull(),
    /** The record types that Health Connect may hold. */
    recordTypes: text('record_types', { mode: 'json' }).$type<HealthRecordType[]>().notNull(),
  },
  (table) => [index('health_sync_items_due').on(table.status, table.nextAttemptAt)],
);

/** Single values such as the profile, as JSON; see settings-repository.ts. */
export const settings = sqliteTable('settings', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});
