import { randomUUID } from 'node:crypto';

import type { Server } from '../../../src/types/server';
import { ADDRESSES } from '../addresses';
import { DESTINATION_PORTS } from '../destination';
import type { Host } from '../host';
import type { Service } from '../service';
import type { TestNetwork } from '../testNetwork';
import {
  allocateServer,
  formatLink,
  getTlsCertificates,
  type LinkedVpnServer,
  type VpnServerOptions,
} from './vpnServer';

function startV2ray(
  network: TestNetwork,
  host: Host,
  server: Server,
): Promise<Service> {
  const inbound = {
    protocol: server.protocol,
    port: server.port,
    settings: { clients: [{ id: server.uuid }], decryption: 'none' },
    streamSettings: {
      network: server.network,
      wsSettings: { path: server.path },
      security: 'tls',
      tlsSettings: { certificates: getTlsCertificates(network) },
    },
  };
  const config = {
    log: { access: 'none' },
    inbounds: [inbound],
    outbounds: [{ protocol: 'freedom' }],
  };
  const configPath = network.writeFile('v2ray.json', JSON.stringify(config));
  return host.startService(['v2ray', '-config', configPath], {
    port: server.port,
  });
}

/** Debian's v2ray: VLESS over TLS. */
export async function startVlessServer(
  network: TestNetwork,
  options: VpnServerOptions = {},
): Promise<LinkedVpnServer> {
  const { host, baseServer } = allocateServer(network, 'vless', options);
  const uuid = randomUUID();
  const server: Server = { ...baseServer, uuid, security: 'tls' };
  const query = '?encryption=none&security=tls&type=tcp';
  const link = formatLink('vless', uuid, server, query);
  return { ...(await startV2ray(network, host, server)), server, link };
}

/** Debian's v2ray: VMess over WebSocket and TLS. */
export async function startVmessServer(
  network: TestNetwork,
  options: VpnServerOptions = {},
): Promise<LinkedVpnServer> {
  const { host, baseServer } = allocateServer(network, 'vmess', options);
  const server: Server = {
    ...baseServer,
    uuid: randomUUID(),
    network: 'ws',
    path: '/tunnel',
    security: 'tls',
  };
  const fields = {
    v: '2',
    ps: server.name,
    add: server.host,
    port: server.port,
    id: server.uuid,
    net: server.network,
    path: server.path,
    tls: server.security,
  };
  const link = `vmess://${Buffer.from(JSON.stringify(fields)).toString('base64')}`;
  return { ...(await startV2ray(network, host, server)), server, link };
}

/** Debian's trojan. A wrong password reaches the destination's web server. */
export async function startTrojanServer(
  network: TestNetwork,
  options: VpnServerOptions = {},
): Promise<LinkedVpnServer> {
  const { host, baseServer, port } = allocateServer(network, 'trojan', options);
  const password = randomUUID();
  const server: Server = { ...baseServer, password, security: 'tls' };
  const { certificatePath, keyPath } = network.certificate;
  const config = {
    run_type: 'server',
    local_addr: '::',
    local_port: port,
    remote_addr: ADDRESSES.destination.ipv4,
    remote_port: DESTINATION_PORTS.http,
    password: [password],
    log_level: 2,
    ssl: { cert: certificatePath, key: keyPath },
  };
  const configPath = network.writeFile('trojan.json', JSON.stringify(config));
  const service = await host.startService(['trojan', configPath], { port });
  return { ...service, server, link: formatLink('trojan', password, server) };
}

/** Debian's shadowsocks-libev, with UDP. */
export async function startShadowsocksServer(
  network: TestNetwork,
  options: VpnServerOptions & {
    method?: string;
    extraArguments?: string[];
  } = {},
): Promise<LinkedVpnServer> {
  const { method = 'aes-128-gcm', extraArguments = [] } = options;
  const { host, baseServer, port } = allocateServer(
    network,
    'shadowsocks',
    options,
  );
  const password = randomUUID();
  const server: Server = { ...baseServer, password, method };
  const service = await host.startService(
    [
      ...['ss-server', '-s', '::0', '-s', '0.0.0.0', '-p', String(port)],
      ...['-u', '-k', password, '-m', method, ...extraArguments],
    ],
    { port },
  );
  const userInfo = Buffer.from(`${method}:${password}`).toString('base64url');
  return { ...service, server, link: formatLink('ss', userInfo, server) };
}
