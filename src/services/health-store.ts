import type { HealthRecord, HealthRecordType } from '../domain/health-records';
import type { Subscription } from './subscription';

export type HealthAvailability = 'available' | 'update-required' | 'unavailable';

export class HealthStoreError extends Error {
  constructor(
    /** `invalid-record` concerns the records of one call; the others would fail any call. */
    readonly reason: 'permission' | 'invalid-record' | 'unavailable',
    message: string,
  ) {
    super(message);
  }
}

/** Write access to Health Connect. Every call rejects with a HealthStoreError. */
export interface HealthStore {
  getAvailability(): Promise<HealthAvailability>;
  /** Resolves to the record types that the app may write. */
  getPermissions(): Promise<HealthRecordType[]>;
  requestPermissions(): Promise<HealthRecordType[]>;
  /** Upserts, all or nothing. `records` must be non-empty and of one type. */
  insertRecords(records: HealthRecord[]): Promise<void>;
  /** Resolves when the record is absent, also if it already was. */
  deleteRecord(recordType: HealthRecordType, clientRecordId: string): Promise<void>;
  openSettings(): void;
  openStoreListing(): Promise<void>;
  /** Returns true once for each time that Health Connect asked the app to show its privacy policy. */
  consumeRationaleRequest(): boolean;
  addRationaleListener(listener: () => void): Subscription;
}
