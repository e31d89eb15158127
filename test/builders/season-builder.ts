export function buildSeason(fields = {}) {
  return {
    id: 'winter',
    name: 'Winter League',
    type: 'regular',
    startDate: '2026-10-01',
    endDate: null,
    updatedAt: '2026-10-01T00:00:00.000Z',
    deletedAt: null,
    ...fields,
  };
}
