import { formatLink } from '../../src/lib/import/formatLink';
import { parseLink } from '../../src/lib/import/parseLink';
import { setUpFixture } from '../jest/fixture';
import {
  ADDRESSES,
  createTunnelProfile,
  getExitAddress,
  startFilter,
  startHysteria2Server,
  startTrojanServer,
} from '../support';

const fixture = setUpFixture();

function formatHopMask(port) {
  const settings = {
    mode: 'intervalRemote',
    remotePorts: String(port),
    interval: '5-10',
  };
  return JSON.stringify({ udp: [{ type: 'udphop', settings }] });
}

test.each([
  {
    title: 'fragment setting passes an SNI filter',
    startServer: startTrojanServer,
    rules: {
      serverName: {
        name: 'example.net',
        action: 'reset',
        reassembly: 'segments',
      },
    },
    formatQuery: () => 'fragment=5-10,0,tlshello',
  },
  {
    title: 'noise and port hopping pass a QUIC filter',
    startServer: startHysteria2Server,
    rules: { dropsQuic: true },
    formatQuery: port => `noises=rand,10-20,10-16&fm=${formatHopMask(port)}`,
  },
])(
  'a link’s $title without a strategy search',
  async ({ startServer, rules, formatQuery }) => {
    const { network, phone } = fixture;
    const { server } = await startServer(network, { hostName: 'ipv4Server' });
    const { config } = parseLink(
      formatLink({ ...server, sni: server.host }).replace(
        '#',
        `&${formatQuery(server.port)}#`,
      ),
    );
    await startFilter(network, rules);

    const { workaround } = await phone.connect(
      createTunnelProfile(network, { ...server, ...config }),
    );

    expect(workaround).toBeUndefined();
    expect(await getExitAddress(phone.apps.browser)).toBe(
      ADDRESSES.ipv4Server.ipv4,
    );
  },
);
