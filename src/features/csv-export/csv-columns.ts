import { calculateCalories } from '../../domain/calories';
import { calculateEffortScore } from '../../domain/effort';
import { getShiftIntervals, type Game } from '../../domain/game';
import { formatGameStart, getGameDate, getGameTitle } from '../../domain/game-labels';
import type { Units } from '../../domain/preferences';
import type { Samples } from '../../domain/samples';
import { convertDistance, convertSpeed, SPEED_UNITS } from '../../domain/units';

export type CsvCell = string | number | null;
type GetCell = (game: Game, samples: Samples) => CsvCell;

function roundNumber(value: number | null, fractionDigits = 0): number | null {
  return value === null ? null : Number(value.toFixed(fractionDigits));
}

/** Returns the function that gives each column's cell, by header and in column order. See docs/formats.md. */
export function getCsvColumns(units: Units): Record<string, GetCell> {
  const isMetric = units === 'metric';
  return {
    Date: (game) => getGameDate(game),
    'Start time': (game) => formatGameStart(game, 'HH:mm'),
    Title: (game) => getGameTitle(game),
    Opponent: (game) => game.opponent,
    Season: (game) => game.seasonName,
    Shifts: ({ summary }) => summary.shiftCount,
    'Time on ice (s)': ({ summary }) => summary.toiSec,
    'Bench time (s)': ({ summary }) => summary.benchSec,
    'Average shift (s)': ({ summary }) => roundNumber(summary.avgShiftSec, 1),
    [`Distance (${isMetric ? 'm' : 'mi'})`]: ({ summary: { distanceM } }) =>
      isMetric ? roundNumber(distanceM) : roundNumber(convertDistance(distanceM, units), 2),
    [`Average speed (${SPEED_UNITS[units]})`]: ({ summary: { avgSpeedKmh } }) =>
      avgSpeedKmh === null ? null : roundNumber(convertSpeed(avgSpeedKmh, units), 1),
    'Average heart rate (bpm)': ({ summary }) => summary.avgHr,
    'Maximum heart rate (bpm)': ({ summary }) => summary.maxHr,
    'Recovery score': ({ summary }) => summary.recoveryScore,
    'Pace score': ({ summary }) => summary.paceScore,
    'Effort score': (game) => calculateEffortScore(game),
    'Calories (kcal)': (game, samples) =>
      roundNumber(calculateCalories(getShiftIntervals(game), samples, game.profileSnapshot)),
    Note: (game) => game.note,
  };
}
