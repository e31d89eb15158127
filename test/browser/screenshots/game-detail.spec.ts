import { captureScreenshots } from '../capture-screenshots';
import { pressButton } from '../preview';

const PRO_GAME = { scenario: 'pro', path: '/game/season-11' };
const FREE_GAME = { scenario: 'free', path: '/game/season-12' };
const FULL_HEIGHT = 3200;

function showEdgeCase(name, text, height = FULL_HEIGHT) {
  return { scenario: 'edge-cases', path: `/game/${name}`, height, text };
}

async function chooseMenuItem(page, title) {
  await pressButton(page, 'More options');
  await page.getByText(title).click();
}

async function mergeFirstShifts(page) {
  await pressButton(page, 'Correct this shift');
  await page.getByText('Merge with shift 2').click();
}

async function enterLongText(page) {
  await pressButton(page, 'Edit game');
  await page.getByLabel('Opponent').fill('Eishockeyclub Wölfe Freiburg Oldtimers');
  await page.getByLabel('Title').fill('Championship semi-final, game 3, after double overtime');
  await page.getByLabel('Note').fill('Won 4–3. Played left wing on the second line. Legs went in the third.');
  await pressButton(page, 'Save');
}

async function enterTooLongOpponent(page) {
  await page.getByLabel('Opponent').fill('The Very Old Gentlemen of the Northern Lakes');
  await pressButton(page, 'Save');
}

captureScreenshots('game', {
  free: { ...FREE_GAME, height: 2000, text: 'More about this game' },
  pro: { ...PRO_GAME, height: 4100, text: 'Late against early' },
  'no-heart-rate': showEdgeCase('no-heart-rate', 'Needs heart rate'),
  'no-profile': showEdgeCase('two-hours', 'Complete your profile'),
  'one-shift': showEdgeCase('one-shift', 'Needs 2 shifts', 2500),
  'no-shift': showEdgeCase('no-shift', 'No shifts in this game', 860),
  paused: showEdgeCase('paused', 'Paused or no data', 860),
  'four-hours': showEdgeCase('four-hours', 'Shift 1 of'),
  'warm-up': showEdgeCase('warm-up', 'Was that the warm-up?', 860),
  'shift-selected': {
    ...PRO_GAME,
    prepare: (page) => page.getByTestId('timeline').click(),
    text: /^Shift (?!1 )\d+ of/,
  },
  'long-text': { ...PRO_GAME, height: 1400, prepare: enterLongText, text: 'Won 4–3' },
  'shift-list': { ...PRO_GAME, path: '/game/season-11/shifts', text: 'Tap a row' },
  edit: { ...PRO_GAME, path: '/game/season-11/edit', text: 'Without a title' },
  'edit-invalid': {
    ...PRO_GAME,
    path: '/game/season-11/edit',
    prepare: enterTooLongOpponent,
    text: 'Use at most',
  },
  'menu-free': { ...FREE_GAME, prepare: (page) => pressButton(page, 'More options'), text: 'Delete game' },
  'assign-season': {
    ...PRO_GAME,
    prepare: (page) => chooseMenuItem(page, 'Assign season'),
    text: 'New season',
  },
  delete: { ...PRO_GAME, prepare: (page) => chooseMenuItem(page, 'Delete game'), text: 'Delete this game?' },
  hidden: { scenario: 'free', path: '/game/season-01', text: 'Unlock for' },
  'not-found': { scenario: 'pro', path: '/game/unknown', text: 'Game not found' },
});

captureScreenshots('correction', {
  sheet: { ...PRO_GAME, prepare: (page) => pressButton(page, 'Correct this shift'), text: 'Remove shift' },
  adjust: { ...PRO_GAME, path: '/game/season-11/shift/4', text: 'Drag the handles' },
  add: { ...PRO_GAME, path: '/game/season-11/shift/new', height: 920, text: 'Tap the timeline' },
  corrected: { ...PRO_GAME, height: 1600, prepare: mergeFirstShifts, text: 'Corrected by you' },
});
