import { parseGameMessage, type GameMessage } from '../src/domain/watch-messages';

const fixtures = require.context('../contract/games', false, /^\.\/[^.]+\.json$/);

const SEASON_GAME_COUNT = 12;

/** Returns the watch engine's output contract/games/`name`.json, with `name` as its id unless `changes` has one. */
export function loadEngineGame(name: string, changes: Partial<GameMessage> = {}): GameMessage {
  const parsed = parseGameMessage(JSON.stringify(fixtures(`./${name}.json`)));
  if ('problem' in parsed) throw new Error(`Fixture ${name} cannot be parsed: ${parsed.problem}`);
  return { ...parsed.message, id: name, ...changes };
}

/** Returns season-12 for `recencyIndex` 0, season-11 for 1, and so on, repeating after season-01. */
export function getSeasonGameName(recencyIndex: number): string {
  return `season-${String(SEASON_GAME_COUNT - (recencyIndex % SEASON_GAME_COUNT)).padStart(2, '0')}`;
}
