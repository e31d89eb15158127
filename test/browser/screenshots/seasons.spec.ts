import { captureScreenshots } from '../capture-screenshots';
import { pickDate } from '../pick-date';
import { pressButton } from '../preview';

async function submitInvalidSeason(page) {
  await pickDate(page, 'End date', '2020-01-01');
  await pressButton(page, 'Save');
}

async function chooseGames(page) {
  await pressButton(page, 'Choose games');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
}

captureScreenshots('seasons', {
  locked: { scenario: 'free', path: '/seasons', text: 'Seasons are part of Pro' },
  empty: { scenario: 'edge-cases', path: '/seasons', text: 'No seasons yet' },
  list: { scenario: 'seasons', path: '/seasons', text: 'Holiday Cup' },
  create: { scenario: 'pro', path: '/season/new', text: 'New season' },
  errors: { scenario: 'pro', path: '/season/new', prepare: submitInvalidSeason, text: 'Enter a name' },
  edit: { scenario: 'seasons', path: '/season/long-name/edit', text: 'Edit season' },
  delete: {
    scenario: 'seasons',
    path: '/season/long-name',
    prepare: (page) => pressButton(page, 'Delete season'),
    text: 'Its games stay in History',
  },
});

captureScreenshots('progression', {
  trends: { scenario: 'pro', path: '/season/winter', height: 1000, text: 'against the 3 before' },
  'no-games': { scenario: 'seasons', path: '/season/playoffs', text: 'No games in this season' },
  'unassigned-games': { scenario: 'seasons', path: '/season/camp', text: 'Add 2 games' },
  'choose-games': { scenario: 'seasons', path: '/season/playoffs', prepare: chooseGames, text: 'Save' },
  'two-games': { scenario: 'seasons', path: '/season/cup', text: 'Trend in 2 more games' },
  'no-heart-rate': { scenario: 'seasons', path: '/season/long-name', text: 'Not recorded' },
  '1000-games': {
    scenario: '1000-games',
    path: '/seasons',
    prepare: (page) => page.getByText('Winter League').click(),
    height: 1000,
    text: 'last 40 games',
  },
  games: { scenario: 'pro', path: '/season/winter/games', text: 'vs Wolves' },
  'not-found': { scenario: 'pro', path: '/season/unknown', text: 'Season not found' },
});
