import type { Instant } from '../domain/instant';

export interface Clock {
  getCurrentInstant(): Instant;
}

export const systemClock: Clock = { getCurrentInstant: () => new Date().toISOString() };
