import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { drizzle } from 'drizzle-orm/expo-sqlite';
import * as ExpoIap from 'expo-iap';
import { openDatabaseAsync } from 'expo-sqlite';
import WearDataLayer from '../../modules/wear-data-layer';
import { migrateDatabase } from '../db/database';
import { systemClock } from './clock';
import { AndroidDatePicker } from './date-picker';
import { expoFileClient } from './expo-file-client';
import { deviceLifecycle } from './lifecycle';
import { PlayBillingClient } from './play-billing-client';
import type { Services } from './services';

const DATABASE_NAME = 'shift-tracker.db';

export async function createDeviceServices(): Promise<Services> {
  const database = drizzle(await openDatabaseAsync(DATABASE_NAME));
  await migrateDatabase(database);
  return {
    database,
    clock: systemClock,
    files: expoFileClient,
    lifecycle: deviceLifecycle,
    watch: WearDataLayer,
    billing: new PlayBillingClient(ExpoIap),
    datePicker: new AndroidDatePicker(DateTimePickerAndroid),
  };
}
