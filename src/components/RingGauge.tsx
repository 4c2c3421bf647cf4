import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useLoopProgress } from '../hooks/useLoopProgress';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../theme/colors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const DIAMETERS = { small: 120, medium: 164, large: 220 };
const STROKE_WIDTH = 12;
const FILL_DURATION_MS = 500;
const ROTATION_DURATION_MS = 1200;

interface RingGaugeProps {
  /** The filled part of the ring, from 0 to 1. */
  fraction: number;
  color?: ColorName;
  size?: keyof typeof DIAMETERS;
  isRotating?: boolean;
  /** The sentence that TalkBack reads in place of `children`. */
  accessibilityLabel?: string;
  children?: ReactNode;
}

export function RingGauge({
  fraction,
  color = 'primary',
  size = 'small',
  isRotating = false,
  accessibilityLabel,
  children,
}: RingGaugeProps): ReactNode {
  const { colors } = useTheme();
  const diameter = DIAMETERS[size];
  const radius = (diameter - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const dashOffset = circumference * (1 - Math.min(1, Math.max(0, fraction)));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(dashOffset, { duration: FILL_DURATION_MS }),
  }));
  const rotation = useLoopProgress(ROTATION_DURATION_MS, isRotating);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get() * 360 - 90}deg` }],
  }));
  const circleProps = {
    cx: diameter / 2,
    cy: diameter / 2,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      style={[styles.gauge, { width: diameter, height: diameter }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circleProps} stroke={colors.track} />
          <AnimatedCircle
            {...circleProps}
            animatedProps={arcProps}
            stroke={colors[color]}
            strokeOpacity={fraction > 0 ? 1 : 0}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap="round"
          />
        </Svg>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: STROKE_WIDTH * 1.5,
  },
});
