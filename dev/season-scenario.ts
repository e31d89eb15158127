import { subDays } from 'date-fns/subDays';
import { assignGames } from '../src/db/season-assignment';
import { saveSeason } from '../src/db/season-repository';
import { formatLocalDate } from '../src/domain/local-date';
import type { FakeServices } from '../test/fakes/fake-services';

const SEASONS = [
  { id: 'playoffs', name: 'Playoffs', type: 'playoffs', startAgeDays: 0, endAgeDays: -40, gameIds: [] },
  {
    id: 'cup',
    name: 'Holiday Cup',
    type: 'tournament',
    startAgeDays: 20,
    endAgeDays: 14,
    gameIds: ['season-08', 'season-07'],
  },
  {
    id: 'long-name',
    name: 'Mönchengladbach Oldtimers Invitational 2',
    type: 'other',
    startAgeDays: 44,
    endAgeDays: 40,
    gameIds: ['no-heart-rate'],
  },
  { id: 'camp', name: 'Training Camp', type: 'preseason', startAgeDays: 70, endAgeDays: 45, gameIds: [] },
] as const;

/** Adds a season for each state of the season screen, and moves existing games into them. */
export function addSeasonVariants({ database, clock }: FakeServices): void {
  const now = clock.getCurrentInstant();
  for (const { startAgeDays, endAgeDays, gameIds, ...season } of SEASONS) {
    saveSeason(database, {
      ...season,
      startDate: formatLocalDate(subDays(now, startAgeDays)),
      endDate: formatLocalDate(subDays(now, endAgeDays)),
      updatedAt: now,
      deletedAt: null,
    });
    assignGames(database, [...gameIds], season.id, now);
  }
}
