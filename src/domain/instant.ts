import { z } from 'zod';

/** An ISO 8601 instant in UTC with milliseconds, so that string order is time order. */
export type Instant = string;

export const EPOCH: Instant = new Date(0).toISOString();

export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((value): Instant => new Date(value).toISOString());

export function addMilliseconds(instant: Instant, offsetMs: number): Instant {
  return new Date(Date.parse(instant) + offsetMs).toISOString();
}

/** Returns `now`, or 1 ms after `previous` if the clock is behind it, so that every edit wins a merge. */
export function getNextUpdatedAt(previous: Instant, now: Instant): Instant {
  return now > previous ? now : addMilliseconds(previous, 1);
}
