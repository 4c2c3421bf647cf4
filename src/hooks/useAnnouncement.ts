import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has TalkBack read `message` whenever it changes after the first render. */
export function useAnnouncement(message: string | null): void {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message && message !== previousMessage.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessage.current = message;
  }, [message]);
}
