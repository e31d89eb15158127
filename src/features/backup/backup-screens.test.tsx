import { fireEvent, screen } from '@testing-library/react-native';
import { buildGameMessage, buildGameMessages } from '../../../test/builders/game-builder';
import { addPlayerHistory } from '../../../test/builders/player-history';
import { pressText } from '../../../test/support/actions';
import {
  buildPickedFile,
  exportBackupText,
  listGameIds,
  readPlayerData,
  readSharedText,
} from '../../../test/support/backups';
import { advanceTime, renderApp } from '../../../test/support/render-app';
import { createTestServices } from '../../../test/support/test-services';
import { deleteGame, receiveGame } from '../../db/game-repository';
import { writeSetting } from '../../db/settings-repository';

const REMINDER_TITLE = 'Time for a backup';

let backupText;

beforeAll(async () => {
  const source = await createTestServices();
  addPlayerHistory(source);
  backupText = await exportBackupText(source);
});

async function importFromSettings(services, file) {
  services.files.fileToPick = file;
  await renderApp(services, '/settings');
  await pressText('Import backup');
}

test('acceptance 9: exporting, reinstalling and importing restores the games, seasons and profile', async () => {
  const oldPhone = await createTestServices();
  addPlayerHistory(oldPhone);
  await renderApp(oldPhone, '/settings');
  await pressText('Export backup');
  screen.unmount();

  const newPhone = await createTestServices({ isOnboarded: false });
  newPhone.files.fileToPick = buildPickedFile(readSharedText(oldPhone));
  await renderApp(newPhone);
  await pressText('Skip');
  await pressText('Restore from a backup');

  expect(screen.getByLabelText('Games added: 3')).toBeOnTheScreen();
  expect(readPlayerData(newPhone)).toEqual(readPlayerData(oldPhone));
});

test('acceptance 10: importing a corrupted file shows an error and changes nothing', async () => {
  const services = await createTestServices({ games: buildGameMessages(2) });
  const dataBefore = readPlayerData(services);

  await importFromSettings(services, buildPickedFile(backupText.replace('"speed":"', '"speed":"#')));

  expect(screen.getByText('This backup is damaged')).toBeOnTheScreen();
  expect(readPlayerData(services)).toEqual(dataBefore);
});

describe('import', () => {
  test.each([
    ['This backup is incomplete', () => buildPickedFile(backupText.slice(0, 3000))],
    [
      'This is a photo, not a backup',
      () => buildPickedFile(Uint8Array.of(0xff, 0xd8), { mimeType: 'image/jpeg' }),
    ],
    [
      'This is a CSV file, not a backup',
      () => buildPickedFile('\uFEFFDate,Title\r\n', { name: 'games.csv' }),
    ],
    ['This file is empty', () => buildPickedFile('')],
    ['Update the app first', () => buildPickedFile(backupText.replace('"version":1', '"version":2'))],
  ])('names the cause: %s', async (title, getFile) => {
    await importFromSettings(await createTestServices(), getFile());

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('shows the restored games on the empty History', async () => {
    const services = await createTestServices();
    services.files.fileToPick = buildPickedFile(backupText);
    await renderApp(services);

    await pressText('Restore from a backup');
    await pressText('Done');

    expect(screen.getByText('Finale 🏒')).toBeOnTheScreen();
  });

  test('shows nothing when the picker is cancelled', async () => {
    await importFromSettings(await createTestServices(), null);

    expect(screen.queryByLabelText('Close')).toBeNull();
  });

  test.each([
    ['Restore', ['paused', 'game-2', 'game-3']],
    ['Leave deleted', ['paused', 'game-2']],
  ])('offers a game that was deleted after the backup: %s', async (label, expectedIds) => {
    const services = await createTestServices({ games: [buildGameMessage({ id: 'game-3' })] });
    deleteGame(services.database, 'game-3', '2027-01-11T00:00:00.000Z');
    await importFromSettings(services, buildPickedFile(backupText));

    await pressText(label);

    expect(listGameIds(services)).toEqual(expectedIds);
  });

  test('names the game on this phone that the backup would delete', async () => {
    const services = await createTestServices({ games: buildGameMessages(1) });

    await importFromSettings(services, buildPickedFile(backupText));

    expect(screen.getByText('Sat 9 Jan 2027')).toBeOnTheScreen();
  });

  test('changes nothing when the offer of a deleted game is dismissed', async () => {
    const services = await createTestServices({ games: buildGameMessages(1) });
    await importFromSettings(services, buildPickedFile(backupText));

    fireEvent.press(screen.getByLabelText('Close'));
    await advanceTime();

    expect(listGameIds(services)).toEqual(['game-1']);
  });

  test('changes nothing when a slow import is cancelled', async () => {
    const services = await createTestServices();
    const file = buildPickedFile(backupText);
    const openSlowly = () => new Promise((resolve) => setTimeout(resolve, 5000)).then(file.open);
    await importFromSettings(services, { ...file, open: openSlowly });
    await advanceTime(1000);

    await pressText('Cancel');
    await advanceTime(5000);

    expect(listGameIds(services)).toEqual([]);
  });
});

describe('export', () => {
  test('shows when the last backup was made', async () => {
    await renderApp(await createTestServices(), '/settings');

    await pressText('Export backup');
    await pressText('I saved it');

    expect(screen.getByText('Last backup today')).toBeOnTheScreen();
  });

  test('records no backup unless the player confirms that the file is saved', async () => {
    await renderApp(await createTestServices(), '/settings');
    await pressText('Export backup');

    fireEvent.press(screen.getByLabelText('Close'));
    await advanceTime();

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  test('shows the year of a backup from another year', async () => {
    const services = await createTestServices();
    writeSetting(services.database, 'lastBackupAt', '2026-12-20T10:00:00.000Z');

    await renderApp(services, '/settings');

    expect(screen.getByText(/Last backup \d+ Dec 2026/)).toBeOnTheScreen();
  });

  test('shares one file for a double tap', async () => {
    const services = await createTestServices({ games: buildGameMessages(1) });
    await renderApp(services, '/settings');

    fireEvent.press(screen.getByText('Export backup'));
    await pressText('Export backup');

    expect(services.files.sharedFiles).toHaveLength(1);
  });

  test('opens the share sheet again on request', async () => {
    const services = await createTestServices();
    await renderApp(services, '/settings');
    await pressText('Export backup');

    await pressText('Share again');

    expect(services.files.sharedFiles).toHaveLength(2);
  });

  test('reports full storage and records no backup', async () => {
    const services = await createTestServices();
    services.files.isStorageFull = true;
    await renderApp(services, '/settings');

    await pressText('Export backup');

    expect(screen.getByText(/Could not export/)).toBeOnTheScreen();
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });
});

describe('reminder', () => {
  test('is absent with 9 games', async () => {
    await renderApp(await createTestServices({ games: buildGameMessages(9) }));

    expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
  });

  test.each([[['Back up', 'I saved it']], [['Not now']]])(
    'appears with 10 games and ends with %j',
    async (labels) => {
      await renderApp(await createTestServices({ games: buildGameMessages(10) }));

      for (const label of labels) await pressText(label);

      expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
    },
  );

  test('returns 10 games after a dismissal', async () => {
    const games = buildGameMessages(20);
    const services = await createTestServices({ games: games.slice(0, 10) });
    writeSetting(services.database, 'backupReminderDismissedAt', services.clock.getCurrentInstant());
    games.slice(10).forEach((game) => receiveGame(services.database, game, '2027-01-11T00:00:00.000Z'));

    await renderApp(services);

    expect(screen.getByText('20 games are only on this phone.')).toBeOnTheScreen();
  });
});
