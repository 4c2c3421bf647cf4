import type { TestNetwork } from '../testNetwork';
import { startSshServer } from './ssh';
import {
  formatLink,
  type LinkedVpnServer,
  type VpnServerOptions,
} from './vpnServer';

/** OpenSSH behind Debian's websockify, with TLS. `stop` ends websockify. */
export async function startSshBehindWebSocket(
  network: TestNetwork,
  { hostName = 'server' }: VpnServerOptions = {},
): Promise<LinkedVpnServer> {
  const { server: target } = await startSshServer(network, { hostName });
  const port = network.allocatePort();
  const { certificatePath, keyPath } = network.certificate;
  const service = await network.hosts[hostName].startService(
    [
      ...[
        'websockify',
        '--ssl-only',
        `--cert=${certificatePath}`,
        `--key=${keyPath}`,
      ],
      ...[`[::]:${port}`, `127.0.0.1:${target.port}`],
    ],
    { port },
  );
  const server = { ...target, port, network: 'ws', security: 'tls' } as const;
  const userInfo = `${server.user}:${server.password}`;
  const link = formatLink('ssh', userInfo, server, '?type=ws&security=tls');
  return { ...service, server, link };
}

/** OpenSSH behind Debian's tinyproxy, with a login. `stop` ends tinyproxy. */
export async function startSshBehindHttpProxy(
  network: TestNetwork,
  { hostName = 'server' }: VpnServerOptions = {},
): Promise<LinkedVpnServer> {
  const { server: target } = await startSshServer(network, { hostName });
  const port = network.allocatePort();
  const configPath = network.writeFile(
    'tinyproxy.conf',
    `Port ${port}\nConnectPort ${target.port}\nBasicAuth guest secret\n`,
  );
  const service = await network.hosts[hostName].startService(
    ['tinyproxy', '-d', '-c', configPath],
    { port },
  );
  const server = {
    ...target,
    // Only the proxy can reach sshd at this address.
    host: '127.0.0.1',
    network: 'httpconnect',
    httpProxyHost: target.host,
    httpProxyPort: port,
    httpProxyUser: 'guest',
    httpProxyPassword: 'secret',
  } as const;
  const query = `?type=httpconnect&proxyHost=${target.host}&proxyPort=${port}&proxyUser=guest&proxyPassword=secret`;
  const link = formatLink(
    'ssh',
    `${server.user}:${server.password}`,
    server,
    query,
  );
  return { ...service, server, link };
}
