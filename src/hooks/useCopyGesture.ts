import { useTranslation } from 'react-i18next';
import type { PressableProps } from 'react-native';

import { useCopyText } from './useCopyText';

/** Returns Pressable props that copy `text` on a long press or its TalkBack action. */
export function useCopyGesture(text: string): PressableProps {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return {
    tabIndex: -1,
    accessibilityActions: [{ name: 'longpress', label: t('common.copy') }],
    onAccessibilityAction: () => void copyText(text),
    onLongPress: () => void copyText(text),
  };
}
