import { getLengthSec, type Interval } from './interval';
import { countRecordedSeconds, getHeartRate, isRecorded, sumMotion, type Samples } from './samples';

/** A chart has at most two points for each bucket, however long the game is. */
const MAX_BUCKET_COUNT = 150;
const MIN_PAUSE_SEC = 10;

/** A null value is a gap in the line. */
export type TimelinePoint = [second: number, value: number | null];

function splitIntoBuckets(range: Interval): Interval[] {
  const lengthSec = getLengthSec(range);
  const bucketCount = Math.min(MAX_BUCKET_COUNT, lengthSec);
  const getBoundary = (index: number): number =>
    range.startSec + Math.floor((index * lengthSec) / bucketCount);
  return Array.from({ length: bucketCount }, (_, index) => ({
    startSec: getBoundary(index),
    endSec: getBoundary(index + 1),
  }));
}

/** Keeps the lowest and the highest heart rate of each bucket, because a mean would flatten the peaks. */
export function downsampleHeartRate(samples: Samples, range: Interval): TimelinePoint[] {
  return splitIntoBuckets(range).flatMap(({ startSec, endSec }): TimelinePoint[] => {
    let lowest: [number, number] | undefined;
    let highest: [number, number] | undefined;
    for (let second = startSec; second < endSec; second++) {
      const bpm = getHeartRate(samples, second);
      if (bpm === null) continue;
      if (!lowest || bpm < lowest[1]) lowest = [second, bpm];
      if (!highest || bpm >= highest[1]) highest = [second, bpm];
    }
    if (!lowest || !highest) return [[startSec, null]];
    return lowest[0] < highest[0] ? [lowest, highest] : [highest, lowest];
  });
}

/** Returns the mean acceleration byte of each bucket's recorded seconds. */
export function downsampleMotion(samples: Samples, range: Interval): TimelinePoint[] {
  return splitIntoBuckets(range).map((bucket) => {
    const recordedSec = countRecordedSeconds(samples, bucket);
    const meanMotion = recordedSec === 0 ? null : sumMotion(samples, bucket) / recordedSec;
    return [(bucket.startSec + bucket.endSec) / 2, meanMotion];
  });
}

/** Returns the runs of 10 or more seconds that were not recorded: pauses, sensor gaps and reboots. */
export function listPauses(samples: Samples): Interval[] {
  const pauses: Interval[] = [];
  for (let second = 0; second < samples.acceleration.length; second++) {
    if (isRecorded(samples, second)) continue;
    const lastPause = pauses.at(-1);
    if (lastPause?.endSec === second) lastPause.endSec++;
    else pauses.push({ startSec: second, endSec: second + 1 });
  }
  return pauses.filter((pause) => getLengthSec(pause) >= MIN_PAUSE_SEC);
}

export function hasHeartRate(samples: Samples): boolean {
  return samples.heartRate.some((_, second) => getHeartRate(samples, second) !== null);
}
