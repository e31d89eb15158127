import { fromByteArray } from 'base64-js';
import { addMilliseconds } from '../../src/domain/instant';
import { decodeSamples } from '../../src/domain/samples';
import { createGameRecord } from '../../src/domain/watch-messages';

const DAY_MS = 24 * 60 * 60 * 1000;

/** A stretch of constant samples. A speed of 18 km/h is 5 m/s; `bpm: null` is a missing heart rate. */
export function skate(durationSec, { bpm = 170, speedKmh = 18 } = {}) {
  return { durationSec, bpm, speedKmh, acceleration: 100, isShift: true };
}

export function sit(durationSec, { bpm = 140 } = {}) {
  return { durationSec, bpm, speedKmh: 0, acceleration: 10, isShift: false };
}

export function pause(durationSec) {
  return { durationSec, bpm: null, speedKmh: 0, acceleration: 255, isShift: false };
}

function encodeColumn(segments, getByte) {
  return fromByteArray(
    Uint8Array.from(segments.flatMap((segment) => Array(segment.durationSec).fill(getByte(segment)))),
  );
}

/** Returns a valid game message with one shift for each `skate` segment. The default has two 60 s shifts. */
export function buildGameMessage({
  segments = [sit(30), skate(60), sit(120), skate(60), sit(90)],
  ...fields
} = {}) {
  const shifts = [];
  let durationSec = 0;
  for (const segment of segments) {
    if (segment.isShift) shifts.push({ startSec: durationSec, endSec: durationSec + segment.durationSec });
    durationSec += segment.durationSec;
  }
  return {
    version: 1,
    id: 'game-1',
    startedAt: '2027-01-09T19:15:00.000Z',
    utcOffsetMin: 60,
    durationSec,
    targetShiftSec: 45,
    detectorVersion: 1,
    shifts,
    samples: {
      heartRate: encodeColumn(segments, ({ bpm }) => bpm ?? 0),
      acceleration: encodeColumn(segments, ({ acceleration }) => acceleration),
      cadence: encodeColumn(segments, ({ isShift }) => (isShift ? 120 : 0)),
      speed: encodeColumn(segments, ({ speedKmh }) => Math.round((speedKmh / 3.6) * 20)),
    },
    ...fields,
  };
}

/** Returns `game-1` to `game-N`, a day apart. `game-N` is the newest, on Saturday 9 January 2027. */
export function buildGameMessages(gameCount) {
  const message = buildGameMessage();
  return Array.from({ length: gameCount }, (_, index) => ({
    ...message,
    id: `game-${index + 1}`,
    startedAt: addMilliseconds(message.startedAt, (index + 1 - gameCount) * DAY_MS),
  }));
}

export function buildGameRecord({ segments, ...fields } = {}) {
  return { ...createGameRecord(buildGameMessage({ segments })), ...fields };
}

/** Returns the intervals and decoded samples of `segments`, as the domain's formulas take them. */
export function buildRecording(...segments) {
  const { shifts, samples } = buildGameMessage({ segments });
  return { intervals: shifts, samples: decodeSamples(samples) };
}
