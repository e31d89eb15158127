import { formatCount, formatDuration } from './format';
import { calculateGamePhases } from './game-context';
import { calculateMeanDrop, getRecoveryLevel, listBenchInsights, type RecoveryLevel } from './recovery';
import { calculateHeartRateDrop, type Shift } from './shift';
import { calculateMean, calculateMedian } from './statistics';

const MIN_DROP_DIFFERENCE_BPM = 5;
const MIN_GROUP_SHIFT_COUNT = 3;
const MIN_SHORT_BENCH_COUNT = 3;
const MIN_OVER_TARGET_SEC = 10;
const MAX_TIP_COUNT = 2;

const LEVEL_TIPS: Record<RecoveryLevel, string> = {
  fast: 'That is a fast recovery. Keep this rhythm of work and rest.',
  moderate: 'Sit tall and breathe out slowly in your first minute on the bench to bring it down sooner.',
  slow: 'Change earlier, and sit tall and breathe out slowly once you reach the bench.',
};

export interface Coaching {
  summary: string;
  tips: string[];
}

/** Returns both drops in whole bpm when `drop` is clearly below `baselineDrop`. */
function findWeakerDrop(drop: number | null, baselineDrop: number | null): [number, number] | null {
  if (drop === null || baselineDrop === null || baselineDrop - drop < MIN_DROP_DIFFERENCE_BPM) return null;
  return [Math.round(drop), Math.round(baselineDrop)];
}

function createLateGameTip(shifts: readonly Shift[]): string | null {
  const phases = calculateGamePhases(shifts);
  const drops = phases && findWeakerDrop(phases.late.dropBpm, phases.early.dropBpm);
  if (!drops) return null;
  const [lateDrop, earlyDrop] = drops;
  return `Recovery slowed from ${earlyDrop} bpm early on to ${lateDrop} bpm late. Shorter shifts late in the game could keep your legs fresher.`;
}

function createLongShiftTip(shifts: readonly Shift[]): string | null {
  const measuredShifts = shifts.filter((shift) => calculateHeartRateDrop(shift) !== null);
  const medianSec = Math.floor(calculateMedian(measuredShifts.map((shift) => shift.durationSec)) ?? 0);
  const longShifts = measuredShifts.filter((shift) => shift.durationSec > medianSec);
  const shortShifts = measuredShifts.filter((shift) => shift.durationSec <= medianSec);
  const drops = findWeakerDrop(calculateMeanDrop(longShifts), calculateMeanDrop(shortShifts));
  if (!drops || longShifts.length < MIN_GROUP_SHIFT_COUNT) return null;
  const [longDrop, shortDrop] = drops;
  return `After shifts longer than ${formatDuration(medianSec)} your heart rate fell ${longDrop} bpm, against ${shortDrop} bpm after shorter ones. Change a little sooner.`;
}

function createShortBenchTip(shifts: readonly Shift[]): string | null {
  const shortBenchCount = listBenchInsights(shifts).filter(({ verdict }) => verdict === 'short-bench').length;
  if (shortBenchCount < MIN_SHORT_BENCH_COUNT) return null;
  return `You were back on the ice within a minute ${shortBenchCount} times. On a short bench, keep your shifts short too.`;
}

function createTargetTip(shifts: readonly Shift[], targetShiftSec: number | null): string | null {
  if (targetShiftSec === null) return null;
  const overTargetSec = calculateMean(shifts.map((shift) => shift.durationSec - targetShiftSec)) ?? 0;
  if (overTargetSec < MIN_OVER_TARGET_SEC) return null;
  return `Your average shift ran ${Math.round(overTargetSec)} s over your ${targetShiftSec} s target. Look for the change as soon as you reach it.`;
}

/** Returns coaching text from this game's numbers, or null when no drop in heart rate was measured. */
export function createCoaching(shifts: readonly Shift[], targetShiftSec: number | null): Coaching | null {
  const meanDrop = calculateMeanDrop(shifts);
  if (meanDrop === null) return null;
  const dropBpm = Math.round(meanDrop);
  const benchCount = shifts.filter((shift) => calculateHeartRateDrop(shift) !== null).length;
  const scope = benchCount > 1 ? `, on average over ${formatCount(benchCount, 'rest')}` : '';
  const tips = [
    createLateGameTip(shifts),
    createLongShiftTip(shifts),
    createShortBenchTip(shifts),
    createTargetTip(shifts, targetShiftSec),
  ].filter((tip) => tip !== null);
  return {
    summary: `Your heart rate fell ${dropBpm} bpm in the first minute on the bench${scope}.`,
    tips: tips.length > 0 ? tips.slice(0, MAX_TIP_COUNT) : [LEVEL_TIPS[getRecoveryLevel(dropBpm)]],
  };
}
