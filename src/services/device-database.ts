import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { migrateDatabase, type Database } from '../db/database';
import { createExpoDatabase } from './expo-database';
import { shareFileCopy } from './expo-file-client';

const DATABASE_NAME = 'shift-tracker.db';

export async function openDeviceDatabase(): Promise<Database> {
  // Android mounts the app again when it recreates the activity. A cached connection would be shared with the
  // previous mount, and destroyed when that mount's handle is garbage collected.
  const database = createExpoDatabase(await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }));
  await migrateDatabase(database);
  return database;
}

/** The database uses a rollback journal, not WAL, so this one file holds every committed change. */
export function shareDeviceDatabaseFile(): Promise<void> {
  return shareFileCopy(`file://${defaultDatabaseDirectory}/${DATABASE_NAME}`);
}
