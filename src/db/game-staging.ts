import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { GameRecord } from '../domain/game';
import type { Database } from './database';
import { summarizeGameRecord } from './game-repository';
import { games, gameSamples } from './schema';

// A transaction is synchronous, so writing 1,000 games in one would block the JS thread for seconds. An import
// writes them in batches to an attached in-memory database, and its transaction only copies rows within SQLite.

type StagedTable = typeof games | typeof gameSamples;

function getStagedName(table: SQLiteTable): SQL {
  return sql`staging.${sql.identifier(getTableName(table))}`;
}

/** Returns a subquery of `ids` that binds one parameter, however many there are. */
export function selectIds(ids: readonly string[]): SQL {
  return sql`(SELECT value FROM json_each(${JSON.stringify(ids)}))`;
}

/** Runs `work` with empty staging tables, and drops them afterwards. Calls must not overlap. */
export async function runWithStaging<Result>(
  database: Database,
  work: () => Promise<Result>,
): Promise<Result> {
  database.run(sql`ATTACH DATABASE ':memory:' AS staging`);
  try {
    for (const table of [games, gameSamples]) {
      database.run(sql`CREATE TABLE ${getStagedName(table)} AS SELECT * FROM main.${table} LIMIT 0`);
    }
    return await work();
  } finally {
    database.run(sql`DETACH DATABASE staging`);
  }
}

function stageRow<Table extends StagedTable>(
  database: Database,
  table: Table,
  row: Table['$inferInsert'],
): void {
  const entries = Object.entries(getTableColumns<SQLiteTable>(table));
  const names = entries.map(([, column]) => sql.identifier(column.name));
  const values = entries.map(([key, column]) => sql.param(row[key as keyof typeof row] ?? null, column));
  database.run(sql`INSERT INTO ${getStagedName(table)} ${names} VALUES ${values}`);
}

export function stageGame(database: Database, record: GameRecord): void {
  stageRow(database, games, { ...record, ...summarizeGameRecord(record) });
  stageRow(database, gameSamples, { gameId: record.id, ...record.samples });
}

function copyStagedRows(database: Database, table: StagedTable, gameIds: readonly string[]): void {
  const key = sql.identifier('id' in table ? table.id.name : table.gameId.name);
  const names = Object.values(getTableColumns<SQLiteTable>(table))
    // receivedAt belongs to this phone and is not in a backup.
    .filter((column) => column !== games.receivedAt)
    .map((column) => sql.identifier(column.name));
  const excludedValues = names.map((name) => sql`excluded.${name}`);
  database.run(sql`
    INSERT INTO main.${table} ${names}
    SELECT ${sql.join(names, sql`, `)} FROM ${getStagedName(table)} WHERE ${key} IN ${selectIds(gameIds)}
    ON CONFLICT (${key}) DO UPDATE SET ${names} = ${excludedValues}`);
}

/** Inserts or replaces the games with `gameIds` from the staging tables. */
export function copyStagedGames(database: Database, gameIds: readonly string[]): void {
  copyStagedRows(database, games, gameIds);
  copyStagedRows(database, gameSamples, gameIds);
}
