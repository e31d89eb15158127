import { formatGameStart, getGameTitle } from './game-labels';

const TORONTO_GAME = { startedAt: '2027-01-10T03:30:00.000Z', utcOffsetMin: -300 };

test('formats the start in the time zone of the game', () => {
  expect(formatGameStart(TORONTO_GAME, 'yyyy-MM-dd HH:mm')).toBe('2027-01-09 22:30');
});

test.each([
  { title: 'Final', opponent: 'Wolves', expectedTitle: 'Final' },
  { title: '', opponent: 'Wolves', expectedTitle: 'vs Wolves' },
  { title: '', opponent: '', expectedTitle: 'Saturday game' },
])(
  'the title is "$expectedTitle" for title "$title" and opponent "$opponent"',
  ({ expectedTitle, ...text }) => {
    expect(getGameTitle({ ...TORONTO_GAME, ...text })).toBe(expectedTitle);
  },
);
