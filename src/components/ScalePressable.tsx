import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { SPRINGS } from '../theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface ScalePressableProps extends Omit<PressableProps, 'style'> {
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** A button that shrinks while it is pressed. */
export function ScalePressable({
  pressedScale = 0.96,
  style,
  ...pressableProps
}: ScalePressableProps): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => scale.set(withSpring(pressedScale, SPRINGS.press))}
      onPressOut={() => scale.set(withSpring(1, SPRINGS.press))}
      style={[style, scaleStyle]}
    />
  );
}
