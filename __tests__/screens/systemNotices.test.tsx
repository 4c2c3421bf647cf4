import { screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_LINKS } from '../../dev/sampleLinks';
import { selectAllServers } from '../../src/selectors/serverSelectors';
import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import { createSimulation } from '../../dev/fakes/simulation';
import { renderApp } from '../support/renderApp';
import { renderWithServer } from '../support/sessionFixtures';

jest.useFakeTimers();

test('a killed session is reported, with a button to the battery settings', async () => {
  const { platform, press } = await renderApp({
    options: { wasSessionKilled: true },
  });
  const openSettings = jest.spyOn(platform.system, 'openSettings');

  await press('Battery settings');

  expect(openSettings).toHaveBeenCalledWith('battery');
});

test('"Connect after restart" reaches the start profile', async () => {
  const { platform, press } = await renderApp();
  await press('VPN settings');

  await press(/Connect after restart/, 'switch');

  await waitFor(() =>
    expect(platform.nativeCore.getStartProfile().connectAfterRestart).toBe(
      true,
    ),
  );
});

test('refused consent names an always-on VPN as the likely cause', async () => {
  const { press } = await renderWithServer({
    options: { isConsentDenied: true },
  });

  await press('Connect');

  expect(await screen.findByText(/always-on VPN/)).toBeOnTheScreen();
});

test('exact alarms are offered once a reminder is scheduled', async () => {
  const { platform, press } = await renderWithServer({
    server: { expiresAt: new Date(Date.now() + 3_600_000).toISOString() },
    options: { areExactAlarmsDenied: true },
  });
  const openSettings = jest.spyOn(
    platform.notifications,
    'openExactAlarmSettings',
  );
  expect(screen.queryByText('Allow alarms')).toBeNull();

  await press('Connect');
  await press('Allow alarms');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

describe('on a phone that hides its apps', () => {
  async function openPicker(isRequestGranted) {
    const { platform, simulation, press } = await renderApp({
      options: { isAppListDenied: true },
    });
    platform.installedApps.requestAccess = async () => {
      simulation.setOptions({ isAppListDenied: !isRequestGranted });
      return isRequestGranted;
    };
    await press('VPN settings');
    await press('Only selected apps', 'radio');
  }

  test('the picker lists them once the permission is granted', async () => {
    await openPicker(true);

    expect(await screen.findByText('Browser')).toBeOnTheScreen();
  });

  test('the picker explains a denied permission', async () => {
    await openPicker(false);

    expect(await screen.findByText(/hiding its apps/)).toBeOnTheScreen();
  });
});

test.each([
  ['Try this: trojan://secret@vpn.example.com:443#Oslo', 'Name', 'Oslo'],
  [
    'Your plan: https://example.com/sub',
    'Subscription URL',
    'https://example.com/sub',
  ],
  [SAMPLE_LINKS.join('\n'), 'Server link', SAMPLE_LINKS.join('\n')],
])(
  'shared text %# fills a form and saves nothing',
  async (text, label, expected) => {
    const { system } = createFakePlatform(createSimulation());
    const addSharedTextListener = listener => {
      listener(text);
      return () => {};
    };

    const { store } = await renderApp({
      platform: { system: { ...system, addSharedTextListener } },
    });

    expect(await screen.findByLabelText(label)).toHaveDisplayValue(expected);
    expect(selectAllServers(store.getState())).toEqual([]);
  },
);
