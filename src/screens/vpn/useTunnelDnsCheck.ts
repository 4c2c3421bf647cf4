import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useStore';
import { canBeTested } from '../../lib/servers/eligibility';
import { parseResolverInput } from '../../lib/settings/resolverInput';
import { checkTunnelResolver } from '../../reducers/serverTests/verificationThunks';
import type { Server } from '../../types/server';

/** Resolves to the message for the field, or to null when `tunnelDns` may be saved. */
type TunnelDnsCheck = (
  server: Server,
  tunnelDns: string,
  signal?: AbortSignal,
) => Promise<string | null>;

/** A value is refused only once, since another server or network may reach it. */
export function useTunnelDnsCheck(): TunnelDnsCheck {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const refusedValue = useRef('');
  return async (server, tunnelDns, signal) => {
    const resolver = parseResolverInput(tunnelDns);
    if (
      !resolver ||
      !canBeTested(server) ||
      tunnelDns === refusedValue.current
    ) {
      return null;
    }
    const problem = await dispatch(
      checkTunnelResolver(server, resolver, signal),
    );
    if (!problem || signal?.aborted) {
      return null;
    }
    refusedValue.current = tunnelDns;
    return t(`dns.${problem.code}`, { host: problem.host });
  };
}
