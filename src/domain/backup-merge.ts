import type { Tombstone } from './backup';
import type { Instant } from './instant';
import type { Profile } from './profile';

export interface RecordVersion {
  id: string;
  updatedAt: Instant;
}

export interface GameVersions {
  games: readonly RecordVersion[];
  deletedGames: readonly Tombstone[];
}

export interface GameMergePlan {
  addedIds: string[];
  updatedIds: string[];
  /** Games in the backup that the phone has in the same or a newer version. */
  skippedIds: string[];
  /** Games in the backup that the phone deleted later. */
  deletedOnPhone: Tombstone[];
  /** Games on the phone that the backup's device deleted later. */
  deletedInBackup: Tombstone[];
  /** The backup's tombstones for games that the phone does not have, where newer than the phone's. */
  newTombstones: Tombstone[];
}

/** Compares the two sides by id. The newer instant wins, and the phone wins a tie. */
export function planGameMerge(phone: GameVersions, backup: GameVersions): GameMergePlan {
  const updatedAtById = new Map(phone.games.map(({ id, updatedAt }) => [id, updatedAt]));
  const deletedAtById = new Map(phone.deletedGames.map(({ id, deletedAt }) => [id, deletedAt]));
  const plan: GameMergePlan = {
    addedIds: [],
    updatedIds: [],
    skippedIds: [],
    deletedOnPhone: [],
    deletedInBackup: [],
    newTombstones: [],
  };

  for (const { id, updatedAt } of backup.games) {
    const phoneUpdatedAt = updatedAtById.get(id);
    const deletedAt = deletedAtById.get(id);
    if (deletedAt && deletedAt >= updatedAt) plan.deletedOnPhone.push({ id, deletedAt });
    else if (!phoneUpdatedAt) plan.addedIds.push(id);
    else if (updatedAt > phoneUpdatedAt) plan.updatedIds.push(id);
    else plan.skippedIds.push(id);
  }

  for (const tombstone of backup.deletedGames) {
    const phoneUpdatedAt = updatedAtById.get(tombstone.id);
    const phoneInstant = phoneUpdatedAt ?? deletedAtById.get(tombstone.id);
    if (phoneInstant && phoneInstant >= tombstone.deletedAt) continue;
    (phoneUpdatedAt ? plan.deletedInBackup : plan.newTombstones).push(tombstone);
  }
  return plan;
}

/** Returns the records of `incoming` that `current` lacks or has in an older version. */
export function selectNewerRecords<Version extends RecordVersion>(
  current: readonly RecordVersion[],
  incoming: readonly Version[],
): Version[] {
  const updatedAtById = new Map(current.map(({ id, updatedAt }) => [id, updatedAt]));
  return incoming.filter(({ id, updatedAt }) => updatedAt > (updatedAtById.get(id) ?? ''));
}

function hasAnyValue({ updatedAt, ...values }: Profile): boolean {
  return Object.values(values).some((value) => value !== null);
}

/** Returns the newer profile, except that one without any value never wins over one with a value. */
export function selectProfile(current: Profile, incoming: Profile): Profile {
  if (hasAnyValue(current) !== hasAnyValue(incoming)) return hasAnyValue(current) ? current : incoming;
  return incoming.updatedAt > current.updatedAt ? incoming : current;
}
