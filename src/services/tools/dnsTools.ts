import { isPrivateName } from '../../lib/diagnostics/privateName';
import { parseResolverInput } from '../../lib/settings/resolverInput';
import { sortByKey } from '../../lib/sortByKey';
import type {
  DnsAnswer,
  DnsRecordType,
  ResolverTiming,
} from '../../types/probes';
import type {
  DnsBenchmarkPayload,
  DnsLookupPayload,
  DnsOutcome,
} from '../../types/toolResult';
import type { ToolContext } from './toolContext';
import { getToolErrorCode, ToolError } from './toolError';

/** Confines `error` to its own column, unless it invalidates the whole run. */
function convertToOutcome(error: unknown): DnsOutcome {
  const code = getToolErrorCode(error);
  if (code === 'no_network' || code === 'network_changed') {
    throw error;
  }
  return { error: code };
}

export async function runDnsLookup(
  name: string,
  recordType: DnsRecordType,
  context: ToolContext<'dnsLookup'>,
): Promise<DnsLookupPayload> {
  const { probes, backend, route, signal, onProgress } = context;
  let payload: DnsLookupPayload = { recordType };

  async function collectAnswer(
    side: 'device' | 'backend',
    answer: Promise<DnsAnswer>,
  ): Promise<void> {
    const outcome = await answer.catch(convertToOutcome);
    payload = { ...payload, [side]: outcome };
    onProgress(payload);
  }

  await Promise.all([
    collectAnswer(
      'device',
      probes.runProbe('dnsLookup', { name, recordType, route }, { signal }),
    ),
    collectAnswer(
      'backend',
      isPrivateName(name)
        ? Promise.reject(new ToolError('private_name'))
        : backend.lookupDns(name, recordType, context),
    ),
  ]);
  return payload;
}

/** `customDns` is the text of Control's custom resolver, and may be empty. */
export function runDnsBenchmark(
  customDns: string,
  { probes, dnsProviders, signal, onProgress }: ToolContext<'dnsBenchmark'>,
): Promise<DnsBenchmarkPayload> {
  const customResolver = parseResolverInput(customDns);
  const resolvers = customResolver
    ? [...dnsProviders, customResolver]
    : dnsProviders;
  let ranking: ResolverTiming[] = [];
  return probes.runProbe(
    'dnsBenchmark',
    { resolvers, includesSystemResolver: true },
    {
      signal,
      onSample: timing => {
        ranking = sortByKey(
          [...ranking, timing],
          ({ medianMs }) => medianMs ?? Infinity,
        );
        onProgress({ ranking });
      },
    },
  );
}
