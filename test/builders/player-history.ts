import { deleteGame, receiveGame, updateGame } from '../../src/db/game-repository';
import { savePreference, saveProfile } from '../../src/db/profile-repository';
import { saveSeason } from '../../src/db/season-repository';
import { buildGameMessage, buildGameMessages, pause, sit, skate } from './game-builder';
import { buildProfile } from './profile-builder';
import { buildSeason } from './season-builder';

/** Stores one of each kind of data: an edited, a corrected, a paused and a deleted game, and a deleted season. */
export function addPlayerHistory({ database, clock }) {
  const now = clock.getCurrentInstant();
  saveProfile(database, buildProfile());
  savePreference(database, 'targetShiftSec', 60, now);
  saveSeason(database, buildSeason());
  saveSeason(database, buildSeason({ id: 'summer', name: 'Summer Cup', deletedAt: now, updatedAt: now }));

  const pausedGame = buildGameMessage({
    id: 'paused',
    startedAt: '2027-01-02T18:00:00.000Z',
    segments: [skate(40), sit(70, { bpm: null }), pause(90), skate(50, { speedKmh: 14.4 }), sit(70)],
  });
  [...buildGameMessages(3), pausedGame].forEach((game) => receiveGame(database, game, now));
  updateGame(database, 'game-3', { title: 'Finale 🏒', opponent: 'Wölfe', note: 'Won "4:3"\n[OT] {\\' }, now);
  updateGame(database, 'game-2', { correctedShifts: [{ startSec: 25, endSec: 95 }], seasonId: null }, now);
  deleteGame(database, 'game-1', now);
}
