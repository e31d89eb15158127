import { useDatabaseQuery } from '../../data/use-database';
import { listSeasons } from '../../db/season-repository';
import type { Season } from '../../domain/season';

export function useSeasons(): Season[] {
  return useDatabaseQuery(['seasons'], listSeasons);
}
