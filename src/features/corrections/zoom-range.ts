import { getLengthSec, type Interval } from '../../domain/interval';

const MARGIN_SEC = 60;
const MIN_MARGIN_SEC = 15;
const MARGIN_FRACTION = 0.25;

function widenInterval({ startSec, endSec }: Interval, marginSec: number, durationSec: number): Interval {
  return { startSec: Math.max(0, startSec - marginSec), endSec: Math.min(durationSec, endSec + marginSec) };
}

/** Returns the seconds to show around `shift`. `currentRange` is kept until an edge comes close to its border. */
export function getZoomRange(shift: Interval, durationSec: number, currentRange?: Interval): Interval {
  const { startSec, endSec } = widenInterval(shift, MIN_MARGIN_SEC, durationSec);
  if (currentRange && currentRange.startSec <= startSec && endSec <= currentRange.endSec) return currentRange;
  const marginSec = Math.max(MARGIN_SEC, Math.round(MARGIN_FRACTION * getLengthSec(shift)));
  return widenInterval(shift, marginSec, durationSec);
}
