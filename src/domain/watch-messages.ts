import { z } from 'zod';
import {
  getEndedAt,
  INTERVALS_ERROR,
  recordingShape,
  SAMPLE_COUNT_ERROR,
  type Game,
  type GameRecord,
} from './game';
import { instantSchema } from './instant';
import { areIntervalsValid, intervalSchema, type Interval } from './interval';
import { preferencesSchema, type Preferences } from './preferences';
import { EMPTY_PROFILE_VALUES } from './profile';
import { recordIdSchema } from './record-id';
import { hasSampleCount } from './samples';

export const MESSAGE_VERSION = 1;

const gameMessageSchema = z
  .object({ version: z.literal(MESSAGE_VERSION), ...recordingShape, shifts: z.array(intervalSchema) })
  .refine((message) => hasSampleCount(message.samples, message.durationSec), SAMPLE_COUNT_ERROR)
  .refine((message) => areIntervalsValid(message.shifts, message.durationSec), INTERVALS_ERROR);

const statusMessageSchema = z.object({
  version: z.literal(MESSAGE_VERSION),
  state: z.enum(['idle', 'live', 'paused', 'ended']),
  game: z
    .object({
      id: recordIdSchema,
      startedAt: instantSchema,
      shiftCount: z.int().min(0),
      toiSec: z.int().min(0),
    })
    .nullable(),
  pendingGameCount: z.int().min(0),
  preferences: preferencesSchema,
});

const newerMessageSchema = z.object({ version: z.int().gt(MESSAGE_VERSION) });

export type GameMessage = z.infer<typeof gameMessageSchema>;
export type StatusMessage = z.infer<typeof statusMessageSchema>;

export interface PhoneStateMessage {
  version: typeof MESSAGE_VERSION;
  heightCm: number | null;
  preferences: Preferences;
  recentGames: (Pick<Game, 'id' | 'startedAt' | 'utcOffsetMin' | 'durationSec' | 'summary'> & {
    shifts: Interval[];
  })[];
  deletedGameIds: string[];
}

export type MessageProblem = 'newer-version' | 'invalid';
export type ParseResult<Message> = { message: Message } | { problem: MessageProblem };

function parseMessage<Message>(schema: z.ZodType<Message>, body: string): ParseResult<Message> {
  let json: unknown;
  try {
    json = JSON.parse(body);
  } catch {
    return { problem: 'invalid' };
  }
  const result = schema.safeParse(json);
  if (result.success) return { message: result.data };
  return { problem: newerMessageSchema.safeParse(json).success ? 'newer-version' : 'invalid' };
}

export function parseGameMessage(body: string): ParseResult<GameMessage> {
  return parseMessage(gameMessageSchema, body);
}

export function parseStatusMessage(body: string): ParseResult<StatusMessage> {
  return parseMessage(statusMessageSchema, body);
}

/** Returns the record of a game that the player has not edited. */
export function createGameRecord({ version, shifts, ...recording }: GameMessage): GameRecord {
  return {
    ...recording,
    detectedShifts: shifts,
    correctedShifts: null,
    isWarmUpOfferDismissed: false,
    title: '',
    opponent: '',
    note: '',
    seasonId: null,
    profileSnapshot: EMPTY_PROFILE_VALUES,
    // Not the time of arrival: an edited copy in any backup must win a merge against this record.
    updatedAt: getEndedAt(recording),
  };
}
