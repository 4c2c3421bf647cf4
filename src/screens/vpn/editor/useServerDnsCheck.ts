import { useEffect, useRef, useState } from 'react';

import { getConfirmations } from '../../../lib/servers/confirmations';
import type { Server, ServerInput } from '../../../types/server';
import { useTunnelDnsCheck } from '../useTunnelDnsCheck';
import type { ServerForm } from './useServerForm';

/**
 * Returns a function that tests a Tunnel DNS that was typed into `form`, and
 * resolves to whether `input` may be saved. An edit or unmounting cancels it.
 */
export function useServerDnsCheck(
  form: ServerForm,
  storedServer?: Server,
): (input: ServerInput) => Promise<boolean> {
  const checkTunnelDns = useTunnelDnsCheck();
  const [initialText] = useState(form.draft.tunnelDns);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), [form.draft]);

  return async input => {
    if (!input.tunnelDns || form.draft.tunnelDns === initialText) {
      return true;
    }
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const server = {
      ...input,
      ...(storedServer && getConfirmations(storedServer, input)),
      id: 'draft',
      createdAt: new Date().toISOString(),
    };
    const message = await checkTunnelDns(server, input.tunnelDns, signal);
    if (message) {
      form.reportError({ field: 'tunnelDns', message });
    }
    return !message && !signal.aborted;
  };
}
