import { generateKeyPairSync, randomBytes } from 'node:crypto';

import type { Server } from '../../../src/types/server';
import { FAMILIES } from '../addresses';
import type { TestNetwork } from '../testNetwork';
import {
  allocateServer,
  type LinkedVpnServer,
  type VpnServerOptions,
} from './vpnServer';

function generateKeys(): { privateKey: string; publicKey: string } {
  const { d = '', x = '' } = generateKeyPairSync('x25519').privateKey.export({
    format: 'jwk',
  });
  const encodeKey = (key: string): string =>
    Buffer.from(key, 'base64url').toString('base64');
  return { privateKey: encodeKey(d), publicKey: encodeKey(x) };
}

function formatWgQuick(server: Server): string {
  return `[Interface]
PrivateKey = ${server.privateKey}
Address = ${server.localAddresses}

[Peer]
PublicKey = ${server.publicKey}
PresharedKey = ${server.presharedKey}
AllowedIPs = ${server.allowedIps}
Endpoint = ${server.host}:${server.port}
`;
}

/** Debian's wireguard-go, behind a NAT. `link` is a wg-quick file. */
export async function startWireGuardServer(
  network: TestNetwork,
  options: VpnServerOptions = {},
): Promise<LinkedVpnServer> {
  const { host, baseServer, port } = allocateServer(
    network,
    'wireguard',
    options,
  );
  const [serverKeys, clientKeys] = [generateKeys(), generateKeys()];
  const name = `wg${port}`;
  const subnets = {
    ipv4: `10.8.${port % 256}.`,
    ipv6: `fd08:${port.toString(16)}::`,
  };
  const server: Server = {
    ...baseServer,
    // A wg-quick file has no name, so the app shows its host.
    name: baseServer.host,
    privateKey: clientKeys.privateKey,
    publicKey: serverKeys.publicKey,
    presharedKey: randomBytes(32).toString('base64'),
    localAddresses: FAMILIES.map(family => `${subnets[family]}2`).join(','),
    allowedIps: '0.0.0.0/0,::/0',
  };
  const configPath = network.writeFile(
    'wireguard.conf',
    `[Interface]
PrivateKey = ${serverKeys.privateKey}
ListenPort = ${port}
[Peer]
PublicKey = ${clientKeys.publicKey}
PresharedKey = ${server.presharedKey}
AllowedIPs = ${server.localAddresses}
`,
  );
  // The interface ends with the process, so every start configures it again.
  const script = `
    (
      until wg setconf ${name} ${configPath} 2>/dev/null; do sleep 0.01; done
      ip address add ${subnets.ipv4}1/24 dev ${name}
      ip address add ${subnets.ipv6}1/64 dev ${name}
      ip link set ${name} up
      until ss -Hlun sport = ${port} | grep -q .; do sleep 0.01; done
      echo configured
    ) &
    exec wireguard-go --foreground ${name}`;
  const service = await host.startService(['sh', '-ec', script], {
    readyText: 'configured',
  });
  await host.run([
    'nft',
    `table inet ${name} { chain nat { type nat hook postrouting priority 100; iifname ${name} masquerade; }; }`,
  ]);
  return { ...service, server, link: formatWgQuick(server) };
}
