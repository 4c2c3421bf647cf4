import { useRef } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '../theme/tokens';

/**
 * Returns a press handler for a control that both starts and stops something.
 * It ignores the second tap of a double tap, which would reverse the first.
 */
export function useDoubleTapGuard(onPress: () => unknown): () => void {
  const lastPressMs = useRef(-Infinity);
  return () => {
    const nowMs = performance.now();
    if (nowMs - lastPressMs.current >= DOUBLE_TAP_INTERVAL_MS) {
      lastPressMs.current = nowMs;
      onPress();
    }
  };
}
