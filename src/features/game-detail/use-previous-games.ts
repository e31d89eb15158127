import { useDatabaseQuery } from '../../data/use-database';
import { listPreviousGames } from '../../db/previous-games';
import type { Game } from '../../domain/game';
import { AVERAGE_GAME_COUNT } from '../../domain/game-context';

/** Returns the games that make up the player's average; none for the first game and for a free player. */
export function usePreviousGames({ startedAt }: Game): Game[] {
  return useDatabaseQuery(['previous-games', startedAt], (database) =>
    listPreviousGames(database, startedAt, AVERAGE_GAME_COUNT),
  );
}
