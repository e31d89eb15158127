import type { Game } from './game';
import { getMaxHeartRate } from './profile';
import { calculateMean, clampScore } from './statistics';

const FULL_TOI_SEC = 1200;
const FULL_SPEED_KMH = 25;
const FULL_DISTANCE_M = 5000;
const ZERO_HEART_RATE_FRACTION = 0.5;
const FULL_HEART_RATE_FRACTION = 0.95;

/** Each axis is 0–100, or null when it cannot be calculated. */
export type EffortAxes = Record<'timeOnIce' | 'speed' | 'distance' | 'heartRate' | 'pace', number | null>;

type EffortInput = Pick<Game, 'summary' | 'profileSnapshot'>;

function scaleAxis(value: number | null, zeroValue: number, fullValue: number): number | null {
  return value === null ? null : clampScore((100 * (value - zeroValue)) / (fullValue - zeroValue));
}

export function calculateEffortAxes({ summary, profileSnapshot }: EffortInput): EffortAxes {
  const maxHr = getMaxHeartRate(profileSnapshot);
  const heartRateFraction = summary.avgHr === null || maxHr === null ? null : summary.avgHr / maxHr;
  return {
    timeOnIce: scaleAxis(summary.toiSec, 0, FULL_TOI_SEC),
    speed: scaleAxis(summary.avgSpeedKmh, 0, FULL_SPEED_KMH),
    distance: scaleAxis(summary.distanceM, 0, FULL_DISTANCE_M),
    heartRate: scaleAxis(heartRateFraction, ZERO_HEART_RATE_FRACTION, FULL_HEART_RATE_FRACTION),
    pace: summary.paceScore,
  };
}

/** Returns the rounded mean of the axes that exist, or null for a game without a shift. */
export function calculateEffortScore(game: EffortInput): number | null {
  const meanAxis = calculateMean(Object.values(calculateEffortAxes(game)));
  return meanAxis === null || game.summary.shiftCount === 0 ? null : Math.round(meanAxis);
}
