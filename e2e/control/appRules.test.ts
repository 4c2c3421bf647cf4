import { setUpFixture } from '../jest/fixture';
import {
  ADDRESSES,
  APPS,
  createControlProfile,
  DESTINATION_PORTS,
  exchangeDatagrams,
  FAMILIES,
  formatEndpoint,
  getEchoOutcome,
  getTcpPeerAddress,
  getUdpPeerAddress,
  lookUpRecords,
  openEchoSocket,
  SYSTEM_TEXT,
  waitUntil,
} from '../support';

const { destination, secondDestination, wifi } = ADDRESSES;
const fixture = setUpFixture();

/** Both allow the browser and block the game. */
const BLOCK_GAME = { appMode: 'block', apps: [APPS.game.packageName] };
const ALLOW_BROWSER = { appMode: 'allow', apps: [APPS.browser.packageName] };

const SOCKET_KINDS = FAMILIES.flatMap(family => [
  { protocol: 'TCP', family },
  { protocol: 'UDP', family },
]);

function startControl(settings = {}) {
  return fixture.phone.connect(createControlProfile(fixture.network, settings));
}

function getTcpOutcome(app) {
  return getEchoOutcome(openEchoSocket(app, 'TCP', destination.ipv4));
}

function countEchoRequests() {
  return fixture.network.hosts.destination.addFirewallRules('input', [
    `th dport ${DESTINATION_PORTS.echo} counter`,
  ]);
}

describe.each([BLOCK_GAME, ALLOW_BROWSER])('in $appMode mode', settings => {
  beforeEach(() => startControl(settings));

  test.each(SOCKET_KINDS)(
    'a blocked app is refused over $protocol and $family',
    async ({ protocol, family }) => {
      const counter = await countEchoRequests();

      const socket = openEchoSocket(
        fixture.phone.apps.game,
        protocol,
        destination[family],
      );

      expect(await getEchoOutcome(socket)).toBe('Connection refused');
      expect(await counter.getPacketCounts()).toEqual([0]);
    },
  );

  test.each(FAMILIES)(
    "an allowed app keeps the phone's own %s address",
    async family => {
      const { browser } = fixture.phone.apps;

      expect(await getTcpPeerAddress(browser, destination[family])).toBe(
        wifi[family],
      );
      expect(await getUdpPeerAddress(browser, destination[family])).toBe(
        wifi[family],
      );
    },
  );

  test('a datagram whose socket is already closed does not escape', async () => {
    const { phone } = fixture;
    const counter = await countEchoRequests();
    const address = `UDP:${destination.ipv4}:${DESTINATION_PORTS.echo}`;

    // While the core is suspended, the datagram waits in the TUN and loses its owner.
    process.kill(phone.process.getPid(), 'SIGSTOP');
    await phone.apps.game.run(['socat', '-u', 'STDIN', address], {
      input: '?',
    });
    process.kill(phone.process.getPid(), 'SIGCONT');
    phone.process.child.kill('SIGCONT');

    expect(await getUdpPeerAddress(phone.apps.browser, destination.ipv4)).toBe(
      wifi.ipv4,
    );
    expect(await counter.getPacketCounts()).toEqual([0]);
  });

  test('Homeport itself is not blocked', async () => {
    expect(await getTcpOutcome(fixture.phone.apps.homeport)).toBe('echoed');
  });
});

test('an app installed after the start is blocked in allow mode', async () => {
  await startControl(ALLOW_BROWSER);

  const newApp = fixture.network.hosts.phone.createRunner({ uid: 10500 });

  expect(await getTcpOutcome(newApp)).toBe('Connection refused');
});

describe('when a rule starts to block an app', () => {
  async function openFlowAndBlockGame(app, protocol) {
    await startControl();
    const socket = openEchoSocket(app, protocol, destination.ipv4);
    expect(await getEchoOutcome(socket)).toBe('echoed');
    await startControl(BLOCK_GAME);
    return socket;
  }

  test('its idle TCP connection closes', async () => {
    const socket = await openFlowAndBlockGame(fixture.phone.apps.game, 'TCP');

    expect(await waitUntil('the close', () => !socket.isRunning())).toBe(true);
  });

  test('its open UDP socket is refused', async () => {
    const socket = await openFlowAndBlockGame(fixture.phone.apps.game, 'UDP');

    socket.child.stdin.write('again\n');

    expect((await socket.result).stderr).toContain('Connection refused');
  });

  test("another app's connection continues", async () => {
    const socket = await openFlowAndBlockGame(
      fixture.phone.apps.browser,
      'TCP',
    );
    expect(await getTcpOutcome(fixture.phone.apps.game)).toBe(
      'Connection refused',
    );

    socket.child.stdin.write('again\n');

    await expect(socket.waitForOutput('again')).resolves.toBeUndefined();
  });
});

test('a UDP socket keeps one external port for all its peers', async () => {
  await startControl();
  const endpoints = [destination, secondDestination].map(({ ipv4 }) =>
    formatEndpoint(ipv4, DESTINATION_PORTS.peer),
  );

  const [first, second] = await exchangeDatagrams(
    fixture.phone.apps.game,
    endpoints,
  );

  expect(first.text).toContain(wifi.ipv4);
  expect(second.text).toBe(first.text);
});

test("turning Control off restores a blocked app and the network's resolver", async () => {
  const { network, phone } = fixture;
  await startControl(BLOCK_GAME);

  await phone.nativeCore.stopSession();

  expect(await getTcpOutcome(phone.apps.game)).toBe('echoed');
  await lookUpRecords(phone.apps.game, 'after.example.com');
  expect(network.networkResolver.getQueriedNames()).toContain(
    'after.example.com',
  );
});

test('Control resumes without JavaScript after process death, under the kill switch', async () => {
  const { network, phone } = fixture;
  await phone.setLockdown(true);
  await phone.saveStartProfile(createControlProfile(network, BLOCK_GAME));
  await startControl(BLOCK_GAME);

  await phone.restartProcess();
  await phone.connectWithoutApp('system');

  expect(await getTcpOutcome(phone.apps.game)).toBe('Connection refused');
  expect(await getTcpOutcome(phone.apps.browser)).toBe('echoed');
  expect(phone.systemStatus?.notification).toMatchObject({
    title: SYSTEM_TEXT.controlOn,
    buttons: [{ action: 'stop', label: SYSTEM_TEXT.turnOff }],
  });
});
