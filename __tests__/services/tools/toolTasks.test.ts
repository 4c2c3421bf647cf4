import { DNS_PROVIDERS } from '../../../src/constants/dnsProviders';
import { shouldSaveResult } from '../../../src/lib/diagnostics/historyRules';
import { ProbeError } from '../../../src/services/probeRunner';
import { runDiagnose } from '../../../src/services/tools/diagnose';
import {
  runDnsBenchmark,
  runDnsLookup,
} from '../../../src/services/tools/dnsTools';
import { runSslCheck, runWhois } from '../../../src/services/tools/domainTools';
import { runPing, runTraceroute } from '../../../src/services/tools/icmpTools';
import { runSpeedTest } from '../../../src/services/tools/speedTest';
import { ToolError } from '../../../src/services/tools/toolError';

const MILLISECONDS_PER_HOUR = 3_600_000;
const ANSWER = { rcode: 'NOERROR', records: [] };
const TRANSFER = { mbps: 50, loadedLatencyMs: 30, isApproximate: false };
const PRIVATE_NAMES = [
  'router',
  'nas.local',
  'printer.lan',
  'db.internal',
  'app.localhost',
  'tv.home.arpa',
];

/** Each probe emits `samples` and ends with `outcome`. The backend is unreachable. */
function createContext(outcome, { samples = [], ...network } = {}) {
  const callBackend = jest
    .fn()
    .mockRejectedValue(new ToolError('backend_unreachable'));
  const runProbe = jest.fn(async (_kind, _request, { onSample }) => {
    samples.forEach(sample => onSample(sample));
    if (outcome instanceof Error) {
      throw outcome;
    }
    return outcome;
  });
  return {
    probes: { runProbe },
    backend: {
      getIpInfo: callBackend,
      lookupDns: callBackend,
      lookupWhois: callBackend,
    },
    dnsProviders: DNS_PROVIDERS,
    network: { id: 'wifi', ...network },
    backendUrl: 'https://api.example.com',
    route: 'direct',
    onProgress: jest.fn(),
    getLastRequest: () => runProbe.mock.lastCall[1],
  };
}

test('Diagnose sends nothing without a network', async () => {
  const context = createContext({}, { id: '' });

  await runDiagnose(context);

  expect(context.probes.runProbe).not.toHaveBeenCalled();
  expect(context.backend.getIpInfo).not.toHaveBeenCalled();
});

test('Diagnose measures latency to the resolvers when the backend failed', async () => {
  const context = createContext({ dnsMs: 20, latencyMs: 30, lossPct: 0 });

  await runDiagnose(context);

  expect(context.getLastRequest()).toEqual({
    route: 'direct',
    resolvers: DNS_PROVIDERS,
  });
});

test("Diagnose does not take a captive portal's DNS answer for internet access", async () => {
  const context = createContext(
    { dnsMs: 2, latencyMs: null, lossPct: 100 },
    { isCaptivePortal: true },
  );

  expect(await runDiagnose(context)).toMatchObject({
    isCaptivePortal: true,
    verdict: { message: 'offline' },
  });
});

test.each([
  ['backend_unreachable', 20, 30, 'backend_unreachable'],
  ['backend_unreachable', null, 30, 'dns_outage'],
  ['backend_timeout', 20, null, 'only_dns'],
  ['backend_timeout', null, null, 'offline'],
  ['backend_error', 20, null, 'backend_error'],
  ['rate_limited', 20, null, 'rate_limited'],
])(
  'Diagnose reports %s with dnsMs %s and latencyMs %s as %s, and saves only offline',
  async (errorCode, dnsMs, latencyMs, expectedMessage) => {
    const context = createContext({ dnsMs, latencyMs, lossPct: 0 });
    context.backend.getIpInfo.mockRejectedValue(new ToolError(errorCode));

    const payload = await runDiagnose(context);

    expect(payload.verdict.message).toBe(expectedMessage);
    expect(shouldSaveResult({ tool: 'diagnose', payload })).toBe(
      expectedMessage === 'offline',
    );
  },
);

test.each(PRIVATE_NAMES)('DNS Lookup keeps %s from the backend', async name => {
  const context = createContext(ANSWER);

  expect(await runDnsLookup(name, 'A', context)).toMatchObject({
    device: ANSWER,
    backend: { error: 'private_name' },
  });
  expect(context.backend.lookupDns).not.toHaveBeenCalled();
});

test('DNS Lookup sends a name that only resembles a private one', async () => {
  const context = createContext(ANSWER);

  await runDnsLookup('lan.example.milan', 'A', context);

  expect(context.backend.lookupDns).toHaveBeenCalled();
});

test('WHOIS keeps a private name from the backend', async () => {
  const context = createContext();

  await expect(runWhois('nas.lan', context)).rejects.toMatchObject({
    code: 'private_name',
  });
  expect(context.backend.lookupWhois).not.toHaveBeenCalled();
});

test('a DNS Lookup that neither side answered is not saved', async () => {
  const payload = await runDnsLookup(
    'example.com',
    'A',
    createContext(new ProbeError('timeout')),
  );

  expect(payload.device).toEqual({ error: 'timeout' });
  expect(shouldSaveResult({ tool: 'dnsLookup', payload })).toBe(false);
});

test('a lost tunnel fails the whole DNS Lookup', async () => {
  const error = new ProbeError('tunnel_unavailable');

  await expect(
    runDnsLookup('example.com', 'A', createContext(error)),
  ).rejects.toBe(error);
});

test('DNS Benchmark includes the custom resolver', async () => {
  const context = createContext({ ranking: [] });

  await runDnsBenchmark('192.0.2.53', context);

  expect(context.getLastRequest().resolvers).toEqual([
    ...DNS_PROVIDERS,
    { id: 'custom', addresses: ['192.0.2.53'] },
  ]);
});

test('Ping orders a late timeout before the replies that overtook it', async () => {
  const samples = [{ sequence: 2 }, { sequence: 1, error: 'timeout' }];
  const context = createContext({}, { samples });

  await runPing({ host: 'example.com', count: 2 }, context);

  expect(context.onProgress.mock.lastCall[0].replies).toEqual([
    samples[1],
    samples[0],
  ]);
});

test('Traceroute replaces a hop when its hostname arrives', async () => {
  const samples = [{ hop: 2 }, { hop: 1 }, { hop: 2, hostname: 'gw.example' }];
  const context = createContext({}, { samples });

  await runTraceroute({ host: 'example.com', maxHops: 2 }, context);

  expect(context.onProgress).toHaveBeenLastCalledWith({
    hops: samples.slice(1),
  });
});

test.each([
  [47, 1],
  [1, 0],
  [-1, -1],
])(
  'a certificate with %d hours left has %d days left',
  async (hourCount, daysLeft) => {
    const notAfterMs = Date.now() + hourCount * MILLISECONDS_PER_HOUR;
    const context = createContext({ chain: [{ notAfterMs }] });

    expect(await runSslCheck({ host: 'example.com' }, context)).toMatchObject({
      daysLeft,
    });
  },
);

test.each([
  [true, [70_000_000, 30_000_000]],
  [false, [undefined, undefined]],
])(
  'Speed Test with isMetered %s has the caps %j',
  async (isMetered, expected) => {
    const context = createContext(
      { download: TRANSFER, upload: TRANSFER },
      { isMetered },
    );

    await runSpeedTest(context);

    const { maxDownloadBytes, maxUploadBytes } = context.getLastRequest();
    expect([maxDownloadBytes, maxUploadBytes]).toEqual(expected);
  },
);

test('Speed Test blames the backend for a failed direction and keeps the other', async () => {
  const context = createContext({
    download: TRANSFER,
    upload: { mbps: null, error: 'timeout' },
  });

  const { summary } = await runSpeedTest(context);

  expect(summary).toMatchObject({
    download: TRANSFER,
    upload: { mbps: null, error: 'backend_timeout' },
  });
});
