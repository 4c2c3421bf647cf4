import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useAppSelector } from '../../../hooks/useStore';
import { selectHasNetwork } from '../../../selectors/sessionSelectors';
import { RunButton } from '../common/RunButton';
import {
  selectPathKey,
  selectVpnUsage,
} from '../../../selectors/pathSelectors';
import { RunOutput, ToolScreen } from '../common/ToolScreen';
import { useToolRun } from '../common/useToolRun';

function IpInfoLookup(): ReactNode {
  const { t } = useTranslation();
  const run = useToolRun('ipInfo');
  const hasNetwork = useAppSelector(selectHasNetwork);
  const isUnverified = useAppSelector(
    state => selectVpnUsage(state, 'ipInfo') === 'unverified',
  );
  const startLookup = (): void =>
    void run.startRun(context => context.backend.getIpInfo(context));

  // Only a tap may lead to the question about bypassing the tunnel.
  const startAutomatically = useEffectEvent(() => {
    if (hasNetwork && !isUnverified) {
      startLookup();
    }
  });
  useEffect(() => startAutomatically(), []);

  return (
    <ToolScreen
      tool="ipInfo"
      footer={
        <RunButton
          run={run}
          label={t('ipInfo.refresh')}
          onStart={startLookup}
        />
      }
    >
      {isUnverified && (
        <Banner tone="warning" message={t('tools.unverifiedTitle')} />
      )}
      <RunOutput run={run} />
    </ToolScreen>
  );
}

/** A change of network or tunnel discards the address and looks it up again. */
export function IpInfoScreen(): ReactNode {
  const pathKey = useAppSelector(state => selectPathKey(state, 'ipInfo'));
  return <IpInfoLookup key={pathKey} />;
}
