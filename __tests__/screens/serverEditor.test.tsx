import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { SAMPLE_SUBSCRIPTION_URL } from '../../dev/fakes/fakeHttp';
import { SAMPLE_LINKS } from '../../dev/sampleLinks';
import { parseLink } from '../../src/lib/import/parseLink';
import { addServer } from '../../src/reducers/servers/serverThunks';
import { addSubscription } from '../../src/reducers/subscriptions/subscriptionThunks';
import { selectSelectedServer } from '../../src/selectors/serverSelectors';
import { TEST_PRIVATE_KEY } from '../lib/import/serverArbitrary';
import { renderApp } from '../support/renderApp';

const [REALITY_SERVER, WEBSOCKET_SERVER, SSH_SERVER] = SAMPLE_LINKS.map(
  link => parseLink(link).config,
);
const EXPIRES_AT = '2031-05-06T07:08:00.000Z';

async function renderEmptyEditor() {
  const app = await renderApp();
  await app.press('Add');
  await app.press(/Manual/);
  return app;
}

/** Dispatches `addThunk`, and opens the server that it selects from Server list. */
async function renderEditor(addThunk) {
  const app = await renderApp();
  await app.dispatch(addThunk);
  const { name } = selectSelectedServer(app.store.getState());
  await app.user.press(await screen.findByText(name));
  await app.press(`Options for ${name}`);
  await app.press('Edit');
  return app;
}

async function saveServer(app) {
  await app.press('Save');
  await screen.findByRole('heading', { name: 'Servers' });
  const { id, createdAt, ...server } = selectSelectedServer(
    app.store.getState(),
  );
  return server;
}

function getFocusedLabel() {
  return TextInput.prototype.focus.mock.contexts.at(-1).props
    .accessibilityLabel;
}

test('an SSH server with a key file, inside TLS, is entered by hand', async () => {
  const app = await renderEmptyEditor();
  await app.platform.files.shareFile(
    'id_ed25519',
    TEST_PRIVATE_KEY.replaceAll('\n', '\r\n'),
  );

  await app.press('SSH', 'radio');
  await app.enterText('Host', 'home.example.org');
  await app.enterText('User', 'testuser');
  await app.press('Import file');
  await app.enterText('Key passphrase', 'fake passphrase');
  await app.press(/SSH over TLS/, 'switch');
  await app.press(/Self-signed/, 'switch');
  await app.press('Advanced');
  await app.enterText('udpgw port', '7200');
  await app.press('Off', 'radio');

  expect(await saveServer(app)).toEqual({
    protocol: 'ssh',
    name: 'home.example.org:22',
    host: 'home.example.org',
    port: 22,
    user: 'testuser',
    privateKey: TEST_PRIVATE_KEY,
    privateKeyPassphrase: 'fake passphrase',
    security: 'tls',
    allowInsecure: true,
    udpgwPort: 7200,
    connectionPool: 'off',
  });
});

test('Save marks every invalid field and focuses the first', async () => {
  const app = await renderEmptyEditor();
  await app.enterText('Port', '0');

  await app.press('Save');

  expect(screen.getAllByText('Fill in this field')).toHaveLength(2);
  expect(screen.getByText('Enter a port from 1 to 65535')).toBeOnTheScreen();
  expect(getFocusedLabel()).toBe('Host');
});

test('Save opens Advanced for an invalid field in it', async () => {
  const app = await renderEditor(
    addServer({ ...WEBSOCKET_SERVER, finalMask: '{' }),
  );

  await app.press('Save');

  expect(screen.getByText('Enter a JSON object')).toBeOnTheScreen();
  expect(getFocusedLabel()).toBe('FinalMask (JSON)');
});

test('renaming keeps every other field', async () => {
  const server = {
    ...REALITY_SERVER,
    clientHelloFingerprint: 'qq',
    spiderX: '/a',
    expiresAt: EXPIRES_AT,
  };
  const app = await renderEditor(addServer(server));

  await app.enterText('Name', 'Renamed');

  expect(await saveServer(app)).toEqual({ ...server, name: 'Renamed' });
});

test('a field that no longer applies is hidden and not saved', async () => {
  const app = await renderEditor(addServer(WEBSOCKET_SERVER));

  await app.press('TCP', 'radio');

  expect(screen.queryByLabelText('Path')).not.toBeOnTheScreen();
  expect(await saveServer(app)).toEqual({
    ...WEBSOCKET_SERVER,
    network: 'tcp',
    path: undefined,
  });
});

test('a combination that the core cannot run is named', async () => {
  const app = await renderEditor(addServer(REALITY_SERVER));

  await app.press('gRPC', 'radio');

  expect(screen.getByText('Not supported: Vision + grpc')).toBeOnTheScreen();
});

test('a server that arrives with an unsupported feature explains it', async () => {
  await renderEditor(
    addServer({ ...REALITY_SERVER, flow: 'xtls-rprx-direct' }),
  );

  expect(
    await screen.findByText(/This server needs VLESS flow/),
  ).toBeOnTheScreen();
});

test('a pasted public key is refused', async () => {
  const app = await renderEditor(addServer(SSH_SERVER));
  await app.platform.clipboard.setText('ssh-ed25519 AAAAfake');

  await app.press('Paste key');

  expect(await screen.findByText(/Use a whole private key/)).toBeOnTheScreen();
});

test('the expiry comes from the system’s date picker', async () => {
  const app = await renderEditor(addServer(SSH_SERVER));
  app.platform.system.pickDateTime = async () => Date.parse(EXPIRES_AT);

  await app.press(/No expiry/);

  expect((await saveServer(app)).expiresAt).toBe(EXPIRES_AT);
});

test('the expiry can be removed', async () => {
  const app = await renderEditor(
    addServer({ ...SSH_SERVER, expiresAt: EXPIRES_AT }),
  );

  await app.press('Remove expiry');

  expect(await saveServer(app)).toEqual(SSH_SERVER);
});

test('leaving with changes asks first, and Cancel keeps them', async () => {
  const app = await renderEmptyEditor();
  await app.enterText('Host', 'home.example.org');

  await app.press('Back');
  await app.pressInDialog('Cancel');

  expect(screen.getByLabelText('Host')).toHaveDisplayValue('home.example.org');
});

test('a failed write is shown and keeps the form', async () => {
  const app = await renderEditor(addServer(SSH_SERVER));
  app.platform.keyValueStore.setItem = () =>
    Promise.reject(new Error('ENOSPC'));
  await app.enterText('Name', 'Renamed');

  await app.press('Save');

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
});

test('a subscription’s server says that a refresh keeps changes', async () => {
  const app = await renderApp();
  await app.dispatch(
    addSubscription({ url: SAMPLE_SUBSCRIPTION_URL, name: '' }),
  );
  await app.press(/Automatic/);
  await app.press('Options for Amsterdam');

  await app.press('Edit');

  expect(
    await screen.findByText(/A refresh keeps your changes/),
  ).toBeOnTheScreen();
});

test.each([
  ['', 'new.example.com:443'],
  ['#Oslo', 'Oslo'],
])(
  'after a host edit, a link with the name "%s" is labelled %s',
  async (fragment, expectedName) => {
    const { config } = parseLink(
      `trojan://secret@old.example.com:443${fragment}`,
    );
    const app = await renderEditor(addServer(config));

    await app.enterText('Host', 'new.example.com');

    expect((await saveServer(app)).name).toBe(expectedName);
  },
);

test('the second unnamed server of an address is labelled with its edited host', async () => {
  const app = await renderApp();
  for (const password of ['first', 'second']) {
    const { config } = parseLink(`trojan://${password}@old.example.com:443`);
    await app.dispatch(addServer(config));
  }
  await app.press(/^old\.example\.com:443/);
  await app.press('Options for old.example.com:443 (2)');
  await app.press('Edit');

  await app.enterText('Host', 'new.example.com');
  await app.press('Save');

  expect(await screen.findByText('new.example.com:443')).toBeOnTheScreen();
});
