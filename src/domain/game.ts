import { z } from 'zod';
import { addMilliseconds, instantSchema, type Instant } from './instant';
import { areIntervalsValid, intervalSchema, type Interval } from './interval';
import { targetShiftSecSchema } from './preferences';
import { profileValuesSchema } from './profile';
import { recordIdSchema } from './record-id';
import { encodedSamplesSchema, hasSampleCount } from './samples';
import type { GameSummary } from './summary';

const MAX_GAME_DURATION_SEC = 4 * 60 * 60;
const MAX_UTC_OFFSET_MIN = 18 * 60;

export const GAME_TEXT_LIMITS = { title: 60, opponent: 40, note: 1000 } as const;

/** The fields that the watch records and the phone never changes. */
export const recordingShape = {
  id: recordIdSchema,
  startedAt: instantSchema,
  utcOffsetMin: z.int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
  durationSec: z.int().min(0).max(MAX_GAME_DURATION_SEC),
  targetShiftSec: targetShiftSecSchema,
  detectorVersion: z.int().min(1),
  samples: encodedSamplesSchema,
};

export const SAMPLE_COUNT_ERROR = 'Each sample column must hold durationSec bytes';
export const INTERVALS_ERROR = 'Shifts must be non-empty, sorted, not overlapping and within durationSec';

export const gameRecordSchema = z
  .object({
    ...recordingShape,
    detectedShifts: z.array(intervalSchema),
    /** Null until the player corrects the detected shifts. */
    correctedShifts: z.array(intervalSchema).nullable(),
    isWarmUpOfferDismissed: z.boolean(),
    title: z.string().max(GAME_TEXT_LIMITS.title),
    opponent: z.string().max(GAME_TEXT_LIMITS.opponent),
    note: z.string().max(GAME_TEXT_LIMITS.note),
    seasonId: recordIdSchema.nullable(),
    profileSnapshot: profileValuesSchema,
    updatedAt: instantSchema,
  })
  .refine((game) => hasSampleCount(game.samples, game.durationSec), SAMPLE_COUNT_ERROR)
  .refine((game) => areIntervalsValid(game.detectedShifts, game.durationSec), INTERVALS_ERROR)
  .refine((game) => areIntervalsValid(game.correctedShifts ?? [], game.durationSec), INTERVALS_ERROR);

/** Everything that is stored about a game, and nothing that can be calculated from it. */
export type GameRecord = z.infer<typeof gameRecordSchema>;

/** A game as lists read it: with its summary and season name, without its samples. */
export interface Game extends Omit<GameRecord, 'samples'> {
  summary: GameSummary;
  /** Null when the game has no season or its season was deleted. */
  seasonName: string | null;
}

export function getShiftIntervals(game: Pick<Game, 'detectedShifts' | 'correctedShifts'>): Interval[] {
  return game.correctedShifts ?? game.detectedShifts;
}

export function getEndedAt(game: Pick<Game, 'startedAt' | 'durationSec'>): Instant {
  return addMilliseconds(game.startedAt, game.durationSec * 1000);
}
