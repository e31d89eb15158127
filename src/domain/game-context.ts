import { calculateEffortAxes, type EffortAxes } from './effort';
import type { GameMetric, MeasuredGame } from './game-metrics';
import { calculateMeanDrop } from './recovery';
import { calculateSpeedKmh, type Shift } from './shift';
import { calculateMean, calculateSum } from './statistics';

/** The player's average covers at most this many games before the one shown. */
export const AVERAGE_GAME_COUNT = 10;
export const MIN_PHASE_SHIFT_COUNT = 6;

/** The means of a third of a game's shifts. */
export interface GamePhase {
  shiftCount: number;
  avgSpeedKmh: number | null;
  avgShiftSec: number | null;
  peakHr: number | null;
  dropBpm: number | null;
}

/** Returns the mean of `metric` over the `games` that have it, or null when none has. */
export function calculateAverage(metric: GameMetric, games: readonly MeasuredGame[]): number | null {
  return calculateMean(games.map((game) => metric.getValue(game)));
}

export function calculateAverageAxes(games: readonly MeasuredGame[]): EffortAxes {
  const gameAxes = games.map(calculateEffortAxes);
  const averageAxis = (name: keyof EffortAxes): number | null =>
    calculateMean(gameAxes.map((axes) => axes[name]));
  return {
    timeOnIce: averageAxis('timeOnIce'),
    speed: averageAxis('speed'),
    distance: averageAxis('distance'),
    heartRate: averageAxis('heartRate'),
    pace: averageAxis('pace'),
  };
}

function summarizePhase(shifts: readonly Shift[]): GamePhase {
  const durationsSec = shifts.map((shift) => shift.durationSec);
  const distanceM = calculateSum(shifts.map((shift) => shift.distanceM));
  return {
    shiftCount: shifts.length,
    avgSpeedKmh: calculateSpeedKmh(distanceM, calculateSum(durationsSec)),
    avgShiftSec: calculateMean(durationsSec),
    peakHr: calculateMean(shifts.map((shift) => shift.peakHr)),
    dropBpm: calculateMeanDrop(shifts),
  };
}

/** Summarizes the first and the last third of `shifts`, or returns null with fewer than 6 shifts. */
export function calculateGamePhases(shifts: readonly Shift[]): { early: GamePhase; late: GamePhase } | null {
  if (shifts.length < MIN_PHASE_SHIFT_COUNT) return null;
  const shiftCount = Math.floor(shifts.length / 3);
  return {
    early: summarizePhase(shifts.slice(0, shiftCount)),
    late: summarizePhase(shifts.slice(-shiftCount)),
  };
}

/** Returns the change from `baseline` in whole percent, or null when a value is missing or `baseline` is 0. */
export function calculateChangePercent(value: number | null, baseline: number | null): number | null {
  return value === null || !baseline ? null : Math.round((100 * (value - baseline)) / baseline);
}
