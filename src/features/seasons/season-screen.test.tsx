import { fireEvent, screen } from '@testing-library/react-native';
import { buildGameMessage, buildGameMessages, sit, skate } from '../../../test/builders/game-builder';
import { buildSeason } from '../../../test/builders/season-builder';
import { pressText } from '../../../test/support/actions';
import { advanceTime, renderApp } from '../../../test/support/render-app';
import { createSeasonServices } from '../../../test/support/season-services';
import { createTestServices } from '../../../test/support/test-services';
import { findGame } from '../../db/game-queries';
import { assignGames } from '../../db/season-assignment';
import { saveSeason } from '../../db/season-repository';
import { readSetting, writeSetting } from '../../db/settings-repository';

/** Returns one game for each of `segments`, oldest first. */
function buildGames(segments) {
  return buildGameMessages(segments.length).map(({ id, startedAt }, index) =>
    buildGameMessage({ id, startedAt, segments: [segments[index]] }),
  );
}

async function renderSeason(segments) {
  const services = await createSeasonServices({ games: buildGames(segments) });
  await renderApp(services, '/season/winter');
  return services;
}

describe('trends', () => {
  test('shows the latest value and the trend of six metrics', async () => {
    const earlier = skate(600, { speedKmh: 18, bpm: 160 });
    const recent = skate(720, { speedKmh: 14.4, bpm: 164 });
    await renderSeason([earlier, earlier, earlier, recent, recent, recent]);

    // Distance: 3,000 m, then 2,880 m. Effort: (50 + 72 + 60) / 3 = 61, then (60 + 57.6 + 57.6) / 3 = 58.
    expect(screen.getAllByLabelText(/: latest/).map(({ props }) => props['aria-label'])).toEqual([
      'Time on ice: latest 12 minutes 0 seconds. Improving +20%',
      'Speed: latest 14.4 km/h. Declining −20%',
      'Distance: latest 2.9 km. Steady −4%',
      'Heart rate: latest 164 bpm. Steady +3%',
      'Effort: latest 58. Steady −5%',
      'Shifts: latest 1. Steady',
    ]);
  });

  test('shows no arrow with 3 games', async () => {
    await renderSeason([skate(60), skate(90), skate(120)]);

    expect(screen.getAllByText('Trend in 1 more game')).toHaveLength(6);
  });

  test('skips a game without a shift', async () => {
    await renderSeason([skate(60), skate(60), skate(60), skate(60), sit(60)]);

    expect(screen.getByLabelText('Time on ice: latest 1 minute 0 seconds. Steady')).toBeOnTheScreen();
  });

  test('finds heart rates that are older than the 40 games of the other sparklines', async () => {
    const withHeartRate = [150, 165, 165, 165].map((bpm) => skate(20, { bpm }));
    await renderSeason([...withHeartRate, ...Array(40).fill(skate(20, { bpm: null }))]);

    expect(screen.getByLabelText('Heart rate: latest 165 bpm. Improving +10%')).toBeOnTheScreen();
  });

  test('gives the reason for a metric without data', async () => {
    await renderSeason([skate(60, { bpm: null })]);

    expect(screen.getByLabelText(/^Heart rate: latest no data. Not recorded/)).toHaveTextContent(/—/);
  });

  test('limits a sparkline to 40 points and totals every game', async () => {
    await renderSeason(Array(100).fill(skate(60)));

    expect(screen.getByLabelText(/^Shifts over 40 games/)).toBeOnTheScreen();
    expect(screen.getByLabelText('On ice: 1 hour 40 minutes')).toBeOnTheScreen();
  });

  test('uses imperial units', async () => {
    const services = await createSeasonServices({ games: buildGames([skate(600)]) });
    const preferences = readSetting(services.database, 'preferences');
    writeSetting(services.database, 'preferences', {
      ...preferences,
      units: { ...preferences.units, value: 'imperial' },
    });
    await renderApp(services, '/season/winter');

    expect(screen.getByLabelText(/^Speed: latest 11.2 mph/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Skated: 1.9 mi')).toBeOnTheScreen();
  });
});

describe('games', () => {
  async function renderEmptySeason(services) {
    saveSeason(services.database, buildSeason({ id: 'cup', name: 'Cup', startDate: '2027-01-08' }));
    await renderApp(services, '/season/cup');
  }

  test('adds the unassigned games within the dates', async () => {
    await renderEmptySeason(await createTestServices({ isPro: true, games: buildGameMessages(5) }));

    await pressText('Add 2 games');

    expect(screen.getByLabelText('Games: 2')).toBeOnTheScreen();
  });

  test('moves a checked game from its other season', async () => {
    const services = await createSeasonServices({ games: buildGameMessages(2) });
    await renderEmptySeason(services);

    await pressText('Choose games');
    await pressText('Friday game');
    await pressText('Save');

    expect(findGame(services.database, 'game-1').seasonName).toBe('Cup');
  });

  test('leaves a game in its other season when it is checked and then unchecked', async () => {
    const services = await createSeasonServices({ games: buildGameMessages(2) });
    await renderEmptySeason(services);

    await pressText('Choose games');
    await pressText('Friday game');
    await pressText('Friday game');
    await pressText('Save');

    expect(findGame(services.database, 'game-1').seasonName).toBe('Winter League');
  });

  test('removes an unchecked game', async () => {
    const { database } = await renderSeason([skate(60), skate(60)]);

    await pressText('Add or remove games');
    await pressText('Friday game');
    await pressText('Save');

    expect(findGame(database, 'game-1').seasonId).toBeNull();
  });

  test('lists only the games of the season', async () => {
    await renderEmptySeason(await createTestServices({ isPro: true, games: buildGameMessages(5) }));
    await pressText('Add 2 games');

    await pressText('See 2 games');

    expect(screen.getAllByRole('button', { name: /on ice/ })).toHaveLength(2);
  });
});

test('exports only the games of the season as CSV', async () => {
  const services = await createTestServices({ isPro: true, games: buildGameMessages(3) });
  saveSeason(services.database, buildSeason());
  assignGames(services.database, ['game-2'], 'winter', services.clock.getCurrentInstant());
  await renderApp(services, '/season/winter');

  fireEvent.press(screen.getByLabelText('Export CSV'));
  await advanceTime(1000);

  const [, ...rows] = Buffer.from(services.files.sharedFiles[0].bytes).toString().trim().split('\r\n');
  expect(rows).toEqual([expect.stringContaining('2027-01-08')]);
});
