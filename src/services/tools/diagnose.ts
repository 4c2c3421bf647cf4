import { computeQuality } from '../../lib/diagnostics/qualityScore';
import type { DiagnosePayload } from '../../types/toolResult';
import type { ToolContext } from './toolContext';
import { getToolErrorCode } from './toolError';

const OFFLINE_PAYLOAD: DiagnosePayload = {
  isCaptivePortal: false,
  ip: null,
  dnsMs: null,
  latency: null,
  verdict: { score: 0, band: 'offline', message: 'offline' },
};

export async function runDiagnose(
  context: ToolContext<'diagnose'>,
): Promise<DiagnosePayload> {
  const { probes, backend, network, route, signal, onProgress } = context;
  if (network.id === '') {
    return OFFLINE_PAYLOAD;
  }
  const { isCaptivePortal } = network;
  const { ip, isRateLimited } = await backend.getIpInfo(context).then(
    info => ({ ip: info.ip, isRateLimited: false }),
    (error: unknown) => ({
      ip: null,
      isRateLimited: getToolErrorCode(error) === 'rate_limited',
    }),
  );
  onProgress({ isCaptivePortal, ip });

  const { dnsMs } = await probes.runProbe('dnsCheck', { route }, { signal });
  onProgress({ isCaptivePortal, ip, dnsMs });

  const backendUrl = ip === null ? undefined : context.backendUrl;
  const latency = await probes.runProbe(
    'latencyCheck',
    { route, backendUrl, resolvers: context.dnsProviders },
    { signal },
  );
  const { score, band, worstFactor } = computeQuality({
    ip,
    dnsMs,
    ...latency,
  });
  const hasInternet = isRateLimited || latency.latencyMs !== null;
  const message =
    ip === null && hasInternet ? 'backend_unreachable' : worstFactor;
  return {
    isCaptivePortal,
    ip,
    dnsMs,
    latency,
    verdict: { score, band, message },
  };
}
