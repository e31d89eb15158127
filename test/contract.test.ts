import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { deleteGame, updateGame } from '../src/db/game-repository';
import { savePreference, saveProfile } from '../src/db/profile-repository';
import { decodeSamples } from '../src/domain/samples';
import { calculateShifts } from '../src/domain/shift';
import { calculateSummary } from '../src/domain/summary';
import { parseGameMessage, parseStatusMessage } from '../src/domain/watch-messages';
import { createPhoneStateMessage } from '../src/features/watch-sync/phone-state';
import { buildGameMessages } from './builders/game-builder';
import { buildProfile } from './builders/profile-builder';
import { createTestServices } from './support/test-services';

const PHONE_STATE_PATH = 'contract/phone-state.json';

const GAME_NAMES = readdirSync('contract/games')
  .filter((fileName) => fileName.endsWith('.analysis.json'))
  .map((fileName) => fileName.replace('.analysis.json', ''));

const readText = (path) => readFileSync(path, 'utf8');

/** Reads JSON in which each number matches to 6 decimal digits. */
function readApproximateJson(path) {
  return JSON.parse(readText(path), (_key, value) =>
    typeof value === 'number' ? expect.closeTo(value, 6) : value,
  );
}

test.each(GAME_NAMES)('the phone calculates the same shifts and summary as the watch for %s', (name) => {
  const { message } = parseGameMessage(readText(`contract/games/${name}.json`));
  const samples = decodeSamples(message.samples);

  const shifts = calculateShifts(message.shifts, samples, message.targetShiftSec);

  expect({ shifts, summary: calculateSummary(shifts, samples) }).toEqual(
    readApproximateJson(`contract/games/${name}.analysis.json`),
  );
});

test.each(['idle', 'live', 'paused', 'ended'])('the phone reads the %s status', (state) => {
  expect(parseStatusMessage(readText(`contract/status/${state}.json`))).toMatchObject({ message: { state } });
});

test('contract/phone-state.json is current; `npm run contract:phone` regenerates it', async () => {
  const { database, clock } = await createTestServices({ games: buildGameMessages(5) });
  const now = clock.getCurrentInstant();
  saveProfile(database, buildProfile({ heightCm: 180.34 }));
  savePreference(database, 'units', 'imperial', now);
  savePreference(database, 'targetShiftSec', null, now);
  updateGame(database, 'game-5', { correctedShifts: [{ startSec: 30, endSec: 70 }] }, now);
  updateGame(database, 'game-3', { correctedShifts: [] }, now);
  deleteGame(database, 'game-4', now);

  const message = createPhoneStateMessage(database);

  if (process.env.npm_lifecycle_event === 'contract:phone')
    writeFileSync(PHONE_STATE_PATH, JSON.stringify(message, null, 2));
  expect(JSON.parse(readText(PHONE_STATE_PATH))).toEqual(message);
});
