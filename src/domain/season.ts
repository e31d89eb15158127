import { z } from 'zod';
import { instantSchema } from './instant';
import { recordIdSchema } from './record-id';

export const SEASON_TYPES = ['preseason', 'regular', 'playoffs', 'tournament', 'other'] as const;
export const MAX_SEASON_NAME_LENGTH = 40;

export const seasonSchema = z.object({
  id: recordIdSchema,
  name: z.string().min(1).max(MAX_SEASON_NAME_LENGTH),
  type: z.enum(SEASON_TYPES),
  startDate: z.iso.date(),
  /** Inclusive; null for a season that is still open. */
  endDate: z.iso.date().nullable(),
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});

export type Season = z.infer<typeof seasonSchema>;

/** Returns the latest-starting season that covers `date` (YYYY-MM-DD). */
export function findSeasonForDate(seasons: readonly Season[], date: string): Season | undefined {
  return seasons
    .filter(({ startDate, endDate }) => startDate <= date && (endDate === null || date <= endDate))
    .sort((first, second) => second.startDate.localeCompare(first.startDate))[0];
}
