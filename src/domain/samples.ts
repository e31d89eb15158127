import { byteLength, toByteArray } from 'base64-js';
import { z } from 'zod';
import type { Interval } from './interval';

const UNRECORDED_ACCELERATION = 255;
const MIN_HEART_RATE_BPM = 30;
const MAX_HEART_RATE_BPM = 230;
const SPEED_UNITS_PER_MPS = 20;

// z.base64() decodes each string to check it, which would double the cost of importing a backup.
const columnSchema = z
  .string()
  .refine((column) => column.length % 4 === 0 && /^[A-Za-z0-9+/]*={0,2}$/.test(column), {
    error: 'A sample column must be padded Base64',
    abort: true,
  });

export const encodedSamplesSchema = z.object({
  heartRate: columnSchema,
  acceleration: columnSchema,
  cadence: columnSchema,
  speed: columnSchema,
});

/** Base64 columns of one byte per second; see docs/messages.md. */
export type EncodedSamples = z.infer<typeof encodedSamplesSchema>;

/** The decoded columns that the phone calculates with. */
export interface Samples {
  heartRate: Uint8Array;
  acceleration: Uint8Array;
  speed: Uint8Array;
}

export function hasSampleCount(samples: EncodedSamples, sampleCount: number): boolean {
  return Object.values(samples).every((column) => byteLength(column) === sampleCount);
}

export function decodeSamples(samples: EncodedSamples): Samples {
  return {
    heartRate: toByteArray(samples.heartRate),
    acceleration: toByteArray(samples.acceleration),
    speed: toByteArray(samples.speed),
  };
}

/** Returns false for a second in a pause or a sensor gap, which is neither ice nor bench. */
export function isRecorded(samples: Samples, second: number): boolean {
  return samples.acceleration[second] !== UNRECORDED_ACCELERATION;
}

/** Returns the heart rate in bpm, or null when it is missing or `second` is outside the game. */
export function getHeartRate(samples: Samples, second: number): number | null {
  const bpm = samples.heartRate[second] ?? 0;
  return bpm >= MIN_HEART_RATE_BPM && bpm <= MAX_HEART_RATE_BPM ? bpm : null;
}

export function countRecordedSeconds(samples: Samples, { startSec, endSec }: Interval): number {
  let recordedSec = 0;
  for (let second = startSec; second < endSec; second++) {
    if (isRecorded(samples, second)) recordedSec++;
  }
  return recordedSec;
}

/** Returns the sum of the acceleration bytes of the recorded seconds. */
export function sumMotion(samples: Samples, { startSec, endSec }: Interval): number {
  let motionSum = 0;
  for (let second = startSec; second < endSec; second++) {
    if (isRecorded(samples, second)) motionSum += samples.acceleration[second] ?? 0;
  }
  return motionSum;
}

export function calculateDistanceM(samples: Samples, { startSec, endSec }: Interval): number {
  return (
    samples.speed.subarray(startSec, endSec).reduce((sum, speed) => sum + speed, 0) / SPEED_UNITS_PER_MPS
  );
}
