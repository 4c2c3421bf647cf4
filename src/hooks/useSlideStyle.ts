import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useServices } from '../contexts/ServicesContext';
import { SPRINGS } from '../theme/tokens';

/** Returns a style that springs to `offset` dp from the layout's start edge. */
export function useSlideStyle(
  offset: number,
): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  const { system } = useServices();
  const translateX = system.isRightToLeft() ? -offset : offset;
  return useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateX: withSpring(translateX, SPRINGS.indicator) }],
  }));
}
