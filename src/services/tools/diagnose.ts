import { computeQuality } from '../../lib/diagnostics/qualityScore';
import type {
  DiagnoseMessage,
  DiagnosePayload,
  ToolErrorCode,
} from '../../types/toolResult';
import type { ToolContext } from './toolContext';
import { getToolErrorCode } from './toolError';

const OFFLINE_PAYLOAD: DiagnosePayload = {
  isCaptivePortal: false,
  ip: null,
  dnsMs: null,
  latency: null,
  verdict: { score: 0, band: 'offline', message: 'offline' },
};

/** The errors that only an HTTP response causes, which proves internet access. */
const RESPONSE_MESSAGES: Partial<Record<ToolErrorCode, DiagnoseMessage>> = {
  rate_limited: 'rate_limited',
  backend_error: 'backend_error',
  backend_bad_response: 'backend_error',
};

/** Names the cause of a public IP check that failed with `errorCode`. */
function classifyIpFailure(
  errorCode: ToolErrorCode,
  { isCaptivePortal, dnsMs, latency }: DiagnosePayload,
): DiagnoseMessage {
  const hasDohAnswer = typeof latency?.latencyMs === 'number';
  // A captive portal answers plain DNS and HTTP itself.
  if (isCaptivePortal && !hasDohAnswer) {
    return 'offline';
  }
  const responseMessage = RESPONSE_MESSAGES[errorCode];
  if (!hasDohAnswer && !responseMessage) {
    return dnsMs === null ? 'offline' : 'only_dns';
  }
  if (dnsMs === null) {
    return 'dns_outage';
  }
  return responseMessage ?? 'backend_unreachable';
}

export async function runDiagnose(
  context: ToolContext<'diagnose'>,
): Promise<DiagnosePayload> {
  const { probes, backend, network, route, signal, onProgress } = context;
  if (network.id === '') {
    return OFFLINE_PAYLOAD;
  }
  const { isCaptivePortal } = network;
  const { ip, errorCode } = await backend.getIpInfo(context).then(
    info => ({ ip: info.ip, errorCode: null }),
    (error: unknown) => ({ ip: null, errorCode: getToolErrorCode(error) }),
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
  const checks = { isCaptivePortal, ip, dnsMs, latency };
  const message = errorCode
    ? classifyIpFailure(errorCode, checks)
    : worstFactor;
  return { ...checks, verdict: { score, band, message } };
}
