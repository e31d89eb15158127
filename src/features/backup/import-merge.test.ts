import { sql } from 'drizzle-orm';
import { buildGameMessage, buildGameMessages } from '../../../test/builders/game-builder';
import { addPlayerHistory } from '../../../test/builders/player-history';
import { buildProfile } from '../../../test/builders/profile-builder';
import { buildSeason } from '../../../test/builders/season-builder';
import { exportBackupText, importText, listGameIds, readPlayerData } from '../../../test/support/backups';
import { createTestServices } from '../../../test/support/test-services';
import { findGame } from '../../db/game-queries';
import { deleteGame, receiveGame, updateGame } from '../../db/game-repository';
import { savePreference, saveProfile } from '../../db/profile-repository';
import { listSeasons, saveSeason } from '../../db/season-repository';
import { readSetting } from '../../db/settings-repository';
import { EMPTY_PROFILE } from '../../domain/profile';

const EARLIER = '2027-01-10T10:00:00.000Z';
const LATER = '2027-01-10T11:00:00.000Z';

let source;
let phone;

beforeEach(async () => {
  source = await createTestServices({ games: buildGameMessages(2) });
  phone = await createTestServices({ games: buildGameMessages(2) });
});

async function importSource(options = {}) {
  return importText(phone, await exportBackupText(source), options);
}

describe('games', () => {
  test('counts added, updated and skipped games', async () => {
    receiveGame(source.database, buildGameMessage({ id: 'new' }), EARLIER);
    updateGame(source.database, 'game-1', { title: 'Final' }, EARLIER);

    expect(await importSource()).toMatchObject({
      addedGameCount: 1,
      updatedGameCount: 1,
      skippedGameCount: 1,
    });
  });

  test.each([
    ['backup', LATER, EARLIER],
    ['phone', EARLIER, LATER],
  ])("keeps the %s's edit when it is newer", async (expectedTitle, backupEditedAt, phoneEditedAt) => {
    updateGame(source.database, 'game-1', { title: 'backup' }, backupEditedAt);
    updateGame(phone.database, 'game-1', { title: 'phone' }, phoneEditedAt);

    await importSource();

    expect(findGame(phone.database, 'game-1').title).toBe(expectedTitle);
  });

  test('recalculates the summary of a game that the backup corrected', async () => {
    updateGame(source.database, 'game-1', { correctedShifts: [{ startSec: 30, endSec: 75 }] }, LATER);

    await importSource();

    expect(findGame(phone.database, 'game-1').summary).toMatchObject({ shiftCount: 1, toiSec: 45 });
  });
});

describe('deletions', () => {
  describe.each([
    ['on the phone', () => phone],
    ["on the backup's device", () => source],
  ])('a game that was deleted %s', (_, getDevice) => {
    beforeEach(() => deleteGame(getDevice().database, 'game-1', LATER));

    test('is kept if the player chooses so', async () => {
      await importSource({ areGamesKept: true });

      expect(listGameIds(phone)).toEqual(['game-1', 'game-2']);
    });

    test('is gone if the player confirms the deletion', async () => {
      await importSource({ areGamesKept: false });

      expect(listGameIds(phone)).toEqual(['game-2']);
    });

    test('wins the next import once it was kept', async () => {
      await importSource({ areGamesKept: true });
      await importSource({ areGamesKept: false });

      expect(listGameIds(phone)).toEqual(['game-1', 'game-2']);
    });
  });

  test('adds a game that was edited after the phone deleted it', async () => {
    deleteGame(phone.database, 'game-1', EARLIER);
    updateGame(source.database, 'game-1', { title: 'Final' }, LATER);

    await importSource({ areGamesKept: false });

    expect(readPlayerData(phone)).toEqual(readPlayerData(source));
  });

  test('keeps a game that the phone edited after the deletion in the backup', async () => {
    deleteGame(source.database, 'game-1', EARLIER);
    updateGame(phone.database, 'game-1', { title: 'Final' }, LATER);

    await importSource({ areGamesKept: false });

    expect(listGameIds(phone)).toContain('game-1');
  });

  test('deletes only the games that the player was asked about', async () => {
    const lateGame = buildGameMessage({ id: 'late' });
    receiveGame(source.database, lateGame, EARLIER);
    ['late', 'game-1'].forEach((gameId) => deleteGame(source.database, gameId, LATER));

    await importSource({
      async shouldKeepGames() {
        receiveGame(phone.database, lateGame, LATER);
        return false;
      },
    });

    expect(listGameIds(phone)).toEqual(['game-2', 'late']);
  });
});

describe('profile, preferences and seasons', () => {
  test('restores the profile over a newer one that has no values', async () => {
    saveProfile(source.database, buildProfile({ updatedAt: EARLIER }));
    saveProfile(phone.database, { ...EMPTY_PROFILE, updatedAt: LATER });

    await importSource();

    expect(readSetting(phone.database, 'profile').weightKg).toBe(75);
  });

  test("keeps the phone's profile when it is newer", async () => {
    saveProfile(source.database, buildProfile({ updatedAt: EARLIER }));
    saveProfile(phone.database, buildProfile({ weightKg: 80, updatedAt: LATER }));

    await importSource();

    expect(readSetting(phone.database, 'profile').weightKg).toBe(80);
  });

  test("fills the snapshot of an imported game from the phone's profile", async () => {
    receiveGame(source.database, buildGameMessage({ id: 'new' }), EARLIER);
    saveProfile(phone.database, buildProfile());

    await importSource();

    expect(findGame(phone.database, 'new').profileSnapshot.weightKg).toBe(75);
  });

  test("fills the snapshot of the phone's own game from the imported profile", async () => {
    receiveGame(phone.database, buildGameMessage({ id: 'own' }), EARLIER);
    saveProfile(source.database, buildProfile());

    await importSource();

    expect(findGame(phone.database, 'own').profileSnapshot.weightKg).toBe(75);
  });

  test('takes each preference from the side that changed it last', async () => {
    savePreference(source.database, 'units', 'imperial', EARLIER);
    savePreference(source.database, 'targetShiftSec', 30, EARLIER);
    savePreference(phone.database, 'targetShiftSec', 90, LATER);

    await importSource();

    expect(readSetting(phone.database, 'preferences')).toMatchObject({
      units: { value: 'imperial' },
      targetShiftSec: { value: 90 },
    });
  });

  test('does not bring back a season that the phone deleted later', async () => {
    saveSeason(source.database, buildSeason());
    updateGame(source.database, 'game-1', { seasonId: 'winter' }, EARLIER);
    saveSeason(phone.database, buildSeason({ updatedAt: LATER, deletedAt: LATER }));

    await importSource();

    expect(listSeasons(phone.database)).toEqual([]);
    expect(findGame(phone.database, 'game-1').seasonName).toBeNull();
  });
});

describe('concurrency and failure', () => {
  test('keeps a game that arrives during the import', async () => {
    await importSource({
      onProgress: (fraction) =>
        fraction === 1 && receiveGame(phone.database, buildGameMessage({ id: 'late' }), LATER),
    });

    expect(listGameIds(phone)).toContain('late');
  });

  test('keeps an edit that is made during the import', async () => {
    updateGame(source.database, 'game-1', { title: 'backup' }, EARLIER);

    await importSource({
      onProgress: (fraction) =>
        fraction === 1 && updateGame(phone.database, 'game-1', { title: 'phone' }, LATER),
    });

    expect(findGame(phone.database, 'game-1').title).toBe('phone');
  });

  test('changes nothing when the last write of the transaction fails', async () => {
    addPlayerHistory(source);
    const dataBefore = readPlayerData(phone);
    phone.database.run(sql`
      CREATE TRIGGER fail_write BEFORE INSERT ON settings WHEN NEW.key = 'isOnboardingComplete'
      BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);

    await expect(importSource({ areGamesKept: false })).rejects.toThrow('disk is full');

    expect(readPlayerData(phone)).toEqual(dataBefore);
  });
});
