import { findGameRecord } from '../../db/game-queries';
import type { HealthSyncItem } from '../../db/health-sync-queries';
import { failItem, markItemsSent, updateItem } from '../../db/health-sync-repository';
import { getEndedAt } from '../../domain/game';
import {
  createHealthRecords,
  getClientRecordId,
  HEALTH_RECORD_TYPES,
  type HealthRecord,
  type HealthRecordType,
} from '../../domain/health-records';
import { HealthStoreError } from '../../services/health-store';
import type { HealthServices } from './health-sync-settings';

/** What makes Health Connect match one game. */
interface GameWrite {
  gameId: string;
  records: HealthRecord[];
  obsoleteTypes: readonly HealthRecordType[];
}

/** Returns null after deferring a game that ends in the future, which Health Connect would reject. */
function prepareWrite({ database, clock }: HealthServices, item: HealthSyncItem): GameWrite | null {
  const { gameId } = item;
  const game = findGameRecord(database, gameId);
  if (!game) return { gameId, records: [], obsoleteTypes: HEALTH_RECORD_TYPES };
  const endedAt = getEndedAt(game);
  if (endedAt > clock.getCurrentInstant()) {
    updateItem(database, gameId, { nextAttemptAt: endedAt });
    return null;
  }
  const records = createHealthRecords(game);
  const currentTypes = records.map(({ recordType }) => recordType);
  const obsoleteTypes = item.recordTypes.filter((type) => !currentTypes.includes(type));
  // Stored before the insert, so that no record is forgotten when the app dies during it.
  updateItem(database, gameId, { recordTypes: [...currentTypes, ...obsoleteTypes] });
  return { gameId, records, obsoleteTypes };
}

async function sendWrites(
  services: HealthServices,
  writes: readonly GameWrite[],
  permittedTypes: readonly HealthRecordType[],
): Promise<void> {
  const { database, health, clock } = services;
  try {
    for (const type of permittedTypes) {
      const records = writes
        .flatMap((write) => write.records)
        .filter(({ recordType }) => recordType === type);
      if (records.length > 0) await health.insertRecords(records);
      for (const { gameId, obsoleteTypes } of writes) {
        if (obsoleteTypes.includes(type)) await health.deleteRecord(type, getClientRecordId(gameId));
      }
    }
    markItemsSent(
      database,
      writes.map(({ gameId }) => gameId),
    );
  } catch (error) {
    if (!(error instanceof HealthStoreError) || error.reason !== 'invalid-record') throw error;
    // One invalid record fails a whole call. Sending each game alone lets the others through.
    for (const write of writes) {
      if (writes.length === 1) failItem(database, write.gameId, clock.getCurrentInstant());
      else await sendWrites(services, [write], permittedTypes);
    }
  }
}

/** Sends `items` with one insert per record type. When it resolves, none of them is due any more. */
export async function sendBatch(
  services: HealthServices,
  items: readonly HealthSyncItem[],
  permittedTypes: readonly HealthRecordType[],
): Promise<void> {
  const writes = services.database.transaction((database) =>
    items.map((item) => prepareWrite({ ...services, database }, item)).filter((write) => write !== null),
  );
  await sendWrites(services, writes, permittedTypes);
}
