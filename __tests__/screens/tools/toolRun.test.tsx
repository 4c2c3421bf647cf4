import { act, screen } from '@testing-library/react-native';

import probeMessages from '../../fixtures/probe-messages.json';
import { openFakeTool } from '../../support/openTool';

function setTunnelState(app, state) {
  act(() =>
    app.platform.nativeCore.session.update({
      mode: 'tunnel',
      isTunOpen: true,
      state,
    }),
  );
}

/** Starts a Ping whose probe emits nothing. */
async function startPendingPing() {
  const app = await openFakeTool('Ping');
  const { nativeCore } = app.platform;
  const startProbe = jest.spyOn(nativeCore, 'startProbe').mockResolvedValue();
  const cancelProbe = jest.spyOn(nativeCore, 'cancelProbe');
  await app.runOnHost('example.com');
  return { app, cancelProbe, probeId: startProbe.mock.lastCall[0] };
}

test('a pasted server link is refused before any probe', async () => {
  const app = await openFakeTool('Ping');
  const startProbe = jest.spyOn(app.platform.nativeCore, 'startProbe');

  await app.runOnHost('trojan://secret@example.com:443');

  expect(screen.getByText(/^Enter only the host/)).toBeOnTheScreen();
  expect(startProbe).not.toHaveBeenCalled();
});

test('a count above 100 is refused', async () => {
  const app = await openFakeTool('Ping');

  await app.enterText('Count', '101');
  await app.runOnHost('example.com');

  expect(
    screen.getByText('Enter a whole number from 1 to 100'),
  ).toBeOnTheScreen();
});

test('History stores the parsed host, not the pasted URL', async () => {
  const app = await openFakeTool('SSL Check');

  await app.runOnHost('https://user:secret@Example.com:8443/inbox?token=1');

  await screen.findByText('Trusted');
  expect(await app.readHistory()).toMatchObject([
    { target: 'example.com:8443' },
  ]);
});

test('Stop keeps the replies so far and saves nothing', async () => {
  const app = await openFakeTool('Ping');
  jest
    .spyOn(app.services.probes, 'runProbe')
    .mockImplementation(
      (_kind, _request, { onSample }) =>
        new Promise(() => onSample(probeMessages.ping.sample)),
    );
  await app.runOnHost('example.com');

  await app.press('Stop');

  expect(screen.getByText(/^Stopped/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Replies, 1 of 1')).toBeOnTheScreen();
  expect(await app.readHistory()).toEqual([]);
});

test.each(['Stop', 'Back'])('%s cancels the probe', async buttonName => {
  const { app, cancelProbe, probeId } = await startPendingPing();

  await app.press(buttonName);

  expect(cancelProbe).toHaveBeenCalledWith(probeId);
});

test('losing the network aborts the run', async () => {
  const { app, cancelProbe, probeId } = await startPendingPing();

  act(() => app.simulation.setOptions({ isOffline: true }));

  expect(cancelProbe).toHaveBeenCalledWith(probeId);
  expect(screen.getByText(/^The network or VPN changed/)).toBeOnTheScreen();
});

test('offline, a tool says so and History still opens', async () => {
  const app = await openFakeTool('WHOIS', { isOffline: true });
  expect(screen.getByText('No internet connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();

  await app.press('History');

  expect(await screen.findByText('Open Tools')).toBeOnTheScreen();
});

test('a refused backend fails Speed Test and saves nothing', async () => {
  const app = await openFakeTool('Speed Test', { backendMode: 'refused' });

  await app.press('Start');

  expect(
    await screen.findByText(/^The app server couldn’t be reached/),
  ).toBeOnTheScreen();
  expect(await app.readHistory()).toEqual([]);
});

test('while connected, Ping says before and after its run that it goes directly', async () => {
  const app = await openFakeTool('Ping');
  setTunnelState(app, 'connected');
  expect(screen.getByText(/^This tool runs outside the VPN/)).toBeOnTheScreen();

  await app.runOnHost('example.com');

  await screen.findByText('Copy result');
  expect(screen.getByText('Direct, outside the VPN')).toBeOnTheScreen();
});

test('IP Info looks the address up again through a new tunnel', async () => {
  const app = await openFakeTool('IP Info');
  await screen.findByText('203.0.113.7');

  setTunnelState(app, 'connected');

  expect(await screen.findByText('Through the VPN')).toBeOnTheScreen();
});

describe('while the tunnel is unverified', () => {
  let app;
  let getIpInfo;

  beforeEach(async () => {
    app = await openFakeTool('IP Info');
    await screen.findByText('203.0.113.7');
    getIpInfo = jest.spyOn(app.services.backend, 'getIpInfo');
    setTunnelState(app, 'reconnecting');
    await app.press('Refresh');
  });

  test('declining the question sends nothing', async () => {
    await app.pressInDialog('Cancel');

    expect(getIpInfo).not.toHaveBeenCalled();
  });

  test('confirming the question bypasses the TUN', async () => {
    await app.pressInDialog('Run without VPN');

    expect(
      await screen.findByText('Direct, outside the VPN'),
    ).toBeOnTheScreen();
    expect(getIpInfo.mock.calls).toMatchObject([[{ bypassesTun: true }]]);
  });
});
