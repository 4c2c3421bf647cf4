import { createFakeBackend } from '../../dev/fakes/fakeBackend';
import { createSimulation } from '../../dev/fakes/simulation';
import { loadHistory } from '../../src/reducers/history/historyThunks';
import { selectHistory } from '../../src/selectors/historySelectors';
import { renderApp } from './renderApp';

const HOST_FIELD = /^(Host or IP address|Domain|Host and optional port)$/;

/** Opens the tool called `name`, and adds helpers to the rendered `app`. */
export async function openTool(app, name) {
  if (name === 'Diagnose') {
    await app.press('Diagnose', 'tab');
  } else {
    await app.press('Tools', 'tab');
    await app.press(name);
  }
  return {
    ...app,
    runOnHost: async host => {
      await app.enterText(HOST_FIELD, host);
      await app.press('Run');
    },
    /** Waits for pending saves, and returns every saved result. */
    readHistory: async () => {
      await app.dispatch(loadHistory());
      return selectHistory(app.store.getState());
    },
  };
}

/** Renders the app with the fake backend and the simulation's `options` first. */
export async function openFakeTool(name, options = {}) {
  const backend = createFakeBackend(
    createSimulation({ ...options, delayScale: 0 }),
  );
  return openTool(await renderApp({ options, services: { backend } }), name);
}
