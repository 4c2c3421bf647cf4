import { createServer, type RequestListener } from 'node:http';

import { HOSTNAMES } from './addresses';
import type { Host } from './host';
import type { Service } from './service';
import type { NetworkBase } from './networkBase';

/** The services of the destination host and of the LAN host. */
export const DESTINATION_PORTS = {
  /**
   * `GET /peer` returns the client's address, `GET /download?bytes=N` fixed random
   * bytes, `GET /checksum?bytes=N` their SHA-256, and `POST /checksum` that of the body.
   */
  http: 80,
  /** Also a UDP echo, in place of QUIC. */
  https: 443,
  /** TCP and UDP. */
  echo: 7,
  /** UDP: answers each datagram with one line, the sender's address and port. */
  peer: 7001,
  /** TCP: prints `received SHA256` at EOF. */
  checksum: 7002,
  /** TCP: returns the first line 3 s after it arrived. */
  delayedEcho: 7003,
};

export function startDestination(
  { certificate }: NetworkBase,
  host: Host,
  addresses: string[],
): Promise<Service> {
  return host.startService(
    [
      ...['nettool', 'destination', '-key', certificate.keyPath],
      ...['-certificate', certificate.certificatePath, ...addresses],
    ],
    { readyText: 'ready' },
  );
}

export interface HttpService extends Service {
  /** Has no trailing slash. */
  url: string;
}

/** Serves `listener`, which runs in this process, on a port of the destination. */
export async function serveHttp(
  network: NetworkBase,
  listener: RequestListener,
  scheme: 'http' | 'https' = 'https',
): Promise<HttpService> {
  const socketPath = network.createPath('http.sock');
  createServer(listener).listen(socketPath).unref();
  const port = network.allocatePort();
  const { certificatePath, keyPath } = network.certificate;
  const listenAddress =
    scheme === 'http'
      ? `TCP-LISTEN:${port}`
      : `OPENSSL-LISTEN:${port},cert=${certificatePath},key=${keyPath},verify=0`;
  const service = await network.hosts.destination.startService(
    ['socat', `${listenAddress},pf=ip6,fork,reuseaddr`, `UNIX:${socketPath}`],
    { port },
  );
  return { ...service, url: `${scheme}://${HOSTNAMES.destination}:${port}` };
}

/** Starts the real backend on the destination host. */
export async function startBackend(
  network: NetworkBase,
  environment: Record<string, string> = {},
): Promise<HttpService> {
  const port = network.allocatePort();
  const service = await network.hosts.destination.startService(
    [process.execPath, '--import', 'tsx', 'server/main.ts'],
    { port, environment: { HOST: '::', PORT: String(port), ...environment } },
  );
  return { ...service, url: `http://${HOSTNAMES.backend}:${port}` };
}
