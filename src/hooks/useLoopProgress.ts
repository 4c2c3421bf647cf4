import { useEffect } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/**
 * Returns a value that runs from 0 to 1 every `durationMs` while `isRunning`.
 * Reanimated stops the loop when the system asks for reduced motion.
 */
export function useLoopProgress(
  durationMs: number,
  isRunning: boolean,
): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    if (isRunning) {
      const cycle = withTiming(1, {
        duration: durationMs,
        easing: Easing.linear,
      });
      progress.set(withRepeat(cycle, -1));
    }
    return () => progress.set(0);
  }, [durationMs, isRunning, progress]);
  return progress;
}
