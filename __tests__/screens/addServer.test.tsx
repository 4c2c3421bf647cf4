import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeCamera } from '../../dev/fakes/fakeCamera';
import { SAMPLE_SUBSCRIPTION_URL } from '../../dev/fakes/fakeHttp';
import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import { createSimulation } from '../../dev/fakes/simulation';
import { MAX_BODY_BYTES, MAX_SERVER_COUNT } from '../../src/lib/import/limits';
import { parseLink } from '../../src/lib/import/parseLink';
import { importServers } from '../../src/reducers/servers/serverThunks';
import {
  selectAllServers,
  selectSelectedServer,
} from '../../src/selectors/serverSelectors';
import { renderApp } from '../support/renderApp';

const OSLO_LINK = 'trojan://fake-password@oslo.example.com:8443#Oslo';
const RIGA_LINK = 'ssh://testuser:fake-password@riga.example.com#Riga';

async function renderAddServer(overrides) {
  const app = await renderApp(overrides);
  await app.press('Add');
  return app;
}

async function submitText(app, text) {
  await app.enterText('Server link', text);
  await app.press('Continue');
}

async function importFile(fileProperties) {
  const file = { name: 'servers.txt', sizeBytes: 1, ...fileProperties };
  const app = await renderAddServer({
    platform: { files: { pickFile: async () => file } },
  });
  await app.press(/Import file/);
  return app;
}

function renderWithSystem(systemOverrides) {
  const { system } = createFakePlatform(createSimulation());
  return renderApp({ platform: { system: { ...system, ...systemOverrides } } });
}

function getServerNames(app) {
  return selectAllServers(app.store.getState()).map(({ name }) => name);
}

test('acceptance 2: a pasted trojan link opens the editor, and Save adds it to Manual and selects it', async () => {
  const app = await renderAddServer();
  await app.platform.clipboard.setText(OSLO_LINK);

  await app.press('Paste link');
  expect(await screen.findByLabelText('Host')).toHaveDisplayValue(
    'oslo.example.com',
  );
  expect(screen.getByLabelText('Port')).toHaveDisplayValue('8443');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('fake-password');
  await app.press('Save');

  expect(await screen.findByRole('radio', { name: /Oslo/ })).toBeChecked();
  expect(screen.getByText('Manual')).toBeOnTheScreen();
  expect(selectSelectedServer(app.store.getState())).toMatchObject(
    parseLink(OSLO_LINK).config,
  );
});

test.each([
  ['hello', 'Unrecognised link'],
  ['trojan://fake@oslo.example.com:70000', 'The port is missing or invalid'],
])('%s stays in the field with the message "%s"', async (text, message) => {
  const app = await renderAddServer();

  await submitText(app, text);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Server link')).toHaveDisplayValue(text);
});

test('a message with several links reports added, present and skipped servers', async () => {
  const app = await renderAddServer();
  await app.dispatch(importServers([parseLink(OSLO_LINK).config]));

  await submitText(
    app,
    `Here you go:\n1. ${OSLO_LINK}\n2. ${RIGA_LINK}\n3. tuic://a@example.com:443#Bern`,
  );

  expect(await screen.findByLabelText('Added, 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Already present, 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Skipped, 1')).toBeOnTheScreen();
  expect(
    screen.getByText('This server type isn’t supported'),
  ).toBeOnTheScreen();
  expect(getServerNames(app)).toEqual(['Oslo', 'Riga']);
});

test('a scanned link opens the editor', async () => {
  const app = await renderAddServer();

  await app.press(/Scan QR/);
  await app.press('Tap to simulate a scan');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Frankfurt');
});

test('a scanned subscription URL opens the subscription sheet', async () => {
  const camera = createFakeCamera(createSimulation(), SAMPLE_SUBSCRIPTION_URL);
  const app = await renderAddServer({ platform: { camera } });

  await app.press(/Scan QR/);
  await app.press('Tap to simulate a scan');

  expect(await screen.findByLabelText('Subscription URL')).toHaveDisplayValue(
    SAMPLE_SUBSCRIPTION_URL,
  );
});

test('the torch button switches the camera’s torch', async () => {
  const ScannerView = jest.fn(() => null);
  const app = await renderAddServer({
    platform: { camera: { requestPermission: async () => true, ScannerView } },
  });

  await app.press(/Scan QR/);
  await app.press('Turn torch on');

  expect(ScannerView.mock.lastCall[0].isTorchOn).toBe(true);
});

test('a denied camera suggests pasting', async () => {
  const app = await renderAddServer({ options: { isCameraDenied: true } });

  await app.press(/Scan QR/);

  expect(await screen.findByText(/Paste the link instead/)).toBeOnTheScreen();
});

test('an imported file leads to its servers', async () => {
  const app = await importFile({
    readText: async () => `\ufeffMy servers\r\n${RIGA_LINK}\r\n`,
  });

  await app.press('Show servers');

  expect(await screen.findByRole('radio', { name: /Riga/ })).toBeOnTheScreen();
});

test('a file above the size limit is refused without being read', async () => {
  const readText = jest.fn();

  await importFile({ sizeBytes: MAX_BODY_BYTES + 1, readText });

  expect(await screen.findByText(/limit of 16 MB/)).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});

test('a file that cannot be read is reported', async () => {
  await importFile({ readText: () => Promise.reject(new Error('EACCES')) });

  expect(await screen.findByText(/Couldn’t read this file/)).toBeOnTheScreen();
});

test('Stop ends a long import and saves nothing', async () => {
  const app = await importFile({
    readText: async () => `${OSLO_LINK}\n`.repeat(MAX_SERVER_COUNT),
  });

  await app.press('Stop');

  await waitFor(() =>
    expect(screen.queryAllByRole('progressbar').length).toBe(0),
  );
  expect(getServerNames(app)).toEqual([]);
});

test('a link from another app opens the editor and saves nothing', async () => {
  const addUrlListener = jest.fn(() => () => {});
  const app = await renderWithSystem({ addUrlListener });
  await screen.findByRole('button', { name: 'Add' });

  await act(async () => addUrlListener.mock.lastCall[0](OSLO_LINK));

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Oslo');
  expect(getServerNames(app)).toEqual([]);
});

test('after saving the link that launched the app, Back leads to VPN home', async () => {
  const app = await renderWithSystem({ getInitialUrl: async () => OSLO_LINK });

  await app.press('Save');
  await screen.findByRole('radio', { name: /Oslo/ });
  await app.press('Back');

  expect(await screen.findByText('Disconnected')).toBeOnTheScreen();
});

test('an ssconf link from another app waits in the subscription sheet', async () => {
  const url = SAMPLE_SUBSCRIPTION_URL.replace('https', 'ssconf');

  const app = await renderWithSystem({ getInitialUrl: async () => url });

  expect(await screen.findByLabelText('Subscription URL')).toHaveDisplayValue(
    url,
  );
  expect(getServerNames(app)).toEqual([]);
});
