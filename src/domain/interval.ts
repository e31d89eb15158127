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
