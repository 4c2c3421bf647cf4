import {
  act,
  render,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { App } from '../../App';
import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import { createSimulation } from '../../dev/fakes/simulation';
import { createServices } from '../../src/services/services';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/theme/tokens';
import { nodeCipher } from './nodeCipher';

function StoreReporter({ onStore }) {
  const store = useStore();
  useEffect(() => void onStore(store), [onStore, store]);
  return null;
}

/**
 * Renders the real App and waits for it to start.
 *
 * `platform` and `services` override members of the fakes, and `options` sets
 * the switches of dev/fakes/simulation.ts. To reopen the app, unmount it and
 * pass the returned `platform` back in.
 */
export async function renderApp({
  platform: platformOverrides = {},
  services: serviceOverrides = {},
  options = {},
} = {}) {
  const simulation = createSimulation({ delayScale: 0, ...options });
  const platform = {
    ...createFakePlatform(simulation),
    cipher: nodeCipher,
    ...platformOverrides,
  };
  const services = { ...createServices(platform), ...serviceOverrides };
  let store;
  const { unmount } = render(
    <App services={services}>
      <StoreReporter onStore={value => (store = value)} />
    </App>,
  );
  await waitFor(() => expect(store.getState().startup).not.toBe('loading'));

  const user = userEvent.setup();
  const pressTimesMs = new WeakMap();

  /** Presses `control` late enough not to complete a double tap. */
  async function pressSeparately(control) {
    if (pressTimesMs.has(control)) {
      await waitFor(() =>
        expect(performance.now() - pressTimesMs.get(control)).toBeGreaterThan(
          DOUBLE_TAP_INTERVAL_MS,
        ),
      );
    }
    await user.press(control);
    pressTimesMs.set(control, performance.now());
  }

  return {
    platform,
    services,
    simulation,
    store,
    user,
    unmount,
    /** Dispatches an action or a thunk, to arrange a test. */
    dispatch: action => act(async () => store.dispatch(action)),
    /** Waits for the control with the accessible `name` and presses it. */
    press: async (name, role = 'button') =>
      pressSeparately(await screen.findByRole(role, { name })),
    pressInDialog: async name =>
      user.press(
        within(await screen.findByTestId('dialog')).getByRole('button', {
          name,
        }),
      ),
    /** Replaces the text of the field with the given `label`. */
    enterText: async (label, text) =>
      user.paste(await screen.findByLabelText(label), text),
  };
}
