import { captureScreenshots } from '../capture-screenshots';
import { pressButton, runCommand } from '../preview';

async function playGames(page, gameCount) {
  for (let index = 0; index < gameCount; index++) await runCommand(page, 'Play a game on the watch');
}

async function filterBySeason(page, name) {
  await pressButton(page, 'Season filter: All games');
  await page.getByRole('radio', { name }).click();
}

captureScreenshots('history', {
  empty: { scenario: 'empty', text: 'No games yet' },
  'free-two-games': { scenario: 'empty', prepare: (page) => playGames(page, 2), text: 'Synced just now' },
  'free-hidden-games': { scenario: 'free', text: 'Unlock to keep all games' },
  pro: { scenario: 'pro', text: 'vs Wolves' },
  'unusual-games': { scenario: 'edge-cases', height: 1500, text: 'vs Wolves' },
  'season-picker': {
    scenario: 'pro',
    prepare: (page) => pressButton(page, 'Season filter: All games'),
    text: 'Show games from',
  },
  filtered: { scenario: 'pro', prepare: (page) => filterBySeason(page, 'Winter League'), text: 'vs Wolves' },
  'filter-with-no-games': {
    scenario: 'seasons',
    prepare: (page) => filterBySeason(page, 'Playoffs'),
    text: 'No games in this season',
  },
  'game-in-progress': {
    scenario: 'pro',
    prepare: (page) => runCommand(page, 'Start a game'),
    text: 'Game in progress',
  },
  receiving: {
    scenario: 'pro',
    prepare: (page) => runCommand(page, 'Send a game slowly'),
    text: 'Receiving 1 game',
  },
  'unreadable-game': {
    scenario: 'pro',
    prepare: (page) => runCommand(page, 'Send a damaged game'),
    text: '1 game could not be read',
  },
});

captureScreenshots('watch', {
  connected: { scenario: 'pro', path: '/watch', text: 'Pixel Watch 3 connected' },
  'out-of-range': {
    scenario: 'pro',
    path: '/watch',
    prepare: (page) => runCommand(page, 'Watch out of range'),
    text: 'out of range',
  },
});
