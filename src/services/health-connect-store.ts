import pTimeout from 'p-timeout';
import { Linking } from 'react-native';
import type * as HealthConnect from 'react-native-health-connect';
import { HEALTH_RECORD_TYPES, type HealthRecord, type HealthRecordType } from '../domain/health-records';
import { HealthStoreError, type HealthAvailability, type HealthStore } from './health-store';
import type { Subscription } from './subscription';

export const HEALTH_CONNECT_TIMEOUT_MS = 30_000;

const STORE_LISTING_URL = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
/** Up to Android 13, deleting an absent record fails, and only the message tells it from other IPC errors. */
const ABSENT_RECORD_MESSAGE = /invalid UID/i;

export type HealthConnectApi = Pick<
  typeof HealthConnect,
  | 'getSdkStatus'
  | 'initialize'
  | 'getGrantedPermissions'
  | 'requestPermission'
  | 'insertRecords'
  | 'deleteRecordsByUuids'
  | 'openHealthConnectSettings'
>;

export interface RationaleIntentSource {
  consumeHealthRationaleRequest(): boolean;
  addListener(event: 'healthRationaleRequested', listener: () => void): Subscription;
}

const AVAILABILITY_BY_SDK_STATUS: Partial<Record<number, HealthAvailability>> = {
  2: 'update-required',
  3: 'available',
};

/** Any other code means that Health Connect is missing, busy or over its quota. */
const REASONS_BY_ERROR_CODE: Partial<Record<string, HealthStoreError['reason']>> = {
  PERMISSION_ERROR: 'permission',
  ARGUMENT_VALIDATION_ERROR: 'invalid-record',
  INVALID_ENERGY: 'invalid-record',
  UNKNOWN_ERROR: 'invalid-record',
};

function convertError(error: Error & { code?: string }): HealthStoreError {
  return new HealthStoreError(REASONS_BY_ERROR_CODE[error.code ?? ''] ?? 'unavailable', error.message);
}

function listWritableTypes(permissions: { accessType: string; recordType: string }[]): HealthRecordType[] {
  return HEALTH_RECORD_TYPES.filter((type) =>
    permissions.some(({ accessType, recordType }) => accessType === 'write' && recordType === type),
  );
}

export class HealthConnectStore implements HealthStore {
  constructor(
    private readonly api: HealthConnectApi,
    private readonly intents: RationaleIntentSource,
  ) {}

  async getAvailability(): Promise<HealthAvailability> {
    return AVAILABILITY_BY_SDK_STATUS[await this.api.getSdkStatus()] ?? 'unavailable';
  }

  async getPermissions(): Promise<HealthRecordType[]> {
    return listWritableTypes(await this.runCall(() => this.api.getGrantedPermissions()));
  }

  async requestPermissions(): Promise<HealthRecordType[]> {
    const permissions = HEALTH_RECORD_TYPES.map(
      (recordType) => ({ accessType: 'write', recordType }) as const,
    );
    // No timeout: the call lasts for as long as the player reads the permission dialog.
    await this.runCall(() => this.api.requestPermission(permissions), Infinity);
    // The dialog's result can leave out permissions that were granted earlier.
    return this.getPermissions();
  }

  async insertRecords(records: HealthRecord[]): Promise<void> {
    await this.runCall(() => this.api.insertRecords(records));
  }

  async deleteRecord(recordType: HealthRecordType, clientRecordId: string): Promise<void> {
    await this.runCall(() =>
      this.api.deleteRecordsByUuids(recordType, [], [clientRecordId]).catch((error: Error) => {
        if (!ABSENT_RECORD_MESSAGE.test(error.message)) throw error;
      }),
    );
  }

  openSettings(): void {
    this.api.openHealthConnectSettings();
  }

  async openStoreListing(): Promise<void> {
    await Linking.openURL(STORE_LISTING_URL);
  }

  consumeRationaleRequest(): boolean {
    return this.intents.consumeHealthRationaleRequest();
  }

  addRationaleListener(listener: () => void): Subscription {
    return this.intents.addListener('healthRationaleRequested', listener);
  }

  /** Initializes before every call, because Health Connect can be installed while the app runs. */
  private runCall<Result>(
    call: () => Promise<Result>,
    timeoutMs = HEALTH_CONNECT_TIMEOUT_MS,
  ): Promise<Result> {
    return pTimeout(this.api.initialize().then(call), { milliseconds: timeoutMs }).catch((error: Error) => {
      throw convertError(error);
    });
  }
}
