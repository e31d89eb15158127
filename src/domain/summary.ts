import type { Interval } from './interval';
import { calculateMeanDrop } from './recovery';
import { countRecordedSeconds, getHeartRate, isRecorded, type Samples } from './samples';
import { calculateSpeedKmh, type Shift } from './shift';
import { calculateMean, calculateSum, clampScore } from './statistics';

const MIN_BREAK_SEC = 600;
const RECOVERY_POINTS_PER_BPM = 2.5;

export interface GameSummary {
  shiftCount: number;
  toiSec: number;
  benchSec: number;
  distanceM: number;
  avgSpeedKmh: number | null;
  avgShiftSec: number | null;
  avgHr: number | null;
  maxHr: number | null;
  recoveryScore: number | null;
  paceScore: number | null;
}

/** Returns whether the time between two shifts is a break, which does not count as bench time. */
export function isBreak({ startSec, endSec }: Interval): boolean {
  return endSec - startSec >= MIN_BREAK_SEC;
}

/** Returns the intervals between consecutive shifts, breaks included. */
export function listRestIntervals(shifts: readonly Interval[]): Interval[] {
  return shifts.flatMap(({ endSec }, index) => {
    const nextShift = shifts[index + 1];
    return nextShift ? [{ startSec: endSec, endSec: nextShift.startSec }] : [];
  });
}

export function listBenchIntervals(shifts: readonly Interval[]): Interval[] {
  return listRestIntervals(shifts).filter((interval) => !isBreak(interval));
}

export function calculateRecoveryScore(shifts: readonly Shift[]): number | null {
  const meanDrop = calculateMeanDrop(shifts);
  return meanDrop === null ? null : Math.round(clampScore(meanDrop * RECOVERY_POINTS_PER_BPM));
}

export function calculatePaceScore(shifts: readonly Shift[]): number | null {
  const speeds = shifts.map((shift) => shift.avgSpeedKmh).filter((speed) => speed !== null);
  const meanSpeed = calculateMean(speeds);
  if (speeds.length < 2 || !meanSpeed) return null;
  const variance = calculateSum(speeds.map((speed) => (speed - meanSpeed) ** 2)) / speeds.length;
  return Math.round(clampScore(100 * (1 - Math.sqrt(variance) / meanSpeed)));
}

function calculateAverageHeartRate(samples: Samples, intervals: readonly Interval[]): number | null {
  let bpmSum = 0;
  let sampleCount = 0;
  for (const { startSec, endSec } of intervals) {
    for (let second = startSec; second < endSec; second++) {
      const bpm = getHeartRate(samples, second);
      if (bpm === null || !isRecorded(samples, second)) continue;
      bpmSum += bpm;
      sampleCount++;
    }
  }
  return sampleCount === 0 ? null : Math.round(bpmSum / sampleCount);
}

/** The watch engine has the same calculation; the fixtures in contract/games hold the two equal. */
export function calculateSummary(shifts: readonly Shift[], samples: Samples): GameSummary {
  const benchIntervals = listBenchIntervals(shifts);
  const toiSec = calculateSum(shifts.map((shift) => shift.durationSec));
  const distanceM = calculateSum(shifts.map((shift) => shift.distanceM));
  const peakHeartRates = shifts.map((shift) => shift.peakHr).filter((bpm) => bpm !== null);
  return {
    shiftCount: shifts.length,
    toiSec,
    benchSec: calculateSum(benchIntervals.map((interval) => countRecordedSeconds(samples, interval))),
    distanceM,
    avgSpeedKmh: calculateSpeedKmh(distanceM, toiSec),
    avgShiftSec: calculateMean(shifts.map((shift) => shift.durationSec)),
    avgHr: calculateAverageHeartRate(samples, [...shifts, ...benchIntervals]),
    maxHr: peakHeartRates.length === 0 ? null : Math.max(...peakHeartRates),
    recoveryScore: calculateRecoveryScore(shifts),
    paceScore: calculatePaceScore(shifts),
  };
}
