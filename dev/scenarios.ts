import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { receiveGame, updateGame } from '../src/db/game-repository';
import { saveProfile } from '../src/db/profile-repository';
import { saveSeason } from '../src/db/season-repository';
import { writeSetting } from '../src/db/settings-repository';
import { getEndedAt } from '../src/domain/game';
import type { Season } from '../src/domain/season';
import type { GameMessage } from '../src/domain/watch-messages';
import { systemClock } from '../src/services/clock';
import type { FileClient } from '../src/services/file-client';
import { createFakeServices, grantPro, type FakeServices } from '../test/fakes/fake-services';
import { openDevDatabase } from './dev-database';
import { getSeasonGameName, loadEngineGame } from './engine-games';
import { addSeasonVariants } from './season-scenario';

const OPPONENTS = ['Wolves', 'Ice Hawks', 'North Stars', 'Lumberjacks', 'Blizzard', 'Royals', 'Polar Bears'];
const EDGE_CASE_GAMES = [
  'warm-up',
  'no-heart-rate',
  'paused',
  'one-shift',
  'no-shift',
  'two-hours',
  'four-hours',
];

/** Two evening games a week, the newest yesterday. */
function scheduleGame(recencyIndex: number): Pick<GameMessage, 'startedAt' | 'utcOffsetMin'> {
  const day = subDays(new Date(), 1 + Math.round(recencyIndex * 3.5));
  const start = set(day, {
    hours: 19 + ((recencyIndex + 1) % 3),
    minutes: 15 * ((recencyIndex + 1) % 4),
    seconds: 0,
  });
  return { startedAt: start.toISOString(), utcOffsetMin: -start.getTimezoneOffset() };
}

function addGames({ database, clock }: FakeServices, names: readonly string[]): void {
  names.forEach((name, index) => {
    const id = names.indexOf(name) === index ? name : `game-${index}`;
    const message = loadEngineGame(name, { id, ...scheduleGame(index) });
    receiveGame(database, message, getEndedAt(message));
    updateGame(database, id, { opponent: OPPONENTS[index % OPPONENTS.length] }, clock.getCurrentInstant());
  });
}

function addSeasonGames(services: FakeServices, gameCount: number): void {
  addGames(
    services,
    Array.from({ length: gameCount }, (_, index) => getSeasonGameName(index)),
  );
}

function addSeason(
  { database, clock }: FakeServices,
  season: Pick<Season, 'id' | 'name' | 'type'>,
  ageDays: number,
): void {
  const startDate = format(subDays(new Date(), ageDays), 'yyyy-MM-dd');
  saveSeason(database, {
    ...season,
    startDate,
    endDate: null,
    updatedAt: clock.getCurrentInstant(),
    deletedAt: null,
  });
}

function skipOnboarding({ database }: FakeServices): void {
  writeSetting(database, 'isOnboardingComplete', true);
}

function completeOnboarding(services: FakeServices): void {
  skipOnboarding(services);
  const updatedAt = services.clock.getCurrentInstant();
  saveProfile(services.database, { weightKg: 82, heightCm: 181, age: 34, sex: 'm', maxHr: null, updatedAt });
  writeSetting(services.database, 'lastBackupAt', subDays(updatedAt, 8).toISOString());
}

function createProPlayer(services: FakeServices, gameCount: number): void {
  completeOnboarding(services);
  grantPro(services);
  addSeason(services, { id: 'winter', name: 'Winter League', type: 'regular' }, Math.max(45, gameCount * 4));
  addSeasonGames(services, gameCount);
}

export const SCENARIOS = {
  'fresh-install': { label: 'Fresh install', seed: () => undefined },
  empty: { label: 'No games', seed: skipOnboarding },
  free: {
    label: 'Free',
    seed: (services) => {
      completeOnboarding(services);
      addSeasonGames(services, 12);
    },
  },
  pro: { label: 'Pro', seed: (services) => createProPlayer(services, 12) },
  'edge-cases': {
    label: 'Unusual games, no profile',
    seed: (services) => {
      skipOnboarding(services);
      grantPro(services);
      addGames(services, EDGE_CASE_GAMES);
    },
  },
  seasons: {
    label: 'Several seasons',
    seed: (services) => {
      completeOnboarding(services);
      grantPro(services);
      addSeason(services, { id: 'winter', name: 'Winter League', type: 'regular' }, 42);
      const seasonGames = Array.from({ length: 12 }, (_, index) => getSeasonGameName(index));
      addGames(services, [...seasonGames, 'no-heart-rate', 'paused', 'two-hours']);
      addSeasonVariants(services);
    },
  },
  'pro-one-game': { label: 'Pro, one game', seed: (services) => createProPlayer(services, 1) },
  'four-hour-game': {
    label: 'Pro, one 4-hour game',
    seed: (services) => {
      createProPlayer(services, 0);
      addGames(services, ['four-hours']);
    },
  },
  '10-games': { label: '10 games', seed: (services) => createProPlayer(services, 10) },
  '100-games': { label: '100 games', seed: (services) => createProPlayer(services, 100) },
  '1000-games': { label: '1,000 games', seed: (services) => createProPlayer(services, 1000) },
  'no-backup': {
    label: 'No backup',
    seed: (services) => {
      createProPlayer(services, 12);
      writeSetting(services.database, 'lastBackupAt', null);
    },
  },
  'damaged-database': {
    label: 'Damaged database',
    seed: () => {
      throw new Error('database disk image is malformed');
    },
  },
} satisfies Record<string, { label: string; seed: (services: FakeServices) => void }>;

export type ScenarioName = keyof typeof SCENARIOS;

export const DEFAULT_SCENARIO: ScenarioName = 'pro';

export async function createDevServices(scenarioName: ScenarioName): Promise<FakeServices> {
  const services = createFakeServices(await openDevDatabase(), systemClock);
  services.database.transaction((database) => SCENARIOS[scenarioName].seed({ ...services, database }));
  return services;
}

/** The preview's database is in memory, so the recovery screen shares an empty file in its name. */
export function shareDevDatabaseFile(files: FileClient): Promise<void> {
  return files.createFile('shift-tracker.db', 'application/octet-stream').share();
}
