import type { z } from 'zod';
import { MAX_SEASON_NAME_LENGTH, seasonSchema } from '../../domain/season';
import { createTextSchema } from '../../domain/text-schema';

export const seasonFormSchema = seasonSchema
  .pick({ type: true, startDate: true, endDate: true })
  .extend({
    name: createTextSchema(MAX_SEASON_NAME_LENGTH).min(1, 'Enter a name for the season.'),
  })
  .refine(({ startDate, endDate }) => endDate === null || startDate <= endDate, {
    path: ['endDate'],
    message: 'Pick an end date on or after the start date.',
  });

export type SeasonFormValues = z.infer<typeof seasonFormSchema>;
