import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { formatNumber } from '../domain/format';
import { Text } from './text';
import type { ColorName } from './tokens';
import { useColors } from './use-colors';

interface ScoreRingProps {
  /** 0–100, or null for an empty ring with a dash. */
  score: number | null;
  color: ColorName;
  size?: number;
}

export function ScoreRing({ score, color, size = 56 }: ScoreRingProps): ReactNode {
  const colors = useColors();
  const center = size / 2;
  const strokeWidth = size / 11;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.surfaceElevated} />
        {Boolean(score) && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[(circumference * (score ?? 0)) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <Text variant="numeralSmall" maxFontSizeMultiplier={1.2} style={{ fontSize: size * 0.42 }}>
        {formatNumber(score)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
