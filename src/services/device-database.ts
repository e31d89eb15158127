import { drizzle } from 'drizzle-orm/expo-sqlite';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { migrateDatabase, type Database } from '../db/database';
import { shareFileCopy } from './expo-file-client';

const DATABASE_NAME = 'shift-tracker.db';

export async function openDeviceDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  try {
    const database = drizzle(connection);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    // expo-sqlite would give the next attempt this same connection.
    await connection.closeAsync();
    throw error;
  }
}

/** The database uses a rollback journal, not WAL, so this one file holds every committed change. */
export function shareDeviceDatabaseFile(): Promise<void> {
  return shareFileCopy(`file://${defaultDatabaseDirectory}/${DATABASE_NAME}`);
}
