import { act, screen, waitFor } from '@testing-library/react-native';

import { addServer } from '../src/reducers/servers/serverThunks';
import {
  selectIsTestRunning,
  selectTestProgress,
} from '../src/selectors/serverTestSelectors';
import { setUpFixture } from './jest/fixture';
import { renderOnPhone } from './jest/renderOnPhone';
import { startBackend, startVpnServer } from './support';

const MEASURED_ROW = /\d ms.*\d Mbps/;
const fixture = setUpFixture();

let app;
beforeEach(async () => {
  await fixture.network.setLinkConditions({ rateMbps: 20 });
  const backend = await startBackend(fixture.network);
  app = await renderOnPhone(fixture, { defaultBackendUrl: backend.url });
});

async function addNewServer(protocol, fields) {
  const { server } = await startVpnServer(fixture.network, protocol);
  await app.dispatch(addServer({ ...server, ...fields }));
}

async function runTestAll() {
  await app.press(/Working/);
  await app.press('Test all');
  await waitFor(
    () => expect(selectIsTestRunning(app.store.getState())).toBe(false),
    { timeout: 120_000 },
  );
}

function getRow(name) {
  return screen.getByRole('radio', { name });
}

test('Test all measures a working server and fails a wrong credential, without VPN consent', async () => {
  const requestVpnConsent = jest.spyOn(
    fixture.phone.nativeCore,
    'requestVpnConsent',
  );
  await addNewServer('trojan', { name: 'Wrong', password: 'wrong-password' });
  await addNewServer('ssh', {
    name: 'Unconfirmed',
    confirmedHostKey: undefined,
  });
  await addNewServer('vless', { name: 'Working' });

  await runTestAll();

  expect(getRow(/Working/)).toHaveTextContent(MEASURED_ROW);
  expect(getRow(/Wrong/)).toHaveTextContent(/Unreachable|Login rejected/);
  expect(getRow(/Unconfirmed/)).toHaveTextContent(/check its fingerprint/);
  expect(requestVpnConsent).not.toHaveBeenCalled();
});

test('Test all leaves a running tunnel connected', async () => {
  await addNewServer('shadowsocks', { name: 'Other' });
  await addNewServer('ssh', { name: 'Working' });
  await app.press('Connect');
  await screen.findByText('Connected');
  const expectedStates = fixture.phone.getStateChanges();

  await runTestAll();

  expect(getRow(/Working/)).toHaveTextContent(MEASURED_ROW);
  expect(getRow(/Other/)).toHaveTextContent(MEASURED_ROW);
  expect(fixture.phone.getStateChanges()).toEqual(expectedStates);
});

test('on a metered network a speed is measured within a tenth of 30 MB', async () => {
  await addNewServer('trojan', { name: 'Working' });
  await act(() => fixture.phone.reportNetwork({ isMetered: true }));
  let usedBytes = Infinity;
  app.store.subscribe(() => {
    usedBytes =
      selectTestProgress(app.store.getState())?.usedBytes ?? usedBytes;
  });

  await runTestAll();

  expect(getRow(/Working/)).toHaveTextContent(MEASURED_ROW);
  expect(usedBytes).toBeLessThanOrEqual(3_000_000);
});
