export const HEALTH_RECORD_TYPES = ['ExerciseSession', 'HeartRate', 'TotalCaloriesBurned'] as const;

export type HealthRecordType = (typeof HEALTH_RECORD_TYPES)[number];
