import { screen } from '@testing-library/react-native';

import { updateSettings } from '../../src/reducers/settings/settingsThunks';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

const BANK = 'com.example.bank';
const VIDEO = 'com.example.video';
const UNINSTALLED = 'com.example.uninstalled';

async function openControl(settings) {
  const app = await renderApp();
  await app.dispatch(updateSettings('control', settings));
  await app.press(/Control/, 'tab');
  return app;
}

async function openVpnSettings(settings) {
  const app = await renderApp();
  await app.dispatch(updateSettings('vpn', settings));
  await app.press('VPN settings');
  return app;
}

test('blocked apps do not become the allowed ones', async () => {
  const { press, store } = await openControl({
    appMode: 'block',
    apps: [BANK, VIDEO],
  });

  await press('Allow only selected', 'radio');

  await screen.findByText('Selected: 0');
  expect(store.getState().settings.control).toMatchObject({
    appMode: 'allow',
    apps: [],
  });
});

test('a mode of Control gets its own list back', async () => {
  const { press } = await openControl({
    appMode: 'block',
    apps: [VIDEO, BANK],
  });
  await press('Allow only selected', 'radio');
  await screen.findByText('Selected: 0');

  await press('Block selected', 'radio');

  expect(await screen.findByText('Bank, Video')).toBeOnTheScreen();
});

test('a split tunneling mode keeps its list while split tunneling is off', async () => {
  const { press } = await openVpnSettings({
    splitMode: 'exclude',
    splitApps: [BANK],
  });
  await press('Off', 'radio');

  await press('All except selected', 'radio');

  expect(await screen.findByRole('checkbox', { name: /Bank/ })).toBeChecked();
});

test('a list that was stored with the mode off is only offered in the picker', async () => {
  const { press, store } = await openControl({ appMode: 'off', apps: [BANK] });
  await press('Allow only selected', 'radio');

  await press(/Selected: 0/);

  expect(await screen.findByRole('checkbox', { name: /Bank/ })).toBeChecked();
  expect(store.getState().settings.control.apps).toEqual([]);
});

test('an allow list of only uninstalled apps is refused', async () => {
  const { press } = await openControl({
    appMode: 'allow',
    apps: [UNINSTALLED],
  });
  await screen.findByText('Selected: 0');

  await press(/Control is off/, 'switch');

  expect(await screen.findByText('Select at least one app')).toBeOnTheScreen();
  expect(
    screen.getByRole('switch', { name: /Control is off/ }),
  ).not.toBeChecked();
});

test('split tunneling of only uninstalled apps asks for an app', async () => {
  await openVpnSettings({ splitMode: 'include', splitApps: [UNINSTALLED] });

  expect(await screen.findByText('Select at least one app')).toBeOnTheScreen();
});

test('the picker lists the selected apps first', async () => {
  const { press } = await openControl({ appMode: 'block', apps: [VIDEO] });

  await press(/Selected: 1/);

  const [firstRow] = await screen.findAllByRole('checkbox', {
    name: /com\.example/,
  });
  expect(firstRow).toHaveTextContent(/Video/);
});

test('ticking and unticking an app leaves nothing to discard', async () => {
  const { press } = await openControl({ appMode: 'block', apps: [VIDEO] });
  await press(/Selected: 1/);
  await press(/Bank/, 'checkbox');
  await press(/Bank/, 'checkbox');

  await press('Back');

  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(screen.queryByLabelText('Search apps')).toBeNull();
});
