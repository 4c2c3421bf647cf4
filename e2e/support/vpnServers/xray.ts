import { generateKeyPairSync, randomUUID } from 'node:crypto';

import type { Server, ServerConfig } from '../../../src/types/server';
import { ADDRESSES, HOSTNAMES } from '../addresses';
import { DESTINATION_PORTS } from '../destination';
import type { TestNetwork } from '../testNetwork';
import {
  allocateServer,
  getTlsCertificates,
  type VpnServer,
  type VpnServerOptions,
} from './vpnServer';

// By default, Xray refuses to dial documentation addresses.
const DIRECT_OUTBOUND = {
  protocol: 'freedom',
  settings: { finalRules: [{ action: 'allow' }] },
};

/**
 * Runs Xray's own server. `inbound` is its JSON without the port, and `fields` are
 * the client's matching settings.
 */
export async function startXrayServer(
  network: TestNetwork,
  inbound: object,
  fields: Partial<ServerConfig> & Pick<ServerConfig, 'protocol'>,
  options: VpnServerOptions = {},
): Promise<VpnServer> {
  const { host, baseServer, port } = allocateServer(
    network,
    fields.protocol,
    options,
  );
  const config = {
    log: { access: 'none' },
    inbounds: [{ port, ...inbound }],
    outbounds: [DIRECT_OUTBOUND],
  };
  const configPath = network.writeFile('xray.json', JSON.stringify(config));
  const service = await host.startService(['xrayserver', configPath], { port });
  const server: Server = { ...baseServer, ...fields };
  return { ...service, server };
}

/** VLESS with REALITY and Vision. The destination is the cover site. */
export function startRealityServer(
  network: TestNetwork,
  options?: VpnServerOptions,
): Promise<VpnServer> {
  const key = generateKeyPairSync('x25519').privateKey.export({
    format: 'jwk',
  });
  const fields = {
    protocol: 'vless',
    uuid: randomUUID(),
    flow: 'xtls-rprx-vision',
    security: 'reality',
    sni: HOSTNAMES.destination,
    clientHelloFingerprint: 'chrome',
    publicKey: key.x,
    shortId: '0123abcd',
  } as const;
  const realitySettings = {
    target: `${ADDRESSES.destination.ipv4}:${DESTINATION_PORTS.https}`,
    serverNames: [fields.sni],
    privateKey: key.d,
    shortIds: [fields.shortId],
  };
  const inbound = {
    protocol: 'vless',
    settings: {
      clients: [{ id: fields.uuid, flow: fields.flow }],
      decryption: 'none',
    },
    streamSettings: { security: 'reality', realitySettings },
  };
  return startXrayServer(network, inbound, fields, options);
}

export function startHysteria2Server(
  network: TestNetwork,
  options?: VpnServerOptions,
): Promise<VpnServer> {
  const password = randomUUID();
  const inbound = {
    protocol: 'hysteria',
    settings: { version: 2, clients: [{ auth: password }] },
    streamSettings: {
      network: 'hysteria',
      hysteriaSettings: { version: 2 },
      security: 'tls',
      tlsSettings: { alpn: ['h3'], certificates: getTlsCertificates(network) },
    },
  };
  const fields = { protocol: 'hysteria2', password, security: 'tls' } as const;
  return startXrayServer(network, inbound, fields, options);
}
