import { screen } from '@testing-library/react-native';

import { addServer } from '../../src/reducers/servers/serverThunks';
import { renderApp } from './renderApp';

export const TROJAN_SERVER = {
  protocol: 'trojan',
  name: 'Oslo',
  host: 'vpn.example.com',
  port: 443,
  password: 'test-password',
  security: 'tls',
};

/** Renders the app with one selected server. */
export async function renderWithServer({ server = {}, ...renderOptions } = {}) {
  const app = await renderApp(renderOptions);
  await app.dispatch(addServer({ ...TROJAN_SERVER, ...server }));
  return app;
}

export async function renderConnected(renderOptions) {
  const app = await renderWithServer(renderOptions);
  await app.press('Connect');
  await screen.findByText('Connected');
  return app;
}

/** Returns a function that gives the profile of the latest startSession call. */
export function spyOnProfile({ nativeCore }) {
  const startSession = jest.spyOn(nativeCore, 'startSession');
  return () => JSON.parse(startSession.mock.lastCall[0]);
}
