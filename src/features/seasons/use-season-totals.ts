import { useDatabaseQuery } from '../../data/use-database';
import { getSeasonTotals, type SeasonTotals } from '../../db/season-queries';

export function useSeasonTotals(seasonId: string): SeasonTotals {
  return useDatabaseQuery(['season-totals', seasonId], (database) => getSeasonTotals(database, seasonId));
}
