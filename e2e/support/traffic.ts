import { formatEndpoint, HOSTNAMES } from './addresses';
import { DESTINATION_PORTS } from './destination';
import type { Runner } from './host';
import type { RunningProcess } from './runningProcess';

/** curl's exit code when the connection is refused or has no route. */
export const CURL_CONNECT_FAILED = 7;

/** Returns a curl command that prints only the body, and fails on an error status. */
export function formatCurlCommand(...options: string[]): string[] {
  return ['curl', '-fsS', '--max-time', '60', ...options];
}

export function getPeerUrl(host: string = HOSTNAMES.destination): string {
  return `http://${formatEndpoint(host, DESTINATION_PORTS.http)}/peer`;
}

/** Returns the source address that `host` sees on an HTTP request from `app`. */
export function getTcpPeerAddress(app: Runner, host?: string): Promise<string> {
  return app.run(formatCurlCommand(getPeerUrl(host)));
}

/** Connects the stdin and stdout of the returned process to a socket. */
export function openSocket(
  app: Runner,
  protocol: 'TCP' | 'UDP',
  host: string,
  port: number,
): RunningProcess {
  const address = `${protocol}:${formatEndpoint(host, port)}`;
  return app.spawn(['socat', 'STDIO', address]);
}

/** Returns the source address that `host` sees on a datagram from `app`. */
export async function getUdpPeerAddress(
  app: Runner,
  host: string,
): Promise<string> {
  const socket = openSocket(app, 'UDP', host, DESTINATION_PORTS.peer);
  try {
    socket.child.stdin.write('?');
    await socket.waitUntilReady(() => /^\S+:\d+\n/.test(socket.getOutput()));
    return socket.getOutput().replace(/[[\]]|:\d+\n/g, '');
  } finally {
    await socket.kill();
  }
}

/** Runs dig with the app's DNS server, and returns the value of each record. */
export async function lookUpRecords(
  app: Runner,
  name: string,
  ...options: string[]
): Promise<string[]> {
  const output = await app.run(['dig', '+short', name, ...options]);
  return output.split('\n').filter(line => line && !line.startsWith(';'));
}
