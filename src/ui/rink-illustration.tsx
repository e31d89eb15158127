import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from './use-colors';

const FACE_OFF_SPOTS = [
  { cx: 54, cy: 37 },
  { cx: 54, cy: 103 },
  { cx: 266, cy: 37 },
  { cx: 266, cy: 103 },
];

/** A rink with the path of one shift from the bench. */
export function RinkIllustration(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={312} height={154} viewBox="0 0 320 158" fill="none">
        <Rect x={1} y={1} width={318} height={138} rx={44} fill={colors.surface} />
        <G stroke={colors.heartRate} opacity={0.55}>
          <Path d="M22 8V132M298 8V132M160 1V139" strokeWidth={2} />
          {FACE_OFF_SPOTS.map((spot) => (
            <G key={`${spot.cx},${spot.cy}`}>
              <Circle {...spot} r={21} strokeWidth={1.5} />
              <Circle {...spot} r={1} strokeWidth={2} />
            </G>
          ))}
        </G>
        <G stroke={colors.primary} opacity={0.55}>
          <Path d="M118 1V139M202 1V139" strokeWidth={3} />
          <Circle cx={160} cy={70} r={21} strokeWidth={1.5} />
        </G>
        <Rect x={1} y={1} width={318} height={138} rx={44} stroke={colors.benchSegment} strokeWidth={2} />
        <Rect x={112} y={145} width={42} height={11} rx={3} fill={colors.benchSegment} />
        <Path
          d="M133 144C136 108 180 110 212 94S280 92 276 60 222 24 190 49"
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray={[0.1, 7]}
        />
        <Circle cx={190} cy={49} r={6.5} fill={colors.primary} />
      </Svg>
    </View>
  );
}
