import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useConfirm } from '../../../contexts/ConfirmContext';
import { useServices } from '../../../contexts/ServicesContext';
import { selectNetwork } from '../../../selectors/sessionSelectors';
import { selectBackendUrl } from '../../../selectors/settingsSelectors';
import type { ToolContext } from '../../../services/tools/toolContext';
import type { RootState } from '../../../store';
import type { Tool } from '../../../types/toolResult';
import { selectVpnUsage } from '../../../selectors/pathSelectors';

interface RunPreparation extends Omit<
  ToolContext<Tool>,
  'signal' | 'onProgress'
> {
  wasVpnOn: boolean;
}

/**
 * Returns a function that chooses the route of a run. It resolves to null when
 * the user declines to bypass an unverified tunnel.
 */
export function useRunPreparation(
  tool: Tool,
): () => Promise<RunPreparation | null> {
  const { t } = useTranslation();
  const { probes, backend, dnsProviders, defaultBackendUrl } = useServices();
  const requestConfirmation = useConfirm();
  const store = useStore<RootState>();

  return async () => {
    const isAllowed =
      selectVpnUsage(store.getState(), tool) !== 'unverified' ||
      (await requestConfirmation({
        title: t('tools.unverifiedTitle'),
        message: t('tools.unverifiedMessage'),
        confirmLabel: t('tools.runDirectly'),
      }));
    if (!isAllowed) {
      return null;
    }
    // The tunnel may have connected while the dialog was open.
    const state = store.getState();
    const usage = selectVpnUsage(state, tool);
    return {
      probes,
      backend,
      dnsProviders,
      backendUrl: selectBackendUrl(state, defaultBackendUrl),
      network: selectNetwork(state),
      route: usage === 'tunnel' ? 'tunnel' : 'direct',
      bypassesTun: usage === 'unverified',
      wasVpnOn: usage !== 'off',
    };
  };
}
