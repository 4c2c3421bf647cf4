import { once } from 'node:events';
import { connect as connectTcp, isIP, type Socket } from 'node:net';
import { addAbortSignal } from 'node:stream';
import { connect as connectTls } from 'node:tls';

import type { Endpoint } from '../config';
import { lookupDns } from '../dns/lookup';

export interface DialTarget extends Endpoint {
  /** If set, the connection uses TLS and the certificate must match this host. */
  tlsHost?: string;
}

/** The resolver and dialer behind every WHOIS and RDAP connection. */
export interface Network {
  /** Returns the IPv4 and IPv6 addresses of `hostname`. */
  resolveHost(hostname: string, signal: AbortSignal): Promise<string[]>;
  /** Connects without resolving. The socket is destroyed when `signal` aborts. */
  dialAddress(target: DialTarget, signal: AbortSignal): Promise<Socket>;
}

async function dialAddress(
  { address: host, port, tlsHost }: DialTarget,
  signal: AbortSignal,
): Promise<Socket> {
  const socket = tlsHost
    ? connectTls({ host, port, servername: isIP(tlsHost) ? '' : tlsHost })
    : connectTcp({ host, port });
  addAbortSignal(signal, socket);
  await once(socket, tlsHost ? 'secureConnect' : 'connect');
  return socket;
}

export function createSystemNetwork(resolvers: Endpoint[]): Network {
  return {
    dialAddress,
    async resolveHost(name, signal) {
      const lookups = (['A', 'AAAA'] as const).map(async type => {
        const { records } = await lookupDns({ name, type }, resolvers, signal);
        return records.filter(record => record.type === type);
      });
      return (await Promise.all(lookups)).flat().map(record => record.value);
    },
  };
}
