import type { HostPort } from '../../lib/diagnostics/hostInput';
import { isPrivateName } from '../../lib/diagnostics/privateName';
import type { WhoisRecord } from '../../types/backend';
import type { SslCheckPayload } from '../../types/toolResult';
import type { ToolContext } from './toolContext';
import { ToolError } from './toolError';

const HTTPS_PORT = 443;
const MILLISECONDS_PER_DAY = 86_400_000;

export async function runWhois(
  domain: string,
  context: ToolContext<'whois'>,
): Promise<WhoisRecord> {
  if (isPrivateName(domain)) {
    throw new ToolError('private_name');
  }
  return context.backend.lookupWhois(domain, context);
}

export async function runSslCheck(
  { host, port = HTTPS_PORT }: HostPort,
  { probes, route, signal }: ToolContext<'sslCheck'>,
): Promise<SslCheckPayload> {
  const result = await probes.runProbe(
    'sslCheck',
    { host, port, route },
    { signal },
  );
  const [leaf] = result.chain;
  if (!leaf) {
    throw new ToolError('bad_response');
  }
  const daysLeft = Math.floor(
    (leaf.notAfterMs - Date.now()) / MILLISECONDS_PER_DAY,
  );
  return { ...result, daysLeft };
}
