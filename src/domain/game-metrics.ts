import { calculateEffortScore } from './effort';
import {
  formatDistance,
  formatDuration,
  formatHeartRate,
  formatNumber,
  formatSpeed,
  formatSpokenDuration,
  joinMeasurement,
  MISSING_VALUE,
  type Measurement,
} from './format';
import type { Game } from './game';
import type { Units } from './preferences';

export type MeasuredGame = Pick<Game, 'summary' | 'profileSnapshot'>;

/** A value of a game that can be followed over a season or compared between two games. */
export interface GameMetric {
  label: string;
  getValue(game: MeasuredGame): number | null;
  formatValue(value: number, units: Units): Measurement;
  /** Replaces `formatValue` for TalkBack. */
  formatSpokenValue?(value: number): string;
}

const DURATION_FORMAT = {
  formatValue: (durationSec: number) => ({ value: formatDuration(durationSec) }),
  formatSpokenValue: formatSpokenDuration,
};
const INTEGER_FORMAT = { formatValue: (value: number) => ({ value: formatNumber(value) }) };

export const GAME_METRICS = {
  timeOnIce: { label: 'Time on ice', getValue: ({ summary }) => summary.toiSec, ...DURATION_FORMAT },
  speed: { label: 'Speed', getValue: ({ summary }) => summary.avgSpeedKmh, formatValue: formatSpeed },
  distance: { label: 'Distance', getValue: ({ summary }) => summary.distanceM, formatValue: formatDistance },
  heartRate: { label: 'Heart rate', getValue: ({ summary }) => summary.avgHr, formatValue: formatHeartRate },
  effort: { label: 'Effort', getValue: calculateEffortScore, ...INTEGER_FORMAT },
  shifts: { label: 'Shifts', getValue: ({ summary }) => summary.shiftCount, ...INTEGER_FORMAT },
  shiftLength: { label: 'Avg shift', getValue: ({ summary }) => summary.avgShiftSec, ...DURATION_FORMAT },
  pace: { label: 'Pace', getValue: ({ summary }) => summary.paceScore, ...INTEGER_FORMAT },
  recovery: { label: 'Recovery', getValue: ({ summary }) => summary.recoveryScore, ...INTEGER_FORMAT },
} satisfies Record<string, GameMetric>;

export function formatMetric(metric: GameMetric, value: number | null, units: Units): Measurement {
  return value === null ? { value: MISSING_VALUE } : metric.formatValue(value, units);
}

export function formatSpokenMetric(metric: GameMetric, value: number | null, units: Units): string {
  if (value === null) return 'no data';
  return metric.formatSpokenValue?.(value) ?? joinMeasurement(metric.formatValue(value, units));
}
