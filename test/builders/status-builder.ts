import { DEFAULT_PREFERENCES } from '../../src/domain/preferences';

export function buildStatusMessage(fields = {}) {
  return {
    version: 1,
    state: 'live',
    game: { id: 'game-1', startedAt: '2027-01-09T19:15:00.000Z', shiftCount: 7, toiSec: 411 },
    pendingGameCount: 0,
    preferences: DEFAULT_PREFERENCES,
    ...fields,
  };
}
