import { connectToNewServer, setUpFixture } from './jest/fixture';
import { ADDRESSES, APPS, createControlProfile, FAMILIES } from './support';

const { destination, lan, unreachable } = ADDRESSES;
const fixture = setUpFixture();

async function isPingAnswered(address) {
  const command = ['ping', '-n', '-c', '1', '-W', '3', address];
  const { stdout } = await fixture.phone.apps.game.tryRun(command);
  expect(stdout).toContain('1 packets transmitted');
  return stdout.includes(' 1 received');
}

function startControl(settings = {}) {
  return fixture.phone.connect(createControlProfile(fixture.network, settings));
}

test.each(FAMILIES)('Control forwards an %s ping', async family => {
  await startControl();

  expect(await isPingAnswered(destination[family])).toBe(true);
});

test('Control never answers for a silent host', async () => {
  await startControl();

  expect(await isPingAnswered(unreachable.ipv4)).toBe(false);
});

test('a ping cannot escape an app rule', async () => {
  await startControl({ appMode: 'block', apps: [APPS.game.packageName] });

  expect(await isPingAnswered(destination.ipv4)).toBe(false);
});

test('LAN bypass forwards pings to the LAN only', async () => {
  await connectToNewServer(fixture, 'trojan', { lanBypass: true });

  expect(await isPingAnswered(lan.host)).toBe(true);
  expect(await isPingAnswered(destination.ipv4)).toBe(false);
});
