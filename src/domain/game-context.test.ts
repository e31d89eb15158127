import { buildShifts } from '../../test/builders/shift-builder';
import {
  calculateAverage,
  calculateAverageAxes,
  calculateChangePercent,
  calculateGamePhases,
} from './game-context';
import { GAME_METRICS } from './game-metrics';
import { EMPTY_PROFILE_VALUES } from './profile';

function buildGame(summary) {
  const defaults = {
    shiftCount: 10,
    toiSec: 600,
    distanceM: 2500,
    avgSpeedKmh: 15,
    avgShiftSec: 60,
    avgHr: null,
    recoveryScore: null,
    paceScore: 80,
  };
  return { summary: { ...defaults, ...summary }, profileSnapshot: EMPTY_PROFILE_VALUES };
}

describe('averages', () => {
  // The effort axes are 50, 60, 50, 80 (score 60) and 100, 60, 50, 90 (score 75).
  const games = [buildGame({ avgHr: 150 }), buildGame({ toiSec: 1500, paceScore: 90 })];

  test.each([
    ['timeOnIce', 1050],
    ['effort', 67.5],
    ['heartRate', 150],
    ['recovery', null],
  ])('averages %s over the games that have it', (name, expected) => {
    expect(calculateAverage(GAME_METRICS[name], games)).toBe(expected);
  });

  test('averages the effort axes after each is capped at 100', () => {
    expect(calculateAverageAxes(games)).toEqual({
      timeOnIce: 75,
      speed: 60,
      distance: 50,
      heartRate: null,
      pace: 85,
    });
  });
});

describe('calculateGamePhases', () => {
  test('returns null with 5 shifts', () => {
    expect(calculateGamePhases(buildShifts(Array(5).fill({})))).toBeNull();
  });

  test.each([
    [6, 2],
    [8, 2],
    [9, 3],
  ])('with %i shifts a phase has %i', (shiftCount, expected) => {
    expect(calculateGamePhases(buildShifts(Array(shiftCount).fill({}))).late.shiftCount).toBe(expected);
  });

  test('summarizes the first and the last third, weighting speed by time', () => {
    const earlyShifts = [
      { durationSec: 30, speedKmh: 18, peakHr: 160, dropBpm: 40 },
      { durationSec: 90, speedKmh: 9, peakHr: 170, dropBpm: null },
    ];
    const lateShift = { durationSec: 40, speedKmh: 9, peakHr: 180, dropBpm: 20 };

    // Early: 150 m + 225 m in 120 s is 11.25 km/h.
    expect(calculateGamePhases(buildShifts([...earlyShifts, {}, {}, lateShift, lateShift]))).toEqual({
      early: { shiftCount: 2, avgSpeedKmh: 11.25, avgShiftSec: 60, peakHr: 165, dropBpm: 40 },
      late: { shiftCount: 2, avgSpeedKmh: 9, avgShiftSec: 40, peakHr: 180, dropBpm: 20 },
    });
  });
});

test.each([
  [66, 60, 10],
  [40, 60, -33],
  [null, 60, null],
  [60, null, null],
  [60, 0, null],
])('calculateChangePercent(%s, %s) is %s', (value, baseline, expected) => {
  expect(calculateChangePercent(value, baseline)).toBe(expected);
});
