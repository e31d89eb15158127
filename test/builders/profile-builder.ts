export function buildProfile(fields = {}) {
  return {
    weightKg: 75,
    heightCm: 181,
    age: 35,
    sex: 'm',
    maxHr: null,
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  };
}
