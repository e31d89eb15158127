import { getLengthSec, type Interval } from './interval';
import { sumMotion, type Samples } from './samples';
import { clamp } from './statistics';

/** The same minimum as in shift detection. */
const MIN_SHIFT_SEC = 10;
const DEFAULT_SHIFT_SEC = 45;
/** The end of a shift and the start of the next one have motion that is not a missed shift. */
const SEARCH_MARGIN_SEC = 15;

export type Edge = keyof Interval;

/** Returns the range that shift `index` can occupy without overlapping its neighbours. */
export function getShiftBounds(shifts: readonly Interval[], index: number, durationSec: number): Interval {
  return { startSec: shifts[index - 1]?.endSec ?? 0, endSec: shifts[index + 1]?.startSec ?? durationSec };
}

/** Moves one edge of `shift` as close to `second` as `bounds` and the minimum length allow. */
export function moveEdge(shift: Interval, edge: Edge, second: number, bounds: Interval): Interval {
  const { startSec, endSec } = shift;
  const minLengthSec = Math.min(MIN_SHIFT_SEC, getLengthSec(shift));
  return edge === 'startSec'
    ? { startSec: clamp(Math.round(second), bounds.startSec, endSec - minLengthSec), endSec }
    : { startSec, endSec: clamp(Math.round(second), startSec + minLengthSec, bounds.endSec) };
}

/** Returns the ranges before, between and after `shifts` that are long enough for another shift. */
export function listGaps(shifts: readonly Interval[], durationSec: number): Interval[] {
  return [0, ...shifts.map((shift) => shift.endSec)]
    .map((startSec, index) => ({ startSec, endSec: shifts[index]?.startSec ?? durationSec }))
    .filter((gap) => getLengthSec(gap) >= MIN_SHIFT_SEC);
}

/** Returns a shift of the default length inside `gap`, centred as close to `second` as possible. */
export function createShiftAt(second: number, gap: Interval): Interval {
  const lengthSec = Math.min(DEFAULT_SHIFT_SEC, getLengthSec(gap));
  const startSec = clamp(Math.round(second - lengthSec / 2), gap.startSec, gap.endSec - lengthSec);
  return { startSec, endSec: startSec + lengthSec };
}

/** Returns the middle of `gap`, then a candidate every 5 s that keeps the margin to both ends. */
function listCandidateShifts(gap: Interval): Interval[] {
  const candidates = [createShiftAt((gap.startSec + gap.endSec) / 2, gap)];
  const lastStartSec = gap.endSec - SEARCH_MARGIN_SEC - DEFAULT_SHIFT_SEC;
  for (let startSec = gap.startSec + SEARCH_MARGIN_SEC; startSec <= lastStartSec; startSec += 5) {
    candidates.push({ startSec, endSec: startSec + DEFAULT_SHIFT_SEC });
  }
  return candidates;
}

/** Returns the shift of the default length with the most motion in any of `gaps`, which must not be empty. */
export function suggestMissedShift(samples: Samples, gaps: readonly Interval[]): Interval {
  return gaps
    .flatMap(listCandidateShifts)
    .map((shift) => ({ shift, motion: sumMotion(samples, shift) / getLengthSec(shift) }))
    .reduce((best, candidate) => (candidate.motion > best.motion ? candidate : best)).shift;
}
