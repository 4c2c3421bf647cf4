import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { RingGauge } from '../../../components/RingGauge';
import { ScalePressable } from '../../../components/ScalePressable';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { useAppSelector } from '../../../hooks/useStore';
import { useTheme } from '../../../hooks/useTheme';
import type { ShownState } from '../../../lib/session/shownState';
import { selectStatistics } from '../../../selectors/sessionSelectors';
import { BUTTON_SHEEN } from '../../../theme/colors';
import {
  DISABLED_OPACITY,
  LARGE_FONT_SCALE,
  RADII,
  SPACING,
} from '../../../theme/tokens';
import { useTunnelToggle } from '../useTunnelToggle';

const OUTCOME_FEEDBACK: Partial<Record<ShownState, NotificationFeedbackType>> =
  {
    connected: NotificationFeedbackType.Success,
    limited: NotificationFeedbackType.Warning,
    error: NotificationFeedbackType.Error,
  };

function useOutcomeFeedback(state: ShownState): void {
  const previousState = useRef(state);
  useEffect(() => {
    const feedback = OUTCOME_FEEDBACK[state];
    if (feedback && state !== previousState.current) {
      void notificationAsync(feedback);
    }
    previousState.current = state;
  }, [state]);
}

function ElapsedTime(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const elapsedMs = useAppSelector(state => selectStatistics(state).elapsedMs);
  const time = formatDuration(elapsedMs);
  return (
    <AppText
      variant="value"
      isTabular
      isLeftToRight
      accessibilityLabel={t('vpn.elapsed', { time })}
    >
      {time}
    </AppText>
  );
}

/** The connect button inside its ring, with the state below. */
export function ConnectionPanel({
  isDisabled,
}: {
  isDisabled: boolean;
}): ReactNode {
  const { colors, cardEdge } = useTheme();
  const isCompact = useIsShortScreen();
  const {
    state,
    shownState,
    stateLabel,
    buttonLabel,
    toggleConnection,
    ...appearance
  } = useTunnelToggle();
  const { tone, buttonIcon, badgeIcon, ringFraction } = appearance;
  const isOff = state === 'disconnected';
  useAnnouncement(stateLabel);
  useOutcomeFeedback(shownState);

  return (
    <View style={[styles.panel, isCompact && styles.compactPanel]}>
      <RingGauge
        size={isCompact ? 'medium' : 'large'}
        color={tone}
        fraction={ringFraction}
        isRotating={state === 'connecting' || state === 'reconnecting'}
      >
        <ScalePressable
          accessibilityLabel={buttonLabel}
          disabled={isDisabled}
          onPress={toggleConnection}
          style={[
            styles.button,
            isCompact && styles.compactButton,
            cardEdge,
            { backgroundColor: isOff ? colors.primary : colors.control },
            shownState === 'connected' && {
              boxShadow: `0 0 48px ${colors.success}59`,
            },
            isDisabled && styles.disabled,
          ]}
        >
          {isOff && (
            <LinearGradient
              colors={BUTTON_SHEEN}
              locations={[0, 0.45]}
              style={[StyleSheet.absoluteFill, styles.sheen]}
            />
          )}
          <Icon
            name={buttonIcon}
            size={isCompact ? 40 : 60}
            color={isOff ? 'onAccent' : tone}
          />
          <AppText
            variant={isCompact ? 'label' : 'button'}
            color={isOff ? 'onAccent' : 'textPrimary'}
            isCentered
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
          >
            {buttonLabel}
          </AppText>
        </ScalePressable>
      </RingGauge>
      <View style={styles.status}>
        <Badge isCentered tone={tone} icon={badgeIcon} label={stateLabel} />
        {state === 'connected' && <ElapsedTime />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  button: {
    width: 168,
    height: 168,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.capsule,
  },
  compactPanel: { gap: SPACING.sm, paddingVertical: 0 },
  compactButton: { width: 124, height: 124, padding: SPACING.xs },
  sheen: { borderRadius: RADII.capsule },
  disabled: { opacity: DISABLED_OPACITY },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
});
