import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { connectToNewServer, setUpFixture } from '../jest/fixture';
import {
  ADDRESSES,
  createTunnelProfile,
  DEBIAN_PROTOCOLS,
  DESTINATION_PORTS,
  DNS_PORT,
  exchangeDatagrams,
  FAMILIES,
  formatEndpoint,
  getUdpPeerAddress,
  HOSTNAMES,
  SERVER_KINDS,
  startBackgroundTraffic,
  startVpnServer,
  TCP_ECHO_TARGET,
  waitUntil,
} from '../support';

const { destination } = ADDRESSES;
const fixture = setUpFixture();

describe.each(DEBIAN_PROTOCOLS)('%s', protocol => {
  test('a wrong credential never yields the state connected', async () => {
    const { network, phone } = fixture;
    const { server } = await startVpnServer(network, protocol);
    const credentialField = server.uuid ? 'uuid' : 'password';
    const wrongServer = { ...server, [credentialField]: randomUUID() };

    await phone.startSession(createTunnelProfile(network, wrongServer));
    // Trojan's fallback site answers these requests, which must not count as proof.
    const traffic = startBackgroundTraffic(phone.apps.browser, [
      TCP_ECHO_TARGET,
    ]);
    await phone.waitForSession(session => session.failure !== undefined);
    await traffic.waitForRounds(15);

    expect(phone.getStateChanges()).toEqual(
      protocol === 'ssh' ? ['connecting', 'error'] : ['connecting'],
    );
  });

  test('an upload followed by an immediate close arrives whole', async () => {
    const { network, phone } = fixture;
    await connectToNewServer(fixture, protocol);
    const input = randomBytes(5_000_000);
    const address = `TCP:${destination.ipv4}:${DESTINATION_PORTS.checksum}`;

    await phone.apps.browser.run(['socat', '-u', '-t0', 'STDIN', address], {
      input,
    });

    const checksum = await waitUntil(
      'the end of the upload',
      () => /received (\w+)\n/.exec(network.destination.getOutput())?.[1],
    );
    expect(checksum).toBe(createHash('sha256').update(input).digest('hex'));
  });

  test('a reply 3 s after a half-close is delivered', async () => {
    await connectToNewServer(fixture, protocol);
    const address = `TCP:${destination.ipv4}:${DESTINATION_PORTS.delayedEcho}`;

    // socat shuts down its sending side at the end of `input`.
    const reply = await fixture.phone.apps.browser.run(
      ['socat', '-t30', 'STDIO', address],
      { input: 'request\n' },
    );

    expect(reply).toBe('request\n');
  });
});

// VLESS and VMess frame datagrams to the ports of DNS and QUIC in another way.
test.each(SERVER_KINDS.filter(kind => !kind.startsWith('ssh')))(
  '%s carries UDP over both families, DNS and QUIC included',
  async protocol => {
    await connectToNewServer(fixture, protocol);
    const { game } = fixture.phone.apps;

    for (const family of FAMILIES) {
      const quicEndpoint = formatEndpoint(
        destination[family],
        DESTINATION_PORTS.https,
      );
      const dnsEndpoint = formatEndpoint(ADDRESSES.resolver[family], DNS_PORT);
      expect(await getUdpPeerAddress(game, destination[family])).toBe(
        ADDRESSES.server[family],
      );
      expect(await exchangeDatagrams(game, [quicEndpoint])).toHaveLength(1);
      expect(
        await exchangeDatagrams(game, [dnsEndpoint], {
          queryName: HOSTNAMES.destination,
        }),
      ).toMatchObject([{ text: 'NOERROR' }]);
    }
  },
);
