import { receiveGame } from '../../src/db/game-repository';
import { saveSeason } from '../../src/db/season-repository';
import { buildSeason } from '../builders/season-builder';
import { createTestServices } from './test-services';

/** Returns services with the season `winter`, which every one of `games` has joined. */
export async function createSeasonServices({ isPro = true, games = [] } = {}) {
  const services = await createTestServices({ isPro });
  saveSeason(services.database, buildSeason({ startDate: '2020-10-01' }));
  games.forEach((game) => receiveGame(services.database, game, services.clock.getCurrentInstant()));
  return services;
}
