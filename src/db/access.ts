import type { Game } from '../domain/game';
import type { Database } from './database';
import { countGames, findGame, listGames, type GamePage } from './game-queries';
import { readSetting } from './settings-repository';

const FREE_GAME_LIMIT = 3;

export type GameAccess = 'visible' | 'locked' | 'not-found';

/** The one rule that separates the free tier from pro. */
export function hasProAccess(database: Database): boolean {
  return readSetting(database, 'entitlement') !== null;
}

function listFreeGames(database: Database): Game[] {
  return listGames(database, { limit: FREE_GAME_LIMIT });
}

/** Returns `page` for a pro player. A free player has one page, the newest games, and no season filter. */
export function listVisibleGames(database: Database, page: GamePage): Game[] {
  if (hasProAccess(database)) return listGames(database, page);
  return page.offset ? [] : listFreeGames(database);
}

export function countHiddenGames(database: Database): number {
  return hasProAccess(database) ? 0 : Math.max(0, countGames(database) - FREE_GAME_LIMIT);
}

export function getGameAccess(database: Database, gameId: string): GameAccess {
  if (!findGame(database, gameId)) return 'not-found';
  const isVisible = hasProAccess(database) || listFreeGames(database).some(({ id }) => id === gameId);
  return isVisible ? 'visible' : 'locked';
}
