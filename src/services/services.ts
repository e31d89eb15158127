import type { Database } from '../db/database';
import type { BillingClient } from './billing-client';
import type { Clock } from './clock';
import type { DatePicker } from './date-picker';
import type { FileClient } from './file-client';
import type { HealthStore } from './health-store';
import type { Lifecycle } from './lifecycle';
import type { WatchClient } from './watch-client';

/** Everything outside the JavaScript runtime. An entry point passes device adapters or fakes. */
export interface Services {
  database: Database;
  clock: Clock;
  files: FileClient;
  lifecycle: Lifecycle;
  watch: WatchClient;
  billing: BillingClient;
  health: HealthStore;
  datePicker: DatePicker;
}
