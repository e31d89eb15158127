import { buildGameMessage } from '../../test/builders/game-builder';
import { parseGameMessage } from './watch-messages';

const MESSAGE = buildGameMessage();

function parseChangedMessage(changes) {
  return parseGameMessage(JSON.stringify({ ...MESSAGE, ...changes }));
}

test('normalizes startedAt to milliseconds', () => {
  expect(parseChangedMessage({ startedAt: '2027-01-09T19:15:00Z' }).message.startedAt).toBe(
    '2027-01-09T19:15:00.000Z',
  );
});

test('ignores unknown keys', () => {
  expect(parseChangedMessage({ rink: 'North' })).toEqual({ message: MESSAGE });
});

test('reports a newer version', () => {
  expect(parseChangedMessage({ version: 2 })).toEqual({ problem: 'newer-version' });
});

test('reports a body that is not JSON', () => {
  expect(parseGameMessage('{"version":1,')).toEqual({ problem: 'invalid' });
});

test.each(
  Object.entries({
    'an id with a slash': { id: '../game' },
    'a shift past durationSec': { shifts: [{ startSec: 0, endSec: MESSAGE.durationSec + 1 }] },
    'an empty shift': { shifts: [{ startSec: 5, endSec: 5 }] },
    'unsorted shifts': { shifts: [...MESSAGE.shifts].reverse() },
    'a column of another length': { samples: { ...MESSAGE.samples, speed: 'AAAA' } },
    'a column that is not Base64': { samples: { ...MESSAGE.samples, speed: '!' } },
  }),
)('rejects %s', (_name, changes) => {
  expect(parseChangedMessage(changes)).toEqual({ problem: 'invalid' });
});
