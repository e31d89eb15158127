import { getDocumentAsync } from 'expo-document-picker';
import { nanoid } from 'nanoid';
import endedStatus from '../../contract/status/ended.json';
import liveStatus from '../../contract/status/live.json';
import pausedStatus from '../../contract/status/paused.json';
import { countGames } from '../../src/db/game-queries';
import { addMilliseconds } from '../../src/domain/instant';
import type { GameMessage } from '../../src/domain/watch-messages';
import type { FakeServices } from '../../test/fakes/fake-services';
import { getSeasonGameName, loadEngineGame } from '../engine-games';
import type { Commands } from './command';

const LIVE_PHASE_MS = 1500;

function createFinishedGame({ database, clock }: FakeServices): GameMessage {
  const game = loadEngineGame(getSeasonGameName(countGames(database)));
  return {
    ...game,
    id: nanoid(),
    // A fixed lead keeps games that are played seconds apart in the order of play.
    startedAt: addMilliseconds(clock.getCurrentInstant(), -90 * 60_000),
    utcOffsetMin: -new Date().getTimezoneOffset(),
  };
}

async function playGame(services: FakeServices): Promise<void> {
  const { watch } = services;
  const game = createFinishedGame(services);
  watch.deliverStatus({ ...liveStatus, game: { ...liveStatus.game, id: game.id } });
  await new Promise((resolve) => setTimeout(resolve, LIVE_PHASE_MS));
  watch.deliverGame(game);
  watch.deliverStatus({ ...endedStatus, game: { ...endedStatus.game, id: game.id }, pendingGameCount: 0 });
}

async function deliverMessageFile({ watch }: FakeServices): Promise<void> {
  const file = (await getDocumentAsync()).assets?.[0];
  if (file) watch.deliverMessage(nanoid(), await (await fetch(file.uri)).text());
}

export const WATCH_COMMANDS: Commands = {
  'Play a game on the watch': playGame,
  'Start a game': ({ watch }) => watch.deliverStatus(liveStatus),
  'Pause the game': ({ watch }) => watch.deliverStatus(pausedStatus),
  'Send a game slowly': (services) => {
    services.watch.beforeRead = () => new Promise((resolve) => setTimeout(resolve, 15_000));
    services.watch.deliverGame(createFinishedGame(services));
  },
  'Send a message file': deliverMessageFile,
  'Send a damaged game': ({ watch }) => watch.deliverMessage(nanoid(), '{"version":1,"id":'),
  'Send a game of a newer version': ({ watch }) => watch.deliverMessage(nanoid(), '{"version":2}'),
  'Watch connected': ({ watch }) => watch.setPairingState('connected'),
  'Watch out of range': ({ watch }) => watch.setPairingState('out-of-range'),
  'Watch app missing': ({ watch }) => watch.setPairingState('app-missing'),
  'No watch': ({ watch }) => watch.setPairingState('no-watch'),
};
