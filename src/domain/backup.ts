import { bstr as calculateCrc32 } from 'crc-32';
import { z } from 'zod';
import { gameRecordSchema } from './game';
import { instantSchema } from './instant';
import { preferencesSchema } from './preferences';
import { profileSchema } from './profile';
import { recordIdSchema } from './record-id';
import type { EncodedSamples } from './samples';
import { seasonSchema } from './season';

export const BACKUP_FORMAT = 'hockey-shift-tracker-backup';
export const BACKUP_VERSION = 1;
export const BYTES_PER_MB = 1_000_000;
export const MAX_BACKUP_BYTES = 100 * BYTES_PER_MB;

/** The fields that every version of the backup format has. */
export const backupHeaderSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

const tombstoneSchema = z.object({ id: recordIdSchema, deletedAt: instantSchema });

/** Almost any change to a sample column leaves valid Base64, so only a checksum can detect it. */
export function calculateSamplesChecksum({
  heartRate,
  acceleration,
  cadence,
  speed,
}: EncodedSamples): number {
  return calculateCrc32(heartRate + acceleration + cadence + speed) >>> 0;
}

export const backupGameSchema = gameRecordSchema.safeExtend({ samplesChecksum: z.int() });

/** See docs/formats.md. Each element of `games` is validated separately, with backupGameSchema. */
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
