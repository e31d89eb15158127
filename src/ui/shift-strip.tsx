import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Interval } from '../domain/interval';
import { useColors } from './use-colors';

const TYPICAL_WIDTH = 320;
const HEIGHT = 20;
const RAIL_HEIGHT = 4;
/** Keeps a 10 s shift of a 4-hour game visible. */
const MIN_SEGMENT_PERCENT = 0.6;

interface ShiftStripProps {
  shifts: readonly Interval[];
  durationSec: number;
}

/** The app's signature: each shift as a block on the rail of the game. Plain SVG, since lists recycle it. */
export function ShiftStrip({ shifts, durationSec }: ShiftStripProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      {/* Android resolves a percentage only once. The viewBox scales the blocks when the window is resized. */}
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${TYPICAL_WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Rect
          y={(HEIGHT - RAIL_HEIGHT) / 2}
          width="100%"
          height={RAIL_HEIGHT}
          rx={2}
          fill={colors.benchSegment}
        />
        {shifts.map(({ startSec, endSec }, index) => (
          <Rect
            key={index}
            x={`${(100 * startSec) / durationSec}%`}
            width={`${Math.max(MIN_SEGMENT_PERCENT, (100 * (endSec - startSec)) / durationSec)}%`}
            height={HEIGHT}
            rx={2}
            fill={colors.primary}
          />
        ))}
      </Svg>
    </View>
  );
}
