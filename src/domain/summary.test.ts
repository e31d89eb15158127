import { buildRecording, pause, sit, skate } from '../../test/builders/game-builder';
import { calculateShifts } from './shift';
import { calculatePaceScore, calculateRecoveryScore, calculateSummary } from './summary';

function summarizeSegments(...segments) {
  const { intervals, samples } = buildRecording(...segments);
  return calculateSummary(calculateShifts(intervals, samples, null), samples);
}

describe('calculateSummary', () => {
  test('adds up the shifts', () => {
    expect(
      summarizeSegments(skate(40, { speedKmh: 18 }), sit(100), skate(60, { speedKmh: 9 })),
    ).toMatchObject({
      shiftCount: 2,
      toiSec: 100,
      distanceM: 350,
      avgSpeedKmh: 12.6,
      avgShiftSec: 50,
    });
  });

  test('counts only the time between shifts as benchSec', () => {
    expect(summarizeSegments(sit(300), skate(40), sit(100), skate(40), sit(300)).benchSec).toBe(100);
  });

  test('leaves a pause out of benchSec', () => {
    expect(summarizeSegments(skate(40), sit(50), pause(200), sit(30), skate(40)).benchSec).toBe(80);
  });

  test.each([
    { restSec: 599, expectedBenchSec: 599 },
    { restSec: 600, expectedBenchSec: 0 },
  ])('benchSec is $expectedBenchSec for $restSec s between shifts', ({ restSec, expectedBenchSec }) => {
    expect(summarizeSegments(skate(40), sit(restSec), skate(40)).benchSec).toBe(expectedBenchSec);
  });

  test('averages heart rate over ice and bench time', () => {
    const segments = [
      sit(100, { bpm: 60 }),
      skate(50, { bpm: 180 }),
      sit(100, { bpm: 120 }),
      skate(50, { bpm: 160 }),
    ];

    expect(summarizeSegments(...segments)).toMatchObject({ avgHr: 145, maxHr: 180 });
  });

  test('returns null for every average and score without a shift', () => {
    expect(summarizeSegments(sit(100))).toEqual({
      shiftCount: 0,
      toiSec: 0,
      benchSec: 0,
      distanceM: 0,
      avgSpeedKmh: null,
      avgShiftSec: null,
      avgHr: null,
      maxHr: null,
      recoveryScore: null,
      paceScore: null,
    });
  });
});

test.each([
  { drops: [30, 20], expectedScore: 63 },
  { drops: [40], expectedScore: 100 },
  { drops: [55], expectedScore: 100 },
  { drops: [20, -10], expectedScore: 25 },
  { drops: [20, null], expectedScore: 50 },
  { drops: [null], expectedScore: null },
])('recovery score is $expectedScore for drops $drops', ({ drops, expectedScore }) => {
  const shifts = drops.map((drop) => ({ peakHr: 180, hr60sAfter: drop === null ? null : 180 - drop }));

  expect(calculateRecoveryScore(shifts)).toBe(expectedScore);
});

test.each([
  { speeds: [12, 12], expectedScore: 100 },
  // Mean 15 and population σ 5; the sample σ would give 53.
  { speeds: [10, 20], expectedScore: 67 },
  { speeds: [0, 0, 0, 40], expectedScore: 0 },
  { speeds: [12], expectedScore: null },
  { speeds: [0, 0], expectedScore: null },
])('pace score is $expectedScore for speeds $speeds', ({ speeds, expectedScore }) => {
  expect(calculatePaceScore(speeds.map((avgSpeedKmh) => ({ avgSpeedKmh })))).toBe(expectedScore);
});
