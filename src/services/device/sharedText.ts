import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import type { Unsubscribe } from '../../types/nativeCore';

export function addSharedTextListener(
  listener: (text: string) => void,
): Unsubscribe {
  function deliverSharedText(): void {
    const [payload] = getSharedPayloads();
    if (payload) {
      clearSharedPayloads();
      listener(payload.value);
    }
  }

  deliverSharedText();
  // expo-sharing announces each later share as a link.
  const subscription = Linking.addEventListener('url', deliverSharedText);
  return () => subscription.remove();
}
