import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SEARCH_PATH = `${process.env.PATH}:/usr/sbin:/sbin`;

const GO_PACKAGES = ['./cmd/...', './internal/testserver/xrayserver'];

/** The Debian package of each program that the test network runs. */
const DEBIAN_PACKAGES = {
  curl: 'curl',
  dig: 'bind9-dnsutils',
  dropbear: 'dropbear-bin',
  ip: 'iproute2',
  nft: 'nftables',
  nsenter: 'util-linux',
  openssl: 'openssl',
  socat: 'socat',
  'ss-server': 'shadowsocks-libev',
  sshd: 'openssh-server',
  sysctl: 'procps',
  tinyproxy: 'tinyproxy-bin',
  trojan: 'trojan',
  unbound: 'unbound',
  v2ray: 'v2ray',
  websockify: 'websockify',
  wg: 'wireguard-tools',
  'wireguard-go': 'wireguard-go',
};

/** Returns the absolute path of `program`, or throws an error that names it. */
export function requireProgram(program: string, debianPackage: string): string {
  const programPath = SEARCH_PATH.split(':')
    .map(directory => path.join(directory, program))
    .find(candidate => existsSync(candidate));
  if (!programPath) {
    throw new Error(
      `missing prerequisite: ${program} (Debian package ${debianPackage})`,
    );
  }
  return programPath;
}

export function checkPrerequisites(): void {
  if (process.platform !== 'linux' || process.getuid?.() !== 0) {
    throw new Error('missing prerequisite: root on Linux');
  }
  if (!existsSync('/dev/net/tun')) {
    throw new Error('missing prerequisite: /dev/net/tun');
  }
  for (const [program, debianPackage] of Object.entries(DEBIAN_PACKAGES)) {
    requireProgram(program, debianPackage);
  }
}

/** Runs the go command in core/, and returns its stdout. */
export function runGo(...goArguments: string[]): string {
  return execFileSync(requireProgram('go', 'golang'), goArguments, {
    cwd: path.join(PROJECT_DIRECTORY, 'core'),
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

/**
 * Builds the Go programs once and returns their directory. E2E_PROGRAM_DIRECTORY
 * passes it to Jest's workers, and skips the build when it is already set.
 */
export function buildPrograms(): string {
  if (!process.env.E2E_PROGRAM_DIRECTORY) {
    const directory = path.join(PROJECT_DIRECTORY, 'build/e2e/');
    runGo('generate', './internal/routing/countries');
    runGo(
      'build',
      '-buildvcs=false',
      '-ldflags=-w',
      '-o',
      directory,
      ...GO_PACKAGES,
    );
    process.env.E2E_PROGRAM_DIRECTORY = directory;
  }
  return String(process.env.E2E_PROGRAM_DIRECTORY);
}
