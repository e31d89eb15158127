import type { Database } from '../../db/database';
import { listDeletedGameIds, listGames } from '../../db/game-queries';
import { readSetting } from '../../db/settings-repository';
import { getShiftIntervals } from '../../domain/game';
import { MESSAGE_VERSION, type PhoneStateMessage } from '../../domain/watch-messages';

const RECENT_GAME_COUNT = 3;
const DELETED_GAME_ID_COUNT = 20;

export function createPhoneStateMessage(database: Database): PhoneStateMessage {
  return {
    version: MESSAGE_VERSION,
    heightCm: readSetting(database, 'profile').heightCm,
    preferences: readSetting(database, 'preferences'),
    recentGames: listGames(database, { limit: RECENT_GAME_COUNT }).map((game) => ({
      id: game.id,
      startedAt: game.startedAt,
      utcOffsetMin: game.utcOffsetMin,
      durationSec: game.durationSec,
      shifts: getShiftIntervals(game),
      summary: game.summary,
    })),
    deletedGameIds: listDeletedGameIds(database, DELETED_GAME_ID_COUNT),
  };
}
