import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { RevocationBanner } from '../../components/RevocationBanner';
import { StartRefusalBanner } from '../../components/StartRefusalBanner';
import { SwitchRow } from '../../components/SwitchRow';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStartSession } from '../../hooks/useStartSession';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { describeFailure } from '../../lib/session/diagnosis';
import { getShownState } from '../../lib/session/shownState';
import {
  retrySession,
  stopSession,
} from '../../reducers/session/sessionThunks';
import { selectSession } from '../../selectors/sessionSelectors';
import { selectControlSettings } from '../../selectors/settingsSelectors';

const STATUS_KEYS = {
  disconnected: 'control.off',
  connecting: 'control.starting',
  reconnecting: 'control.starting',
  connected: 'control.on',
  limited: 'control.limited',
  error: 'control.failed',
} as const;

const RUNNING_ICONS = {
  connected: { name: 'verified-user', color: 'success' },
  limited: { name: 'gpp-maybe', color: 'warning' },
} as const;
const OFF_ICON = { name: 'shield', color: 'textTertiary' } as const;

interface ControlStatusProps {
  /** The number of installed apps in the list of the selected mode. */
  appCount: number;
}

/** The master switch, and the reason whenever it cannot be on. */
export function ControlStatus({ appCount }: ControlStatusProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isOtherModeOn, requestStart } = useStartSession('control');
  const session = useAppSelector(selectSession);
  const { appMode } = useAppSelector(selectControlSettings);
  const isLargeText = useIsLargeText();
  const [wasRefused, setWasRefused] = useState(false);
  const isOn = session.mode === 'control';
  const state = isOn ? getShownState(session) : 'disconnected';
  const isRunning = state === 'connected' || state === 'limited';
  const summary =
    state === 'limited'
      ? t('control.limitedSummary')
      : t(`control.summaries.${appMode}`, { total: appCount });
  const isAllowListEmpty = appMode === 'allow' && appCount === 0;

  async function turnControlOn(): Promise<void> {
    setWasRefused(isAllowListEmpty);
    if (!isAllowListEmpty) {
      await requestStart();
    }
  }

  const toggleControl = useDoubleTapGuard(() =>
    isOn ? dispatch(stopSession()) : turnControlOn(),
  );

  return (
    <>
      <ListGroup>
        <SwitchRow
          leading={
            !isLargeText && (
              <Icon
                size={40}
                {...(isRunning ? RUNNING_ICONS[state] : OFF_ICON)}
              />
            )
          }
          title={t(STATUS_KEYS[state])}
          note={isRunning ? summary : t('control.offSummary')}
          isOn={isOn}
          isDisabled={isOtherModeOn}
          onChange={toggleControl}
        />
      </ListGroup>
      {(wasRefused || isOn) && isAllowListEmpty && (
        <Banner tone="error" message={t('appPicker.selectOne')} />
      )}
      {isOtherModeOn && (
        <Banner
          tone="primary"
          message={t('control.vpnRunning')}
          actions={[
            { label: t('control.switchToControl'), onPress: turnControlOn },
          ]}
        />
      )}
      {isOn && session.failure && (
        <Banner
          tone={isRunning ? 'warning' : 'error'}
          message={describeFailure(session.failure, null, t)}
          actions={[
            {
              label: t('common.retry'),
              onPress: () => dispatch(retrySession()),
            },
          ]}
        />
      )}
      {session.lastMode === 'control' && <RevocationBanner />}
      <StartRefusalBanner mode="control" />
    </>
  );
}
