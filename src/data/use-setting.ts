import { readSetting, type Settings } from '../db/settings-repository';
import type { Units } from '../domain/preferences';
import { useDatabaseQuery } from './use-database';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useDatabaseQuery(['setting', key], (database) => readSetting(database, key));
}

export function useUnits(): Units {
  return useSetting('preferences').units.value;
}
