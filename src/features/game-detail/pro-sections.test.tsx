import { screen } from '@testing-library/react-native';
import { buildGameMessage, sit, skate } from '../../../test/builders/game-builder';
import { buildProfile } from '../../../test/builders/profile-builder';
import { openGame, pressButton } from '../../../test/support/game-screen';
import { renderApp } from '../../../test/support/render-app';
import { createTestServices } from '../../../test/support/test-services';
import { saveProfile } from '../../db/profile-repository';

/** 6 shifts of 60 s and 5 benches of 120 s. Speed and recovery fade in the last 2 shifts. */
const FADING_SEGMENTS = [
  ...Array(4)
    .fill([skate(60, { bpm: 170, speedKmh: 18 }), sit(120, { bpm: 135 })])
    .flat(),
  ...Array(2)
    .fill([skate(60, { bpm: 170, speedKmh: 14.4 }), sit(120, { bpm: 160 })])
    .flat(),
];

/** Opens the fading game of a player with a profile and one earlier game of 2 minutes on ice. */
async function openFadingGame({ isPro }) {
  const games = [
    buildGameMessage({ id: 'earlier', startedAt: '2027-01-02T19:15:00.000Z' }),
    buildGameMessage({ id: 'fading', segments: FADING_SEGMENTS }),
  ];
  const services = await createTestServices({ isPro, games });
  saveProfile(services.database, buildProfile());
  await renderApp(services, '/game/fading');
}

// Effort axes: 360 s is 30, 16.8 km/h is 67.2, 1,680 m is 33.6, 151 of 185 bpm is 70.3, pace is 90.
// Calories: 6 min at 17.71 kcal/min, and 0.6 × (8 min at 12.43 + 2 min at 16.20) is 185.4.
const SECTIONS = [
  ['Effort', 'Effort score: 58 out of 100'],
  ['Effort', 'Effort radar, out of 100: Ice time 30, Speed 67, Distance 34, Heart rate 70, Pace 90.'],
  ['Work to rest', 'Work to rest: 1 to 1.7'],
  ['Calories', 'Calories: 185 kcal'],
  ['Recovery on the bench', 'After shift 1: Fast recovery, down 35 bpm'],
  ['Recovery on the bench', 'Fall in heart rate after each shift: 4 fast, 2 slow.'],
  ['Against your average', 'Time on ice. Average: 2 minutes 0 seconds. Game: 6 minutes 0 seconds.'],
  ['Late against early', 'Speed. Early: 18.0 km/h. Late: 14.4 km/h.'],
];
const TEXTS = [
  '4:00 above average',
  /^Recovery slowed from 35 bpm early on to 10 bpm late/,
  'Your last 2 shifts were 20% slower than your first 2',
];

describe('a pro player', () => {
  test.each(SECTIONS)('sees in %s: %s', async (_, label) => {
    await openFadingGame({ isPro: true });

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test.each(TEXTS)('reads %s', async (text) => {
    await openFadingGame({ isPro: true });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('can list an insight for every rest', async () => {
    await openFadingGame({ isPro: true });

    await pressButton('Show all 6 rests');

    expect(screen.getAllByText('Slow recovery — HR stayed high on the bench')).toHaveLength(2);
  });

  test('without a profile sees no calories and is led to the profile', async () => {
    await openGame({ isPro: true });
    expect(screen.queryByText('kcal')).toBeNull();

    await pressButton(/Complete your profile/);

    expect(screen).toHavePathname('/profile');
  });

  test.each([
    [/counts toward effort once your profile has your age/, [skate(60), sit(90)]],
    [/No heart rate was recorded, so effort leaves it out/, [skate(60, { bpm: null })]],
    [/Allow heart rate on your watch/, [skate(60, { bpm: null })]],
    [/Pace needs at least 2 shifts/, [skate(60)]],
    [/Needs a bench between 2 shifts/, [skate(60)]],
    [/This is your first game/, [skate(60)]],
    [/This needs 6 shifts or more/, [skate(60)]],
  ])('is told why a value is missing: %s', async (text, segments) => {
    await openGame({ isPro: true, segments });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('a free player', () => {
  test.each(SECTIONS)('gets the paywall for %s instead of: %s', async (title, label) => {
    await openFadingGame({ isPro: false });

    await pressButton(new RegExp(`^${title}`));

    expect(await screen.findByText('Unlock for $4.99')).toBeOnTheScreen();
    expect(screen.queryByLabelText(label, { includeHiddenElements: true })).toBeNull();
  });

  test.each(TEXTS)('cannot read %s', async (text) => {
    await openFadingGame({ isPro: false });

    expect(screen.queryByText(text)).toBeNull();
  });
});
