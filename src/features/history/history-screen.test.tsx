import { fireEvent, screen } from '@testing-library/react-native';
import { buildGameMessage, buildGameMessages } from '../../../test/builders/game-builder';
import { buildSeason } from '../../../test/builders/season-builder';
import { pressText } from '../../../test/support/actions';
import { advanceTime, renderApp } from '../../../test/support/render-app';
import { createTestServices } from '../../../test/support/test-services';
import { saveSeason } from '../../db/season-repository';

const getGameCards = () => screen.getAllByRole('button', { name: /on ice/ });

test('acceptance 1: a fresh install shows the empty History', async () => {
  await renderApp(await createTestServices());

  expect(screen.getByText('No games yet — start one from your watch.')).toBeOnTheScreen();
});

test('acceptance 4: a free player with 4 games sees 3 cards and the unlock notice', async () => {
  await renderApp(await createTestServices({ games: buildGameMessages(4) }));

  expect(getGameCards()).toHaveLength(3);
  expect(screen.getByText('Unlock to keep all games')).toBeOnTheScreen();
});

test('acceptance 5: buying the unlock shows all 4 games and the season filter', async () => {
  await renderApp(await createTestServices({ games: buildGameMessages(4) }));

  fireEvent.press(screen.getByText('Unlock to keep all games'));
  fireEvent.press(await screen.findByText('Unlock for $4.99'));
  fireEvent.press(await screen.findByText('Done'));
  await advanceTime();

  expect(getGameCards()).toHaveLength(4);
  expect(screen.getByLabelText('Season filter: All games')).toBeOnTheScreen();
});

test('shows no unlock notice with exactly 3 games', async () => {
  await renderApp(await createTestServices({ games: buildGameMessages(3) }));

  expect(screen.queryByText('Unlock to keep all games')).toBeNull();
});

test('shows a free player neither the season filter nor an effort score', async () => {
  await renderApp(await createTestServices({ games: buildGameMessages(2) }));

  expect(screen.queryByLabelText(/Season filter|effort/)).toBeNull();
});

test('opens the paywall when a free player presses Compare', async () => {
  await renderApp(await createTestServices({ games: buildGameMessages(2) }));

  fireEvent.press(screen.getByText('Compare'));

  expect(await screen.findByText('Unlock for $4.99')).toBeOnTheScreen();
});

test('describes a card in words', async () => {
  await renderApp(await createTestServices({ games: [buildGameMessage()] }));

  expect(
    screen.getByLabelText('Saturday game, Saturday 9 January, 2 minutes 0 seconds on ice, 2 shifts, 0.6 km'),
  ).toBeOnTheScreen();
});

test('shows a heading for each month', async () => {
  await renderApp(await createTestServices({ isPro: true, games: buildGameMessages(10) }));

  expect(screen.getAllByText(/^\w+ 202\d$/).map((heading) => heading.props.children)).toEqual([
    'January 2027',
    'December 2026',
  ]);
});

test('explains a season filter that matches no game', async () => {
  const services = await createTestServices({ isPro: true, games: buildGameMessages(2) });
  saveSeason(services.database, buildSeason());
  await renderApp(services);

  fireEvent.press(screen.getByLabelText('Season filter: All games'));
  fireEvent.press(screen.getByRole('radio', { name: 'Winter League' }));

  expect(await screen.findByText('No games in this season')).toBeOnTheScreen();
});

test('adds a game to an empty filtered season', async () => {
  const services = await createTestServices({ isPro: true, games: [buildGameMessage()] });
  saveSeason(services.database, buildSeason());
  await renderApp(services);
  await pressText('All games');
  await pressText('Winter League');

  await pressText('Choose games');
  await pressText('Saturday game');
  await pressText('Save');

  expect(getGameCards()).toHaveLength(1);
});
