import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useAppSelector } from '../../../hooks/useStore';
import type { Tool } from '../../../types/toolResult';
import { selectVpnUsage } from '../../../selectors/pathSelectors';
import type { ToolRun } from './useToolRun';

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

/**
 * Says why a run ended early or its result no longer holds. OfflineBanner
 * covers a missing network.
 */
export function RunNotice({
  run: { status, errorCode, isOutdated },
}: {
  run: Pick<ToolRun<Tool>, 'status' | 'errorCode' | 'isOutdated'>;
}): ReactNode {
  const { t } = useTranslation();
  if (errorCode && errorCode !== 'no_network') {
    return <Banner tone="error" message={t(`tools.errors.${errorCode}`)} />;
  }
  if (isOutdated) {
    return <Banner tone="warning" message={t('tools.outdated')} />;
  }
  return (
    status === 'stopped' && (
      <Banner tone="textSecondary" message={t('tools.stopped')} />
    )
  );
}
