import { connectToNewServer, setUpFixture } from '../jest/fixture';
import {
  ADDRESSES,
  getEchoOutcome,
  getExitAddress,
  getTcpPeerAddress,
  getUdpPeerAddress,
  type LeakCounter,
  lookUpRecords,
  NO_LEAKS,
  startLeakCounter,
} from '../support';

const SSDP_GROUP = '239.255.255.250';
const SSDP_PORT = 1900;
const { lan } = ADDRESSES;
const fixture = setUpFixture();

/** Sends one datagram to a multicast or broadcast `address` that the LAN host echoes. */
async function startDiscovery(address) {
  const listenAddress = `UDP4-RECVFROM:${SSDP_PORT},ip-add-membership=${SSDP_GROUP}:eth0`;
  await fixture.network.hosts.lan.startService(
    ['socat', listenAddress, 'PIPE'],
    { port: SSDP_PORT },
  );
  const client = fixture.phone.apps.browser.spawn([
    'socat',
    'STDIO',
    `UDP4-DATAGRAM:${address}:${SSDP_PORT},broadcast`,
  ]);
  client.child.stdin.write('discovered\n');
  return client;
}

describe('without LAN bypass', () => {
  let leakCounter: LeakCounter;

  beforeEach(async () => {
    await connectToNewServer(fixture, 'trojan');
    leakCounter = await startLeakCounter(fixture.network);
  });

  test('a LAN host is not reachable', async () => {
    await expect(
      getTcpPeerAddress(fixture.phone.apps.browser, lan.host),
    ).rejects.toThrow('curl');

    expect(await leakCounter.getLeaks()).toEqual(NO_LEAKS);
  });

  test('multicast does not reach the LAN', async () => {
    const client = await startDiscovery(SSDP_GROUP);
    client.child.stdin.end();

    expect(await client.result).toMatchObject({ exitCode: 0, stdout: '' });
    expect(await leakCounter.getLeaks()).toEqual(NO_LEAKS);
  });
});

describe('with LAN bypass', () => {
  beforeEach(() => connectToNewServer(fixture, 'trojan', { lanBypass: true }));

  test.each(['off', 'on'])(
    'a LAN host is reached directly with the kill switch %s',
    async lockdownState => {
      const { phone } = fixture;

      await phone.setLockdown(lockdownState === 'on');

      expect(await phone.nativeCore.getLockdownState()).toBe(lockdownState);
      expect(await getTcpPeerAddress(phone.apps.browser, lan.host)).toBe(
        lan.phone,
      );
      expect(await getUdpPeerAddress(phone.apps.browser, lan.host)).toBe(
        lan.phone,
      );
    },
  );

  test('other traffic still uses the server', async () => {
    expect(await getExitAddress(fixture.phone.apps.browser)).toBe(
      ADDRESSES.server.ipv4,
    );
  });

  test.each([SSDP_GROUP, '255.255.255.255'])(
    'discovery through %s finds a LAN host',
    async address => {
      expect(await getEchoOutcome(await startDiscovery(address))).toBe(
        'discovered',
      );
    },
  );

  test.each(['+notcp', '+tcp'])(
    "a lookup with %s at the LAN's resolver is refused",
    async transport => {
      const { network, phone } = fixture;

      await expect(
        lookUpRecords(
          phone.apps.browser,
          'private.example.com',
          `@${lan.router}`,
          transport,
        ),
      ).rejects.toThrow('connection refused');
      expect(network.networkResolver.getQueriedNames()).not.toContain(
        'private.example.com',
      );
    },
  );
});
