import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, {
  type ToastConfig,
  type ToastShowParams,
} from 'react-native-toast-message';

import { useTheme } from '../hooks/useTheme';
import { getTint } from '../theme/colors';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, TONE_ICONS } from './Icon';

type ToastTone = 'success' | 'error';

let latestToast: ToastShowParams = {};

export function showToast(tone: ToastTone, message: string): void {
  latestToast = { type: tone, text1: message };
  ToastMessage.show(latestToast);
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCapsule({
  tone,
  message,
}: {
  tone: ToastTone;
  message?: string;
}): ReactNode {
  const { colors, floatingEdge } = useTheme();
  return (
    <View
      style={[
        styles.capsule,
        floatingEdge,
        { backgroundColor: colors.control },
      ]}
    >
      <View style={[styles.circle, { backgroundColor: getTint(colors[tone]) }]}>
        <Icon name={TONE_ICONS[tone]} size={20} color={tone} />
      </View>
      <AppText variant="chip" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCapsule tone="success" message={text1} />,
  error: ({ text1 }) => <ToastCapsule tone="error" message={text1} />,
};

/**
 * The most recently mounted host shows each toast. A host that unmounts with
 * its Modal passes a visible toast to the host below.
 */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const isToastVisible = useRef(false);
  useEffect(
    () => () => {
      if (isToastVisible.current) {
        ToastMessage.show(latestToast);
      }
    },
    [],
  );
  return (
    <ToastMessage
      config={TOAST_CONFIG}
      topOffset={insets.top + SPACING.sm}
      onShow={() => (isToastVisible.current = true)}
      onHide={() => (isToastVisible.current = false)}
    />
  );
}

const styles = StyleSheet.create({
  capsule: {
    minHeight: 52,
    maxWidth: 440,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: SPACING.lg,
    padding: 10,
    paddingEnd: 20,
    borderRadius: RADII.card,
  },
  circle: { padding: 6, borderRadius: RADII.capsule },
  message: { flexShrink: 1 },
});
