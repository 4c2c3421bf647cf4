import { computeQuality } from '../../lib/diagnostics/qualityScore';
import type { DiagnosePayload } from '../../types/toolResult';
import type { ToolContext } from './toolContext';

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
  const ip = await backend.getIpInfo(context).then(
    info => info.ip,
    () => null,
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
  const isOnlyBackendDown = ip === null && latency.latencyMs !== null;
  const message = isOnlyBackendDown ? 'backend_unreachable' : worstFactor;
  return {
    isCaptivePortal,
    ip,
    dnsMs,
    latency,
    verdict: { score, band, message },
  };
}
