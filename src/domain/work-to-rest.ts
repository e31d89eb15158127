import type { GameSummary } from './summary';

/** Returns toiSec : benchSec with the smaller side as 1, such as "1 : 2.4", or null when either is 0. */
export function formatWorkToRest({
  toiSec,
  benchSec,
}: Pick<GameSummary, 'toiSec' | 'benchSec'>): string | null {
  if (toiSec === 0 || benchSec === 0) return null;
  return benchSec >= toiSec
    ? `1 : ${(benchSec / toiSec).toFixed(1)}`
    : `${(toiSec / benchSec).toFixed(1)} : 1`;
}
