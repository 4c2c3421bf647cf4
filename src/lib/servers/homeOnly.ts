import type { Server, ServerConfig } from '../../types/server';

/**
 * A default route is often written in parts, such as 0.0.0.0/1 or 2000::/3. No
 * private or multicast range is as large as these.
 */
const DEFAULT_ROUTE_PATTERN = /\/0*[0-3]$/;

/** Returns the AllowedIPs of a WireGuard server without a default route, or else null. */
export function getHomeRanges({
  protocol,
  allowedIps,
}: ServerConfig): string[] | null {
  const ranges = protocol === 'wireguard' && allowedIps?.match(/[^,\s]+/g);
  return ranges && !ranges.some(range => DEFAULT_ROUTE_PATTERN.test(range))
    ? ranges
    : null;
}

export function isHomeOnlyServer(config: ServerConfig | null): boolean {
  return config !== null && getHomeRanges(config) !== null;
}

/** Until the user confirms, the core refuses whatever a home-only server does not cover. */
export function isUnconfirmedHomeOnly(server: Server): boolean {
  return (
    isHomeOnlyServer(server) && server.confirmedAllowedIps !== server.allowedIps
  );
}
