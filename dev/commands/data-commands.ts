import { sql } from 'drizzle-orm';
import type { Commands } from './command';

export const DATA_COMMANDS: Commands = {
  'Seasons cannot be read': ({ database }) =>
    database.run(sql`ALTER TABLE seasons RENAME TO missing_seasons`),
  'Seasons can be read again': ({ database }) =>
    database.run(sql`ALTER TABLE missing_seasons RENAME TO seasons`),
};
