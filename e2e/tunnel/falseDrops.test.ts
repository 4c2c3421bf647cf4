import { setTimeout as sleep } from 'node:timers/promises';

import { connectToNewServer } from '../jest/fixture';
import {
  ADDRESSES,
  DEBIAN_PROTOCOLS,
  formatCurlCommand,
  formatTarget,
  openEchoSocket,
  runInTestNetwork,
  startBackgroundTraffic,
  startPhone,
  TCP_ECHO_TARGET,
} from '../support';

/** Three times the 8 s in which a silent server is noticed. */
const OBSERVATION_MS = 24_000;
const { destination, unreachable } = ADDRESSES;

/** Returns the payload that moved, and the states after the first `connected`. */
function observeSession(protocol, conditions, startLoad) {
  return runInTestNetwork(async network => {
    const phone = await startPhone(network);
    await network.setLinkConditions(conditions);
    await connectToNewServer({ network, phone }, protocol);

    startLoad(phone.apps.browser);
    await sleep(OBSERVATION_MS);

    const { statistics } = await phone.getSession();
    const states = phone.getStateChanges();
    return {
      byteCount: statistics.bytesIn + statistics.bytesOut,
      laterStates: states.slice(states.indexOf('connected') + 1),
    };
  });
}

function saturateLink(app, ...curlOptions) {
  for (let index = 0; index < 4; index++) {
    app.spawn(formatCurlCommand('-o', '/dev/null', ...curlOptions));
  }
  startBackgroundTraffic(app, [TCP_ECHO_TARGET], 1000);
}

const SLOW_LINK = { rateMbps: 1, queueMs: 2000, rttMs: 50 };

describe.each([
  {
    scenario: 'downloads saturate a 1 Mbit/s link with a 2 s queue',
    conditions: SLOW_LINK,
    minByteCount: 1_000_000,
    startLoad: app =>
      saturateLink(app, `http://${destination.ipv4}/download?bytes=100000000`),
  },
  {
    scenario: 'uploads saturate a 1 Mbit/s link with a 2 s queue',
    conditions: SLOW_LINK,
    minByteCount: 1_000_000,
    startLoad: app =>
      saturateLink(
        app,
        '-X',
        'POST',
        '-T',
        '/dev/zero',
        `http://${destination.ipv4}/checksum`,
      ),
  },
  {
    scenario: 'the link has 600 ms RTT and 5% loss',
    conditions: { rttMs: 600, lossPct: 5 },
    // Sparse requests leave silences that the core must check.
    startLoad: app => startBackgroundTraffic(app, [TCP_ECHO_TARGET], 4000),
  },
  {
    scenario: 'only one destination is unreachable',
    conditions: {},
    startLoad: app => {
      openEchoSocket(app, 'TCP', destination.ipv4);
      startBackgroundTraffic(
        app,
        [
          formatTarget('tcp', unreachable.ipv4),
          formatTarget('udp', unreachable.ipv4),
        ],
        500,
      );
    },
  },
])('when $scenario', ({ conditions, startLoad, minByteCount = 1 }) => {
  test.concurrent.each(DEBIAN_PROTOCOLS)(
    '%s stays connected',
    async protocol => {
      const { byteCount, laterStates } = await observeSession(
        protocol,
        conditions,
        startLoad,
      );

      expect(laterStates).toEqual([]);
      expect(byteCount).toBeGreaterThanOrEqual(minByteCount);
    },
  );
});
