import {
  HEALTH_RECORD_TYPES,
  type HealthRecord,
  type HealthRecordType,
} from '../../src/domain/health-records';
import type { Clock } from '../../src/services/clock';
import { HealthStoreError, type HealthAvailability, type HealthStore } from '../../src/services/health-store';
import type { Subscription } from '../../src/services/subscription';
import { ListenerSet } from './listener-set';

const MAX_RECORDS_PER_CALL = 1000;
const MAX_BPM = 300;
const MAX_KCAL = 1_000_000;

/** Returns the rule of Health Connect that `record` breaks, or null. */
function findViolation(record: HealthRecord, now: string): string | null {
  const { startTime, endTime } = record;
  if (startTime >= endTime) return 'startTime must be before endTime';
  if (endTime > now) return 'endTime must not be in the future';
  if (record.recordType === 'HeartRate') {
    if (record.samples.length === 0) return 'samples must not be empty';
    if (record.samples.some(({ time }) => time < startTime || time > endTime)) {
      return 'Each sample time must be between startTime and endTime';
    }
    if (!record.samples.every(({ beatsPerMinute }) => beatsPerMinute >= 1 && beatsPerMinute <= MAX_BPM)) {
      return `beatsPerMinute must be between 1 and ${MAX_BPM}`;
    }
  }
  if (record.recordType === 'TotalCaloriesBurned') {
    const { value } = record.energy;
    if (!(value >= 0 && value <= MAX_KCAL)) return `energy must be between 0 and ${MAX_KCAL} kcal`;
  }
  return null;
}

export class FakeHealthStore implements HealthStore {
  availability: HealthAvailability = 'available';
  grantedTypes: HealthRecordType[] = [];
  /** What the player allows in the permission dialog. */
  typesToGrant: HealthRecordType[] = [...HEALTH_RECORD_TYPES];
  /** Awaited before each insert or deletion, to make it slow or fail. */
  beforeWrite: (recordType: HealthRecordType, clientRecordIds: string[]) => Promise<void> = async () =>
    undefined;
  writeCount = 0;
  openedPage: 'settings' | 'store-listing' | null = null;

  private readonly records = new Map<string, HealthRecord>();
  private readonly rationaleListeners = new ListenerSet();
  private hasRationaleRequest = false;

  constructor(private readonly clock: Clock) {}

  async getAvailability(): Promise<HealthAvailability> {
    return this.availability;
  }

  async getPermissions(): Promise<HealthRecordType[]> {
    if (this.availability !== 'available') {
      throw new HealthStoreError('unavailable', `availability is ${this.availability}`);
    }
    return this.grantedTypes;
  }

  async requestPermissions(): Promise<HealthRecordType[]> {
    this.grantedTypes = [...new Set([...(await this.getPermissions()), ...this.typesToGrant])];
    return this.grantedTypes;
  }

  async insertRecords(records: HealthRecord[]): Promise<void> {
    const recordType = records[0]?.recordType;
    if (!recordType || records.length > MAX_RECORDS_PER_CALL) {
      throw new RangeError(`records.length must be 1 to ${MAX_RECORDS_PER_CALL}, received ${records.length}`);
    }
    if (records.some((record) => record.recordType !== recordType)) {
      throw new TypeError('All records must have the same recordType');
    }
    await this.startWrite(
      recordType,
      records.map(({ metadata }) => metadata.clientRecordId),
    );
    for (const record of records) {
      const violation = findViolation(record, this.clock.getCurrentInstant());
      if (violation) throw new HealthStoreError('invalid-record', violation);
    }
    for (const record of records) {
      const key = `${recordType}/${record.metadata.clientRecordId}`;
      const storedVersion = this.records.get(key)?.metadata.clientRecordVersion ?? -1;
      if (record.metadata.clientRecordVersion > storedVersion) this.records.set(key, record);
    }
  }

  async deleteRecord(recordType: HealthRecordType, clientRecordId: string): Promise<void> {
    await this.startWrite(recordType, [clientRecordId]);
    this.records.delete(`${recordType}/${clientRecordId}`);
  }

  openSettings(): void {
    this.openedPage = 'settings';
  }

  async openStoreListing(): Promise<void> {
    this.openedPage = 'store-listing';
  }

  consumeRationaleRequest(): boolean {
    const hadRequest = this.hasRationaleRequest;
    this.hasRationaleRequest = false;
    return hadRequest;
  }

  addRationaleListener(listener: () => void): Subscription {
    return this.rationaleListeners.add(listener);
  }

  requestRationale(): void {
    this.hasRationaleRequest = true;
    this.rationaleListeners.emit();
  }

  /** Makes every write fail, or only those of `failingType`. */
  failWrites(failingType?: HealthRecordType): void {
    this.beforeWrite = async (recordType) => {
      if (failingType && recordType !== failingType) return;
      throw new HealthStoreError('unavailable', 'API call quota exceeded');
    };
  }

  acceptWrites(): void {
    this.beforeWrite = async () => undefined;
  }

  listRecords(recordType?: HealthRecordType): HealthRecord[] {
    return [...this.records.values()].filter((record) => !recordType || record.recordType === recordType);
  }

  private async startWrite(recordType: HealthRecordType, clientRecordIds: string[]): Promise<void> {
    this.writeCount++;
    await this.beforeWrite(recordType, clientRecordIds);
    if (!(await this.getPermissions()).includes(recordType)) {
      throw new HealthStoreError('permission', `No write permission for recordType ${recordType}`);
    }
  }
}
