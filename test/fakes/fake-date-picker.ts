import type { DatePicker } from '../../src/services/date-picker';

export class FakeDatePicker implements DatePicker {
  /** The date that the player picks, null to cancel, or the error that the dialog fails with. */
  result: string | null | Error = null;

  async pickDate(): Promise<string | null> {
    if (this.result instanceof Error) throw this.result;
    return this.result;
  }
}
