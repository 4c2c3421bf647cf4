import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, {
  type ToastConfig,
  type ToastShowParams,
} from 'react-native-toast-message';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { useTheme } from '../hooks/useTheme';
import { getTint } from '../theme/colors';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, TONE_ICONS } from './Icon';

type ToastTone = 'success' | 'error';

interface ToastProps {
  action?: ButtonAction;
}

const ACTION_VISIBILITY_MS = 10_000;

let latestToast: ToastShowParams = {};

export function showToast(
  tone: ToastTone,
  message: string,
  action?: ButtonAction,
): void {
  latestToast = {
    type: tone,
    text1: message,
    props: { action },
    ...(action && { visibilityTime: ACTION_VISIBILITY_MS }),
  };
  ToastMessage.show(latestToast);
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCapsule({
  tone,
  message,
  action,
}: ToastProps & {
  tone: ToastTone;
  message?: string;
}): ReactNode {
  const { colors, floatingEdge } = useTheme();
  const isStacked = useIsLargeText() && action !== undefined;
  return (
    <View
      style={[
        styles.capsule,
        floatingEdge,
        { backgroundColor: colors.control },
        action && styles.actionCapsule,
        isStacked && styles.stacked,
      ]}
    >
      {!isStacked && (
        <View
          style={[styles.circle, { backgroundColor: getTint(colors[tone]) }]}
        >
          <Icon name={TONE_ICONS[tone]} size={20} color={tone} />
        </View>
      )}
      <AppText
        variant="chip"
        numberOfLines={action && 3}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Button
          variant="text"
          label={action.label}
          style={styles.action}
          onPress={() => {
            ToastMessage.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, props }) => (
    <ToastCapsule tone="success" message={text1} {...(props as ToastProps)} />
  ),
  error: ({ text1, props }) => (
    <ToastCapsule tone="error" message={text1} {...(props as ToastProps)} />
  ),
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
  actionCapsule: { paddingVertical: SPACING.xs, paddingEnd: SPACING.xs },
  stacked: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 0,
    paddingTop: SPACING.md,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.lg,
  },
  action: { marginStart: 'auto' },
  circle: { padding: 6, borderRadius: RADII.capsule },
  message: { flexShrink: 1 },
});
