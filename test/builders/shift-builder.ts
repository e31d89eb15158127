/**
 * Returns calculated shifts in time order. Each entry sets `durationSec`, `speedKmh`, `peakHr`,
 * the `restSec` that follows, and `dropBpm` (null for no heart rate 60 s after).
 */
export function buildShifts(entries) {
  let second = 0;
  return entries.map(({ durationSec = 45, speedKmh = 18, peakHr = 170, dropBpm = 30, restSec = 120 }) => {
    const startSec = second;
    second += durationSec + restSec;
    return {
      startSec,
      endSec: startSec + durationSec,
      durationSec,
      distanceM: (durationSec * speedKmh) / 3.6,
      avgSpeedKmh: speedKmh,
      peakHr,
      hrAtEnd: peakHr,
      hr60sAfter: dropBpm === null ? null : peakHr - dropBpm,
      targetHit: false,
    };
  });
}
