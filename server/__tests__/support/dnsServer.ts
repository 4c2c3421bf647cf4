import dnsPacket from 'dns-packet';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { addCleanup, listenOnLoopback } from './testApp';

/**
 * Starts a resolver on loopback and returns its `address:port`.
 * getResponses(query, transport) returns the fields of each response to send.
 */
export async function startDnsServer(getResponses) {
  const createResponses = (query, transport) =>
    getResponses(query, transport).map(fields => ({
      type: 'response',
      id: query.id,
      questions: query.questions,
      ...fields,
    }));

  const port = await listenOnLoopback(
    createServer(socket =>
      socket.once('data', data => {
        const [response] = createResponses(dnsPacket.streamDecode(data), 'tcp');
        const message = dnsPacket.streamEncode(response);
        // The length prefix arrives in two segments.
        socket.write(message.subarray(0, 1));
        setTimeout(() => socket.write(message.subarray(1)), 10);
      }),
    ),
  );

  const udpSocket = createSocket('udp4', (data, peer) => {
    for (const response of createResponses(dnsPacket.decode(data), 'udp')) {
      udpSocket.send(dnsPacket.encode(response), peer.port, peer.address);
    }
  });
  await once(udpSocket.bind(port, '127.0.0.1'), 'listening');
  addCleanup(() => udpSocket.close());
  return `127.0.0.1:${port}`;
}
