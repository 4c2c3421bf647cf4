import { setTimeout as sleep } from 'node:timers/promises';

import { connectToNewServer, setUpFixture } from '../jest/fixture';
import {
  ADDRESSES,
  createControlProfile,
  DESTINATION_PORTS,
  formatCurlCommand,
  getEchoOutcome,
  openEchoSocket,
  serveHttp,
  startBackgroundTraffic,
  TCP_ECHO_TARGET,
  waitUntil,
} from '../support';

const { destination, lan } = ADDRESSES;
const GAME_PORT = 19132;
const fixture = setUpFixture();

/** Returns the local port of each open connection from the phone to `remotePort`. */
async function listLocalPorts(remotePort) {
  const listing = await fixture.network.hosts.phone.run([
    ...['ss', '-Htn', 'state', 'established'],
    `dport = :${remotePort}`,
  ]);
  return [...listing.matchAll(/:(\d+)\s+\S+:\d+/g)].map(match => match[1]);
}

async function openIdleSocket(...socketOptions) {
  const { browser } = fixture.phone.apps;
  const socket = openEchoSocket(
    browser,
    'TCP',
    destination.ipv4,
    ...socketOptions,
  );
  expect(await getEchoOutcome(socket)).toBe('echoed');
  return socket;
}

test.each(['drop', 'reject with tcp reset'])(
  'an HTTPS request arrives once after a NAT has lost its mappings (%s)',
  async verdict => {
    const { network, phone } = fixture;
    const { port } = (await connectToNewServer(fixture, 'trojan')).server;
    let receivedCount = 0;
    const { url } = await serveHttp(network, (_request, response) =>
      response.end(String(++receivedCount)),
    );
    const command = formatCurlCommand(
      ...['--resolve', `${new URL(url).host}:${destination.ipv4}`],
      ...['--insecure', url],
    );
    let sentCount = 0;
    // Its connection keeps the set of ports from being empty.
    await openIdleSocket();

    await waitUntil('a request on a stale pooled connection', async () => {
      await sleep(1000);
      const localPorts = (await listLocalPorts(port)).join(',');
      const nat = await network.hosts.router.addFirewallRules('forward', [
        `tcp sport { ${localPorts} } meta length > 300 counter`,
        `tcp sport { ${localPorts} } ${verdict}`,
      ]);
      expect(await phone.apps.browser.run(command)).toBe(String(++sentCount));
      const [stalePacketCount] = await nat.getPacketCounts();
      return stalePacketCount !== 0;
    });
  },
);

/** Runs `exchange` 50 times through a server that allows 32 connections. */
async function repeatUnderConnectionLimit(exchange) {
  const { network, phone } = fixture;
  const { port } = (await connectToNewServer(fixture, 'trojan')).server;
  await network.hosts.server.addFirewallRules('input', [
    `tcp dport ${port} ct state new ct count over 32 reject with tcp reset`,
  ]);
  const socket = `/dev/tcp/${destination.ipv4}/${DESTINATION_PORTS.echo}`;
  return phone.apps.browser.run([
    ...['bash', '-ec'],
    `for _ in $(seq 50); do { ${exchange}; } 3<>${socket}; sleep 0.05; done`,
  ]);
}

test('closed sockets do not use up the connections that a server allows', async () => {
  const output = await repeatUnderConnectionLimit('echo x >&3; head -1 <&3');

  expect(output).toBe('x\n'.repeat(50));
});

test('answered large uploads do not use up the connections that a server allows', async () => {
  const output = await repeatUnderConnectionLimit(
    'head -c 200000 /dev/zero >&3 & head -c 200000 <&3 | wc -c',
  );

  expect(output).toBe('200000\n'.repeat(50));
});

test('an idle connection outlives an outage that the tunnel detects', async () => {
  const { network, phone } = fixture;
  await connectToNewServer(fixture, 'trojan');
  const socket = await openIdleSocket();
  startBackgroundTraffic(phone.apps.game, [TCP_ECHO_TARGET]);

  const outage = await network.hosts.router.addFirewallRules('forward', [
    'drop',
  ]);
  await phone.waitForState('reconnecting');
  await outage.remove();
  await phone.waitForState('connected');
  socket.child.stdin.write('after the outage\n');

  await expect(
    socket.waitForOutput('after the outage'),
  ).resolves.toBeUndefined();
});

test.each(['trojan', 'ssh'] as const)(
  "%s: an app's TCP keepalives reach the network",
  async protocol => {
    const { port } = (await connectToNewServer(fixture, protocol)).server;
    await openIdleSocket('keepalive', 'keepidle=1', 'keepintvl=1');
    // The last acknowledgements of the echo and of the verification pass first.
    await sleep(2000);

    const counter = await fixture.network.hosts.router.addFirewallRules(
      'forward',
      [`tcp dport ${port} tcp flags == ack counter`],
    );

    await expect(
      waitUntil(
        'three keepalives',
        async () => {
          const [packetCount = 0] = await counter.getPacketCounts();
          return packetCount >= 3;
        },
        20_000,
      ),
    ).resolves.toBe(true);
  },
);

test('a game that shares its UDP port keeps it in Control', async () => {
  const { network, phone } = fixture;
  await phone.connect(createControlProfile(network));

  const game = phone.apps.game.spawn([
    ...['socat', 'STDIO'],
    `UDP4-DATAGRAM:${lan.host}:${DESTINATION_PORTS.peer},bind=:${GAME_PORT},reuseaddr`,
  ]);
  game.child.stdin.write('datagram\n');

  expect(await getEchoOutcome(game)).toBe(`${lan.phone}:${GAME_PORT}`);
});
