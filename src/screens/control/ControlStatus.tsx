import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { RevocationBanner } from '../../components/RevocationBanner';
import { StartRefusalBanner } from '../../components/StartRefusalBanner';
import { SwitchRow } from '../../components/SwitchRow';
import { useStartSession } from '../../hooks/useStartSession';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { describeFailure } from '../../lib/session/diagnosis';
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
  error: 'control.failed',
} as const;

/** The master switch, and the reason whenever it cannot be on. */
export function ControlStatus(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isOtherModeOn, requestStart } = useStartSession('control');
  const session = useAppSelector(selectSession);
  const { appMode, apps } = useAppSelector(selectControlSettings);
  const [wasRefused, setWasRefused] = useState(false);
  const isOn = session.mode === 'control';
  const state = isOn ? session.state : 'disconnected';
  const isAllowListEmpty = appMode === 'allow' && apps.length === 0;

  async function turnControlOn(): Promise<void> {
    setWasRefused(isAllowListEmpty);
    if (!isAllowListEmpty) {
      await requestStart();
    }
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          leading={
            <Icon
              name={state === 'connected' ? 'verified-user' : 'shield'}
              size={40}
              color={state === 'connected' ? 'success' : 'textTertiary'}
            />
          }
          title={t(STATUS_KEYS[state])}
          note={
            state === 'connected'
              ? t(`control.summaries.${appMode}`, { total: apps.length })
              : t('control.offSummary')
          }
          isOn={isOn}
          isDisabled={isOtherModeOn}
          onChange={() => (isOn ? dispatch(stopSession()) : turnControlOn())}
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
          tone="error"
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
