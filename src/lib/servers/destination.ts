import type { ServerConfig } from '../../types/server';

export function hasSameAddress(
  left: ServerConfig,
  right: ServerConfig,
): boolean {
  return (
    left.protocol === right.protocol &&
    left.host === right.host &&
    left.port === right.port
  );
}

/** Returns the name by which a CDN at the address of `config` selects its origin. */
export function getVirtualHost(config: ServerConfig): string | undefined {
  const { network = 'tcp', security, hostHeader, sni, pluginOptions } = config;
  return network === 'tcp' || security === 'reality'
    ? pluginOptions
    : (hostHeader ?? sni);
}

/** Returns whether a connection with either config reaches the same server. */
export function hasSameDestination(
  left: ServerConfig,
  right: ServerConfig,
): boolean {
  return (
    hasSameAddress(left, right) &&
    getVirtualHost(left) === getVirtualHost(right)
  );
}

export function hasSameProxy(left: ServerConfig, right: ServerConfig): boolean {
  return (
    left.httpProxyHost === right.httpProxyHost &&
    left.httpProxyPort === right.httpProxyPort
  );
}
