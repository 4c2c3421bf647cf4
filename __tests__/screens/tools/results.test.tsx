import { fireEvent, screen } from '@testing-library/react-native';

import probeMessages from '../../fixtures/probe-messages.json';
import { openFakeTool, openTool } from '../../support/openTool';
import { renderApp } from '../../support/renderApp';

const runOn = host => app => app.runOnHost(host);

test.each([
  ['Speed Test', app => app.press('Start'), '182 ms (+158 ms)'],
  ['Ping', runOn('example.com'), '10 of 10'],
  ['DNS Benchmark', app => app.press('Run'), 'DoH · Failed lookups: 5'],
  ['DNS Lookup', runOn('example.com'), '203.0.113.80'],
  ['WHOIS', runOn('example.com'), 'May 14, 2001'],
  ['SSL Check', runOn('expired.example.com'), 'A certificate has expired.'],
  ['Traceroute', runOn('example.com'), '198.51.100.1, 198.51.100.2'],
  ['WiFi', () => {}, '5180 MHz'],
  ['IP Info', () => {}, 'Norway'],
])(
  'a result of %s survives a restart and is shared as the same text',
  async (name, startRun, expectedText) => {
    const app = await openFakeTool(name);
    await startRun(app);
    await app.press('Copy result');
    const report = await app.platform.clipboard.getText();
    await app.readHistory();
    app.unmount();
    const shareText = jest.spyOn(app.platform.files, 'shareText');

    const restartedApp = await openTool(
      await renderApp({ platform: app.platform }),
      'History',
    );
    await restartedApp.press(new RegExp(name));
    await restartedApp.press('Share');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(report).toContain(expectedText);
    expect(shareText).toHaveBeenCalledWith(report);
  },
);

test('DNS Lookup marks only the rows that differ', async () => {
  const app = await openFakeTool('DNS Lookup');

  await app.runOnHost('example.com');

  const rows = await screen.findAllByLabelText(/Differs$/);
  expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
    'A 198.51.100.11 · This phone · Differs',
    'A 203.0.113.80 · App server · Differs',
  ]);
});

test.each([
  ['example.com', /^The app server couldn’t be reached/],
  ['printer.lan', 'Local names are never sent to the app server.'],
])(
  'DNS Lookup of %s says why the app-server column is empty',
  async (name, expectedText) => {
    const app = await openFakeTool('DNS Lookup', { backendMode: 'refused' });

    await app.runOnHost(name);

    expect(
      await screen.findByLabelText('A 198.51.100.11 · This phone'),
    ).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('Use for Gaming DNS sets the fastest provider, or the one chosen', async () => {
  const app = await openFakeTool('DNS Benchmark');
  await app.press('Run');

  await app.press('Use for Gaming DNS');
  await screen.findByText(/^Gaming DNS: Google/);
  await app.press(/Quad9/, 'radio');
  await app.press('Use for Gaming DNS');
  await screen.findByText(/^Gaming DNS: Quad9/);

  expect(app.store.getState().settings.control.dnsProvider).toBe('quad9');
});

test('Speed Test states the cap of a metered network before the start', async () => {
  await openFakeTool('Speed Test', { isMetered: true });

  expect(screen.getByText(/at most 100 MB/)).toBeOnTheScreen();
});

test('Speed Test marks a capped direction as approximate and a failed one as failed', async () => {
  const app = await openFakeTool('Speed Test');
  const transfer = { mbps: null, loadedLatencyMs: null, isApproximate: false };
  jest.spyOn(app.services.probes, 'runProbe').mockResolvedValue({
    ...probeMessages.speedTest.result,
    download: { ...transfer, mbps: 310, isApproximate: true },
    upload: { ...transfer, error: 'rate_limited' },
  });

  await app.press('Start');

  expect(await screen.findByLabelText('Upload, Failed')).toBeOnTheScreen();
  expect(screen.getByText('About 310')).toBeOnTheScreen();
  expect(screen.getByText(/^Too many requests/)).toBeOnTheScreen();
});

test('Speed Test shows the cause of a failed direction above the gauge', async () => {
  const app = await openFakeTool('Speed Test');
  const { result } = probeMessages.speedTest;
  jest.spyOn(app.services.probes, 'runProbe').mockResolvedValue({
    ...result,
    upload: { ...result.download, mbps: null, error: 'rate_limited' },
  });

  await app.press('Start');

  await screen.findByText('Copy result');
  const [firstText] = screen.getAllByText(/^(Too many requests|Download)/);
  expect(firstText).toHaveTextContent(/^Too many requests/);
});

test.each([
  ['DNS Lookup', runOn('example.com'), '203.0.113.80'],
  ['IP Info', () => {}, '203.0.113.7'],
])('a long press copies an address of %s', async (name, startRun, address) => {
  const app = await openFakeTool(name);
  await startRun(app);

  fireEvent(await screen.findByText(address), 'longPress');

  await screen.findByText('Copied');
  expect(await app.platform.clipboard.getText()).toBe(address);
});
