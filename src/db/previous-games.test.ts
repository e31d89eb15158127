import { buildGameMessages } from '../../test/builders/game-builder';
import { createTestServices } from '../../test/support/test-services';
import { listPreviousGames } from './previous-games';

async function listPreviousIds(games, { isPro = true, gameIndex, limit }) {
  const { database } = await createTestServices({ isPro, games });
  return listPreviousGames(database, games[gameIndex].startedAt, limit).map(({ id }) => id);
}

test('returns at most limit games before the given one, newest first', async () => {
  expect(await listPreviousIds(buildGameMessages(5), { gameIndex: 3, limit: 2 })).toEqual([
    'game-3',
    'game-2',
  ]);
});

test('skips a game without a shift', async () => {
  const games = buildGameMessages(3);
  games[1].shifts = [];

  expect(await listPreviousIds(games, { gameIndex: 2, limit: 10 })).toEqual(['game-1']);
});

test('returns no game to a free player', async () => {
  expect(await listPreviousIds(buildGameMessages(3), { isPro: false, gameIndex: 2, limit: 10 })).toEqual([]);
});
