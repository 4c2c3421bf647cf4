import ipaddr from 'ipaddr.js';

import { parseHostInput, parsePort } from '../diagnostics/hostInput';

/** Most hosts of a long list. They need no Unicode normalisation, which is slow. */
const PLAIN_HOSTNAME = /^(?=.{1,63}$)(?:[a-z0-9-]*[a-z0-9]\.)+[a-z]+$/;

/** Returns `text` in the form of `ServerConfig.host`. Null unless it is a bare host. */
export function parseHost(text: string): string | null {
  if (PLAIN_HOSTNAME.test(text)) {
    return text;
  }
  const result = parseHostInput(text);
  const isBareHost =
    'host' in result && result.port === undefined && !/[/?#@]/.test(text);
  return isBareHost ? result.host : null;
}

function parsePortRange(text: string): string | null {
  const ports = text.split(/[-:]/).map(parsePort);
  const [firstPort, lastPort = firstPort] = ports;
  return ports.length <= 2 && firstPort && lastPort && firstPort <= lastPort
    ? ports.join('-')
    : null;
}

/** Returns a list such as `443,5000-6000`, or null when it is invalid. */
export function parsePortRanges(text: string): string | null {
  const ranges = text.split(/[,/]/).map(parsePortRange);
  return ranges.includes(null) ? null : ranges.join(',');
}

/** Returns whether `host` is a loopback or an unspecified address. */
export function isLocalHost(host: string): boolean {
  if (host.includes(':') && ipaddr.IPv6.isValid(host)) {
    return ['loopback', 'unspecified'].includes(ipaddr.process(host).range());
  }
  return /^(localhost|0\.0\.0\.0|127(\.\d+){3})$/i.test(host);
}
