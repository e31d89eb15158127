import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildGameMessage, buildGameMessages } from '../../../test/builders/game-builder';
import { buildSeason } from '../../../test/builders/season-builder';
import { typeText } from '../../../test/support/actions';
import { chooseMenuItem, openGame, pressButton } from '../../../test/support/game-screen';
import { advanceTime, renderApp } from '../../../test/support/render-app';
import { createTestServices } from '../../../test/support/test-services';
import { findGame, findGameRecord } from '../../db/game-queries';
import { saveSeason } from '../../db/season-repository';

async function editField(label, text) {
  await pressButton('Edit game');
  await typeText(label, text);
}

describe('edit', () => {
  test.each([
    ['Title', ' Cup final ', 'Cup final'],
    ['Opponent', 'Wölfe', 'vs Wölfe'],
    ['Note', 'Won 4–3', 'Won 4–3'],
  ])('shows the saved %s', async (label, text, expected) => {
    await openGame();
    await editField(label, text);

    await pressButton('Save');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('refuses an opponent of 41 characters', async () => {
    const { database } = await openGame();
    await editField('Opponent', 'x'.repeat(41));

    await pressButton('Save');

    expect(screen.getByText('Use at most 40 characters.')).toBeOnTheScreen();
    expect(findGame(database, 'game-1').opponent).toBe('');
  });

  test('announces a field error to TalkBack', async () => {
    await openGame();
    await editField('Opponent', 'x'.repeat(41));

    await pressButton('Save');

    expect(screen.getByText('Use at most 40 characters.')).toHaveProp('accessibilityLiveRegion', 'polite');
  });

  test('asks before it discards typed text', async () => {
    await openGame();
    await editField('Note', 'Won 4–3');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('closes only the form when Back is pressed twice', async () => {
    await openGame();
    await pressButton('Edit game');

    await pressButton('Back', 2);

    expect(screen).toHavePathname('/game/game-1');
  });

  test('saves typed text after a new game has locked the edited one', async () => {
    const games = buildGameMessages(4);
    const services = await createTestServices({ games: games.slice(0, 3) });
    await renderApp(services, '/game/game-1');
    await editField('Note', 'Won 4–3');
    act(() => services.watch.deliverGame(games[3]));
    await advanceTime();

    await pressButton('Save');

    expect(findGame(services.database, 'game-1').note).toBe('Won 4–3');
  });

  test('saves once when Save is pressed twice', async () => {
    const { database, clock } = await openGame();
    await editField('Title', 'Cup final');
    const pressedAt = clock.getCurrentInstant();

    await pressButton('Save', 2);

    // A second write at the same instant would move updatedAt 1 ms further.
    expect(findGame(database, 'game-1').updatedAt).toBe(pressedAt);
  });
});

describe('delete', () => {
  test('keeps the game when the confirmation is cancelled', async () => {
    const { database } = await openGame();
    await chooseMenuItem(/Delete game/);

    await pressButton('Cancel');

    expect(findGame(database, 'game-1')).not.toBeNull();
  });

  test('returns to a History without the game', async () => {
    await openGame();
    await chooseMenuItem(/Delete game/);

    await pressButton('Delete');

    expect(screen.getByText(/No games yet/)).toBeOnTheScreen();
  });

  test('deletes once when Delete is pressed twice', async () => {
    await openGame();
    await chooseMenuItem(/Delete game/);

    await pressButton('Delete', 2);

    expect(screen.getAllByText(/Game deleted|Could not save/)).toHaveLength(1);
  });

  test('Undo restores the whole game', async () => {
    const { database } = await openGame();
    const record = findGameRecord(database, 'game-1');
    await chooseMenuItem(/Delete game/);
    await pressButton('Delete');

    await pressButton('Undo');

    expect(findGameRecord(database, 'game-1')).toEqual({ ...record, updatedAt: expect.any(String) });
  });
});

describe('menu', () => {
  test('assigns a season', async () => {
    const services = await createTestServices({ isPro: true, games: [buildGameMessage()] });
    saveSeason(services.database, buildSeason());
    await renderApp(services, '/game/game-1');
    await chooseMenuItem(/Assign season/);

    fireEvent.press(screen.getByRole('radio', { name: 'Winter League' }));

    expect(await screen.findByText('Sat 9 Jan 2027 · 20:15 · Winter League')).toBeOnTheScreen();
  });

  test.each([/Assign season/, /Compare with another game/])(
    '%s opens the paywall for a free player',
    async (name) => {
      await openGame();

      await chooseMenuItem(name);

      expect(await screen.findByText('Unlock for $4.99')).toBeOnTheScreen();
    },
  );
});
