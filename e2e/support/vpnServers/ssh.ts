import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Server } from '../../../src/types/server';
import type { Host } from '../host';
import { requireProgram } from '../programs';
import type { TestNetwork } from '../testNetwork';
import {
  allocateServer,
  formatLink,
  type LinkedVpnServer,
  type VpnServerOptions,
} from './vpnServer';

/** `server` and `link` log in with the password. */
export interface SshServer extends LinkedVpnServer {
  /** The same server with a key login. */
  keyServer: Server;
  privateKeyPath: string;
  authorizedKeysPath: string;
}

export interface SshServerOptions extends VpnServerOptions {
  /** The default is `openssh`. */
  daemon?: 'openssh' | 'dropbear';
  /** Appended to the command line, such as `['-o', 'AllowTcpForwarding=no']`. */
  extraArguments?: string[];
}

const USER = 'tunnel';

async function generateKey(network: TestNetwork, host: Host): Promise<string> {
  const keyPath = network.createPath('ssh-key');
  await host.run(['ssh-keygen', '-t', 'ed25519', '-N', '', '-f', keyPath]);
  return keyPath;
}

/** Returns the account databases that replace the machine's for one process. */
async function createAccountFiles(
  network: TestNetwork,
  host: Host,
  password: string,
  homeDirectory: string,
): Promise<Record<string, string>> {
  const hash = await host.run(['openssl', 'passwd', '-6', password]);
  const accounts = [
    'root:x:0:0::/run:/bin/false\n',
    'sshd:x:900:65534::/run/sshd:/bin/false\n',
    `${USER}:x:901:65534::${homeDirectory}:/bin/sh\n`,
  ];
  return {
    '/etc/passwd': network.writeFile('passwd', accounts.join('')),
    '/etc/shadow': network.writeFile(
      'shadow',
      `${USER}:${hash.trim()}:::::::\n`,
    ),
  };
}

function formatOpenSshCommand(hostKeyPath: string): string[] {
  return [
    // sshd refuses to start from a relative path.
    requireProgram('sshd', 'openssh-server'),
    ...['-D', '-e', '-f', '/dev/null', '-h', hostKeyPath],
    ...['-o', 'PidFile=none', '-o', 'StrictModes=no'],
  ];
}

async function createDropbearCommand(
  host: Host,
  hostKeyPath: string,
): Promise<string[]> {
  const keyPath = `${hostKeyPath}.dropbear`;
  await host.run([
    'dropbearconvert',
    'openssh',
    'dropbear',
    hostKeyPath,
    keyPath,
  ]);
  return ['dropbear', '-F', '-E', '-r', keyPath];
}

/** Debian's OpenSSH or Dropbear. */
export async function startSshServer(
  network: TestNetwork,
  options: SshServerOptions = {},
): Promise<SshServer> {
  const { host, baseServer, port } = allocateServer(network, 'ssh', options);
  const password = randomUUID();
  const homeDirectory = network.createPath('home');
  const [hostKeyPath, privateKeyPath, bindMounts] = await Promise.all([
    generateKey(network, host),
    generateKey(network, host),
    createAccountFiles(network, host, password, homeDirectory),
  ]);
  const authorizedKeysPath = path.join(homeDirectory, '.ssh/authorized_keys');
  mkdirSync(path.dirname(authorizedKeysPath), { recursive: true });
  copyFileSync(`${privateKeyPath}.pub`, authorizedKeysPath);

  const command =
    options.daemon === 'dropbear'
      ? await createDropbearCommand(host, hostKeyPath)
      : formatOpenSshCommand(hostKeyPath);
  const service = await host.startService(
    [...command, '-p', String(port), ...(options.extraArguments ?? [])],
    { port, bindMounts },
  );

  const hostKeyFields = readFileSync(`${hostKeyPath}.pub`, 'utf8').split(
    ' ',
    2,
  );
  const login = {
    ...baseServer,
    user: USER,
    confirmedHostKey: hostKeyFields.join(' '),
  };
  return {
    ...service,
    server: { ...login, password },
    keyServer: { ...login, privateKey: readFileSync(privateKeyPath, 'utf8') },
    link: formatLink('ssh', `${USER}:${password}`, login),
    privateKeyPath,
    authorizedKeysPath,
  };
}
