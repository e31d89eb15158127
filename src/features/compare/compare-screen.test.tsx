import { fireEvent, screen } from '@testing-library/react-native';
import { Polygon } from 'react-native-svg';
import { buildGameMessage, buildGameMessages, sit, skate } from '../../../test/builders/game-builder';
import { buildProfile } from '../../../test/builders/profile-builder';
import { advanceTime, renderApp } from '../../../test/support/render-app';
import { createSeasonServices } from '../../../test/support/season-services';
import { createTestServices } from '../../../test/support/test-services';
import { saveProfile } from '../../db/profile-repository';
import { assignGames } from '../../db/season-assignment';
import { LIGHT_COLORS } from '../../ui/tokens';

const FRIDAY = '2027-01-08T19:15:00.000Z';

/** Returns a pro player's services with a Saturday game and a Friday game, and a maxHr of 200. */
async function createPairServices(saturdaySegments, fridaySegments) {
  const games = [
    buildGameMessage({ id: 'saturday', segments: saturdaySegments }),
    buildGameMessage({ id: 'friday', segments: fridaySegments, startedAt: FRIDAY }),
  ];
  const services = await createTestServices({ isPro: true, games });
  saveProfile(services.database, buildProfile({ maxHr: 200 }));
  return services;
}

async function renderCompare(gameCount, url = '/compare') {
  await renderApp(await createTestServices({ isPro: true, games: buildGameMessages(gameCount) }), url);
}

async function pickGame(sideLabel, gameTitle) {
  fireEvent.press(screen.getByLabelText(new RegExp(`^${sideLabel}:`)));
  fireEvent.press(screen.getByRole('radio', { name: gameTitle }));
  await advanceTime();
}

test('acceptance 7: Compare overlays two radar charts, and each effort score matches the formula', async () => {
  // Time 600 / 1200, speed 18 / 25, distance 3000 / 5000, heart rate 86% of maxHr, equal speeds:
  // (50 + 72 + 60 + 80 + 100) / 5 = 72.4.
  const saturday = [skate(300, { bpm: 172 }), sit(60, { bpm: 172 }), skate(300, { bpm: 172 })];
  // Time 300 / 1200, speed 13.5 / 25, distance 1125 / 5000, heart rate 68% of maxHr, speeds 13.5 ± 4.5:
  // (25 + 54 + 22.5 + 40 + 67) / 5 = 41.7.
  const friday = [skate(150, { bpm: 136 }), sit(60, { bpm: 136 }), skate(150, { bpm: 136, speedKmh: 9 })];
  await renderApp(await createPairServices(saturday, friday));

  fireEvent.press(screen.getByText('Compare'));
  const chart = await screen.findByLabelText(/^Effort of both games/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

  const areaColors = chart.findAllByType(Polygon).map(({ props }) => props.fill);
  expect(areaColors).toEqual(expect.arrayContaining([LIGHT_COLORS.primary, LIGHT_COLORS.effort]));
  expect(screen.getByLabelText('First game: Saturday game, 9 January 2027, effort 72')).toHaveTextContent(
    /72/,
  );
  expect(screen.getByLabelText('Second game: Friday game, 8 January 2027, effort 42')).toHaveTextContent(
    /42/,
  );
});

test('shows the values of both games side by side', async () => {
  await renderApp(await createPairServices([skate(60)], [skate(60, { speedKmh: 9 })]), '/compare');

  expect(screen.getByLabelText('Speed: Saturday game 18.0 km/h, Friday game 9.0 km/h')).toHaveTextContent(
    '18.0Speed, km/h9.0',
  );
});

test('opens the games in the first and second params', async () => {
  await renderCompare(4, '/compare?first=game-1&second=game-3');

  expect(screen.getByLabelText(/^First game: Wednesday game/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Second game: Friday game/)).toBeOnTheScreen();
});

test('replaces only the picked side', async () => {
  await renderCompare(4);

  await pickGame('First game', 'Thursday game');

  expect(screen.getByLabelText(/^First game: Thursday game/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Second game: Friday game/)).toBeOnTheScreen();
});

test('swaps the games when the other side is picked', async () => {
  await renderCompare(4);

  await pickGame('Second game', 'Saturday game');

  expect(screen.getByLabelText(/^First game: Friday game/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Second game: Saturday game/)).toBeOnTheScreen();
});

test('filters the picker by season', async () => {
  const services = await createSeasonServices({ games: buildGameMessages(4) });
  assignGames(services.database, ['game-1'], null, services.clock.getCurrentInstant());
  await renderApp(services, '/compare');

  fireEvent.press(screen.getByLabelText(/^First game:/));
  fireEvent.press(screen.getByLabelText('Show Winter League'));
  await advanceTime();

  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

test.each([
  [
    'heart rate',
    [skate(60, { bpm: null }), skate(60, { bpm: null })],
    /^Friday game: No heart rate was recorded/,
  ],
  ['second shift', [skate(60)], /^Friday game: Pace needs at least 2 shifts/],
  ['shift', [sit(60)], /^Friday game: No shift was recorded/],
])('gives the reason for the missing axis of a game with no %s', async (_name, segments, reason) => {
  await renderApp(await createPairServices(undefined, segments), '/compare');

  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('says once that the heart-rate axis of both games needs the profile', async () => {
  await renderCompare(2);

  expect(screen.getByText(/once your profile has your age/)).toHaveTextContent(/^Both games:/);
});

test('explains that one game is too few', async () => {
  await renderCompare(1);

  expect(screen.getByText('It takes two games')).toBeOnTheScreen();
});

test('shows a free player the paywall and no comparison', async () => {
  await renderApp(await createTestServices({ games: buildGameMessages(4) }), '/compare?first=game-1');

  expect(await screen.findByText('Unlock for $4.99')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/effort/i, { includeHiddenElements: true })).toBeNull();
});
