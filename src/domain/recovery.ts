import { calculateHeartRateDrop, RECOVERY_WINDOW_SEC, type Shift } from './shift';
import { calculateMean } from './statistics';

const MIN_FAST_DROP_BPM = 30;
const MIN_MODERATE_DROP_BPM = 15;

export const RECOVERY_TEXTS = {
  fast: 'Fast recovery',
  moderate: 'Moderate recovery',
  slow: 'Slow recovery — HR stayed high on the bench',
  'short-bench': 'Back on the ice within 60 s',
  'no-heart-rate': 'No heart rate on this bench',
} as const;

export type RecoveryLevel = 'fast' | 'moderate' | 'slow';

export interface BenchInsight {
  /** The 1-based number of the shift before the bench period. */
  shiftNumber: number;
  dropBpm: number | null;
  /** The level, or the reason why `dropBpm` is null. */
  verdict: keyof typeof RECOVERY_TEXTS;
}

export function getRecoveryLevel(dropBpm: number): RecoveryLevel {
  if (dropBpm >= MIN_FAST_DROP_BPM) return 'fast';
  return dropBpm >= MIN_MODERATE_DROP_BPM ? 'moderate' : 'slow';
}

export function calculateMeanDrop(shifts: readonly Shift[]): number | null {
  return calculateMean(shifts.map(calculateHeartRateDrop));
}

/** Returns one insight for each rest between shifts, and one after the last shift if its drop was measured. */
export function listBenchInsights(shifts: readonly Shift[]): BenchInsight[] {
  return shifts.flatMap((shift, index): BenchInsight[] => {
    const shiftNumber = index + 1;
    const dropBpm = calculateHeartRateDrop(shift);
    if (dropBpm !== null) return [{ shiftNumber, dropBpm, verdict: getRecoveryLevel(dropBpm) }];
    const nextShift = shifts[index + 1];
    if (!nextShift) return [];
    const isShortBench = nextShift.startSec - shift.endSec < RECOVERY_WINDOW_SEC;
    return [{ shiftNumber, dropBpm, verdict: isShortBench ? 'short-bench' : 'no-heart-rate' }];
  });
}
