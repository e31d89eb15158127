import { buildGameRecord, pause, sit, skate } from '../../test/builders/game-builder';
import { buildProfile } from '../../test/builders/profile-builder';
import { createHealthRecords } from './health-records';

function findRecord(recordType, fields) {
  return createHealthRecords(buildGameRecord(fields)).find((record) => record.recordType === recordType);
}

test('describes the game as an ice hockey session', () => {
  const fields = { id: 'a1b2', opponent: 'Wolves', updatedAt: '2027-01-10T00:00:00.000Z' };

  expect(findRecord('ExerciseSession', fields)).toEqual({
    recordType: 'ExerciseSession',
    exerciseType: 38,
    title: 'vs Wolves',
    notes: '2 shifts · 2:00 on ice',
    startTime: '2027-01-09T19:15:00.000Z',
    endTime: '2027-01-09T19:21:00.000Z',
    metadata: {
      clientRecordId: 'game-a1b2',
      clientRecordVersion: 1_799_539_200_000,
      recordingMethod: 1,
      device: { type: 1 },
    },
  });
});

test('keeps one heart rate per 5 s and none during a pause', () => {
  const segments = [sit(10, { bpm: 120 }), pause(60), sit(3, { bpm: 110 })];

  expect(findRecord('HeartRate', { segments }).samples).toEqual([
    { time: '2027-01-09T19:15:00.000Z', beatsPerMinute: 120 },
    { time: '2027-01-09T19:15:05.000Z', beatsPerMinute: 120 },
    { time: '2027-01-09T19:16:10.000Z', beatsPerMinute: 110 },
  ]);
});

test('keeps a peak that falls between two samples', () => {
  const segments = [skate(2, { bpm: 170 }), skate(1, { bpm: 191 }), skate(4, { bpm: 170 })];

  expect(findRecord('HeartRate', { segments }).samples.map((sample) => sample.beatsPerMinute)).toEqual([
    170, 191,
  ]);
});

test('states the calories in kilocalories', () => {
  // Male, 75 kg, 35 years, 150 bpm: 14.70 kcal/min.
  const fields = { segments: [skate(600, { bpm: 150 })], profileSnapshot: buildProfile() };

  expect(findRecord('TotalCaloriesBurned', fields).energy).toEqual({ value: 147, unit: 'kilocalories' });
});

test('returns only the session without heart rate and profile', () => {
  const records = createHealthRecords(buildGameRecord({ segments: [skate(60, { bpm: null })] }));

  expect(records.map(({ recordType }) => recordType)).toEqual(['ExerciseSession']);
});

test('returns no record when durationSec is 0', () => {
  expect(createHealthRecords(buildGameRecord({ segments: [] }))).toEqual([]);
});
