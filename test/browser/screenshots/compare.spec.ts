import { captureScreenshots } from '../capture-screenshots';

captureScreenshots('compare', {
  'one-game': { scenario: 'pro-one-game', path: '/compare', text: 'It takes two games' },
  overlay: { scenario: 'pro', path: '/compare', height: 1000, text: 'Speed, km/h' },
  picker: {
    scenario: 'seasons',
    path: '/compare',
    prepare: (page) => page.getByRole('button', { name: 'Second game:' }).click(),
    text: 'Second game',
  },
  'missing-axis': {
    scenario: 'seasons',
    path: '/compare?second=no-heart-rate',
    height: 1000,
    text: 'No heart rate was',
  },
  'no-shift': {
    scenario: 'edge-cases',
    path: '/compare?first=one-shift',
    height: 1100,
    text: 'No shift was recorded',
  },
  locked: { scenario: 'free', path: '/compare', text: 'Unlock for' },
});
