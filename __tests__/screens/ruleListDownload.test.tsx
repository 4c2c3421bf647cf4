import { act, screen } from '@testing-library/react-native';
import axios from 'axios';

import { selectRouting } from '../../src/selectors/routingSelectors';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

const LINK_FIELD = 'Link to the list';
const LIST_URL = 'https://lists.example/local.txt';

/** Presses Download. The request stays pending until `sendResponse`. */
async function startDownload({ url = LIST_URL, isOffline = false } = {}) {
  let resolveRequest;
  const http = axios.create({
    adapter: () =>
      new Promise((resolve, reject) =>
        isOffline ? reject(Error()) : (resolveRequest = resolve),
      ),
  });
  const app = await renderApp({ platform: { http }, options: { isOffline } });
  await app.press('VPN settings');
  await app.press(/^Routing rules/);
  await app.press('Import a list');
  await app.enterText(LINK_FIELD, url);
  await app.press('Download');
  return {
    ...app,
    getLists: () => selectRouting(app.store.getState()).lists,
    sendResponse: status => {
      resolveRequest({ status, headers: {}, data: 'a.example' });
      return act(() => jest.advanceTimersByTimeAsync(1000));
    },
  };
}

test('a list is saved when its response arrives', async () => {
  const app = await startDownload();

  await app.sendResponse(200);

  expect(app.getLists()).toMatchObject([{ url: LIST_URL, route: 'direct' }]);
});

test.each([
  ['link', app => app.enterText(LINK_FIELD, 'lists.example/ads.txt')],
  ['route', app => app.press('Block', 'radio')],
])(
  'a list whose %s is corrected during the download is not saved',
  async (_field, correctInput) => {
    const app = await startDownload();

    await correctInput(app);
    await app.sendResponse(200);

    expect(app.getLists()).toEqual([]);
    expect(screen.getByRole('button', { name: 'Download' })).toBeEnabled();
  },
);

test('closing the sheet cancels the download', async () => {
  const app = await startDownload();

  await app.press('Close');
  await app.pressInDialog('Discard');
  await app.sendResponse(200);

  expect(app.getLists()).toEqual([]);
});

test('an invalid port is named', async () => {
  await startDownload({ url: 'https://lists.example:99999/local.txt' });

  expect(screen.getByText(/^The port must be/)).toBeOnTheScreen();
});

test('a missing network is named', async () => {
  await startDownload({ isOffline: true });

  expect(await screen.findByText('No internet connection')).toBeOnTheScreen();
});

test('an error status is named', async () => {
  const app = await startDownload();

  await app.sendResponse(429);

  expect(screen.getByText(/an error \(HTTP 429\)/)).toBeOnTheScreen();
});
