import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useAppSelector } from '../../../hooks/useStore';
import { selectHasNetwork } from '../../../selectors/sessionSelectors';
import type { Tool } from '../../../types/toolResult';
import { selectVpnUsage } from './toolRoute';
import type { ToolRun } from './useToolRun';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const hasNetwork = useAppSelector(selectHasNetwork);
  return (
    !hasNetwork && <Banner tone="error" message={t('common.noInternet')} />
  );
}

/** Says, before a run, that `tool` will not use the open tunnel. */
export function BypassBanner({ tool }: { tool: Tool }): ReactNode {
  const { t } = useTranslation();
  const usage = useAppSelector(state => selectVpnUsage(state, tool));
  return (
    usage === 'bypass' && (
      <Banner tone="warning" message={t('tools.directNotice')} />
    )
  );
}

/** Says why a run ended early. OfflineBanner covers a missing network. */
export function InterruptionBanner({
  status,
  errorCode,
}: Pick<ToolRun<Tool>, 'status' | 'errorCode'>): ReactNode {
  const { t } = useTranslation();
  if (errorCode && errorCode !== 'no_network') {
    return <Banner tone="error" message={t(`tools.errors.${errorCode}`)} />;
  }
  return (
    status === 'stopped' && (
      <Banner tone="textSecondary" message={t('tools.stopped')} />
    )
  );
}
