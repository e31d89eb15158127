import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildGameMessage, buildGameMessages, pause, sit, skate } from '../../../test/builders/game-builder';
import { openGame, pressButton, tapTimeline } from '../../../test/support/game-screen';
import { renderApp } from '../../../test/support/render-app';
import { createTestServices } from '../../../test/support/test-services';
import { savePreference } from '../../db/profile-repository';
import { GameDetailScreen } from './game-detail-screen';

const repeatShifts = (shiftCount) =>
  Array(shiftCount)
    .fill([skate(60), sit(165)])
    .flat();
const getShiftRows = () => screen.getAllByRole('button', { name: /^Shift \d+,/ });

describe('summary', () => {
  test.each([
    'Time on ice: 2 minutes 0 seconds',
    'Shifts: 2',
    'Avg shift: 1 minute 0 seconds',
    'Distance: 0.6 km',
    'Avg speed: 18.0 km/h',
    'Heart rate: 155 bpm average, 170 bpm maximum',
    'Recovery score: 75 out of 100. −30 bpm in 60 s',
    'Pace score: 100 out of 100. Very even',
  ])('shows "%s"', async (label) => {
    await openGame();

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test.each([
    [19.8, 16.2, '90 out of 100. Very even'],
    [19.98, 16.02, '89 out of 100. Fairly even'],
    [22.5, 13.5, '75 out of 100. Fairly even'],
    [22.68, 13.32, '74 out of 100. Uneven'],
  ])('shifts at %d and %d km/h have a pace of %s', async (firstKmh, secondKmh, expected) => {
    await openGame({
      segments: [skate(60, { speedKmh: firstKmh }), sit(90), skate(60, { speedKmh: secondKmh })],
    });

    expect(screen.getByLabelText(`Pace score: ${expected}`)).toBeOnTheScreen();
  });

  test('says what time on ice, speed and distance are', async () => {
    await openGame();

    expect(
      screen.getByText(/clock time, whistles included. Speed and distance are estimates/),
    ).toBeOnTheScreen();
  });

  test('shows no metric unit to an imperial player', async () => {
    const services = await createTestServices({ isPro: true, games: buildGameMessages(2) });
    savePreference(services.database, 'units', 'imperial', services.clock.getCurrentInstant());
    await renderApp(services, '/game/game-2');

    expect(screen.getByLabelText('Avg speed: 11.2 mph')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/\bk?m\b/)).toBeNull();
  });

  test.each([
    ['Recovery score: none. Needs heart rate', [skate(60, { bpm: null })]],
    ['Recovery score: none. Needs 60 s of rest with heart rate', [skate(60), sit(30)]],
    ['Recovery score: none. Needs a shift', [sit(300)]],
    ['Pace score: none. Needs 2 shifts', [skate(60), sit(90)]],
  ])('explains a missing score: "%s"', async (label, segments) => {
    await openGame({ segments });

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test.each([
    ['no shift', [sit(300)]],
    ['no samples', []],
  ])('offers to add a shift to a game with %s', async (_, segments) => {
    await openGame({ isPro: true, segments });

    expect(screen.getByRole('button', { name: 'Add a missed shift' })).toBeOnTheScreen();
  });
});

describe('timeline', () => {
  test('selects the shift nearest to a tap', async () => {
    await openGame({ segments: repeatShifts(4) });

    await tapTimeline('timeline', { plotWidth: 300, x: 140 });

    expect(screen.getByText('Shift 3 of 4')).toBeOnTheScreen();
  });

  test('shows the values of the next shift', async () => {
    await openGame({ segments: [skate(60), sit(90), skate(40, { speedKmh: 9 })] });

    await pressButton('Next shift');

    expect(screen.getByText('5 s under target')).toBeOnTheScreen();
    expect(screen.getByLabelText('Skated: 100 m')).toBeOnTheScreen();
  });

  test('goes back to the previous shift, and no further than the first', async () => {
    await openGame();

    await pressButton('Next shift');
    await pressButton('Previous shift');

    expect(screen.getByRole('button', { name: 'Previous shift' })).toBeDisabled();
  });

  test.each([
    ['Break', [skate(60), sit(600), skate(60)]],
    ['Paused or no data', [skate(60), pause(120), skate(60)]],
    ['Motion', [skate(60, { bpm: null })]],
  ])('has "%s" in its legend', async (label, segments) => {
    await openGame({ segments });

    expect(screen.getByText(label, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('shift list', () => {
  test('describes a shift against the target', async () => {
    await openGame();

    expect(
      screen.getByLabelText('Shift 2, 1 minute 0 seconds, 15 s over target, 18.0 km/h, peak 170 bpm'),
    ).toBeOnTheScreen();
  });

  test('shows a break between two shifts', async () => {
    await openGame({ segments: [skate(60), sit(720), skate(60)] });

    expect(screen.getByText('Break · 12 min')).toBeOnTheScreen();
  });

  test('lists every shift on request', async () => {
    await openGame({ segments: repeatShifts(16) });

    await pressButton('Show all 16 shifts');

    expect(getShiftRows()).toHaveLength(16);
  });
});

test('a 4-hour game opens with no more views than a 1-hour game, charts included', async () => {
  async function countViews(shiftCount) {
    await openGame({ isPro: true, segments: repeatShifts(shiftCount) });
    for (const chart of screen.getAllByRole('img').filter(({ props }) => props.onLayout)) {
      fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 340 } } });
    }
    // History, with its own strip of shifts, is mounted below the game.
    const gameScreen = screen.UNSAFE_getByType(GameDetailScreen);
    const viewCount = gameScreen.findAll(({ type }) => typeof type === 'string').length;
    screen.unmount();
    return viewCount;
  }

  expect(await countViews(64)).toBeLessThanOrEqual(await countViews(16));
});

describe('access', () => {
  test('opens from its History card', async () => {
    await renderApp(await createTestServices({ games: [buildGameMessage()] }));

    await pressButton(/on ice/);

    expect(screen.getByText('Shift timeline')).toBeOnTheScreen();
  });

  test.each(['', '/edit', '/shifts', '/shift/1', '/shift/new'])(
    'a link to "%s" of a hidden game opens the paywall and shows none of the game',
    async (subpath) => {
      await renderApp(await createTestServices({ games: buildGameMessages(4) }), `/game/game-1${subpath}`);

      expect(await screen.findByText('Unlock for $4.99')).toBeOnTheScreen();
      expect(screen.queryByText(/Wednesday game|^Save$/, { includeHiddenElements: true })).toBeNull();
    },
  );

  test('locks an open game after it is closed when a new game has hidden it', async () => {
    const games = buildGameMessages(4);
    const services = await createTestServices({ games: games.slice(0, 3) });
    await renderApp(services, '/game/game-1');
    act(() => services.watch.deliverGame(games[3]));
    await pressButton('Back');

    act(() => router.navigate('/game/game-1'));

    expect(await screen.findByText('Unlock for $4.99')).toBeOnTheScreen();
  });

  test('shows a hidden game once the unlock is bought', async () => {
    await renderApp(await createTestServices({ games: buildGameMessages(4) }), '/game/game-1');

    fireEvent.press(await screen.findByText('Unlock for $4.99'));
    fireEvent.press(await screen.findByText('Done'));

    expect(await screen.findByText('Wednesday game')).toBeOnTheScreen();
  });

  test('says that an unknown game was not found', async () => {
    await renderApp(await createTestServices(), '/game/unknown');

    expect(screen.getByText('Game not found')).toBeOnTheScreen();
  });
});
