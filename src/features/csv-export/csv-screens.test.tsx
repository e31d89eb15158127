import { fireEvent, screen } from '@testing-library/react-native';
import { parse } from 'papaparse';
import { buildGameMessages } from '../../../test/builders/game-builder';
import { buildSeason } from '../../../test/builders/season-builder';
import { readSharedText } from '../../../test/support/backups';
import { advanceTime, renderApp } from '../../../test/support/render-app';
import { createTestServices } from '../../../test/support/test-services';
import { updateGame } from '../../db/game-repository';
import { saveSeason } from '../../db/season-repository';

/** Returns three games, of which `seasonGameIds` are in the season Winter League. */
async function createServices({ isPro = true, seasonGameIds = ['game-2', 'game-3'] } = {}) {
  const services = await createTestServices({ isPro, games: buildGameMessages(3) });
  const { database, clock } = services;
  saveSeason(database, buildSeason());
  seasonGameIds.forEach((id) => updateGame(database, id, { seasonId: 'winter' }, clock.getCurrentInstant()));
  return services;
}

async function exportFromSettings(services, choice) {
  await renderApp(services, '/settings');
  fireEvent.press(screen.getByText('Export CSV'));
  fireEvent.press(screen.getByText(choice));
  await advanceTime();
}

function readSharedRows(services) {
  return parse(readSharedText(services), { header: true, skipEmptyLines: true }).data;
}

test('acceptance 12: exporting a season gives one row per game with the summary columns', async () => {
  const services = await createServices();

  await exportFromSettings(services, 'Winter League');

  const summary = {
    Season: 'Winter League',
    Shifts: '2',
    'Time on ice (s)': '120',
    'Distance (m)': '600',
    'Average speed (km/h)': '18',
    'Average shift (s)': '60',
    'Recovery score': '75',
    'Pace score': '100',
  };
  expect(readSharedRows(services)).toMatchObject([
    { Date: '2027-01-08', ...summary },
    { Date: '2027-01-09', ...summary },
  ]);
});

test('exports all games, with or without a season', async () => {
  const services = await createServices();

  await exportFromSettings(services, 'All games');

  expect(readSharedRows(services)).toHaveLength(3);
});

test('shares no file for a season without games', async () => {
  const services = await createServices({ seasonGameIds: [] });

  await exportFromSettings(services, 'Winter League');

  expect(screen.getByText('There are no games to export yet.')).toBeOnTheScreen();
  expect(services.files.sharedFiles).toEqual([]);
});

test('opens the paywall for a free player', async () => {
  const services = await createServices({ isPro: false });
  await renderApp(services, '/settings');

  fireEvent.press(screen.getByText('Export CSV'));

  expect(await screen.findByText('Unlock for $4.99')).toBeOnTheScreen();
  expect(services.files.sharedFiles).toEqual([]);
});
