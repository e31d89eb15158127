import { addMilliseconds, type Instant } from '../../src/domain/instant';
import type { Clock } from '../../src/services/clock';

export class FakeClock implements Clock {
  constructor(private now: Instant = '2027-01-10T12:00:00.000Z') {}

  getCurrentInstant(): Instant {
    return this.now;
  }

  advanceTime(durationMs: number): void {
    this.now = addMilliseconds(this.now, durationMs);
  }
}
