import { z } from 'zod';
import { instantSchema } from './instant';
import { preferencesSchema } from './preferences';
import { profileSchema } from './profile';
import { recordIdSchema } from './record-id';
import { seasonSchema } from './season';

export const BACKUP_FORMAT = 'hockey-shift-tracker-backup';
export const BACKUP_VERSION = 1;
export const BYTES_PER_MB = 1_000_000;
export const MAX_BACKUP_BYTES = 100 * BYTES_PER_MB;

/** The fields that every version of the backup format has. */
export const backupHeaderSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

const tombstoneSchema = z.object({ id: recordIdSchema, deletedAt: instantSchema });

/** See docs/formats.md. Each element of `games` is validated separately, with gameRecordSchema. */
export const backupSchema = backupHeaderSchema.extend({
  exportedAt: instantSchema,
  games: z.array(z.unknown()),
  deletedGames: z.array(tombstoneSchema),
  seasons: z.array(seasonSchema),
  profile: profileSchema,
  preferences: preferencesSchema,
  partNumber: z.int().min(1),
  hasNextPart: z.boolean(),
});

export type Backup = z.infer<typeof backupSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
