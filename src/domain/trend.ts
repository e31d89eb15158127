import { calculateMean } from './statistics';

export const TREND_WINDOW_SIZE = 3;
export const MIN_TREND_GAME_COUNT = TREND_WINDOW_SIZE + 1;
export const STEADY_LIMIT_PERCENT = 5;
/** Removes floating-point error, which would put a change of exactly 5% on either side of the limit. */
const PERCENT_FRACTION_DIGITS = 9;

export interface Trend {
  direction: 'improving' | 'steady' | 'declining';
  /** Null for a rise from a mean of 0. */
  changePercent: number | null;
}

/**
 * Compares the mean of the last 3 `values` with the mean of up to 3 before them. `values` is oldest first.
 * Returns null for fewer than 4 values.
 */
export function calculateTrend(values: readonly number[]): Trend | null {
  const recentMean = calculateMean(values.slice(-TREND_WINDOW_SIZE));
  const earlierMean = calculateMean(values.slice(-2 * TREND_WINDOW_SIZE, -TREND_WINDOW_SIZE));
  if (recentMean === null || earlierMean === null) return null;
  if (recentMean === earlierMean) return { direction: 'steady', changePercent: 0 };
  if (earlierMean === 0) return { direction: 'improving', changePercent: null };

  const changePercent = Number(
    ((100 * (recentMean - earlierMean)) / earlierMean).toFixed(PERCENT_FRACTION_DIGITS),
  );
  if (Math.abs(changePercent) <= STEADY_LIMIT_PERCENT) return { direction: 'steady', changePercent };
  return { direction: changePercent > 0 ? 'improving' : 'declining', changePercent };
}
