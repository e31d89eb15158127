import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import { DARK_COLORS, FONTS } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

const WATCH_FACE_COLOR = '#000000';

/** Centre ice from above, fading into the page at the top and the bottom. */
function CenterIce(): ReactNode {
  const colors = useColors();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-200 -200 400 400"
      preserveAspectRatio="xMidYMid slice"
      fill="none"
    >
      <Defs>
        <RadialGradient id="ice-glow">
          <Stop offset={0.3} stopColor={colors.primary} stopOpacity={0.32} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={215} fill="url(#ice-glow)" />
      <G transform="rotate(24)">
        <Path d="M0 -300V300" stroke={colors.heartRate} strokeWidth={9} opacity={0.5} />
        <Path d="M-178 -300V300M178 -300V300" stroke={colors.primary} strokeWidth={9} opacity={0.35} />
        <Circle r={142} stroke={colors.primary} strokeWidth={2} opacity={0.5} />
      </G>
      <Path
        d="M-210 128C-150 176 -70 170 10 150S176 96 160 -10S110 -120 132 -132"
        stroke={colors.primary}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeDasharray={[0.1, 9]}
      />
      <Circle cx={132} cy={-132} r={7} fill={colors.primary} />
    </Svg>
  );
}

function EdgeFade(): ReactNode {
  const { background } = useColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
      <Defs>
        <LinearGradient id="edge-fade" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={background} />
          <Stop offset={0.16} stopColor={background} stopOpacity={0} />
          <Stop offset={0.84} stopColor={background} stopOpacity={0} />
          <Stop offset={1} stopColor={background} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#edge-fade)" />
    </Svg>
  );
}

/** The watch's Live screen, which is on black in both themes. */
function LiveWatch(): ReactNode {
  const { primary, heartRate, textPrimary, surfaceElevated, benchSegment, outline } = DARK_COLORS;
  return (
    <Svg width="100%" height="100%" viewBox="-190 -190 380 380" fill="none">
      <Rect x={102} y={-17} width={18} height={34} rx={6} fill={benchSegment} />
      <Circle r={108} fill={WATCH_FACE_COLOR} stroke={outline} strokeWidth={8} />
      <Circle r={93} stroke={surfaceElevated} strokeWidth={8} />
      <Path d="M0 -93A93 93 0 1 1 -78.5 -49.8" stroke={primary} strokeWidth={8} strokeLinecap="round" />
      <G textAnchor="middle">
        <Text y={-44} fill={primary} fontFamily={FONTS.semiBold} fontSize={14}>
          ON ICE · SHIFT 7
        </Text>
        <Text y={26} fill={textPrimary} fontFamily={FONTS.condensed} fontSize={76}>
          0:38
        </Text>
        <Text y={58} fill={heartRate} fontFamily={FONTS.condensed} fontSize={22}>
          172 bpm
        </Text>
      </G>
    </Svg>
  );
}

export function WelcomeIllustration(): ReactNode {
  return (
    <View aria-hidden style={styles.container}>
      <View style={StyleSheet.absoluteFill}>
        <CenterIce />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.fade]}>
        <EdgeFade />
      </View>
      <Animated.View entering={FadeInDown.duration(500)} style={StyleSheet.absoluteFill}>
        <LiveWatch />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 220 },
  // Covers the line that a fractional height leaves at the edges.
  fade: { top: -1, bottom: -1 },
});
