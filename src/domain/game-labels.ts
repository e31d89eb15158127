import { utc } from '@date-fns/utc';
import { format } from 'date-fns/format';
import type { Game } from './game';
import { addMilliseconds } from './instant';

type GameStart = Pick<Game, 'startedAt' | 'utcOffsetMin'>;

/** Formats the start with a date-fns `pattern`, in the time zone in which the game was played. */
export function formatGameStart(game: GameStart, pattern: string): string {
  return format(addMilliseconds(game.startedAt, game.utcOffsetMin * 60_000), pattern, { in: utc });
}

/** Returns YYYY-MM-DD, comparable with a season's dates. */
export function getGameDate(game: GameStart): string {
  return formatGameStart(game, 'yyyy-MM-dd');
}

export function getGameTitle(game: GameStart & Pick<Game, 'title' | 'opponent'>): string {
  if (game.title) return game.title;
  return game.opponent ? `vs ${game.opponent}` : `${formatGameStart(game, 'EEEE')} game`;
}
