import { setUpFixture } from '../jest/fixture';
import {
  ADDRESSES,
  createTunnelProfile,
  DEBIAN_PROTOCOLS,
  formatCurlCommand,
  getEchoOutcome,
  getPeerUrl,
  HOSTNAMES,
  openEchoSocket,
  startVpnServer,
} from '../support';

const { destination, ipv4Server, resolver } = ADDRESSES;
const fixture = setUpFixture();

// The core can probe IPv6 only when the tunnel DNS has an IPv6 address.
describe.each([
  { tunnelDns: 'dual-stack', addresses: [resolver.ipv4, resolver.ipv6] },
  { tunnelDns: 'IPv4', addresses: [resolver.ipv4] },
])('with $tunnelDns tunnel DNS and no IPv6 on the server', ({ addresses }) => {
  test.each(DEBIAN_PROTOCOLS)(
    '%s refuses IPv6 connections, so apps use IPv4',
    async protocol => {
      const { network, phone } = fixture;
      const { server } = await startVpnServer(network, protocol, {
        hostName: 'ipv4Server',
      });
      const resolvers = [{ id: 'custom', addresses }];
      await phone.connect(createTunnelProfile(network, server, { resolvers }));

      const socket = openEchoSocket(
        phone.apps.browser,
        'TCP',
        destination.ipv6,
      );
      const ipv6First = `${HOSTNAMES.destination}:80:[${destination.ipv6}],${destination.ipv4}`;
      const peerAddress = await phone.apps.browser.run(
        formatCurlCommand('--resolve', ipv6First, getPeerUrl()),
      );

      expect(await getEchoOutcome(socket)).toBe('Connection refused');
      expect(peerAddress).toBe(ipv4Server.ipv4);
    },
  );
});
