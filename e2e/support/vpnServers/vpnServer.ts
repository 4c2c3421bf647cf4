import { randomUUID } from 'node:crypto';

import type { Protocol, Server } from '../../../src/types/server';
import { HOSTNAMES } from '../addresses';
import type { Host } from '../host';
import type { Service } from '../service';
import type { TestNetwork } from '../testNetwork';

export interface VpnServer extends Service {
  /** Ready to connect: an SSH host key is already confirmed. */
  server: Server;
}

export interface LinkedVpnServer extends VpnServer {
  /** What a user would paste. It carries no SSH host key. */
  link: string;
}

export interface VpnServerOptions {
  /** The default is `server`. `ipv4Server` has another address and no IPv6. */
  hostName?: 'server' | 'ipv4Server';
}

/** Returns the host to run on, and a Server with an unused port and a unique name. */
export function allocateServer(
  network: TestNetwork,
  protocol: Protocol,
  { hostName = 'server' }: VpnServerOptions,
): { host: Host; baseServer: Server; port: number } {
  const port = network.allocatePort();
  const baseServer = {
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    protocol,
    name: `${protocol}-${port}`,
    host: HOSTNAMES[hostName],
    port,
  };
  return { host: network.hosts[hostName], baseServer, port };
}

/** `userInfo` and `query` must already be percent-encoded. */
export function formatLink(
  scheme: string,
  userInfo: string,
  { host, port, name }: Server,
  query = '',
): string {
  return `${scheme}://${userInfo}@${host}:${port}${query}#${name}`;
}

/** Returns `tlsSettings.certificates` for v2ray and Xray. */
export function getTlsCertificates({ certificate }: TestNetwork): object[] {
  return [
    {
      certificateFile: certificate.certificatePath,
      keyFile: certificate.keyPath,
    },
  ];
}
