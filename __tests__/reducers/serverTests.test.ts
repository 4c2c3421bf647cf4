import { commitCatalog } from '../../src/reducers/servers/catalogThunks';
import {
  deleteServer,
  importServers,
  updateServer,
} from '../../src/reducers/servers/serverThunks';
import {
  selectFastestServer,
  testServers,
} from '../../src/reducers/serverTests/serverTestThunks';
import { updateSettings } from '../../src/reducers/settings/settingsThunks';
import {
  selectAllServers,
  selectSelectedServer,
} from '../../src/selectors/serverSelectors';
import { selectTestProgress } from '../../src/selectors/serverTestSelectors';
import { selectNetwork } from '../../src/selectors/sessionSelectors';
import { ProbeError } from '../../src/services/probeRunner';
import { createConfigs, getNames } from '../support/serverFixtures';
import { readStoredState, startStore } from '../support/startStore';

const EARLIER_MEASUREMENT = { latencyMs: 500, speedMbps: 7 };
const SPEED_RESULT = { download: { mbps: 40 }, usedBytes: 1000 };

let app;
let servers;
let probeMocks;

/** By default, each server's latency is 1 ms below the previous one's. */
async function startWithServers(serverCount, options) {
  probeMocks = {
    serverLatency: jest.fn(async (request, { onSample }) =>
      request.servers.forEach(({ id }, index) =>
        onSample({ serverId: id, latencyMs: 100 - index }),
      ),
    ),
    speedTest: jest.fn(async () => SPEED_RESULT),
  };
  const probes = {
    runProbe: (kind, ...parameters) => probeMocks[kind](...parameters),
  };
  app = await startStore({ options, services: { probes } });
  await app.dispatch(importServers(createConfigs(serverCount)));
  servers = app.select(selectAllServers);
}

function storeMeasurements(...values) {
  const measurements = Object.fromEntries(
    values.map((value, index) => [
      servers[index].id,
      { networkId: app.select(selectNetwork).id, ...value },
    ]),
  );
  return app.dispatch(commitCatalog({ measurements }));
}

async function readMeasurements() {
  const { measurements } = await readStoredState(app.storage);
  return servers.map(
    ({ id }) =>
      measurements[id] && { ...measurements[id], networkId: undefined },
  );
}

function getSpeedRequests() {
  return probeMocks.speedTest.mock.calls.map(([request]) => request);
}

beforeEach(() => startWithServers(2));

test('stores the latency and speed of every server', async () => {
  expect(await app.dispatch(testServers(servers))).toBe('completed');

  expect(await readMeasurements()).toEqual([
    { latencyMs: 100, speedMbps: 40 },
    { latencyMs: 99, speedMbps: 40 },
  ]);
});

test('measures speed one server at a time, lowest latency first', async () => {
  const observations = [];
  probeMocks.speedTest.mockImplementation(async ({ server }) => {
    observations.push({ name: server.name, ...app.select(selectTestProgress) });
    return SPEED_RESULT;
  });

  await app.dispatch(testServers(servers));

  expect(observations).toMatchObject([
    { name: 'Node 1', completedCount: 0, usedBytes: 0 },
    { name: 'Node 0', completedCount: 1, usedBytes: 1000 },
  ]);
});

test('times the latency against the tunnel DNS', async () => {
  await app.dispatch(updateSettings('vpn', { tunnelDns: '192.0.2.53' }));

  await app.dispatch(testServers(servers));

  expect(probeMocks.serverLatency.mock.lastCall[0].resolvers).toMatchObject([
    { addresses: ['192.0.2.53'] },
  ]);
});

test('names the default tunnel DNS for the lookup of a DoH hostname', async () => {
  const tunnelDns = 'https://dns.example.com/dns-query';
  await app.dispatch(updateSettings('vpn', { tunnelDns }));

  await app.dispatch(testServers(servers));

  expect(probeMocks.serverLatency.mock.lastCall[0].resolvers).toMatchObject([
    { bootstrapResolvers: [{ id: 'cloudflare' }, { id: 'google' }] },
  ]);
});

test('writes no document but the measurements', async () => {
  const writeDocuments = jest.spyOn(app.services.documents, 'writeDocuments');

  await app.dispatch(testServers(servers));

  expect(
    writeDocuments.mock.calls.flatMap(([documents]) => Object.keys(documents)),
  ).toEqual(['measurements', 'measurements']);
});

test('a metered network limits speed tests to the ten lowest latencies and 30 MB', async () => {
  await startWithServers(15, { isMetered: true });

  await app.dispatch(testServers(servers));

  const requests = getSpeedRequests();
  expect(requests.map(({ server }) => server.name)).toEqual(
    getNames(servers.slice(5)).reverse(),
  );
  expect(
    requests.reduce((sum, request) => sum + request.maxDownloadBytes, 0),
  ).toBeLessThanOrEqual(30_000_000);
});

test('a failed server loses its earlier values and gets no speed test', async () => {
  await storeMeasurements(EARLIER_MEASUREMENT);
  probeMocks.serverLatency.mockImplementation(async (_request, { onSample }) =>
    onSample({
      serverId: servers[0].id,
      latencyMs: null,
      failure: { code: 'no_response' },
    }),
  );

  await app.dispatch(testServers([servers[0]]));

  expect(await readMeasurements()).toEqual([
    { failureCode: 'no_response' },
    undefined,
  ]);
  expect(getSpeedRequests()).toEqual([]);
});

test.each(['no_network', 'network_changed', 'cancelled'])(
  '%s in the latency phase keeps earlier measurements and finished results',
  async code => {
    await storeMeasurements(EARLIER_MEASUREMENT, EARLIER_MEASUREMENT);
    probeMocks.serverLatency.mockImplementation(
      async (_request, { onSample }) => {
        onSample({ serverId: servers[0].id, latencyMs: 30 });
        throw new ProbeError(code);
      },
    );

    expect(await app.dispatch(testServers(servers))).toBe(code);

    expect(await readMeasurements()).toEqual([
      { latencyMs: 30, speedMbps: 7 },
      EARLIER_MEASUREMENT,
    ]);
  },
);

test.each(['no_network', 'rate_limited'])(
  '%s in the speed phase keeps the earlier speed',
  async error => {
    await storeMeasurements(EARLIER_MEASUREMENT);
    probeMocks.speedTest
      .mockResolvedValueOnce(SPEED_RESULT)
      .mockResolvedValueOnce({ download: { mbps: null, error }, usedBytes: 0 });

    expect(await app.dispatch(testServers(servers))).toBe(error);

    expect(await readMeasurements()).toMatchObject([
      { speedMbps: 7 },
      { speedMbps: 40 },
    ]);
  },
);

test('a failed download clears the earlier speed when the backend works', async () => {
  await storeMeasurements(EARLIER_MEASUREMENT, EARLIER_MEASUREMENT);
  probeMocks.speedTest.mockRejectedValueOnce(new ProbeError('timeout'));

  await app.dispatch(testServers(servers));

  expect(await readMeasurements()).toEqual([
    { latencyMs: 100, speedMbps: 40 },
    { latencyMs: 99, hasDownloadFailed: true },
  ]);
});

test('an unreachable backend is attributed to no server', async () => {
  await storeMeasurements(EARLIER_MEASUREMENT);
  probeMocks.speedTest.mockRejectedValue(new ProbeError('refused'));

  expect(await app.dispatch(testServers(servers))).toBe('speed_unavailable');

  expect(await readMeasurements()).toEqual([
    { latencyMs: 100, speedMbps: 7 },
    { latencyMs: 99 },
  ]);
});

test.each([{ isMetered: false }, { isMetered: true }])(
  'twelve failed downloads do not end the test with %j',
  async options => {
    await startWithServers(13, options);
    probeMocks.speedTest.mockImplementation(async ({ server }) =>
      server.id === servers[0].id
        ? SPEED_RESULT
        : Promise.reject(new ProbeError('timeout')),
    );

    expect(await app.dispatch(testServers(servers))).toBe('completed');

    expect((await readMeasurements())[0].speedMbps).toBe(40);
  },
);

test('a new latency drops the speed from another network', async () => {
  await storeMeasurements({ ...EARLIER_MEASUREMENT, networkId: 'other' });
  probeMocks.speedTest.mockRejectedValue(new ProbeError('cancelled'));

  await app.dispatch(testServers(servers));

  expect((await readMeasurements())[0]).toEqual({ latencyMs: 100 });
});

describe('selectFastestServer', () => {
  test.each([
    [
      'a speed from another network',
      { latencyMs: 10, speedMbps: 900, networkId: 'other' },
    ],
    [
      'a server whose download failed',
      { latencyMs: 10, hasDownloadFailed: true },
    ],
  ])('prefers a latency from this network to %s', async (_, other) => {
    await storeMeasurements(other, { latencyMs: 90 });

    expect(await app.dispatch(selectFastestServer(servers))).toEqual(
      servers[1],
    );
  });

  test.each([
    [
      'speed',
      { latencyMs: 10, speedMbps: 5 },
      { latencyMs: 90, speedMbps: 50 },
    ],
    ['latency when there are no speeds', { latencyMs: 90 }, { latencyMs: 10 }],
  ])('selects by %s', async (_criterion, slower, faster) => {
    await storeMeasurements(slower, faster);

    await app.dispatch(selectFastestServer(servers));

    expect(app.select(selectSelectedServer)).toEqual(servers[1]);
  });

  test('never selects a failed or untested server', async () => {
    await storeMeasurements({ failureCode: 'timeout' });

    expect(await app.dispatch(selectFastestServer(servers))).toBeUndefined();
  });
});

test.each([
  ['deleted', server => deleteServer(server.id)],
  ['edited', server => updateServer(server.id, { ...server, port: 8443 })],
])(
  'a server that is %s while it is queued gets no download',
  async (_, changeServer) => {
    probeMocks.speedTest.mockImplementationOnce(async () => {
      await app.dispatch(changeServer(servers[0]));
      return SPEED_RESULT;
    });

    await app.dispatch(testServers(servers));

    expect(getSpeedRequests()).toMatchObject([{ server: servers[1] }]);
  },
);
