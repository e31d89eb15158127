import { and, gt, lt } from 'drizzle-orm';
import type { Game } from '../domain/game';
import { hasProAccess } from './access';
import type { Database } from './database';
import { selectGames } from './game-queries';
import { games } from './schema';

/** Returns the last `limit` games with a shift before `startedAt`, and none for a free player. */
export function listPreviousGames(database: Database, startedAt: Game['startedAt'], limit: number): Game[] {
  if (!hasProAccess(database)) return [];
  return selectGames(database, and(lt(games.startedAt, startedAt), gt(games.shiftCount, 0)), limit);
}
