import { buildGameMessage, buildGameMessages } from '../../test/builders/game-builder';
import { buildSeason } from '../../test/builders/season-builder';
import { createTestServices, openTestDatabase } from '../../test/support/test-services';
import { findGame, listGames } from './game-queries';
import { receiveGame } from './game-repository';
import { assignGames, assignUnassignedGames, countUnassignedGames } from './season-assignment';
import { saveSeason, updateSeason } from './season-repository';

const NOW = '2027-01-10T12:00:00.000Z';

/** Returns a database with game-1 to game-5, played on 5 to 9 January 2027, and then `seasons`. */
async function createDatabase(...seasons) {
  const { database } = await createTestServices({ games: buildGameMessages(5) });
  seasons.forEach((season) => saveSeason(database, season));
  return database;
}

const listGameIds = (database, seasonId) => listGames(database, { seasonId, limit: 10 }).map(({ id }) => id);

describe('assignUnassignedGames', () => {
  test('assigns the games from startDate to endDate inclusive', async () => {
    const season = buildSeason({ startDate: '2027-01-06', endDate: '2027-01-08' });
    const database = await createDatabase(season);

    assignUnassignedGames(database, season, NOW);

    expect(listGameIds(database, season.id)).toEqual(['game-4', 'game-3', 'game-2']);
  });

  test('leaves a game in its other season', async () => {
    const database = await createDatabase(buildSeason(), buildSeason({ id: 'cup' }));
    assignGames(database, ['game-2'], 'cup', NOW);

    assignUnassignedGames(database, buildSeason(), NOW);

    expect(listGameIds(database, 'cup')).toEqual(['game-2']);
  });

  test('assigns the games of a deleted season', async () => {
    const database = await createDatabase(buildSeason(), buildSeason({ id: 'cup' }));
    assignGames(database, ['game-2'], 'cup', NOW);
    updateSeason(database, 'cup', { deletedAt: NOW }, NOW);

    assignUnassignedGames(database, buildSeason(), NOW);

    expect(findGame(database, 'game-2').seasonName).toBe('Winter League');
  });
});

test('assignGames increases updatedAt when the clock is behind it', async () => {
  const database = await createDatabase(buildSeason());
  assignGames(database, ['game-1'], 'winter', NOW);

  assignGames(database, ['game-1'], null, '2020-01-01T00:00:00.000Z');

  expect(findGame(database, 'game-1').updatedAt).toBe('2027-01-10T12:00:00.001Z');
});

// Whatever time zone the test runs in, at least one of these games starts on another date there.
describe.each([
  ['22:30 in Honolulu', { startedAt: '2027-04-01T08:30:00.000Z', utcOffsetMin: -600 }],
  ['22:30 in Vancouver', { startedAt: '2027-04-01T05:30:00.000Z', utcOffsetMin: -420 }],
  ['00:30 in Auckland', { startedAt: '2027-03-30T11:30:00.000Z', utcOffsetMin: 780 }],
])('a game at %s on the only day of a season', (_name, start) => {
  const season = buildSeason({ startDate: '2027-03-31', endDate: '2027-03-31' });

  test('joins that season when it is received', async () => {
    const database = await openTestDatabase();
    saveSeason(database, season);

    receiveGame(database, buildGameMessage(start), NOW);

    expect(listGameIds(database, season.id)).toEqual(['game-1']);
  });

  test('is counted for that season when it is unassigned', async () => {
    const { database } = await createTestServices({ games: [buildGameMessage(start)] });

    expect(countUnassignedGames(database, season)).toBe(1);
  });
});
