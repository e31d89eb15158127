import { getShiftIntervals, type Game } from './game';
import { areIntervalsEqual, getLengthSec, type Interval } from './interval';
import { calculateMedian, calculateSum } from './statistics';

/** A rest of this length is a line change; a shorter one is a stop between drills. */
const MIN_LINE_REST_SEC = 60;
const MIN_WARM_UP_SEC = 180;
const MAX_WARM_UP_SEC = 1200;
const MIN_SKATING_FRACTION = 2 / 3;
const MIN_MEDIAN_SHIFT_MULTIPLE = 3;
const MIN_LATER_SHIFT_COUNT = 3;

/** Returns the first shifts of the game if they look like a warm-up, and otherwise none. See docs/scores.md. */
export function detectWarmUp(shifts: readonly Interval[]): Interval[] {
  const lastIndex = shifts.findIndex(
    ({ endSec }, index) => (shifts[index + 1]?.startSec ?? Infinity) - endSec >= MIN_LINE_REST_SEC,
  );
  const [firstShift, lastShift] = [shifts[0], shifts[lastIndex]];
  const laterShifts = shifts.slice(lastIndex + 1);
  if (!firstShift || !lastShift || laterShifts.length < MIN_LATER_SHIFT_COUNT) return [];

  const openingShifts = shifts.slice(0, lastIndex + 1);
  const skatingSec = calculateSum(openingShifts.map(getLengthSec));
  const elapsedSec = lastShift.endSec - firstShift.startSec;
  const medianShiftSec = calculateMedian(laterShifts.map(getLengthSec)) ?? 0;
  const isWarmUp =
    skatingSec >= Math.max(MIN_WARM_UP_SEC, MIN_MEDIAN_SHIFT_MULTIPLE * medianShiftSec) &&
    skatingSec >= MIN_SKATING_FRACTION * elapsedSec &&
    elapsedSec <= MAX_WARM_UP_SEC;
  return isWarmUp ? openingShifts : [];
}

/** Returns the warm-up shifts, or none once the player has dismissed the offer or corrected one of them. */
export function listOfferedWarmUpShifts(
  game: Pick<Game, 'detectedShifts' | 'correctedShifts' | 'isWarmUpOfferDismissed'>,
): Interval[] {
  const warmUpShifts = detectWarmUp(game.detectedShifts);
  const isUnchanged = areIntervalsEqual(warmUpShifts, getShiftIntervals(game).slice(0, warmUpShifts.length));
  return isUnchanged && !game.isWarmUpOfferDismissed ? warmUpShifts : [];
}
