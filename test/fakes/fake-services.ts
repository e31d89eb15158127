import type { Database } from '../../src/db/database';
import { writeSetting } from '../../src/db/settings-repository';
import type { Clock } from '../../src/services/clock';
import type { Services } from '../../src/services/services';
import { FakeBillingClient } from './fake-billing-client';
import { FakeDatePicker } from './fake-date-picker';
import { FakeFileClient } from './fake-file-client';
import { FakeHealthStore } from './fake-health-store';
import { FakeLifecycle } from './fake-lifecycle';
import { FakeWatchClient } from './fake-watch-client';

export interface FakeServices extends Services {
  files: FakeFileClient;
  lifecycle: FakeLifecycle;
  watch: FakeWatchClient;
  billing: FakeBillingClient;
  health: FakeHealthStore;
  datePicker: FakeDatePicker;
}

export function createFakeServices(database: Database, clock: Clock): FakeServices {
  return {
    database,
    clock,
    files: new FakeFileClient(),
    lifecycle: new FakeLifecycle(),
    watch: new FakeWatchClient(clock),
    billing: new FakeBillingClient(),
    health: new FakeHealthStore(clock),
    datePicker: new FakeDatePicker(),
  };
}

/** Makes the player own the unlock, in the store and in the cached entitlement. */
export function grantPro({ database, billing, clock }: FakeServices): void {
  const { token } = billing.recordPurchase('purchased');
  writeSetting(database, 'entitlement', { purchaseToken: token, verifiedAt: clock.getCurrentInstant() });
}
