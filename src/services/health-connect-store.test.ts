import { Linking } from 'react-native';
import { buildGameRecord } from '../../test/builders/game-builder';
import { createHealthRecords } from '../domain/health-records';
import { HEALTH_CONNECT_TIMEOUT_MS, HealthConnectStore } from './health-connect-store';

const RECORDS = createHealthRecords(buildGameRecord()).slice(0, 1);

const rejectWith = (code, message = code) =>
  jest.fn().mockRejectedValue(Object.assign(new Error(message), { code }));

/** Mirrors react-native-health-connect, whose calls reject until `initialize` has resolved. */
function createStore(overrides = {}) {
  let isInitialized = false;
  const resolveWith = (result) =>
    jest.fn(() => (isInitialized ? Promise.resolve(result) : rejectWith('CLIENT_NOT_INITIALIZED')()));
  const api = {
    getSdkStatus: async () => 3,
    initialize: async () => (isInitialized = true),
    getGrantedPermissions: resolveWith([{ accessType: 'write', recordType: 'ExerciseSession' }]),
    requestPermission: resolveWith([]),
    insertRecords: resolveWith(['record-uuid']),
    deleteRecordsByUuids: resolveWith(true),
    ...overrides,
  };
  return { api, store: new HealthConnectStore(api, {}) };
}

afterEach(() => jest.useRealTimers());

test.each([
  [1, 'unavailable'],
  [2, 'update-required'],
  [3, 'available'],
])('maps SDK status %d to %s', async (status, expected) => {
  const { store } = createStore({ getSdkStatus: async () => status });

  expect(await store.getAvailability()).toBe(expected);
});

test('lists only write permissions for the types that the app writes', async () => {
  const { store } = createStore({
    getGrantedPermissions: async () => [
      { accessType: 'read', recordType: 'HeartRate' },
      { accessType: 'write', recordType: 'ExerciseRoute' },
      { accessType: 'write', recordType: 'TotalCaloriesBurned' },
    ],
  });

  expect(await store.getPermissions()).toEqual(['TotalCaloriesBurned']);
});

test('requests write access and no read access', async () => {
  const { api, store } = createStore();

  await store.requestPermissions();

  expect(api.requestPermission).toHaveBeenCalledWith([
    { accessType: 'write', recordType: 'ExerciseSession' },
    { accessType: 'write', recordType: 'HeartRate' },
    { accessType: 'write', recordType: 'TotalCaloriesBurned' },
  ]);
});

test('includes an earlier grant when the dialog returns nothing', async () => {
  expect(await createStore().store.requestPermissions()).toEqual(['ExerciseSession']);
});

test('initializes the client and inserts the records', async () => {
  const { api, store } = createStore();

  await store.insertRecords(RECORDS);

  expect(api.insertRecords).toHaveBeenCalledWith(RECORDS);
});

test.each([
  ['PERMISSION_ERROR', 'permission'],
  ['ARGUMENT_VALIDATION_ERROR', 'invalid-record'],
  ['INVALID_ENERGY', 'invalid-record'],
  ['UNKNOWN_ERROR', 'invalid-record'],
  ['SERVICE_UNAVAILABLE', 'unavailable'],
  ['SDK_VERSION_ERROR', 'unavailable'],
  ['IO_EXCEPTION', 'unavailable'],
  ['UNDERLYING_ERROR', 'unavailable'],
])('maps the error code %s to %s', async (code, reason) => {
  const { store } = createStore({ insertRecords: rejectWith(code) });

  await expect(store.insertRecords(RECORDS)).rejects.toMatchObject({ reason });
});

test('reports unavailable when initialize rejects', async () => {
  const { store } = createStore({ initialize: rejectWith('SERVICE_UNAVAILABLE') });

  await expect(store.getPermissions()).rejects.toMatchObject({ reason: 'unavailable' });
});

test('reports unavailable when a call never settles', async () => {
  jest.useFakeTimers();
  const { store } = createStore({ insertRecords: () => new Promise(() => undefined) });

  const result = store.insertRecords(RECORDS).catch((error) => error);
  await jest.advanceTimersByTimeAsync(HEALTH_CONNECT_TIMEOUT_MS);

  expect(await result).toMatchObject({ reason: 'unavailable' });
});

test('deletes by client record id', async () => {
  const { api, store } = createStore();

  await store.deleteRecord('HeartRate', 'game-a1b2');

  expect(api.deleteRecordsByUuids).toHaveBeenCalledWith('HeartRate', [], ['game-a1b2']);
});

test('resolves when the record to delete is absent', async () => {
  const deleteRecordsByUuids = rejectWith('UNDERLYING_ERROR', 'Request contains invalid UID.');

  await expect(
    createStore({ deleteRecordsByUuids }).store.deleteRecord('HeartRate', 'game-a1b2'),
  ).resolves.toBeUndefined();
});

test('rejects when a deletion fails for another reason', async () => {
  const deleteRecordsByUuids = rejectWith('UNDERLYING_ERROR', 'API call quota exceeded');

  await expect(
    createStore({ deleteRecordsByUuids }).store.deleteRecord('HeartRate', 'game-a1b2'),
  ).rejects.toMatchObject({
    reason: 'unavailable',
  });
});

test('opens the Play listing of Health Connect', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await createStore().store.openStoreListing();

  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('id=com.google.android.apps.healthdata'));
});
