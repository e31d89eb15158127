import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import * as ExpoIap from 'expo-iap';
import * as HealthConnect from 'react-native-health-connect';
import WearDataLayer from '../../modules/wear-data-layer';
import { systemClock } from './clock';
import { AndroidDatePicker } from './date-picker';
import { openDeviceDatabase } from './device-database';
import { expoFileClient } from './expo-file-client';
import { HealthConnectStore } from './health-connect-store';
import { deviceLifecycle } from './lifecycle';
import { PlayBillingClient } from './play-billing-client';
import type { Services } from './services';

export async function createDeviceServices(): Promise<Services> {
  return {
    database: await openDeviceDatabase(),
    clock: systemClock,
    files: expoFileClient,
    lifecycle: deviceLifecycle,
    watch: WearDataLayer,
    billing: new PlayBillingClient(ExpoIap),
    health: new HealthConnectStore(HealthConnect, WearDataLayer),
    datePicker: new AndroidDatePicker(DateTimePickerAndroid),
  };
}
