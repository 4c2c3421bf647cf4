import { expoModules } from './support/nativeModules';

import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

jest.useFakeTimers();
process.env.EXPO_PUBLIC_BACKEND_URL = 'https://backend.example.net/';
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const [appKey, getRootComponent] = registerComponent.mock.lastCall;
const Root = getRootComponent();

test('the production entry registers the component that MainActivity starts', () => {
  expect(appKey).toBe('main');
});

test('the production entry renders the VPN screen', async () => {
  render(<Root />);

  expect(await screen.findByText(/No servers yet/)).toBeOnTheScreen();
});

test('the production entry saves a start profile with the bundled backend URL', async () => {
  render(<Root />);

  await waitFor(() =>
    expect(expoModules.HomeportVpn.saveStartProfile).toHaveBeenCalledWith(
      expect.stringContaining('"backendUrl":"https://backend.example.net"'),
    ),
  );
});
