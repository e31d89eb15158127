import type { Interval } from './interval';
import type { ProfileValues } from './profile';
import { getHeartRate, isRecorded, type Samples } from './samples';
import { listBenchIntervals } from './summary';

const KJ_PER_KCAL = 4.184;
const ON_ICE = { heartRateFactor: 1, fallbackMet: 8 };
const ON_BENCH = { heartRateFactor: 0.6, fallbackMet: 1.5 };

/** Keytel et al. (2005): energy expenditure in kJ/min from heart rate, weight and age. */
const KEYTEL_COEFFICIENTS = {
  m: { intercept: -55.0969, perBpm: 0.6309, perKg: 0.1988, perYear: 0.2017 },
  f: { intercept: -20.4022, perBpm: 0.4472, perKg: -0.1263, perYear: 0.074 },
};

/** Returns the kcal of ice and bench time, or null without a complete profile or without a shift. */
export function calculateCalories(
  shifts: readonly Interval[],
  samples: Samples,
  { weightKg, heightCm, age, sex }: ProfileValues,
): number | null {
  if (weightKg === null || heightCm === null || age === null || sex === null) return null;
  if (shifts.length === 0) return null;

  const { intercept, perBpm, perKg, perYear } = KEYTEL_COEFFICIENTS[sex];
  const baseKjPerMin = intercept + perKg * weightKg + perYear * age;
  // 1 MET is 1 kcal per kg per hour.
  const restKcalPerMin = weightKg / 60;

  function sumKcal(intervals: readonly Interval[], activity: typeof ON_ICE): number {
    let kcal = 0;
    for (const { startSec, endSec } of intervals) {
      for (let second = startSec; second < endSec; second++) {
        if (!isRecorded(samples, second)) continue;
        const bpm = getHeartRate(samples, second);
        const kcalPerMin =
          bpm === null
            ? activity.fallbackMet * restKcalPerMin
            : (activity.heartRateFactor * (baseKjPerMin + perBpm * bpm)) / KJ_PER_KCAL;
        kcal += Math.max(restKcalPerMin, kcalPerMin) / 60;
      }
    }
    return kcal;
  }

  return sumKcal(shifts, ON_ICE) + sumKcal(listBenchIntervals(shifts), ON_BENCH);
}
