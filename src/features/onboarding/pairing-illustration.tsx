import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../ui/use-colors';

const CARD_OFFSETS_Y = [20, 50, 80];

/** A watch and a phone, joined while the watch is connected. */
export function PairingIllustration({ isConnected }: { isConnected: boolean }): ReactNode {
  const colors = useColors();
  const accent = isConnected ? colors.primary : colors.benchSegment;
  return (
    <View aria-hidden>
      <Svg width={280} height={124} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Rect x={22} y={6} width={40} height={112} rx={12} fill={colors.outline} />
        <Circle cx={42} cy={62} r={38} fill={colors.surface} stroke={colors.benchSegment} strokeWidth={3} />
        <Path d="M42 33A29 29 0 1 1 13 62" stroke={accent} strokeWidth={5} />
        <Path d="M37 52L53 62L37 72Z" fill={accent} stroke={accent} strokeWidth={3} />

        <Path d="M94 62H120M172 62H198" stroke={accent} strokeWidth={3} strokeDasharray={[0.1, 8]} />
        <Circle cx={145} cy={62} r={17} fill={isConnected ? colors.success : colors.outline} />
        <Path
          d={isConnected ? 'M138 62L143 67L152 57' : 'M140 57L150 67M150 57L140 67'}
          stroke={isConnected ? colors.background : colors.textSecondary}
          strokeWidth={3}
        />

        <Rect
          x={208}
          y={2}
          width={68}
          height={120}
          rx={14}
          fill={colors.surface}
          stroke={colors.benchSegment}
          strokeWidth={3}
        />
        {CARD_OFFSETS_Y.map((offsetY) => (
          <G key={offsetY} transform={`translate(216 ${offsetY})`}>
            <Rect width={52} height={24} rx={6} fill={colors.surfaceElevated} />
            <Path d="M7 12H45" stroke={colors.benchSegment} strokeWidth={2} />
            <Path d="M11 8V16M20 8V16M32 8V16M41 8V16" stroke={accent} strokeWidth={3.5} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
