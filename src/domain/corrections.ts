import { getShiftIntervals, type Game } from './game';
import { areIntervalsEqual, areIntervalsValid, type Interval } from './interval';

export type Correction =
  | { type: 'remove'; index: number; count: number }
  | { type: 'merge-with-next'; index: number }
  | { type: 'adjust'; index: number; interval: Interval }
  | { type: 'add'; interval: Interval }
  | { type: 'reset' };

type CorrectableGame = Pick<Game, 'detectedShifts' | 'correctedShifts' | 'durationSec'>;

function getInterval(intervals: readonly Interval[], index: number): Interval {
  const interval = intervals[index];
  if (!interval) throw new RangeError(`index must be 0 to ${intervals.length - 1}, received ${index}`);
  return interval;
}

function editIntervals(game: CorrectableGame, correction: Correction): Interval[] {
  const intervals = [...getShiftIntervals(game)];
  switch (correction.type) {
    case 'remove':
      intervals.splice(correction.index, correction.count);
      return intervals;
    case 'merge-with-next':
      intervals.splice(correction.index, 2, {
        startSec: getInterval(intervals, correction.index).startSec,
        endSec: getInterval(intervals, correction.index + 1).endSec,
      });
      return intervals;
    case 'adjust':
      intervals.splice(correction.index, 1, correction.interval);
      return intervals;
    case 'add':
      return [...intervals, correction.interval].sort((first, second) => first.startSec - second.startSec);
    case 'reset':
      return game.detectedShifts;
  }
}

/**
 * Returns the game's new `correctedShifts`: null when the result equals the detected shifts.
 * Throws a RangeError instead of returning invalid intervals.
 */
export function applyCorrection(game: CorrectableGame, correction: Correction): Interval[] | null {
  const intervals = editIntervals(game, correction);
  if (!areIntervalsValid(intervals, game.durationSec)) {
    throw new RangeError(`correction ${JSON.stringify(correction)} produces invalid intervals`);
  }
  return areIntervalsEqual(intervals, game.detectedShifts) ? null : intervals;
}

/** Returns whether the player added or changed `shift`. */
export function isShiftCorrected(game: Pick<Game, 'detectedShifts'>, shift: Interval): boolean {
  return !game.detectedShifts.some((detectedShift) => areIntervalsEqual([detectedShift], [shift]));
}
