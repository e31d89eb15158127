import { z } from 'zod';

/** A half-open range of seconds since the start of the game. */
export interface Interval {
  startSec: number;
  endSec: number;
}

export const intervalSchema = z.object({ startSec: z.int().min(0), endSec: z.int().min(0) });

/** Returns whether `intervals` are non-empty, sorted, not overlapping and within `durationSec`. */
export function areIntervalsValid(intervals: readonly Interval[], durationSec: number): boolean {
  return intervals.every(
    ({ startSec, endSec }, index) =>
      startSec >= (intervals[index - 1]?.endSec ?? 0) && startSec < endSec && endSec <= durationSec,
  );
}

export function areIntervalsEqual(first: readonly Interval[], second: readonly Interval[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ startSec, endSec }, index) => {
      return startSec === second[index]?.startSec && endSec === second[index].endSec;
    })
  );
}

/** Returns the elapsed seconds of `interval`, recorded or not. */
export function getLengthSec({ startSec, endSec }: Interval): number {
  return endSec - startSec;
}

/** Returns the index of the interval that contains `second` or is closest to it, or -1 when there is none. */
export function findNearestIndex(intervals: readonly Interval[], second: number): number {
  const distances = intervals.map(({ startSec, endSec }) => Math.max(startSec - second, second - endSec));
  return distances.indexOf(Math.min(...distances));
}
