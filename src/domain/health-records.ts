import { calculateCalories } from './calories';
import { formatCount, formatDuration, joinCaption } from './format';
import { getEndedAt, getShiftIntervals, type GameRecord } from './game';
import { getGameTitle } from './game-labels';
import type { Instant } from './instant';
import { decodeSamples, getHeartRate, type Samples } from './samples';
import { calculateShifts } from './shift';
import { calculateSummary } from './summary';

export const HEALTH_RECORD_TYPES = ['ExerciseSession', 'HeartRate', 'TotalCaloriesBurned'] as const;

const EXERCISE_TYPE_ICE_HOCKEY = 38;
const RECORDING_METHOD_ACTIVELY_RECORDED = 1;
const DEVICE_TYPE_WATCH = 1;
/** Keeps a batch of games far below Health Connect's size limit for one call. */
const HEART_RATE_INTERVAL_SEC = 5;

export type HealthRecordType = (typeof HEALTH_RECORD_TYPES)[number];

interface HeartRateSample {
  time: Instant;
  beatsPerMinute: number;
}

/** A record in the shape that react-native-health-connect takes. */
export type HealthRecord = {
  startTime: Instant;
  endTime: Instant;
  metadata: {
    clientRecordId: string;
    clientRecordVersion: number;
    recordingMethod: number;
    device: { type: number };
  };
} & (
  | { recordType: 'ExerciseSession'; exerciseType: number; title: string; notes: string }
  | { recordType: 'HeartRate'; samples: HeartRateSample[] }
  | { recordType: 'TotalCaloriesBurned'; energy: { value: number; unit: 'kilocalories' } }
);

export function getClientRecordId(gameId: string): string {
  return `game-${gameId}`;
}

/** Returns one reading per HEART_RATE_INTERVAL_SEC, and each new maximum so that the peak is kept. */
function listHeartRateSamples(game: GameRecord, samples: Samples): HeartRateSample[] {
  const startedAtMs = Date.parse(game.startedAt);
  const heartRateSamples: HeartRateSample[] = [];
  let nextSecond = 0;
  let maxBpm = 0;
  for (let second = 0; second < game.durationSec; second++) {
    const bpm = getHeartRate(samples, second);
    if (bpm === null || (second < nextSecond && bpm <= maxBpm)) continue;
    heartRateSamples.push({ time: new Date(startedAtMs + second * 1000).toISOString(), beatsPerMinute: bpm });
    nextSecond = second + HEART_RATE_INTERVAL_SEC;
    maxBpm = Math.max(maxBpm, bpm);
  }
  return heartRateSamples;
}

/** Returns the session, and the heart rate and calories where known. Health Connect rejects durationSec 0. */
export function createHealthRecords(game: GameRecord): HealthRecord[] {
  if (game.durationSec === 0) return [];
  const samples = decodeSamples(game.samples);
  const shifts = calculateShifts(getShiftIntervals(game), samples, game.targetShiftSec);
  const { toiSec } = calculateSummary(shifts, samples);
  const heartRateSamples = listHeartRateSamples(game, samples);
  const kcal = calculateCalories(shifts, samples, game.profileSnapshot);
  const sharedFields = {
    startTime: game.startedAt,
    endTime: getEndedAt(game),
    metadata: {
      clientRecordId: getClientRecordId(game.id),
      // Health Connect ignores an upsert unless clientRecordVersion increases.
      clientRecordVersion: Date.parse(game.updatedAt),
      recordingMethod: RECORDING_METHOD_ACTIVELY_RECORDED,
      device: { type: DEVICE_TYPE_WATCH },
    },
  };

  const records: HealthRecord[] = [
    {
      ...sharedFields,
      recordType: 'ExerciseSession',
      exerciseType: EXERCISE_TYPE_ICE_HOCKEY,
      title: getGameTitle(game),
      notes: joinCaption(formatCount(shifts.length, 'shift'), `${formatDuration(toiSec)} on ice`),
    },
  ];
  if (heartRateSamples.length > 0) {
    records.push({ ...sharedFields, recordType: 'HeartRate', samples: heartRateSamples });
  }
  if (kcal !== null) {
    const energy = { value: Math.round(kcal), unit: 'kilocalories' } as const;
    records.push({ ...sharedFields, recordType: 'TotalCaloriesBurned', energy });
  }
  return records;
}
