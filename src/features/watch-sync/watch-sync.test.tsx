import { act, fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { buildGameMessage, buildGameMessages } from '../../../test/builders/game-builder';
import { buildProfile } from '../../../test/builders/profile-builder';
import { buildStatusMessage } from '../../../test/builders/status-builder';
import { pressText } from '../../../test/support/actions';
import { buildPickedFile, exportBackupText } from '../../../test/support/backups';
import { advanceTime, renderApp } from '../../../test/support/render-app';
import { createTestServices } from '../../../test/support/test-services';
import { countGames } from '../../db/game-queries';
import { savePreference, saveProfile } from '../../db/profile-repository';
import { readSetting } from '../../db/settings-repository';
import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { STATUS_TIMEOUT_MS } from './live-game-machine';

const queryGameCards = () => screen.queryAllByRole('button', { name: /on ice/ });
const getLastPhoneState = (watch) => JSON.parse(watch.sentPhoneStates.at(-1));

async function runAndSettle(action) {
  act(action);
  await advanceTime();
}

let services;
beforeEach(async () => {
  services = await createTestServices();
});

describe('games', () => {
  // The watch's half, from End out of range to the Force Sync request, is in the engine's tests.
  test('acceptance 11: a game that Force Sync sends once back in range appears in History', async () => {
    services.watch.setPairingState('out-of-range');
    await renderApp(services);

    await runAndSettle(() => {
      services.watch.setPairingState('connected');
      services.watch.deliverMessage('season-01', readFileSync('contract/games/season-01.json', 'utf8'));
    });

    expect(queryGameCards()).toHaveLength(1);
  });

  test('announces a new game', async () => {
    await renderApp(services);

    await runAndSettle(() => services.watch.deliverGame(buildGameMessage()));

    expect(screen.getByText('1 new game from your watch')).toBeOnTheScreen();
  });

  test('replaces the announcement when a second game arrives', async () => {
    await renderApp(services);

    for (const game of buildGameMessages(2)) await runAndSettle(() => services.watch.deliverGame(game));

    expect(screen.getAllByText(/new game/)).toHaveLength(1);
  });

  test('shows a game that arrived while the app was closed', async () => {
    services.watch.deliverGame(buildGameMessage());

    await renderApp(services);

    expect(queryGameCards()).toHaveLength(1);
  });

  test('drains the inbox on foreground when the event was missed', async () => {
    await renderApp(services);
    services.watch.inbox.set('game-1', JSON.stringify(buildGameMessage()));

    await runAndSettle(() => services.lifecycle.enterForeground());

    expect(queryGameCards()).toHaveLength(1);
  });

  test('of eight queued games with the third invalid, stores seven and keeps and shows the third', async () => {
    const games = buildGameMessages(8);
    games[2].durationSec = -1;
    games.forEach((game) => services.watch.deliverGame(game));

    await renderApp(services);

    expect(countGames(services.database)).toBe(7);
    expect([...services.watch.inbox.keys()]).toEqual(['game-3']);
    expect(screen.getByText('1 game could not be read')).toBeOnTheScreen();
  });

  test('asks for an update when a game has a newer version', async () => {
    services.watch.deliverGame(buildGameMessage({ version: 2 }));

    await renderApp(services);

    expect(screen.getByText(/Update this app/)).toBeOnTheScreen();
  });

  test('lists a hidden problem on the Watch screen only', async () => {
    services.watch.deliverMessage('game-1', 'not JSON');
    await renderApp(services);

    await pressText('Hide');
    expect(screen.queryByText('1 game could not be read')).toBeNull();

    await runAndSettle(() => fireEvent.press(screen.getByLabelText(/^Watch:/)));
    expect(screen.getByText('1 game could not be read')).toBeOnTheScreen();
  });

  test('stores a game on retry after storage was full', async () => {
    services.watch.deliverGame(buildGameMessage());
    services.database.run('PRAGMA query_only = ON');
    await renderApp(services);
    services.database.run('PRAGMA query_only = OFF');

    await pressText('Try again');

    expect(queryGameCards()).toHaveLength(1);
  });
});

describe('status', () => {
  test('shows the game in progress with its totals', async () => {
    await renderApp(services);

    await runAndSettle(() => services.watch.deliverStatus(buildStatusMessage()));

    expect(screen.getByText('Game in progress')).toBeOnTheScreen();
    expect(screen.getByText('7 shifts · 6:51 on ice')).toBeOnTheScreen();
  });

  test('removes the banner when the watch goes silent', async () => {
    services.watch.deliverStatus(buildStatusMessage());
    await renderApp(services);

    await advanceTime(STATUS_TIMEOUT_MS);

    expect(screen.queryByText('Game in progress')).toBeNull();
  });

  test('removes the banner when its game arrives', async () => {
    services.watch.deliverStatus(buildStatusMessage());
    await renderApp(services);

    await runAndSettle(() => services.watch.deliverGame(buildGameMessage()));

    expect(screen.queryByText('Game in progress')).toBeNull();
  });

  test('shows a status that cannot be read as a problem', async () => {
    services.watch.deliverStatus({ version: 2 });

    await renderApp(services);

    expect(screen.getByText('Your watch’s status could not be read')).toBeOnTheScreen();
  });

  test('attempts no write for a status that changes no preference', async () => {
    await renderApp(services);
    services.database.run('PRAGMA query_only = ON');

    await runAndSettle(() => services.watch.deliverStatus(buildStatusMessage()));

    expect(screen.queryByText(/Could not save/)).toBeNull();
  });

  test('keeps the later change of each preference', async () => {
    savePreference(services.database, 'units', 'imperial', '2027-01-05T00:00:00.000Z');
    const targetShiftSec = { value: 60, updatedAt: '2027-01-04T00:00:00.000Z' };
    services.watch.deliverStatus(
      buildStatusMessage({ preferences: { ...DEFAULT_PREFERENCES, targetShiftSec } }),
    );

    await renderApp(services);

    expect(readSetting(services.database, 'preferences')).toMatchObject({
      units: { value: 'imperial' },
      targetShiftSec,
    });
  });
});

describe('phone state', () => {
  test('sends the 3 newest games at start', async () => {
    services = await createTestServices({ games: buildGameMessages(5) });

    await renderApp(services);

    expect(getLastPhoneState(services.watch).recentGames.map(({ id }) => id)).toEqual([
      'game-5',
      'game-4',
      'game-3',
    ]);
  });

  test('sends the 3 newest games of a restored backup', async () => {
    // An export yields through a timer, and renderApp of an earlier test left fake timers on.
    jest.useRealTimers();
    const oldPhone = await createTestServices({ games: buildGameMessages(4) });
    services.files.fileToPick = buildPickedFile(await exportBackupText(oldPhone));
    await renderApp(services);

    await pressText('Restore from a backup');

    const gameIds = getLastPhoneState(services.watch).recentGames.map(({ id }) => id);
    expect(gameIds).toEqual(['game-4', 'game-3', 'game-2']);
  });

  test('sends a changed target', async () => {
    await renderApp(services, '/watch');

    await pressText('60 s');

    expect(getLastPhoneState(services.watch).preferences.targetShiftSec.value).toBe(60);
  });

  test('sends the height when the watch comes into range', async () => {
    saveProfile(services.database, buildProfile({ heightCm: 190 }));
    services.watch.setPairingState('out-of-range');
    await renderApp(services);

    await runAndSettle(() => services.watch.setPairingState('connected'));

    expect(getLastPhoneState(services.watch).heightCm).toBe(190);
  });
});

test('says that no watch is paired on a phone without Play services', async () => {
  jest.spyOn(services.watch, 'getPairing').mockRejectedValue(new Error('API_UNAVAILABLE'));

  await renderApp(services);

  expect(screen.getByText('No watch paired')).toBeOnTheScreen();
});
