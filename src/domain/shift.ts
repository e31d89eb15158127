import type { Interval } from './interval';
import { calculateDistanceM, countRecordedSeconds, getHeartRate, type Samples } from './samples';

/** Heart rate lags effort, so its peak often comes just after the player sits down. */
const PEAK_SEARCH_SEC = 20;
export const RECOVERY_WINDOW_SEC = 60;
const KMH_PER_MPS = 3.6;

export interface Shift extends Interval {
  durationSec: number;
  distanceM: number;
  avgSpeedKmh: number | null;
  peakHr: number | null;
  hrAtEnd: number | null;
  hr60sAfter: number | null;
  targetHit: boolean;
}

export function calculateSpeedKmh(distanceM: number, durationSec: number): number | null {
  return durationSec === 0 ? null : (distanceM / durationSec) * KMH_PER_MPS;
}

function findPeakHeartRate(samples: Samples, { startSec, endSec }: Interval): number | null {
  let peakHr = 0;
  for (let second = startSec; second < endSec; second++) {
    peakHr = Math.max(peakHr, getHeartRate(samples, second) ?? 0);
  }
  return peakHr === 0 ? null : peakHr;
}

/** The watch engine has the same calculation; the fixtures in contract/games hold the two equal. */
export function calculateShifts(
  intervals: readonly Interval[],
  samples: Samples,
  targetShiftSec: number | null,
): Shift[] {
  return intervals.map((interval, index) => {
    const { startSec, endSec } = interval;
    const nextStartSec = intervals[index + 1]?.startSec ?? Infinity;
    const recoverySecond = endSec + RECOVERY_WINDOW_SEC;
    const durationSec = countRecordedSeconds(samples, interval);
    const distanceM = calculateDistanceM(samples, interval);
    return {
      startSec,
      endSec,
      durationSec,
      distanceM,
      avgSpeedKmh: calculateSpeedKmh(distanceM, durationSec),
      peakHr: findPeakHeartRate(samples, {
        startSec,
        endSec: Math.min(endSec + PEAK_SEARCH_SEC, nextStartSec),
      }),
      hrAtEnd: getHeartRate(samples, endSec - 1),
      hr60sAfter: nextStartSec < recoverySecond ? null : getHeartRate(samples, recoverySecond),
      targetHit: targetShiftSec !== null && durationSec >= targetShiftSec,
    };
  });
}

/** Returns the fall in bpm from the peak to 60 s after the shift. A rise counts as 0. */
export function calculateHeartRateDrop({ peakHr, hr60sAfter }: Shift): number | null {
  return peakHr === null || hr60sAfter === null ? null : Math.max(0, peakHr - hr60sAfter);
}
