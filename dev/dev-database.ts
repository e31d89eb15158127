import { drizzle as createSqlJsDatabase } from 'drizzle-orm/sql-js';
import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import type { SqlJsStatic } from 'sql.js';
import { migrateDatabase, type Database } from '../src/db/database';
import { createExpoDatabase } from '../src/services/expo-database';

/* eslint-disable @typescript-eslint/no-require-imports -- Each driver fails when the other platform evaluates it. */
async function openMemoryDatabase(): Promise<Database> {
  if (Platform.OS !== 'web') {
    const { openDatabaseSync }: typeof import('expo-sqlite') = require('expo-sqlite');
    return createExpoDatabase(openDatabaseSync(':memory:', { useNewConnection: true }));
  }
  const initSqlJs: (config: object) => Promise<SqlJsStatic> = require('sql.js/dist/sql-wasm-browser.js');
  const wasmUri = Asset.fromModule(require('sql.js/dist/sql-wasm-browser.wasm')).uri;
  const sqlJs = await initSqlJs({ locateFile: () => wasmUri });
  return createSqlJsDatabase(new sqlJs.Database());
}

/** Opens an empty database in memory: sql.js in a browser, expo-sqlite on a phone. */
export async function openDevDatabase(): Promise<Database> {
  const database = await openMemoryDatabase();
  await migrateDatabase(database);
  return database;
}
