import { parseHostInput } from '../lib/diagnostics/hostInput';
import { formatHostPort, parseUrlInput } from '../lib/settings/urlInput';
import type { ProbeErrorCode, ProbeResult } from '../types/probes';
import type { ProbeRunner } from './probeRunner';

export type RouteCheck = ProbeResult<'routeCheck'> & { host: string };

/** The failures of an HTTPS request to a site that serves only HTTP. */
const HTTP_ONLY_CODES: ProbeErrorCode[] = [
  'refused',
  'not_tls',
  'bad_response',
];

/**
 * Checks a typed URL, or a host by HTTPS and then HTTP, as a browser would load it.
 * Resolves to null when `text` is neither.
 */
export async function checkRoute(
  probes: ProbeRunner,
  text: string,
): Promise<RouteCheck | null> {
  const parsed = parseHostInput(text);
  if ('error' in parsed) {
    return null;
  }
  const checkUrl = async (url: string): Promise<RouteCheck> => ({
    ...(await probes.runProbe('routeCheck', { url })),
    host: parsed.host,
  });
  const typedUrl = parseUrlInput(text);
  if (typedUrl) {
    return checkUrl(typedUrl.origin + typedUrl.path);
  }
  const authority = formatHostPort(parsed.host, parsed.port);
  const result = await checkUrl(`https://${authority}`);
  if (!result.error || !HTTP_ONLY_CODES.includes(result.error)) {
    return result;
  }
  const httpResult = await checkUrl(`http://${authority}`);
  // A redirect usually leads back to the HTTPS site that failed.
  const isAnswered = /^[245]/.test(String(httpResult.httpStatus));
  return isAnswered ? httpResult : result;
}
