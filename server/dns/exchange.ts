import dnsPacket, { type DecodedPacket, type Packet } from 'dns-packet';
import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { on, once } from 'node:events';
import { connect, isIPv6 } from 'node:net';

import type { Endpoint } from '../config';
import type { RecordType } from './records';

const EDNS_PAYLOAD_BYTES = 1232;
const QUERY_ID_COUNT = 65_536;
const LENGTH_PREFIX_BYTES = 2;

export interface DnsQuestion {
  name: string;
  type: RecordType;
}

/** dns-packet decodes `rcode`, but its type declarations omit it. */
export type DnsResponse = DecodedPacket & { rcode: string };

function createQuery(question: DnsQuestion): Packet {
  return {
    type: 'query',
    id: randomInt(QUERY_ID_COUNT),
    flags: dnsPacket.RECURSION_DESIRED,
    questions: [question],
    additionals: [
      {
        type: 'OPT',
        name: '.',
        udpPayloadSize: EDNS_PAYLOAD_BYTES,
        extendedRcode: 0,
        ednsVersion: 0,
        flags: 0,
        flag_do: false,
        options: [],
      },
    ],
  };
}

/** Returns null if `message` is malformed or does not answer `query`. */
function decodeResponse(message: Buffer, query: Packet): DnsResponse | null {
  let response: DnsResponse;
  try {
    response = dnsPacket.decode(message) as DnsResponse;
  } catch {
    return null;
  }
  const expected = query.questions?.[0];
  const actual = response.questions?.[0];
  const isMatch =
    response.type === 'response' &&
    response.id === query.id &&
    actual?.type === expected?.type &&
    actual?.name.toLowerCase() === expected?.name;
  return isMatch ? response : null;
}

async function exchangeOverUdp(
  query: Packet,
  { address, port }: Endpoint,
  signal: AbortSignal,
): Promise<DnsResponse> {
  const socket = createSocket(isIPv6(address) ? 'udp6' : 'udp4');
  try {
    socket.connect(port, address);
    await once(socket, 'connect', { signal });
    socket.send(dnsPacket.encode(query));
    for await (const [message] of on(socket, 'message', { signal })) {
      const response = decodeResponse(message as Buffer, query);
      if (response) return response;
    }
    throw new Error('UDP socket closed without a matching DNS response');
  } finally {
    socket.close();
  }
}

async function exchangeOverTcp(
  query: Packet,
  { address, port }: Endpoint,
  signal: AbortSignal,
): Promise<DnsResponse> {
  const socket = connect({ host: address, port, signal });
  socket.write(dnsPacket.streamEncode(query));
  let received = Buffer.alloc(0);
  for await (const chunk of socket) {
    received = Buffer.concat([received, chunk as Buffer]);
    const message = received.subarray(LENGTH_PREFIX_BYTES);
    if (message.length === 0 || message.length < received.readUInt16BE()) {
      continue;
    }
    const response = decodeResponse(message, query);
    if (response) return response;
    break;
  }
  throw new Error('TCP connection closed without a matching DNS response');
}

/** Sends one query over UDP, and repeats it over TCP if the response is truncated. */
export async function queryResolver(
  question: DnsQuestion,
  resolver: Endpoint,
  signal: AbortSignal,
): Promise<DnsResponse> {
  signal.throwIfAborted();
  const query = createQuery(question);
  const response = await exchangeOverUdp(query, resolver, signal);
  return response.flag_tc ? exchangeOverTcp(query, resolver, signal) : response;
}
