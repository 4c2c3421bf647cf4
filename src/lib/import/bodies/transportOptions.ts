import { readJoinedText, readObject, readText } from '../../json';

/** Looks up the ECH configuration of an entry that enables ECH without giving one. */
const ECH_RESOLVER_URL = 'https://1.1.1.1/dns-query';

export function readHostHeader(headers: unknown): string {
  const header = Object.entries(readObject(headers)).find(
    ([name]) => name.toLowerCase() === 'host',
  );
  return readJoinedText(header?.[1]);
}

/** Returns each header but Host as one line, so a line break in a value starts no other. */
export function readCustomHeaders(headers: unknown): string {
  return Object.entries(readObject(headers))
    .filter(([name]) => name.toLowerCase() !== 'host')
    .map(([name, value]) =>
      `${name}: ${readJoinedText(value, ', ')}`.replace(/[\r\n]+/g, ' '),
    )
    .join('\n');
}

/**
 * Returns `path` with Xray's `ed` parameter. Early data in any other header is
 * left off, and servers accept a handshake without it.
 */
export function addEarlyData(
  path: string,
  maxBytes: unknown,
  headerName: unknown,
): string {
  const byteCount = Number(readText(maxBytes));
  const isCompatible =
    readText(headerName).toLowerCase() === 'sec-websocket-protocol';
  if (!isCompatible || !(byteCount > 0) || /[?&]ed=/.test(path)) {
    return path;
  }
  return `${path || '/'}${path.includes('?') ? '&' : '?'}ed=${byteCount}`;
}

/** Returns `echConfigList` for a base64 or PEM `config`, or else for a DNS lookup. */
export function readEchConfigList(config: unknown, queryName: unknown): string {
  const configList = readJoinedText(config, '').replace(
    /-----[A-Z ]+-----|\s/g,
    '',
  );
  return (
    configList ||
    [readText(queryName), ECH_RESOLVER_URL].filter(Boolean).join('+')
  );
}
