import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useStartSession } from '../../hooks/useStartSession';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { getShownState, type ShownState } from '../../lib/session/shownState';
import { stopSession } from '../../reducers/session/sessionThunks';
import {
  selectTunnelFailure,
  selectTunnelState,
} from '../../selectors/sessionSelectors';
import type { Tone } from '../../theme/colors';
import type { SessionState } from '../../types/session';

interface Appearance {
  tone: Tone;
  buttonIcon: IconName;
  badgeIcon: IconName;
  ringFraction: number;
}

const APPEARANCES: Record<ShownState, Appearance> = {
  disconnected: {
    tone: 'textSecondary',
    buttonIcon: 'power-settings-new',
    badgeIcon: 'remove-moderator',
    ringFraction: 0,
  },
  connecting: {
    tone: 'primary',
    buttonIcon: 'power-settings-new',
    badgeIcon: 'sync',
    ringFraction: 0.28,
  },
  reconnecting: {
    tone: 'warning',
    buttonIcon: 'power-settings-new',
    badgeIcon: 'sync',
    ringFraction: 0.28,
  },
  connected: {
    tone: 'success',
    buttonIcon: 'verified-user',
    badgeIcon: 'check-circle',
    ringFraction: 1,
  },
  limited: {
    tone: 'warning',
    buttonIcon: 'gpp-maybe',
    badgeIcon: 'warning',
    ringFraction: 1,
  },
  error: {
    tone: 'error',
    buttonIcon: 'gpp-bad',
    badgeIcon: 'error',
    ringFraction: 1,
  },
};

interface TunnelToggle extends Appearance {
  state: SessionState;
  shownState: ShownState;
  stateLabel: string;
  buttonLabel: string;
  toggleConnection: () => unknown;
}

/** The tunnel's state as the user sees it, and the action of its button. */
export function useTunnelToggle(): TunnelToggle {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { requestStart } = useStartSession('tunnel');
  const state = useAppSelector(selectTunnelState);
  const failure = useAppSelector(selectTunnelFailure);
  const shownState = getShownState({ state, failure });
  const isOff = state === 'disconnected';
  const toggleConnection = useDoubleTapGuard(() => {
    void impactAsync(ImpactFeedbackStyle.Medium);
    return isOff ? requestStart() : dispatch(stopSession());
  });
  return {
    ...APPEARANCES[shownState],
    state,
    shownState,
    stateLabel: t(`vpn.states.${shownState}`),
    buttonLabel: isOff ? t('vpn.connect') : t('vpn.disconnect'),
    toggleConnection,
  };
}
