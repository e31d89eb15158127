import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteBindParams, SQLiteDatabase, SQLiteExecuteSyncResult, SQLiteStatement } from 'expo-sqlite';
import type { Database } from '../db/database';

type Connection = Pick<SQLiteDatabase, 'prepareSync'>;
type Result = SQLiteExecuteSyncResult<unknown>;
type BufferedResult = Pick<Result, 'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'>;

function runAndFinalize(
  statement: SQLiteStatement,
  execute: (statement: SQLiteStatement) => Result,
): BufferedResult {
  try {
    const result = execute(statement);
    const rows = result.getAllSync();
    return {
      changes: result.changes,
      lastInsertRowId: result.lastInsertRowId,
      getAllSync: () => rows,
      getFirstSync: () => rows[0] ?? null,
    };
  } finally {
    statement.finalizeSync();
  }
}

/**
 * Returns a Drizzle database that finalizes each statement after running it. Drizzle's driver never does, nor does
 * garbage collection, so every statement and its bound text would stay in native memory until the process ends.
 */
export function createExpoDatabase(connection: Connection): Database {
  const client = {
    prepareSync: (source: string) => ({
      executeSync: (params: SQLiteBindParams) =>
        runAndFinalize(connection.prepareSync(source), (statement) => statement.executeSync(params)),
      executeForRawResultSync: (params: SQLiteBindParams) =>
        runAndFinalize(connection.prepareSync(source), (statement) =>
          statement.executeForRawResultSync(params),
        ),
    }),
  };
  // The driver calls nothing else on its client.
  return drizzle(client as unknown as SQLiteDatabase);
}
