import type { Game } from '../../domain/game';
import { formatGameStart } from '../../domain/game-labels';

/** A game, or the heading of the month that the following games are in. */
export type HistoryItem = Game | { id: string; month: string };

export function insertMonthHeadings(games: readonly Game[]): HistoryItem[] {
  const months = games.map((game) => formatGameStart(game, 'MMMM yyyy'));
  return games.flatMap((game, index) => {
    const month = months[index];
    return month && month !== months[index - 1] ? [{ id: `month:${game.id}`, month }, game] : [game];
  });
}
