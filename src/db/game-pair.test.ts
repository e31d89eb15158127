import { buildGameMessages } from '../../test/builders/game-builder';
import { createTestServices } from '../../test/support/test-services';
import { findGamePair } from './game-pair';

test.each([
  ['no id', undefined, undefined, ['game-4', 'game-3']],
  ['both ids', 'game-1', 'game-3', ['game-1', 'game-3']],
  ['only firstId', 'game-3', undefined, ['game-3', 'game-2']],
  ['the oldest game as firstId', 'game-1', undefined, ['game-1', 'game-4']],
  ['the newest game as secondId', undefined, 'game-4', ['game-3', 'game-4']],
  ['equal ids', 'game-2', 'game-2', ['game-2', 'game-1']],
  ['unknown ids', 'deleted', 'unknown', ['game-4', 'game-3']],
])('returns two different games for %s', async (_name, firstId, secondId, expectedIds) => {
  const { database } = await createTestServices({ games: buildGameMessages(4) });

  expect(findGamePair(database, firstId, secondId).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([0, 1])('returns null when the game count is %i', async (gameCount) => {
  const { database } = await createTestServices({ games: buildGameMessages(gameCount) });

  expect(findGamePair(database)).toBeNull();
});
