import { lt, ne, type SQL } from 'drizzle-orm';
import type { Game } from '../domain/game';
import type { Database } from './database';
import { findGame, selectGames } from './game-queries';
import { games } from './schema';

export type GamePair = readonly [first: Game, second: Game];

function findNewestGame(database: Database, condition: SQL): Game | undefined {
  return selectGames(database, condition, 1)[0];
}

/**
 * Returns two different games, or null when fewer exist. Without a matching id, the first is the newest game,
 * and the second is the game before the first or else the newest other game.
 */
export function findGamePair(database: Database, firstId = '', secondId = ''): GamePair | null {
  const first = findGame(database, firstId) ?? findNewestGame(database, ne(games.id, secondId));
  if (!first) return null;
  const second =
    (secondId === first.id ? null : findGame(database, secondId)) ??
    findNewestGame(database, lt(games.startedAt, first.startedAt)) ??
    findNewestGame(database, ne(games.id, first.id));
  return second ? [first, second] : null;
}
