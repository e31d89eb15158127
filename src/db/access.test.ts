import { buildGameMessages } from '../../test/builders/game-builder';
import { createTestServices } from '../../test/support/test-services';
import { getGameAccess, listVisibleGames } from './access';
import { deleteGame } from './game-repository';

async function openDatabaseWithFourGames({ isPro = false } = {}) {
  return (await createTestServices({ isPro, games: buildGameMessages(4) })).database;
}

test('lists the 3 newest games for a free player', async () => {
  const games = listVisibleGames(await openDatabaseWithFourGames(), { limit: 20 });

  expect(games.map(({ id }) => id)).toEqual(['game-4', 'game-3', 'game-2']);
});

test('gives a free player no later page', async () => {
  expect(listVisibleGames(await openDatabaseWithFourGames(), { limit: 20, offset: 3 })).toEqual([]);
});

test('locks the fourth newest game for a free player', async () => {
  expect(getGameAccess(await openDatabaseWithFourGames(), 'game-1')).toBe('locked');
});

test('shows the fourth newest game to a pro player', async () => {
  expect(getGameAccess(await openDatabaseWithFourGames({ isPro: true }), 'game-1')).toBe('visible');
});

test('frees a slot when a game is deleted', async () => {
  const database = await openDatabaseWithFourGames();

  deleteGame(database, 'game-4', '2027-01-10T12:00:00.000Z');

  expect(getGameAccess(database, 'game-1')).toBe('visible');
});
