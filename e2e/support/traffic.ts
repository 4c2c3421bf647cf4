import { ADDRESSES, formatEndpoint, HOSTNAMES } from './addresses';
import { DESTINATION_PORTS } from './destination';
import type { Runner } from './host';
import type { RunningProcess } from './runningProcess';

const ECHO_LINE = 'echoed\n';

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

/** Returns the IPv4 address under which `app` appears on the internet. */
export function getExitAddress(app: Runner): Promise<string> {
  return getTcpPeerAddress(app, ADDRESSES.destination.ipv4);
}

export interface UdpOptions {
  /** The number of datagrams to each endpoint. */
  count?: number;
  intervalMs?: number;
  /** How long to wait for each reply. */
  timeoutMs?: number;
  /** Sends DNS queries for this name, in which `*` is a random label. */
  queryName?: string;
}

export interface UdpReply {
  rttMs: number;
  /** The payload, or the rcode of a DNS response. */
  text: string;
}

export function formatUdpClientCommand(
  endpoints: string[],
  {
    count = 1,
    intervalMs = 10,
    timeoutMs = 20_000,
    queryName = '',
  }: UdpOptions,
): string[] {
  return [
    ...['nettool', 'udp-client', `-count=${count}`, `-query=${queryName}`],
    ...[`-interval=${intervalMs}ms`, `-timeout=${timeoutMs}ms`, ...endpoints],
  ];
}

/** Sends datagrams to each of `endpoints` from one socket, and returns the replies. */
export async function exchangeDatagrams(
  app: Runner,
  endpoints: string[],
  options: UdpOptions = {},
): Promise<UdpReply[]> {
  const output = await app.run(formatUdpClientCommand(endpoints, options));
  return output
    .split('\n')
    .filter(Boolean)
    .map(line => JSON.parse(line) as UdpReply);
}

/** Returns the source address that `host` sees on a datagram from `app`. */
export async function getUdpPeerAddress(
  app: Runner,
  host: string,
): Promise<string | undefined> {
  const endpoint = formatEndpoint(host, DESTINATION_PORTS.peer);
  const [reply] = await exchangeDatagrams(app, [endpoint]);
  return reply?.text.replace(/[[\]]|:\d+\n/g, '');
}

/** Connects the stdio of the returned process to the echo service, and sends a line. */
export function openEchoSocket(
  app: Runner,
  protocol: 'TCP' | 'UDP',
  host: string,
  ...socketOptions: string[]
): RunningProcess {
  const address = `${protocol}:${formatEndpoint(host, DESTINATION_PORTS.echo)}`;
  const socket = app.spawn([
    'socat',
    'STDIO',
    [address, ...socketOptions].join(','),
  ]);
  socket.child.stdin.write(ECHO_LINE);
  return socket;
}

/** Returns `echoed`, or an error such as `Connection refused`. */
export async function getEchoOutcome(socket: RunningProcess): Promise<string> {
  await socket.waitForOutput('\n');
  // The last field of socat's message is the text of errno.
  return socket.getOutput().replace(/^.*: /, '').trim();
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
