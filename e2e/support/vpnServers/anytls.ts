import { randomUUID } from 'node:crypto';

import type { Server } from '../../../src/types/server';
import type { TestNetwork } from '../testNetwork';
import {
  allocateServer,
  formatLink,
  type LinkedVpnServer,
  type VpnServerOptions,
} from './vpnServer';

/** AnyTLS from the crate shoes, which reads JSON as YAML. */
export async function startAnyTlsServer(
  network: TestNetwork,
  options: VpnServerOptions = {},
): Promise<LinkedVpnServer> {
  const { host, baseServer, port } = allocateServer(network, 'anytls', options);
  const password = randomUUID();
  const server: Server = { ...baseServer, password, security: 'tls' };
  const target = {
    cert: network.certificate.certificatePath,
    key: network.certificate.keyPath,
    protocol: { type: 'anytls', users: [{ name: 'user', password }] },
  };
  const listener = {
    address: `[::]:${port}`,
    protocol: { type: 'tls', default_target: target },
  };
  const configPath = network.writeFile(
    'shoes.yaml',
    JSON.stringify([listener]),
  );
  const service = await host.startService(
    ['shoes', '--no-reload', configPath],
    { port },
  );
  return { ...service, server, link: formatLink('anytls', password, server) };
}
