import fc from 'fast-check';
import { createActor, waitFor } from 'xstate';
import { buildGameMessages } from '../../../test/builders/game-builder';
import { createTestServices } from '../../../test/support/test-services';
import { countGames, listGames } from '../../db/game-queries';
import { inboxMachine } from './inbox-machine';

const GAMES = buildGameMessages(3);

/** Starts a new machine, as an app start does, and waits until it has drained the inbox. */
async function startAndDrain(services) {
  const actor = createActor(inboxMachine, { input: services }).start();
  services.watch.addListener(
    'gameReceived',
    () => actor.getSnapshot().status === 'active' && actor.send({ type: 'DRAIN' }),
  );
  actor.send({ type: 'DRAIN' });
  const { context } = await waitFor(actor, (snapshot) => snapshot.matches('idle'));
  actor.stop();
  return context;
}

test('empties the inbox into the database', async () => {
  const services = await createTestServices();
  GAMES.forEach((game) => services.watch.deliverGame(game));

  await startAndDrain(services);

  expect([countGames(services.database), services.watch.inbox.size]).toEqual([3, 0]);
});

test('receives a game that arrives during a drain', async () => {
  const services = await createTestServices();
  services.watch.deliverGame(GAMES[0]);
  services.watch.beforeRead = jest.fn().mockImplementationOnce(() => services.watch.deliverGame(GAMES[1]));

  await startAndDrain(services);

  expect(countGames(services.database)).toBe(2);
});

test('keeps the message when the database refuses the game', async () => {
  const services = await createTestServices();
  services.watch.deliverGame(GAMES[0]);
  services.database.run('PRAGMA query_only = ON');

  const { hasFailed } = await startAndDrain(services);

  expect([hasFailed, services.watch.inbox.size]).toEqual([true, 1]);
});

test('any order of resends, lost acknowledgements and restarts leaves each game exactly once', async () => {
  // The watch resends after a lost acknowledgement; a crash before the removal leaves the message in the inbox.
  const operation = fc.oneof(fc.constantFrom(...GAMES), fc.constantFrom('restart', 'crash-before-removal'));

  await fc.assert(
    fc.asyncProperty(fc.array(operation, { maxLength: 12 }), async (operations) => {
      const services = await createTestServices();
      const removal = jest.spyOn(services.watch, 'removeInboxMessage');
      for (const step of [...operations, 'restart']) {
        if (step === 'crash-before-removal')
          removal.mockRejectedValueOnce(new Error('The process was killed'));
        if (typeof step === 'string') await startAndDrain(services);
        else services.watch.deliverGame(step);
      }

      const expectedIds = GAMES.filter((game) => operations.includes(game)).map(({ id }) => id);
      expect(
        listGames(services.database, { limit: 10 })
          .map(({ id }) => id)
          .sort(),
      ).toEqual(expectedIds);
    }),
    { seed: 1, numRuns: 50 },
  );
});
