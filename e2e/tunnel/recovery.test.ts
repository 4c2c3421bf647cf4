import { setUpFixture } from '../jest/fixture';
import {
  ADDRESSES,
  createTunnelProfile,
  getExitAddress,
  startVpnServer,
} from '../support';

const fixture = setUpFixture();

async function connectAndStoreProfile(changes = {}, kind = 'trojan') {
  const { network, phone } = fixture;
  const { server } = await startVpnServer(network, kind);
  const profile = createTunnelProfile(network, server);
  await phone.connect(profile);
  await phone.saveStartProfile({ ...profile, ...changes });
  return phone;
}

test.each([
  { cause: 'a kill', state: {}, isKillReported: true },
  { cause: 'an update', state: { appUpdateTimeMs: 1 }, isKillReported: false },
  {
    cause: 'a reboot with "Connect after restart"',
    state: { bootCount: 1 },
    profile: { connectAfterRestart: true },
    isKillReported: false,
  },
])(
  'the session restarts after $cause',
  async ({ state, profile, isKillReported }) => {
    const phone = await connectAndStoreProfile(profile);
    await phone.restartProcess(state);

    await phone.callHost('recoverSession');
    await phone.waitForState('connected');

    expect(await getExitAddress(phone.apps.browser)).toBe(
      ADDRESSES.server.ipv4,
    );
    expect(await phone.nativeCore.takeKillReport()).toBe(isKillReported);
  },
);

test.each(['wireguard', 'anytls', 'ssh+ws', 'ssh+httpconnect'])(
  'the tile starts a stored %s server in a new process',
  async kind => {
    const phone = await connectAndStoreProfile({}, kind);
    await phone.restartProcess();

    await phone.callHost('startStoredSession', 'tile');
    await phone.waitForState('connected');

    expect(await getExitAddress(phone.apps.browser)).toBe(
      ADDRESSES.server.ipv4,
    );
  },
);

test.each(['stopSession', 'revokeSession'])(
  'nothing restarts after %s and a kill',
  async method => {
    const phone = await connectAndStoreProfile({ connectAfterRestart: true });
    await phone.callHost(method);

    await phone.restartProcess();

    expect(await phone.callHost('recoverSession')).toBe('none');
    expect(await phone.nativeCore.takeKillReport()).toBe(false);
  },
);

test.each([
  { cause: 'a reboot', state: { bootCount: 1 }, action: 'none' },
  { cause: 'another VPN', state: { isOtherVpnActive: true }, action: 'notify' },
  { cause: 'a missing server', profile: { tunnel: null }, action: 'notify' },
])(
  '$cause ends the recovery with the action $action',
  async ({ state, profile, action }) => {
    const phone = await connectAndStoreProfile(profile);

    await phone.restartProcess(state);

    expect(await phone.callHost('recoverSession')).toBe(action);
    expect(await phone.callHost('recoverSession')).toBe('none');
    expect(phone.vpn).toBeUndefined();
  },
);
