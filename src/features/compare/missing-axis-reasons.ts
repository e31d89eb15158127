import { calculateEffortAxes } from '../../domain/effort';
import type { Game } from '../../domain/game';

/** Returns one sentence for each cause of a missing effort axis of `game`. */
export function listMissingAxisReasons(game: Game): string[] {
  if (game.summary.shiftCount === 0) return ['No shift was recorded, so there is no effort score.'];
  const { heartRate, pace } = calculateEffortAxes(game);
  const reasons = [];
  if (game.summary.avgHr === null) reasons.push('No heart rate was recorded, so effort leaves it out.');
  else if (heartRate === null)
    reasons.push('Heart rate counts toward effort once your profile has your age.');
  if (pace === null) reasons.push('Pace needs at least 2 shifts, so effort leaves it out.');
  return reasons;
}
