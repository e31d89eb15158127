import { act, screen } from '@testing-library/react-native';
import { buildGameMessage, buildGameMessages } from '../../../test/builders/game-builder';
import { buildSeason } from '../../../test/builders/season-builder';
import { pressText, typeText } from '../../../test/support/actions';
import { chooseMenuItem, pressButton } from '../../../test/support/game-screen';
import { advanceTime, renderApp } from '../../../test/support/render-app';
import { createSeasonServices } from '../../../test/support/season-services';
import { createTestServices } from '../../../test/support/test-services';
import { countGames, findGame } from '../../db/game-queries';
import { listSeasons, saveSeason } from '../../db/season-repository';

async function deleteSeason() {
  const services = await createSeasonServices({ games: buildGameMessages(2) });
  await renderApp(services, '/seasons');
  await pressButton('Winter League');
  await pressButton('Delete season');
  await pressButton('Delete');
  return services;
}

async function assignSeason(gameTitle, seasonName) {
  await pressText(gameTitle);
  await chooseMenuItem('Assign season');
  await pressText(seasonName);
  await pressButton('Back');
}

test('acceptance 6: filtering by a new season "Playoffs" lists only its 2 assigned games', async () => {
  await renderApp(await createTestServices({ isPro: true, games: buildGameMessages(4) }));

  await pressText('Seasons');
  await pressButton('New season');
  await typeText('Name', 'Playoffs');
  await pressButton('Save');
  await pressText('History');
  await assignSeason('Saturday game', 'Playoffs');
  await assignSeason('Thursday game', 'Playoffs');
  await pressButton('Season filter: All games');
  await pressText('Playoffs');

  const gameCards = screen.getAllByRole('button', { name: /on ice/ });
  expect(gameCards).toHaveLength(2);
  expect(gameCards[0]).toHaveTextContent(/^Saturday game/);
  expect(gameCards[1]).toHaveTextContent(/^Thursday game/);
});

test('lists a season with its dates and totals', async () => {
  await renderApp(await createSeasonServices({ games: buildGameMessages(3) }), '/seasons');

  expect(screen.getByText('Regular season · from 1 Oct 2020')).toBeOnTheScreen();
  // Each game has 2 shifts of 60 s at 5 m/s.
  for (const label of ['Games: 3', 'On ice: 6 min', 'Shifts: 6', 'Skated: 1.8 km']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('marks only the latest-starting season that covers today as current', async () => {
  const services = await createSeasonServices();
  saveSeason(services.database, buildSeason({ id: 'cup', name: 'Cup', startDate: '2027-01-01' }));
  saveSeason(services.database, buildSeason({ id: 'spring', name: 'Spring', startDate: '2027-04-01' }));
  await renderApp(services, '/seasons');

  expect(screen.getByRole('button', { name: 'Current' })).toHaveTextContent(/^Cup/);
});

test('adds a newly received game to the latest-starting season that covers its date', async () => {
  const services = await createSeasonServices();
  saveSeason(services.database, buildSeason({ id: 'cup', name: 'Cup', startDate: '2027-01-01' }));
  saveSeason(services.database, buildSeason({ id: 'ended', startDate: '2027-01-05', endDate: '2027-01-08' }));
  await renderApp(services, '/seasons');

  act(() => services.watch.deliverGame(buildGameMessage()));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Game: 1' })).toHaveTextContent(/^Cup/);
});

test('keeps the games of a deleted season', async () => {
  const { database } = await deleteSeason();

  expect(screen.getByText('No seasons yet')).toBeOnTheScreen();
  expect(countGames(database)).toBe(2);
  expect(findGame(database, 'game-1').seasonName).toBeNull();
});

test('restores a deleted season with its games on Undo', async () => {
  await deleteSeason();

  await pressButton('Undo');

  expect(screen.getByLabelText('Games: 2')).toBeOnTheScreen();
});

test('keeps the season when its deletion is cancelled', async () => {
  const services = await createSeasonServices();
  await renderApp(services, '/season/winter');

  await pressButton('Delete season');
  await pressButton('Cancel');

  expect(listSeasons(services.database)).toHaveLength(1);
});

test('shows "Season not found" for an unknown id', async () => {
  await renderApp(await createTestServices({ isPro: true }), '/season/unknown');

  expect(screen.getByText('Season not found')).toBeOnTheScreen();
});

describe('a free player', () => {
  const createFreeServices = () => createSeasonServices({ isPro: false, games: buildGameMessages(4) });

  test('sees no season on the Seasons tab', async () => {
    await renderApp(await createFreeServices(), '/seasons');

    expect(screen.getByText('Seasons are part of Pro')).toBeOnTheScreen();
    expect(screen.queryByText(/Winter League|New season/)).toBeNull();
  });

  test('sees the seasons after unlocking from the tab', async () => {
    await renderApp(await createFreeServices(), '/seasons');

    await pressButton('Unlock Pro');
    await pressButton('Unlock for $4.99');
    await pressButton('Done');

    expect(screen.getByText('Winter League')).toBeOnTheScreen();
  });

  test.each(['/season/new', '/season/winter', '/season/winter/edit', '/season/winter/games'])(
    'gets the paywall and no season data at %s',
    async (url) => {
      await renderApp(await createFreeServices(), url);

      expect(await screen.findByText('Unlock for $4.99')).toBeOnTheScreen();
      expect(screen.queryByText(/Winter League|^Save$/, { includeHiddenElements: true })).toBeNull();
    },
  );
});
