import { z } from 'zod';
import { MAX_SEASON_NAME_LENGTH, seasonSchema } from '../../domain/season';

export const seasonFormSchema = seasonSchema
  .pick({ type: true, startDate: true, endDate: true })
  .extend({
    name: z
      .string()
      .trim()
      .min(1, 'Enter a name for the season.')
      .max(MAX_SEASON_NAME_LENGTH, `Use ${MAX_SEASON_NAME_LENGTH} characters or fewer.`),
  })
  .refine(({ startDate, endDate }) => endDate === null || startDate <= endDate, {
    path: ['endDate'],
    message: 'Pick an end date on or after the start date.',
  });

export type SeasonFormValues = z.infer<typeof seasonFormSchema>;
