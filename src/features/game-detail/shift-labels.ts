import { formatDuration } from '../../domain/format';
import type { Shift } from '../../domain/shift';

/** Returns "13 s over target", "4 s under target" or "On target", or null without a target. */
export function formatTargetDifference({ durationSec }: Shift, targetShiftSec: number | null): string | null {
  if (targetShiftSec === null) return null;
  const differenceSec = durationSec - targetShiftSec;
  if (differenceSec === 0) return 'On target';
  const absoluteSec = Math.abs(differenceSec);
  const difference = absoluteSec < 60 ? `${absoluteSec} s` : formatDuration(absoluteSec);
  return `${difference} ${differenceSec > 0 ? 'over' : 'under'} target`;
}
