import { act, screen } from '@testing-library/react-native';

import { updateSettings } from '../../../src/reducers/settings/settingsThunks';
import { openFakeTool } from '../../support/openTool';

jest.useFakeTimers({ now: new Date(2030, 0, 15, 9, 30) });

const goOffline = app => app.simulation.setOptions({ isOffline: true });
const connectTunnel = app =>
  app.platform.nativeCore.session.update({
    mode: 'tunnel',
    isTunOpen: true,
    state: 'connected',
  });
const startControl = (app, resolverId = 'google') =>
  app.platform.nativeCore.session.update({
    mode: 'control',
    isTunOpen: true,
    state: 'connected',
    resolver: { id: resolverId, isEncrypted: true },
  });

async function runToCompletion(name) {
  const app = await openFakeTool(name);
  await app.runOnHost('example.org');
  await screen.findByText('Copy result');
  return app;
}

/** Starts a run whose probe emits `samples` and never ends, and stops it. */
async function stopAfterSamples(name, startLabel, samples) {
  const app = await openFakeTool(name);
  jest
    .spyOn(app.services.probes, 'runProbe')
    .mockImplementation(
      (_kind, _request, { onSample }) =>
        new Promise(() => samples.forEach(onSample)),
    );
  await app.press(startLabel);
  await app.press('Stop');
  return app;
}

test('a result names its target and its time', async () => {
  await runToCompletion('Ping');

  expect(screen.getByText('example.org')).toBeOnTheScreen();
  expect(screen.getByText(/^Jan 15, 2030, 9:3\d/)).toBeOnTheScreen();
});

test.each([
  ['DNS Lookup', app => app.press('MX', 'radio')],
  ['SSL Check', app => app.runOnHost('exa mple.com')],
  ['Ping', app => app.enterText('Host or IP address', 'example.net')],
])(
  'a change of the input clears the result of %s',
  async (name, changeInput) => {
    const app = await runToCompletion(name);

    await changeInput(app);

    expect(screen.queryByText('Copy result')).toBeNull();
  },
);

test('a result is marked once the tunnel has changed', async () => {
  const app = await runToCompletion('Ping');

  await act(async () => connectTunnel(app));

  expect(screen.getByText(/has changed since the last run/)).toBeOnTheScreen();
});

test.each([
  ['goes offline', goOffline],
  ['connects', connectTunnel],
  ['starts Control', startControl],
])(
  'Diagnose clears its verdict when the phone %s',
  async (_description, changeConnection) => {
    const app = await openFakeTool('Diagnose');
    await app.press('Check my connection');
    await screen.findByText(/working well/);

    await act(async () => changeConnection(app));

    expect(screen.queryByText(/working well|203\.0\.113\.7/)).toBeNull();
    expect(
      screen.getByText(/has changed since the last run/),
    ).toBeOnTheScreen();
  },
);

test('a result is marked once the custom resolver of Control has changed', async () => {
  const app = await openFakeTool('DNS Lookup');
  await act(async () => startControl(app, 'custom'));
  await app.runOnHost('example.org');
  await screen.findByText('Copy result');

  await app.dispatch(updateSettings('control', { customDns: '192.0.2.53' }));

  expect(screen.getByText(/has changed since the last run/)).toBeOnTheScreen();
});

test('a DNS Benchmark stays current when Control starts', async () => {
  const app = await openFakeTool('DNS Benchmark');
  await app.press('Run');
  await screen.findByText('Copy result');

  await act(async () => startControl(app));

  expect(screen.queryByText(/has changed since the last run/)).toBeNull();
});

test('a stopped DNS Benchmark preselects the fastest resolver so far', async () => {
  await stopAfterSamples('DNS Benchmark', 'Run', [
    { id: 'cloudflare', transport: 'doh', medianMs: 40, failureCount: 0 },
    { id: 'quad9', transport: 'doh', medianMs: 12, failureCount: 0 },
  ]);

  expect(screen.getByRole('radio', { name: /Quad9/ })).toBeChecked();
});

test('the report of a stopped Speed Test says that it is incomplete', async () => {
  const app = await stopAfterSamples('Speed Test', 'Start', [
    { phase: 'download', elapsedMs: 250, value: 12, usedBytes: 400_000 },
  ]);

  await app.press('Copy result');

  expect(await app.platform.clipboard.getText()).toContain(
    'the result is incomplete',
  );
});

test('an answer with only a CNAME has no MX record', async () => {
  const app = await openFakeTool('DNS Lookup');
  jest.spyOn(app.services.probes, 'runProbe').mockResolvedValue({
    rcode: 'NOERROR',
    records: [{ type: 'CNAME', value: 'cdn.example.net', ttl: 60 }],
  });
  await app.press('MX', 'radio');

  await app.runOnHost('www.example.org');

  expect(await screen.findByText('No records of this type')).toBeOnTheScreen();
});

test('a tool with saved results does not say that it has none', async () => {
  const app = await runToCompletion('Ping');
  await app.press('Back');

  await app.press('Ping');

  expect(screen.getByText(/^See how quickly a host answers/)).toBeOnTheScreen();
  expect(screen.queryByText('No results yet')).toBeNull();
});

test.each(['WiFi', 'IP Info'])(
  'a second visit to %s adds no History entry',
  async name => {
    const app = await openFakeTool(name);
    await screen.findByText('Copy result');
    await app.press('Back');

    await app.press(name);

    await screen.findByText('Copy result');
    expect(await app.readHistory()).toHaveLength(1);
  },
);

test('IP Info records a changed address', async () => {
  const app = await openFakeTool('IP Info');
  await screen.findByText('Copy result');
  const [{ payload }] = await app.readHistory();
  jest
    .spyOn(app.services.backend, 'getIpInfo')
    .mockResolvedValue({ ...payload, ip: '203.0.113.8' });

  await app.press('Refresh');

  await screen.findByText('203.0.113.8');
  expect(await app.readHistory()).toHaveLength(2);
});
